import {
  expressionBuilder,
  sql,
  type DeleteQueryBuilder,
  type DeleteResult,
  type Expression,
  type Insertable,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { splitIntoChunks } from '../utils/collections';
import { prepareQuery, type Placeholders } from './prepareQuery';
import type { Database, Tables } from './tables';

const INSERT_CHUNK_SIZE = 1000;

/** Small batches keep locks and the undo log short. */
const DELETE_BATCH_SIZE = 1000;

/** Counts stop here, so that they take constant time as history grows. The app shows "99+". */
const COUNT_LIMIT = 100;

/** Matches rows whose `column` contains `text`, with wildcards taken literally. */
export function containsText(column: string, text: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** `in` for any number of `values`, including none. */
export function isOneOf(column: string, values: readonly string[]): RawBuilder<SqlBool> {
  // `sql.join` would make the plugins and the compiler visit two nodes for each value.
  return sql`${values.length > 0 ? expressionBuilder().eb(sql.ref(column), 'in', values) : sql`false`}`;
}

/** For `id in`. MySQL scans a table for an `or` of several columns, but uses an index for each part. */
export function selectIdUnion<Table extends keyof Tables>(
  database: Database,
  parts: readonly SelectQueryBuilder<Tables, Table, { id: string }>[],
): Expression<string> {
  const ids = parts.reduce((union, part) => union.union(part));
  return database.selectFrom(ids.as('matches')).select('matches.id').$asScalar();
}

/** The exact sum of a decimal `value` times `factor`, as the text of an integer. */
export function buildScaledSum(
  value: RawBuilder<unknown>,
  factor: bigint,
): RawBuilder<string | null> {
  return sql`cast(sum(cast(round(${value} * ${sql.lit(factor)}) as signed)) as char)`;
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

export async function deleteInBatches<Table extends keyof Tables>(
  query: DeleteQueryBuilder<Tables, Table, DeleteResult>,
): Promise<void> {
  let result: DeleteResult;
  do result = await query.limit(DELETE_BATCH_SIZE).executeTakeFirstOrThrow();
  while (result.numDeletedRows >= DELETE_BATCH_SIZE);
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
