import { allowNull, column, createTable, type MigrationDatabase } from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createTable(database, 'users', {
    columns: {
      email: column.binaryText(254),
      password_hash: column.binaryText(255),
      full_name: column.text(120),
      phone: allowNull(column.binaryText(16)),
      language: column.binaryText(8),
      deletion_requested_at: allowNull(column.instant),
      created_at: column.instant,
    },
    uniqueIndexes: { email: ['email'] },
    indexes: { deletion: ['deletion_requested_at'] },
  });

  await createTable(database, 'sessions', {
    columns: {
      user_id: column.reference('users', 'cascade'),
      token_hash: column.binaryText(64),
      device_name: allowNull(column.text(120)),
      created_at: column.instant,
      last_active_at: column.instant,
      revoked_at: allowNull(column.instant),
    },
    uniqueIndexes: { token_hash: ['token_hash'] },
    indexes: { revoked: ['revoked_at'] },
  });

  await createTable(database, 'password_reset_codes', {
    columns: {
      user_id: column.reference('users', 'cascade'),
      code_hash: column.binaryText(64),
      attempt_count: column.integer,
      expires_at: column.instant,
    },
    primaryKey: ['user_id'],
  });
}
