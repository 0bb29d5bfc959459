import {
  sql,
  type Insertable,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { splitIntoChunks } from '../utils/collections';
import { prepareQuery, type Placeholders } from './prepareQuery';
import type { Database, Tables } from './tables';

const INSERT_CHUNK_SIZE = 1000;

/** Counts stop here, so that they take constant time as history grows. The app shows "99+". */
const COUNT_LIMIT = 100;

function buildContainsCondition(value: RawBuilder<unknown>, search: string): RawBuilder<SqlBool> {
  return sql`${value} like ${`%${search.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** Matches rows where any of `columns` contains `search`, with wildcards taken literally. */
export function containsText(columns: readonly string[], search: string): RawBuilder<SqlBool> {
  const conditions = columns.map(column => buildContainsCondition(sql.ref(column), search));
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** Ignores hyphens and spaces, so that "a3" finds "A-3". */
export function containsUnitLabel(column: string, search: string): RawBuilder<SqlBool> {
  return buildContainsCondition(
    sql`replace(replace(${sql.ref(column)}, '-', ''), ' ', '')`,
    search.replace(/[- ]/g, ''),
  );
}

/** Counts the rows of `query` up to `COUNT_LIMIT`. */
export async function countRowsUpToLimit<QueryTables, Table extends keyof QueryTables>(
  database: Database,
  query: SelectQueryBuilder<QueryTables, Table, object>,
): Promise<number> {
  const { rowCount } = await database
    .selectFrom(
      query
        .clearSelect()
        .select(sql`1`.as('one'))
        .limit(COUNT_LIMIT)
        .as('limitedRows'),
    )
    .select(sql<number>`count(*)`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

const prepareInsert = (table: keyof Tables) =>
  prepareQuery((database, rows: Placeholders<object[]>) =>
    database.insertInto(table).values(rows as never),
  );

const insertsByTable: Partial<Record<keyof Tables, ReturnType<typeof prepareInsert>>> = {};

/** Inserts any number of rows, including none. */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const insertChunk = (insertsByTable[table] ??= prepareInsert(table));
  for (const chunk of splitIntoChunks(rows, INSERT_CHUNK_SIZE)) await insertChunk(database, chunk);
}
