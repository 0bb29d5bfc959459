import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '@gatefold/contract';
import type { OrganizationContext } from '../../context';
import type { RecurringJobDefinition } from '../../jobs/defineJob';
import { processDueRecords } from '../../jobs/organizationJobs';
import { createId } from '../../utils/ids';
import { notifyMembers } from '../notifications/notifications.service';
import { getOrganization } from '../organization/organization.repository';
import { getActiveRoute, lockRoute } from './roundRoutes.repository';
import { insertRun, listOverdueRuns, listScheduledRuns, lockRun } from './roundRuns.repository';
import { closeIncompleteRun, publishRunChange } from './roundRuns.service';
import {
  findSchedule,
  listSchedulesToCheck,
  saveSchedule,
  type StoredSchedule,
} from './roundSchedules.repository';
import { listOccurrences, type Occurrence } from './scheduleOccurrences';

/** Bounds the delay that a change of the organization's time zone can cause. */
const MAXIMUM_CHECK_INTERVAL_MS = HOUR_MS;

/** After a long outage, only this many of a schedule's latest missed rounds cause a notification. */
const MISSED_NOTIFICATION_LIMIT = 5;

async function insertMissedRuns(
  context: OrganizationContext,
  { routeId, guardId, pendingFrom }: StoredSchedule,
  expiredOccurrences: readonly Occurrence[],
): Promise<void> {
  const route = await getActiveRoute(context, routeId);
  const runs = await listScheduledRuns(context, [routeId], pendingFrom, context.clock.now());
  const recordedTimesMs = new Set(runs.map(run => run.scheduledAt.getTime()));
  const missedOccurrences = expiredOccurrences.filter(
    ({ scheduledAt }) => !recordedTimesMs.has(scheduledAt.getTime()),
  );

  for (const [index, occurrence] of missedOccurrences.entries()) {
    const id = createId();
    await insertRun(context, route, {
      ...occurrence,
      id,
      guardId,
      status: 'missed',
      startedAt: occurrence.scheduledAt,
    });
    if (index < missedOccurrences.length - MISSED_NOTIFICATION_LIMIT) continue;
    await notifyMembers(
      context,
      { permission: 'rounds:admin' },
      {
        type: 'rounds.missed',
        recordId: id,
        params: { routeName: route.name, scheduledAt: occurrence.scheduledAt.toISOString() },
      },
    );
    publishRunChange(context);
  }
}

/** Resolves to `schedule` with `pendingFrom` advanced. The caller holds the lock on the route. */
export async function recordMissedRounds(
  context: OrganizationContext,
  schedule: StoredSchedule,
): Promise<StoredSchedule> {
  const now = context.clock.now();
  const { timeZone, modules } = await getOrganization(context);
  const latestCheckAt = addMilliseconds(now, MAXIMUM_CHECK_INTERVAL_MS);
  const occurrences = listOccurrences(schedule, timeZone, schedule.pendingFrom, latestCheckAt);
  const expiredOccurrences = occurrences.filter(({ deadlineAt }) => deadlineAt <= now);
  if (expiredOccurrences.length > 0 && modules.includes('rounds'))
    await insertMissedRuns(context, schedule, expiredOccurrences);

  const nextDeadlineAt = occurrences[expiredOccurrences.length]?.deadlineAt ?? latestCheckAt;
  const earliestOpenStartMs = now.getTime() - schedule.allowanceMinutes * MINUTE_MS + 1;
  const advancedSchedule = {
    ...schedule,
    pendingFrom: new Date(Math.max(schedule.pendingFrom.getTime(), earliestOpenStartMs)),
    nextCheckAt: nextDeadlineAt < latestCheckAt ? nextDeadlineAt : latestCheckAt,
  };
  await saveSchedule(context, advancedSchedule);
  return advancedSchedule;
}

async function checkSchedule(
  context: OrganizationContext,
  { id, routeId }: Pick<StoredSchedule, 'id' | 'routeId'>,
): Promise<void> {
  await lockRoute(context, routeId);
  const schedule = await findSchedule(context, id);
  if (schedule) await recordMissedRounds(context, schedule);
}

async function closeOverdueRun(
  context: OrganizationContext,
  { id }: { id: string },
): Promise<void> {
  const run = await lockRun(context, { id });
  if (run?.status === 'in_progress') await closeIncompleteRun(context, run, run.deadlineAt);
}

export const roundDeadlinesJob: RecurringJobDefinition = {
  type: 'rounds.check_deadlines',
  intervalMs: 30 * SECOND_MS,
  async run(context) {
    const { database, clock } = context;
    await processDueRecords(
      context,
      await listSchedulesToCheck(database, clock.now()),
      checkSchedule,
    );
    await processDueRecords(context, await listOverdueRuns(database, clock.now()), closeOverdueRun);
  },
};
