import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@gatefold/contract';
import { sql } from 'kysely';
import type { OrganizationContext, OrganizationScope } from '../../context';
import type { RecurringJobDefinition } from '../../jobs/defineJob';
import { listIds } from '../../utils/collections';
import { iteratePages, paginate } from '../paginate';
import { deleteInBatches } from '../queries';
import type { Database } from '../tables';
import { findCoverage } from './findCandidates';
import { INDEX_BATCH_SIZE, indexRecords, selectRecords } from './indexRecords';
import { getPeriod, searchSources, type HistorySource, type SearchSource } from './searchSources';

/** A record is indexed once it is this old, when no open transaction can add an older one. */
const INDEX_DELAY_MS = HOUR_MS;

/** Fewer records than this are scanned as fast as they are looked up. */
const MINIMUM_BACKLOG_SIZE = 20;

function runBatch(
  { database, organizationId }: OrganizationScope,
  action: (scope: OrganizationScope) => Promise<unknown>,
): Promise<unknown> {
  return database.transaction().execute(database => action({ database, organizationId }));
}

async function pruneTerms(
  { database, organizationId }: OrganizationScope,
  source: HistorySource,
  retentionStart: Date,
): Promise<void> {
  const sourceKey = { organizationId, source: source.name };
  await database
    .updateTable('searchCoverage')
    .set({
      indexedFrom: retentionStart,
      indexedUntil: sql`greatest(indexed_until, ${retentionStart})`,
    })
    .where(({ and }) => and(sourceKey))
    .where('indexedFrom', '<', retentionStart)
    .execute();
  await deleteInBatches(
    database
      .deleteFrom('searchTerms')
      .where(({ and }) => and(sourceKey))
      // A running search can still use the previous coverage.
      .where('period', '<', getPeriod(source, retentionStart) - 1),
  );
}

async function indexHistory(
  scope: OrganizationScope,
  source: HistorySource,
  now: Date,
): Promise<void> {
  const { timeColumn, retentionDays } = source.history;
  const retentionStart = retentionDays ? addMilliseconds(now, -retentionDays * DAY_MS) : undefined;
  if (retentionStart) await pruneTerms(scope, source, retentionStart);

  const start = (await findCoverage(scope, source))?.indexedUntil ?? retentionStart ?? new Date(0);
  const backlog = scope.database
    .selectFrom(
      selectRecords(scope, source.table).select(sql.ref<Date>(timeColumn).as('time')).as('records'),
    )
    .selectAll()
    .where('time', '>=', start)
    .where('time', '<', addMilliseconds(now, -INDEX_DELAY_MS));

  for await (const rows of iteratePages(
    page => paginate(backlog, page, 'asc', { time: 'instant', id: 'id' }),
    INDEX_BATCH_SIZE,
  )) {
    const [indexedFrom, indexedUntil] = [rows[0]?.time, rows.at(-1)?.time];
    if (rows.length < MINIMUM_BACKLOG_SIZE || !indexedFrom || !indexedUntil) return;
    await runBatch(scope, async ({ database, organizationId }) => {
      await indexRecords({ database, organizationId }, source, listIds(rows));
      await database
        .insertInto('searchCoverage')
        .values({ organizationId, source: source.name, indexedFrom, indexedUntil })
        .onDuplicateKeyUpdate({ indexedUntil })
        .execute();
    });
  }
}

async function indexWholeTable(scope: OrganizationScope, source: SearchSource): Promise<void> {
  for await (const rows of iteratePages(
    page => paginate(selectRecords(scope, source.table), page, 'asc', { id: 'id' }),
    INDEX_BATCH_SIZE,
  )) {
    await runBatch(scope, scope => indexRecords(scope, source, listIds(rows)));
  }
}

const isHistory = (source: SearchSource): source is HistorySource => Boolean(source.history);

async function listScopes(database: Database): Promise<OrganizationScope[]> {
  const organizations = await database.selectFrom('organizations').select('id').execute();
  return organizations.map(({ id }) => ({ database, organizationId: id }));
}

/** Indexes the rows that were stored without the repositories. It is safe to repeat. */
export async function buildSearchIndex(database: Database, now: Date): Promise<void> {
  for (const scope of await listScopes(database))
    for (const source of searchSources)
      await (isHistory(source) ? indexHistory(scope, source, now) : indexWholeTable(scope, source));
}

/** Keeps indexing out of the requests that add to a history. A search scans the records it lacks. */
export const searchIndexJob: RecurringJobDefinition = {
  type: 'organization.index_histories',
  intervalMs: 10 * MINUTE_MS,
  async run({ database, clock, logger }) {
    for (const scope of await listScopes(database)) {
      for (const source of searchSources.filter(isHistory)) {
        await indexHistory(scope, source, clock.now()).catch((error: unknown) =>
          logger.error(
            { err: error, organizationId: scope.organizationId, source: source.name },
            'Indexing failed',
          ),
        );
      }
    }
  },
};

/** Indexes a new record whose `time` is so early that `searchIndexJob` may have passed it. */
export async function indexBackdatedRecord(
  context: OrganizationContext,
  source: HistorySource,
  id: string,
  time: Date,
): Promise<void> {
  if (time < addMilliseconds(context.clock.now(), -INDEX_DELAY_MS / 2))
    await indexRecords(context, source, [id]);
}
