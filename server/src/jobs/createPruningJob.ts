import { addMilliseconds, HOUR_MS } from '@gatefold/contract';
import type { DeleteQueryBuilder, DeleteResult } from 'kysely';
import type { Database, Tables } from '../database/tables';
import type { RecurringJobDefinition } from './defineJob';

/** Small batches keep locks and the undo log short. */
const PRUNING_BATCH_SIZE = 1000;

/** An hourly job that deletes the rows older than `retentionMs`. `buildQuery` must use an index. */
export function createPruningJob<Table extends keyof Tables>(
  type: string,
  retentionMs: number,
  buildQuery: (database: Database, cutoff: Date) => DeleteQueryBuilder<Tables, Table, DeleteResult>,
): RecurringJobDefinition {
  return {
    type,
    intervalMs: HOUR_MS,
    async run({ database, clock }) {
      const query = buildQuery(database, addMilliseconds(clock.now(), -retentionMs)).limit(
        PRUNING_BATCH_SIZE,
      );
      let result: DeleteResult;
      do result = await query.executeTakeFirstOrThrow();
      while (result.numDeletedRows >= PRUNING_BATCH_SIZE);
    },
  };
}
