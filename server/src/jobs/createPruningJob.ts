import { addMilliseconds, HOUR_MS } from '@gatefold/contract';
import type { DeleteQueryBuilder, DeleteResult } from 'kysely';
import { deleteInBatches } from '../database/queries';
import type { Database, Tables } from '../database/tables';
import type { RecurringJobDefinition } from './defineJob';

/** An hourly job that deletes the rows older than `retentionMs`. `buildQuery` must use an index. */
export function createPruningJob<Table extends keyof Tables>(
  type: string,
  retentionMs: number,
  buildQuery: (database: Database, cutoff: Date) => DeleteQueryBuilder<Tables, Table, DeleteResult>,
): RecurringJobDefinition {
  return {
    type,
    intervalMs: HOUR_MS,
    run: ({ database, clock }) =>
      deleteInBatches(buildQuery(database, addMilliseconds(clock.now(), -retentionMs))),
  };
}
