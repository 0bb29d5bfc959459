import { addMilliseconds, DAY_MS, HOUR_MS } from '@gatefold/contract';
import { sql } from 'kysely';
import type { OrganizationContext, OrganizationScope } from '../../context';
import { listIds } from '../../utils/collections';
import { iteratePages, paginate } from '../paginate';
import { deleteInBatches } from '../queries';
import { executeTransaction } from '../retryDeadlocks';
import { INDEX_BATCH_SIZE, indexRecords, selectAnyTerm, selectRecords } from './indexRecords';
import { extendCoverage, findCoverage, revokeCoverage, truncateCoverage } from './searchCoverage';
import { getPeriod, type HistorySource, type SearchSource } from './searchSources';

/** A record is indexed once it is this old, when no open transaction can add an older one. */
const INDEX_DELAY_MS = HOUR_MS;

/** Fewer records than this are scanned as fast as they are looked up. */
const MINIMUM_BACKLOG_SIZE = 20;

/** Each step commits one batch, and yields its number of records. */
type IndexingSteps = AsyncGenerator<number, void>;

function commitStep(
  { database, organizationId }: OrganizationScope,
  action: (scope: OrganizationScope) => Promise<void>,
): Promise<void> {
  return executeTransaction(database, database => action({ database, organizationId }));
}

async function pruneTerms(
  scope: OrganizationScope,
  source: HistorySource,
  retentionStart: Date,
): Promise<void> {
  await truncateCoverage(scope, source, retentionStart);
  await deleteInBatches(
    scope.database
      .deleteFrom('searchTerms')
      .where(({ and }) => and({ organizationId: scope.organizationId, source: source.name }))
      // A running search can still use the previous coverage.
      .where('period', '<', getPeriod(source, retentionStart) - 1),
  );
}

async function* indexHistory(
  scope: OrganizationScope,
  source: HistorySource,
  now: Date,
): IndexingSteps {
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
    await commitStep(scope, scope => indexRecords(scope, source, listIds(rows)));
    await extendCoverage(scope, source, { indexedFrom, indexedUntil });
    // A run that stopped among the records of one instant would repeat them.
    if (indexedUntil > start) yield rows.length;
  }
}

function selectUnindexedRecords(scope: OrganizationScope, source: SearchSource) {
  return selectRecords(scope, source.table).where(selectAnyTerm(scope, source), 'is', null);
}

/** While the source has coverage, the repositories index every change. */
async function* indexTable(
  scope: OrganizationScope,
  source: SearchSource,
  now: Date,
): IndexingSteps {
  if (await findCoverage(scope, source)) return;
  const backlog = selectUnindexedRecords(scope, source);
  for await (const rows of iteratePages(
    page => paginate(backlog, page, 'asc', { id: 'id' }),
    INDEX_BATCH_SIZE,
  )) {
    await commitStep(scope, scope => indexRecords(scope, source, listIds(rows)));
    yield rows.length;
  }
  await commitStep(scope, async scope => {
    await extendCoverage(scope, source, { indexedFrom: new Date(0), indexedUntil: now });
    // An import can have committed since the first batch.
    if (await selectUnindexedRecords(scope, source).limit(1).executeTakeFirst())
      await revokeCoverage(scope, source);
  });
}

/** Indexes the records of `source` that lack terms. It can stop at any step and start again. */
export function indexBacklog(
  scope: OrganizationScope,
  source: SearchSource,
  now: Date,
): IndexingSteps {
  const { history } = source;
  return history
    ? indexHistory(scope, { ...source, history }, now)
    : indexTable(scope, source, now);
}

/** Indexes a new record whose `time` is so early that `indexBacklog` may have passed it. */
export async function indexBackdatedRecord(
  context: OrganizationContext,
  source: HistorySource,
  id: string,
  time: Date,
): Promise<void> {
  if (time < addMilliseconds(context.clock.now(), -INDEX_DELAY_MS / 2))
    await indexRecords(context, source, [id]);
}
