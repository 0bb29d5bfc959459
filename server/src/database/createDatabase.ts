import { Kysely, sql, type Dialect } from 'kysely';
import { columnNamePlugin } from './columnNames';
import type { Database } from './tables';

/** Tables and columns are snake_case in SQL and camelCase in TypeScript. */
export function createDatabase(dialect: Dialect): Database {
  return new Kysely({ dialect, plugins: [columnNamePlugin] });
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}
