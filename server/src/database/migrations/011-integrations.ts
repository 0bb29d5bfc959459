import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'integrations', {
    columns: {
      name: column.text(120),
      type: column.text(60),
      key_hash: column.binaryText(64),
      status: column.binaryText(16),
      access_point_id: allowNull(column.reference('access_points')),
      last_seen_at: allowNull(column.instant),
      last_event_at: allowNull(column.instant),
      created_at: column.instant,
    },
    uniqueIndexes: { key_hash: ['key_hash'] },
  });

  await createOrganizationTable(database, 'integration_events', {
    columns: {
      integration_id: column.reference('integrations'),
      idempotency_hash: allowNull(column.binaryText(64)),
      // The JSON type of MySQL refuses some valid JSON, such as an escaped lone surrogate.
      payload: column.longText,
      at: column.instant,
    },
    uniqueIndexes: { idempotency: ['integration_id', 'idempotency_hash'] },
    indexes: { at: ['organization_id', 'integration_id', 'at'], retention: ['at'] },
  });
}
