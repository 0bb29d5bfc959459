import { sql, type RawBuilder } from 'kysely';

/**
 * For `modifyFront`. With `order by` and `limit`, MySQL can prefer an index that has only the sort
 * order to one that also has the filter. A database without optimizer hints reads it as a comment.
 */
export function buildIndexHint(table: string, indexName: string): RawBuilder<unknown> {
  const index = indexName === 'primary' ? indexName : `${table}_${indexName}`;
  return sql.raw(`/*+ index(${table} ${index}) */`);
}
