import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'passes', {
    columns: {
      host_member_id: column.reference('members'),
      unit_id: allowNull(column.reference('units')),
      visitor_name: column.text(120),
      type: column.binaryText(16),
      code: column.binaryText(8),
      valid_from: column.instant,
      valid_to: column.instant,
      multi_use: column.boolean,
      status: column.binaryText(16),
      created_at: column.instant,
    },
    uniqueIndexes: { code: ['organization_id', 'code'] },
    indexes: {
      created: ['organization_id', 'created_at'],
      host: ['organization_id', 'host_member_id', 'created_at'],
    },
  });
}
