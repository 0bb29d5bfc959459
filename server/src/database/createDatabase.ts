import {
  CamelCasePlugin,
  Kysely,
  sql,
  type Dialect,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';
import type { Database } from './tables';

/** Converts the column names once for a result, where the base class does so for each row. */
class FlatCamelCasePlugin extends CamelCasePlugin {
  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const [firstRow] = result.rows;
    if (!firstRow) return result;
    const columns = Object.keys(firstRow).map(name => ({ name, key: this.camelCase(name) }));
    // V8 makes a slow hash table of an object that gains many computed keys, but not of a copy.
    const template = Object.fromEntries(columns.map(({ key }) => [key, null]));
    const rows = result.rows.map(row => {
      const convertedRow: UnknownRow = { ...template };
      for (const { name, key } of columns) convertedRow[key] = row[name];
      return convertedRow;
    });
    return { ...result, rows };
  }
}

/** Tables and columns are snake_case in SQL and camelCase in TypeScript. */
export function createDatabase(dialect: Dialect): Database {
  return new Kysely({ dialect, plugins: [new FlatCamelCasePlugin()] });
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}
