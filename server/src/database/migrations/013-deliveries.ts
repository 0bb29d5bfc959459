import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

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
      logged: ['organization_id', 'logged_at'],
      status: ['organization_id', 'status', 'logged_at'],
      unit: ['organization_id', 'unit_id', 'logged_at'],
      unit_status: ['organization_id', 'unit_id', 'status', 'logged_at'],
    },
  });
}
