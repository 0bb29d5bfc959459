import { hasPermission, type HomeSummaryRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { addDays, getDayBounds, getLocalDate } from '../../utils/calendar';
import { listOnDutyMembers } from '../attendance/onDuty.repository';
import type { ResponseBody } from '../serverModule';
import { listPendingRounds } from './roundPlan.service';
import { countMissedRuns, listRuns, listRunStatuses } from './roundRuns.repository';

const CHART_DAY_COUNT = 7;
const RUNS_IN_PROGRESS_LIMIT = 200;

type Supervision = ResponseBody<'getRoundSupervision'>;

async function countOutcomesByDay(context: MemberContext): Promise<Supervision['days']> {
  const { clock, timeZone } = context;
  const firstDate = addDays(getLocalDate(clock.now(), timeZone), 1 - CHART_DAY_COUNT);
  const days = Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const date = addDays(firstDate, index);
    return {
      date,
      endMs: getDayBounds(date, timeZone).end.getTime(),
      completed: 0,
      incomplete: 0,
      missed: 0,
    };
  });
  for (const { status, startedAt } of await listRunStatuses(
    context,
    getDayBounds(firstDate, timeZone).start,
  )) {
    const day = days.find(({ endMs }) => startedAt.getTime() < endMs);
    if (day && status !== 'in_progress') day[status] += 1;
  }
  return days;
}

export async function getSupervision(context: MemberContext): Promise<Supervision> {
  const [onDutyMembers, runs, days] = await Promise.all([
    context.member.modules.includes('attendance') ? listOnDutyMembers(context) : null,
    listRuns(context, { status: 'in_progress', limit: RUNS_IN_PROGRESS_LIMIT }),
    countOutcomesByDay(context),
  ]);
  return { onDutyMembers, runsInProgress: runs.items, days };
}

export async function getRoundsHomeSummary(
  context: MemberContext,
): Promise<HomeSummaryRecord['rounds']> {
  const { member, timeZone } = context;
  const now = context.clock.now();
  const isSupervisor = hasPermission(member, 'rounds:admin');
  const dueRounds = hasPermission(member, 'rounds:write')
    ? await listPendingRounds(context, now, 0)
    : [];
  return {
    // A round for any guard is no task of those who supervise.
    dueRound:
      dueRounds.find(({ guardId }) => (guardId ? guardId === member.id : !isSupervisor)) ?? null,
    missedTodayCount: isSupervisor
      ? await countMissedRuns(context, getDayBounds(getLocalDate(now, timeZone), timeZone).start)
      : null,
  };
}
