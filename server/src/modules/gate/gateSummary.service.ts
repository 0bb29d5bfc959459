import { hasPermission, type HomeSummaryRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { addDays, getLocalDate } from '../../utils/calendar';
import { countDailyEntries, countOpenConflicts } from './accessEvents.repository';
import { countOnSiteVisitors } from './onSite.repository';

const CHART_DAY_COUNT = 7;

export async function getGateSummary(context: MemberContext): Promise<HomeSummaryRecord['gate']> {
  const today = getLocalDate(context.clock.now(), context.timeZone);
  const dates = Array.from({ length: CHART_DAY_COUNT }, (_, index) =>
    addDays(today, index + 1 - CHART_DAY_COUNT),
  );
  const [onSiteCount, dailyEntries, openConflictCount] = await Promise.all([
    countOnSiteVisitors(context),
    countDailyEntries(context, dates),
    hasPermission(context.member, 'gate:admin') ? countOpenConflicts(context) : 0,
  ]);
  return { onSiteCount, dailyEntries, openConflictCount };
}
