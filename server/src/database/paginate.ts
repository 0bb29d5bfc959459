import { dateSchema, idSchema, instantSchema, type Page, type PageQuery } from '@gatefold/contract';
import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
  type StringReference,
} from 'kysely';
import * as z from 'zod';
import { ApiError } from '../http/ApiError';

const cursorValueSchemas = {
  instant: instantSchema,
  date: dateSchema,
  id: idSchema,
  text: z.string(),
  number: z.number(),
};
type SortType = keyof typeof cursorValueSchemas;

function decodeCursor(cursor: string, types: readonly SortType[]): unknown[] {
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

/**
 * Returns one page of `query` in keyset order. The `sortColumns` are not null, are unique together,
 * and are selected under their own names.
 */
export async function paginate<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { limit, cursor }: PageQuery,
  direction: 'asc' | 'desc',
  sortColumns: Partial<Record<StringReference<Tables, Table>, SortType>>,
): Promise<Page<Row>> {
  const columns = Object.keys(sortColumns);
  let pageQuery = query.limit(limit + 1);
  for (const column of columns) pageQuery = pageQuery.orderBy(sql.ref(column), direction);
  if (cursor) {
    const values = decodeCursor(cursor, Object.values(sortColumns) as SortType[]);
    pageQuery = pageQuery.where(
      buildKeysetCondition(columns, values, direction === 'asc' ? '>' : '<'),
    );
  }

  const rows = (await pageQuery.execute()) as Row[];
  if (rows.length <= limit) return { items: rows, nextCursor: null };

  const lastRow = rows[limit - 1] as Record<string, unknown>;
  const values = columns.map(column => lastRow[column.slice(column.indexOf('.') + 1)]);
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(values)).toString('base64url'),
  };
}

/** Yields every page of a list. It holds no connection between pages. */
export async function* iteratePages<Item>(
  loadPage: (page: PageQuery) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await loadPage({ limit: 2000, cursor });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
