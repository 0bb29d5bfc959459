import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'maintenance_tickets', {
    columns: {
      reporter_id: column.reference('members'),
      unit_id: allowNull(column.reference('units')),
      location_id: allowNull(column.reference('locations')),
      category: column.binaryText(32),
      priority: column.binaryText(16),
      description: column.text(2000),
      status: column.binaryText(16),
      assignee_member_id: allowNull(column.reference('members')),
      vendor_id: allowNull(column.reference('vendors')),
      created_at: column.instant,
      updated_at: column.instant,
    },
    indexes: {
      created: ['organization_id', 'created_at'],
      status: ['organization_id', 'status', 'created_at'],
      reporter: ['organization_id', 'reporter_id', 'status'],
      assignee: ['organization_id', 'assignee_member_id', 'status'],
      vendor: ['organization_id', 'vendor_id', 'status'],
    },
  });
  await createOrganizationTable(database, 'timeline_entries', {
    columns: {
      module: column.binaryText(32),
      record_id: column.id,
      sort_index: column.integer,
      author_member_id: allowNull(column.reference('members')),
      status: allowNull(column.binaryText(16)),
      assignee_member_id: allowNull(column.reference('members')),
      vendor_id: allowNull(column.reference('vendors')),
      comment: allowNull(column.text(2000)),
      created_at: column.instant,
    },
    uniqueIndexes: { record: ['organization_id', 'module', 'record_id', 'sort_index'] },
  });
}
