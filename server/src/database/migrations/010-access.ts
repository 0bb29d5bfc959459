import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

/** The order of the list, then the columns that its search tests in the index. */
const LIST_COLUMNS = ['created_at', 'id', 'member_id', 'label', 'value', 'match_key'];

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'access_points', {
    columns: { name: column.text(60) },
    uniqueIndexes: { name: ['organization_id', 'name'] },
  });

  await createOrganizationTable(database, 'credentials', {
    columns: {
      member_id: column.reference('members'),
      kind: column.binaryText(16),
      value: column.text(32),
      match_key: column.binaryText(64),
      active_key: allowNull(column.binaryText(64)),
      label: allowNull(column.text(60)),
      valid_from: allowNull(column.instant),
      valid_to: allowNull(column.instant),
      schedule: allowNull(column.json),
      status: column.binaryText(16),
      created_at: column.instant,
    },
    uniqueIndexes: { active_key: ['organization_id', 'kind', 'active_key'] },
    indexes: {
      match_key: ['organization_id', 'match_key', 'kind'],
      created: ['organization_id', ...LIST_COLUMNS],
      status: ['organization_id', 'status', ...LIST_COLUMNS],
    },
  });

  await createOrganizationTable(database, 'credential_access_points', {
    columns: {
      credential_id: column.reference('credentials', 'cascade'),
      access_point_id: column.reference('access_points'),
    },
    primaryKey: ['organization_id', 'credential_id', 'access_point_id'],
  });
}
