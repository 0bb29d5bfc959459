import {
  addMilliseconds,
  WALK_IN_STAY_LIMIT_MS,
  type OnSiteVisitorRecord,
  type Page,
} from '@gatefold/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../../context';
import { paginate } from '../../database/paginate';
import { matchesSearch } from '../../database/search/searchCondition';
import { listScheduleIntervals, parseSchedule } from '../access/validity';
import type { RequestQuery } from '../serverModule';
import { getOnSiteCutoff } from '../visitors/passState';

function selectOpenEntries({ database, organizationId, clock }: MemberContext) {
  return database
    .selectFrom('accessEvents')
    .where('accessEvents.organizationId', '=', organizationId)
    .where('accessEvents.isOnSite', '=', true)
    .where('at', '>=', getOnSiteCutoff(clock.now()));
}

/** Derived on each read, so that extending a pass ends an overstay. */
function getExpectedExit(
  { at, validTo, schedule }: { at: Date; validTo: Date | null; schedule: string | null },
  timeZone: string,
): Date {
  if (!validTo) return addMilliseconds(at, WALK_IN_STAY_LIMIT_MS);
  const intervalEnd = listScheduleIntervals(parseSchedule(schedule), timeZone, at)?.at(-1)?.end;
  return intervalEnd && intervalEnd < validTo ? intervalEnd : validTo;
}

export async function listOnSiteVisitors(
  context: MemberContext,
  filter: RequestQuery<'listOnSiteVisitors'>,
): Promise<Page<OnSiteVisitorRecord>> {
  const { search } = filter;
  let query = selectOpenEntries(context)
    .leftJoin('passes', 'passes.id', 'accessEvents.passId')
    .leftJoin('units', 'units.id', 'accessEvents.unitId')
    .select([
      'accessEvents.id',
      'at',
      'accessEvents.code',
      'accessEvents.visitorName',
      'accessEvents.plate',
      'units.label as unitLabel',
      'validTo',
      'schedule',
    ]);
  if (search) {
    const columns = {
      texts: ['accessEvents.visitorName'],
      identifiers: ['accessEvents.plate', 'units.label'],
    };
    query = query.where(matchesSearch(columns, search));
  }
  const page = await paginate(query, filter, 'desc', { at: 'instant', 'accessEvents.id': 'id' });
  return {
    ...page,
    items: page.items.map(row => ({
      ...row,
      expectedExitAt: getExpectedExit(row, context.timeZone),
    })),
  };
}

export async function countOnSiteVisitors(context: MemberContext): Promise<number> {
  const { rowCount } = await selectOpenEntries(context)
    .select(sql<number>`count(*)`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}
