import { setImmediate } from 'node:timers/promises';
import { dateSchema, idSchema, instantSchema, type Page, type PageQuery } from '@gatefold/contract';
import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
  type StringReference,
} from 'kysely';
import * as z from 'zod';
import { ApiError } from '../http/ApiError';
import { prepareQuery, type Placeholders } from './prepareQuery';
import type { Database } from './tables';

const cursorValueSchemas = {
  instant: instantSchema,
  date: dateSchema,
  id: idSchema,
  text: z.string(),
  number: z.number(),
};
type SortType = keyof typeof cursorValueSchemas;
type SortDirection = 'asc' | 'desc';
type SortColumns<Tables, Table extends keyof Tables> = Partial<
  Record<StringReference<Tables, Table>, SortType>
>;
type CursorValue = string | number | Date;
type PageBounds = { rowLimit: number; cursorValues: CursorValue[] | undefined };

function decodeCursor(cursor: string, types: readonly SortType[]): CursorValue[] {
  try {
    const values: unknown[] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return types.map((type, index) => cursorValueSchemas[type].parse(values[index]));
  } catch {
    throw new ApiError('invalid_value', 'cursor must be a nextCursor of this list', {
      path: 'cursor',
    });
  }
}

/** MySQL does not use an index for a row comparison, so `(a, b) < (?, ?)` is expanded. */
function buildKeysetCondition(
  columns: readonly string[],
  values: readonly unknown[],
  operator: '<' | '>',
): RawBuilder<SqlBool> {
  const column = sql.ref(columns[0] ?? '');
  const comparison = sql<SqlBool>`${column} ${sql.raw(operator)} ${values[0]}`;
  if (columns.length === 1) return comparison;
  const tieBreak = buildKeysetCondition(columns.slice(1), values.slice(1), operator);
  return sql`(${comparison} or (${column} = ${values[0]} and ${tieBreak}))`;
}

/** One row more than `limit` shows whether another page follows. */
export function resolvePageBounds({ limit, cursor }: PageQuery, sortColumns: object): PageBounds {
  return {
    rowLimit: limit + 1,
    cursorValues: cursor ? decodeCursor(cursor, Object.values(sortColumns)) : undefined,
  };
}

export function selectPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { rowLimit, cursorValues }: { rowLimit: number | Expression<number>; cursorValues?: unknown[] },
  direction: SortDirection,
  sortColumns: object,
): SelectQueryBuilder<Tables, Table, Row> {
  const columns = Object.keys(sortColumns);
  let pageQuery = query.limit(rowLimit);
  for (const column of columns) pageQuery = pageQuery.orderBy(sql.ref(column), direction);
  return cursorValues
    ? pageQuery.where(buildKeysetCondition(columns, cursorValues, direction === 'asc' ? '>' : '<'))
    : pageQuery;
}

export function buildPage<Row>(rows: Row[], { limit }: PageQuery, sortColumns: object): Page<Row> {
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const lastRow = rows[limit - 1] as Record<string, unknown>;
  const values = Object.keys(sortColumns).map(
    column => lastRow[column.slice(column.indexOf('.') + 1)],
  );
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(values)).toString('base64url'),
  };
}

/**
 * Returns one page of `query` in keyset order. The `sortColumns` are not null, are unique together,
 * and are selected under their own names.
 */
export async function paginate<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  pageQuery: PageQuery,
  direction: SortDirection,
  sortColumns: SortColumns<Tables, Table>,
): Promise<Page<Row>> {
  const bounds = resolvePageBounds(pageQuery, sortColumns);
  const rows = await selectPage(query, bounds, direction, sortColumns).execute();
  return buildPage(rows as Row[], pageQuery, sortColumns);
}

/** `paginate` for a hot path. `buildQuery` follows the rules of `prepareQuery`. */
export function preparePagination<Values, Tables, Table extends keyof Tables, Row>(
  buildQuery: (
    database: Database,
    placeholders: Placeholders<Values>,
  ) => SelectQueryBuilder<Tables, Table, Row>,
  direction: SortDirection,
  sortColumns: SortColumns<Tables, Table>,
): (database: Database, values: Values, pageQuery: PageQuery) => Promise<Page<Row>> {
  const queryPage = prepareQuery(
    (database, { values, bounds }: Placeholders<{ values: Values; bounds: PageBounds }>) =>
      selectPage(
        buildQuery(database, values as Placeholders<Values>),
        bounds,
        direction,
        sortColumns,
      ),
  );
  return async (database, values, pageQuery) => {
    const { rows } = await queryPage(database, {
      values,
      bounds: resolvePageBounds(pageQuery, sortColumns),
    });
    return buildPage(rows as Row[], pageQuery, sortColumns);
  };
}

/** Yields every page of a list, and loads one page ahead. It holds no connection between pages. */
export async function* iteratePages<Item>(
  loadPage: (page: PageQuery) => Promise<Page<Item>>,
  limit = 2000,
): AsyncGenerator<Item[]> {
  let page = await loadPage({ limit });
  while (page.nextCursor) {
    const nextPage = loadPage({ limit, cursor: page.nextCursor });
    // A rejection is thrown at the `await` below, which a consumer that stops never reaches.
    nextPage.catch(() => undefined);
    // The query is then sent before the consumer occupies the thread.
    await setImmediate();
    yield page.items;
    page = await nextPage;
  }
  yield page.items;
}
