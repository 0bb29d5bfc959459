import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'incidents', {
    columns: {
      reporter_id: column.reference('members'),
      category: column.binaryText(32),
      severity: column.binaryText(16),
      status: column.binaryText(16),
      description: column.text(2000),
      location_id: allowNull(column.reference('locations')),
      lat: allowNull(column.double),
      lng: allowNull(column.double),
      sos_alert_id: allowNull(column.id),
      round_run_id: allowNull(column.id),
      checkpoint_index: allowNull(column.integer),
      created_at: column.instant,
      updated_at: column.instant,
    },
    indexes: {
      created: ['organization_id', 'created_at'],
      status: ['organization_id', 'status', 'created_at'],
      reporter: ['organization_id', 'reporter_id', 'created_at'],
    },
  });
}
