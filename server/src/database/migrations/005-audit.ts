import {
  allowNull,
  column,
  createOrganizationTable,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createOrganizationTable(database, 'audit_events', {
    columns: {
      module: column.binaryText(32),
      action: column.binaryText(64),
      actor_member_id: allowNull(column.reference('members')),
      subject_member_id: allowNull(column.reference('members')),
      record_id: allowNull(column.id),
      params: column.json,
      created_at: column.instant,
    },
    indexes: {
      created: ['organization_id', 'created_at'],
      module: ['organization_id', 'module', 'created_at'],
      actor: ['organization_id', 'actor_member_id', 'created_at'],
    },
  });
}
