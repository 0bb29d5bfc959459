import {
  allowNull,
  column,
  createOrganizationTable,
  createTable,
  setDefault,
  type MigrationDatabase,
} from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  // The recipients of one event share its `id`, so that one push payload serves all of them.
  await createOrganizationTable(database, 'notifications', {
    columns: {
      id: column.id,
      user_id: column.reference('users', 'cascade'),
      type: column.binaryText(64),
      record_id: allowNull(column.id),
      subject_member_id: allowNull(column.reference('members')),
      params: column.json,
      is_muted: setDefault(column.boolean, false),
      read_at: allowNull(column.instant),
      created_at: column.instant,
    },
    primaryKey: ['id', 'user_id'],
    indexes: {
      created: ['created_at'],
      record: ['record_id'],
      inbox: ['user_id', 'created_at', 'id'],
      unread: ['user_id', 'read_at', 'created_at', 'id'],
    },
  });

  await createTable(database, 'notification_mutes', {
    columns: { user_id: column.reference('users', 'cascade'), module: column.binaryText(32) },
    primaryKey: ['user_id', 'module'],
  });
}
