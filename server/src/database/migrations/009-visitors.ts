import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

/** The order of the list, then the columns that its search tests in the index. */
const LIST_COLUMNS = ['created_at', 'id', 'visitor_name', 'plate', 'code'];

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'passes', {
    columns: {
      host_member_id: column.reference('members'),
      unit_id: allowNull(column.reference('units')),
      visitor_name: column.text(120),
      plate: allowNull(column.text(32)),
      name_key: column.binaryText(360),
      plate_key: allowNull(column.binaryText(64)),
      type: column.binaryText(16),
      code: column.binaryText(8),
      link_token: column.binaryText(43),
      valid_from: column.instant,
      valid_to: column.instant,
      schedule: allowNull(column.json),
      multi_use: column.boolean,
      status: column.binaryText(16),
      last_entry_at: allowNull(column.instant),
      last_exit_at: allowNull(column.instant),
      is_on_site: column.boolean,
      created_at: column.instant,
      updated_at: column.instant,
    },
    uniqueIndexes: { code: ['organization_id', 'code'], link_token: ['link_token'] },
    indexes: {
      created: ['organization_id', ...LIST_COLUMNS],
      host: ['organization_id', 'host_member_id', 'created_at'],
      status: ['organization_id', 'status', ...LIST_COLUMNS, 'valid_to'],
      validity: ['organization_id', 'status', 'valid_to'],
      plate: ['organization_id', 'plate_key'],
      updated: ['organization_id', 'updated_at'],
    },
  });

  await createOrganizationTable(database, 'access_requests', {
    columns: {
      unit_id: column.reference('units'),
      guard_member_id: column.reference('members'),
      visitor_name: column.text(120),
      plate: allowNull(column.text(32)),
      status: column.binaryText(16),
      answered_by_member_id: allowNull(column.reference('members')),
      is_open: column.boolean,
      created_at: column.instant,
    },
    indexes: { open: ['organization_id', 'is_open', 'created_at'] },
  });
}
