import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'areas', {
    columns: {
      kind: column.binaryText(16),
      name: column.text(120),
      description: allowNull(column.text(2000)),
      capacity: column.integer,
      slot_minutes: column.integer,
      open_time: column.binaryText(5),
      close_time: column.binaryText(5),
      weekdays: column.binaryText(7),
      needs_approval: column.boolean,
      max_active_per_unit: column.integer,
      max_slots_per_reservation: allowNull(column.integer),
      is_archived: column.boolean,
    },
    indexes: { name: ['organization_id', 'is_archived', 'name'] },
  });

  await createOrganizationTable(database, 'area_closures', {
    columns: {
      area_id: column.reference('areas'),
      start_date: column.date,
      end_date: column.date,
      reason: allowNull(column.text(200)),
    },
    indexes: { area: ['organization_id', 'area_id', 'end_date'] },
  });

  await createOrganizationTable(database, 'reservations', {
    columns: {
      area_id: column.reference('areas'),
      member_id: column.reference('members'),
      unit_id: allowNull(column.reference('units')),
      start: column.instant,
      end: column.instant,
      guests: column.integer,
      status: column.binaryText(16),
      cancellation_reason: allowNull(column.binaryText(32)),
      note: allowNull(column.text(500)),
      created_at: column.instant,
      approved_at: allowNull(column.instant),
      released_at: allowNull(column.instant),
    },
    indexes: {
      start: ['organization_id', 'start'],
      area: ['organization_id', 'area_id', 'start'],
      member: ['organization_id', 'member_id', 'start'],
      unit: ['organization_id', 'unit_id', 'start'],
      status: ['organization_id', 'status', 'start'],
    },
  });
}
