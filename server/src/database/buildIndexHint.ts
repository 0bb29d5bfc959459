import { sql, type RawBuilder } from 'kysely';

/** For `modifyFront`. A database without optimizer hints reads it as a comment. */
export function buildIndexHint(table: string, indexName: string): RawBuilder<unknown> {
  return sql.raw(`/*+ index(${table} ${table}_${indexName}) */`);
}
