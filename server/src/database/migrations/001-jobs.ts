import { allowNull, column, createTable, type MigrationDatabase } from '../schemaBuilder';

export async function up(database: MigrationDatabase): Promise<void> {
  await createTable(database, 'jobs', {
    columns: {
      type: column.binaryText(64),
      queue: column.binaryText(16),
      status: column.binaryText(16),
      payload: allowNull(column.json),
      deduplication_key: allowNull(column.binaryText(191)),
      attempt_count: column.integer,
      run_at: column.instant,
    },
    uniqueIndexes: { deduplication_key: ['deduplication_key'] },
    indexes: { due: ['status', 'queue', 'run_at'] },
  });
}
