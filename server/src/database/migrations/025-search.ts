import { allowNull, column, createTable, type MigrationDatabase } from '../schemaBuilder';

// A foreign key would make indexing wait for every transaction that locks the organization.
const SOURCE_COLUMNS = { organization_id: column.id, source: column.binaryText(16) };

/** `searchIndexJob` fills the tables after start-up, and a search scans the records until then. */
export async function up(database: MigrationDatabase): Promise<void> {
  await createTable(database, 'search_terms', {
    columns: {
      ...SOURCE_COLUMNS,
      period: column.integer,
      term: column.binaryText(12),
      record_id: column.id,
      record_text: allowNull(column.binaryText(160)),
    },
    primaryKey: ['organization_id', 'source', 'period', 'term', 'record_id'],
    indexes: { record: ['record_id'] },
  });

  await createTable(database, 'search_coverage', {
    columns: { ...SOURCE_COLUMNS, indexed_from: column.instant, indexed_until: column.instant },
    primaryKey: ['organization_id', 'source'],
  });
}
