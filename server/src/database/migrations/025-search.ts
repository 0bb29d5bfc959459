import { CamelCasePlugin } from 'kysely';
import { allowNull, column, createTable, type MigrationDatabase } from '../schemaBuilder';
import { buildSearchIndex } from '../search/indexBacklog';
import type { Database } from '../tables';

// A foreign key would make indexing wait for every transaction that locks the organization.
const SOURCE_COLUMNS = { organization_id: column.id, source: column.binaryText(16) };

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

  await buildSearchIndex(database.withPlugin(new CamelCasePlugin()) as Database, new Date());
}
