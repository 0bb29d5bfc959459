import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

/** The order of the list, then the columns that its search tests in the index. */
const LIST_COLUMNS = [
  'logged_at',
  'id',
  'unit_id',
  'carrier',
  'recipient_name',
  'collected_by_name',
];

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'deliveries', {
    columns: {
      unit_id: column.reference('units'),
      carrier: column.text(120),
      recipient_name: allowNull(column.text(120)),
      storage_location: allowNull(column.text(60)),
      status: column.binaryText(16),
      logged_by_member_id: column.reference('members'),
      logged_at: column.instant,
      reminded_at: allowNull(column.instant),
      closed_by_member_id: allowNull(column.reference('members')),
      collected_by_name: allowNull(column.text(120)),
      collected_at: allowNull(column.instant),
      returned_at: allowNull(column.instant),
    },
    indexes: {
      logged: ['organization_id', ...LIST_COLUMNS],
      status: ['organization_id', 'status', ...LIST_COLUMNS],
      unit: ['organization_id', 'unit_id', 'logged_at'],
      unit_status: ['organization_id', 'unit_id', 'status', 'logged_at'],
    },
  });
}
