import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'shifts', {
    columns: {
      member_id: column.reference('members'),
      location_id: column.reference('locations'),
      status: column.binaryText(16),
      started_at: column.instant,
      ended_at: allowNull(column.instant),
      duration_minutes: column.integer,
      flags: column.json,
      needs_review: column.boolean,
    },
    indexes: {
      // Orders the export, and covers the sums of the timesheet.
      period: [
        'organization_id',
        'started_at',
        'id',
        'member_id',
        'duration_minutes',
        'needs_review',
      ],
      member: ['organization_id', 'member_id', 'started_at'],
      status: ['status', 'organization_id', 'started_at'],
    },
  });

  await createOrganizationTable(database, 'attendance_records', {
    columns: {
      shift_id: column.reference('shifts'),
      member_id: column.reference('members'),
      location_id: column.reference('locations'),
      kind: column.binaryText(8),
      at: column.instant,
      flags: column.json,
      lat: allowNull(column.double),
      lng: allowNull(column.double),
      accuracy_m: allowNull(column.double),
      distance_m: allowNull(column.double),
    },
    uniqueIndexes: { shift: ['organization_id', 'shift_id', 'kind'] },
    indexes: { member: ['organization_id', 'member_id', 'at'] },
  });

  await createOrganizationTable(database, 'shift_corrections', {
    columns: {
      shift_id: column.reference('shifts'),
      author_member_id: column.reference('members'),
      reason: allowNull(column.text(300)),
      previous_started_at: allowNull(column.instant),
      previous_ended_at: allowNull(column.instant),
      started_at: column.instant,
      ended_at: allowNull(column.instant),
      created_at: column.instant,
    },
    indexes: { shift: ['organization_id', 'shift_id', 'created_at'] },
  });
}
