import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'vendors', {
    columns: {
      name: column.text(120),
      service_type: column.text(80),
      contact_name: allowNull(column.text(120)),
      contact_phone: allowNull(column.binaryText(16)),
      contact_email: allowNull(column.binaryText(254)),
      notes: allowNull(column.text(1000)),
      archived_at: allowNull(column.instant),
    },
    indexes: { name: ['organization_id', 'name'] },
  });
  await createOrganizationTable(database, 'vendor_members', {
    primaryKey: ['organization_id', 'member_id'],
    columns: {
      member_id: column.reference('members', 'cascade'),
      vendor_id: column.reference('vendors', 'cascade'),
    },
  });
}
