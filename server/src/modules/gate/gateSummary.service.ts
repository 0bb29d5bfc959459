import { hasPermission, type HomeSummaryRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { countOpenConflicts } from './accessEvents.repository';
import { listDailyEntries } from './entryCounts.service';
import { countOnSiteVisitors } from './onSite.repository';

export async function getGateSummary(context: MemberContext): Promise<HomeSummaryRecord['gate']> {
  const [onSiteCount, dailyEntries, openConflictCount] = await Promise.all([
    countOnSiteVisitors(context),
    listDailyEntries(context),
    hasPermission(context.member, 'gate:admin') ? countOpenConflicts(context) : 0,
  ]);
  return { onSiteCount, dailyEntries, openConflictCount };
}
