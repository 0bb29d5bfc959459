import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'photos', {
    columns: {
      uploader_member_id: column.reference('members'),
      module: allowNull(column.binaryText(32)),
      record_id: allowNull(column.id),
      entry_id: allowNull(column.id),
      sort_index: column.integer,
      created_at: column.instant,
    },
    indexes: {
      entry: ['entry_id', 'created_at'],
      uploader: ['organization_id', 'uploader_member_id', 'module'],
    },
  });
}
