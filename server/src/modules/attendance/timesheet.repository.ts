import type { Page, ShiftTotals } from '@gatefold/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../../context';
import { paginate } from '../../database/paginate';
import { matchesSearch } from '../../database/search/searchCondition';
import type { RequestQuery, ResponseBody } from '../serverModule';
import { selectPeriodShifts, type ShiftFilter } from './shifts.repository';

function selectTotals(context: MemberContext, filter: ShiftFilter) {
  return selectPeriodShifts(context, filter).select(({ fn }) => [
    fn.sum('durationMinutes').as('durationMinutes'),
    fn.countAll().as('shiftCount'),
    fn.sum('needsReview').as('reviewCount'),
  ]);
}

function parseTotals(row: Record<keyof ShiftTotals, unknown>): ShiftTotals {
  return {
    durationMinutes: Number(row.durationMinutes),
    shiftCount: Number(row.shiftCount),
    reviewCount: Number(row.reviewCount),
  };
}

export async function getShiftTotals(
  context: MemberContext,
  filter: ShiftFilter,
): Promise<ShiftTotals> {
  return parseTotals(await selectTotals(context, filter).executeTakeFirstOrThrow());
}

export async function listMemberTotals(
  context: MemberContext,
  filter: RequestQuery<'listTimesheet'>,
): Promise<Page<ResponseBody<'listTimesheet'>['items'][number]>> {
  const { database } = context;
  const namedTotals = database
    .selectFrom(selectTotals(context, filter).select('memberId').groupBy('memberId').as('totals'))
    .innerJoin('members', 'members.id', 'totals.memberId')
    .selectAll('totals')
    .select(({ fn, val }) => [
      'fullName as memberName',
      fn.coalesce('fullName', val('')).as('sortName'),
    ]);

  // A search would otherwise start at the members, most of whom have no shifts.
  let query = database
    .selectFrom(namedTotals.as('timesheet'))
    .modifyFront(sql`straight_join`)
    .selectAll();
  if (filter.search) query = query.where(matchesSearch({ texts: ['memberName'] }, filter.search));
  if (filter.needsReview) query = query.where('reviewCount', '>', 0);
  const page = await paginate(query, filter, 'asc', { sortName: 'text', memberId: 'id' });
  return { ...page, items: page.items.map(row => ({ ...row, ...parseTotals(row) })) };
}
