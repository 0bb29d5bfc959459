import { MINUTE_MS } from '@gatefold/contract';
import type { ServerContext } from '../../context';
import type { RecurringJobDefinition } from '../../jobs/defineJob';
import { indexBacklog } from './indexBacklog';
import { searchSources } from './searchSources';

/** A few seconds of work, for which a shutdown waits. */
const RUN_RECORD_LIMIT = 5000;

/** A failure is logged and left for the next run, so that it blocks no other source. */
export async function updateSearchIndex({
  database,
  clock,
  logger,
}: Pick<ServerContext, 'database' | 'clock' | 'logger'>): Promise<'unfinished' | undefined> {
  let recordCount = 0;
  const organizations = await database.selectFrom('organizations').select('id').execute();
  for (const { id: organizationId } of organizations) {
    for (const source of searchSources) {
      try {
        const steps = indexBacklog({ database, organizationId }, source, clock.now());
        for await (const batchSize of steps) {
          recordCount += batchSize;
          if (recordCount >= RUN_RECORD_LIMIT) return 'unfinished';
        }
      } catch (error) {
        logger.error({ err: error, organizationId, source: source.name }, 'Indexing failed');
      }
    }
  }
  return undefined;
}

/** Keeps indexing out of start-up and of the requests that add to a history. */
export const searchIndexJob: RecurringJobDefinition = {
  type: 'organization.update_search_index',
  intervalMs: 10 * MINUTE_MS,
  run: updateSearchIndex,
};
