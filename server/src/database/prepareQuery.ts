import {
  sql,
  type Compilable,
  type CompiledQuery,
  type Expression,
  type KyselyPlugin,
  type QueryResult,
} from 'kysely';
import { camelCaseAliasPlugin } from './columnNames';
import type { Database } from './tables';

/** Longer lists are not cached, which bounds the number of shapes of a query. */
export const LIST_LENGTH_LIMIT = 8;

type Placeholder<Value> = Value extends null | undefined
  ? Value
  : Value extends string | number | boolean | Date
    ? Expression<Value>
    : Placeholders<Value>;

/** `Values` with each scalar replaced by an expression. Null and undefined stay as they are. */
export type Placeholders<Values> = { [Key in keyof Values]: Placeholder<Values[Key]> };

/** The scope of a query builder that serves both plain and prepared queries. */
export type QueryScope = { database: Database; organizationId: string | Expression<string> };

type QueryBuilder<Row> = Compilable<Row> & { withPlugin(plugin: KyselyPlugin): Compilable<Row> };

class ValueReference {
  constructor(readonly index: number) {}
}

const preparedSqlTexts = new Set<string>();

export function isPreparedSql(sqlText: string): boolean {
  return preparedSqlTexts.has(sqlText);
}

const isScalar = (value: unknown): boolean => typeof value !== 'object' || value instanceof Date;

/** Describes everything but the scalars, which it appends to `scalars`. Undefined for a long list. */
function describeShape(value: unknown, scalars: unknown[]): string | undefined {
  if (value === null || value === undefined) return String(value);
  if (isScalar(value)) {
    scalars.push(value);
    return '?';
  }
  if (Array.isArray(value) && value.length > LIST_LENGTH_LIMIT) return undefined;

  let shape = '';
  for (const key in value) {
    const fieldShape = describeShape(value[key as keyof object], scalars);
    if (fieldShape === undefined) return undefined;
    shape += `${key}:${fieldShape},`;
  }
  return `{${shape}}`;
}

/** Visits the scalars in the order of `describeShape`. */
function replaceScalars(value: unknown, createReplacement: () => unknown): unknown {
  if (value === null || value === undefined) return value;
  if (isScalar(value)) return createReplacement();
  const replaceField = (field: unknown): unknown => replaceScalars(field, createReplacement);
  return Array.isArray(value)
    ? value.map(replaceField)
    : Object.fromEntries(Object.entries(value).map(([key, field]) => [key, replaceField(field)]));
}

/**
 * For queries on a hot path: Kysely compiles `buildQuery` and MySQL parses the result once for each
 * shape of the values, that is, their keys, nulls and list lengths. `buildQuery` can branch on that
 * shape, must take every variable from its placeholders, and cannot refer to its own column aliases.
 */
export function prepareQuery<Values extends object, Row>(
  buildQuery: (database: Database, placeholders: Placeholders<Values>) => QueryBuilder<Row>,
): (database: Database, values: Values) => Promise<QueryResult<Row>> {
  const queriesByShape = new Map<string, CompiledQuery<Row>>();

  function compileShape(database: Database, values: Values, shape: string): CompiledQuery<Row> {
    let scalarCount = 0;
    const placeholders = replaceScalars(values, () => sql.val(new ValueReference(scalarCount++)));
    const query = buildQuery(database, placeholders as Placeholders<Values>)
      .withPlugin(camelCaseAliasPlugin)
      .compile();
    // V8 maps a frozen array, which is what Kysely returns, on its slow path.
    queriesByShape.set(shape, { ...query, parameters: [...query.parameters] });
    preparedSqlTexts.add(query.sql);
    return query;
  }

  return (database, values) => {
    const scalars: unknown[] = [];
    const shape = describeShape(values, scalars);
    // Kysely accepts a value wherever it accepts an expression of that value.
    if (!shape) return database.executeQuery(buildQuery(database, values as Placeholders<Values>));

    const query = queriesByShape.get(shape) ?? compileShape(database, values, shape);
    const parameters = query.parameters.map(parameter =>
      parameter instanceof ValueReference ? scalars[parameter.index] : parameter,
    );
    return database.executeQuery<Row>({ ...query, parameters });
  };
}
