import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
  ROUND_ALLOWANCE_MINUTES,
  ROUND_EARLY_START_MS,
  selectScheduledRound,
  type RoundRoute,
  type ScheduledRoundRecord,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { iteratePages } from '../../database/paginate';
import type { ResponseBody } from '../serverModule';
import { listRoutes } from './roundRoutes.repository';
import { listScheduledRuns } from './roundRuns.repository';
import { listSchedules } from './roundSchedules.repository';
import { listOccurrences, type Occurrence } from './scheduleOccurrences';

const MAXIMUM_ALLOWANCE_MS = ROUND_ALLOWANCE_MINUTES.maximum * MINUTE_MS;

type ClaimableOccurrence = Occurrence & { replacedRunId?: string };

const getOccurrenceKey = ({ routeId, scheduledAt }: Occurrence & { routeId: string }): string =>
  `${routeId}:${scheduledAt.getTime()}`;

/** Scheduled rounds with no run that are open at `time` or start within `horizonMs` of it, earliest first. */
export async function listPendingRounds(
  context: MemberContext,
  time: Date,
  horizonMs: number,
  routeId?: string,
): Promise<ScheduledRoundRecord[]> {
  const to = addMilliseconds(time, horizonMs);
  const schedules = await listSchedules(context, { routeId });
  const rounds = schedules.flatMap(schedule =>
    listOccurrences(
      schedule,
      context.timeZone,
      addMilliseconds(time, -schedule.allowanceMinutes * MINUTE_MS),
      to,
    )
      .filter(
        ({ scheduledAt, deadlineAt }) => scheduledAt >= schedule.pendingFrom && deadlineAt > time,
      )
      .map(occurrence => ({ ...schedule, ...occurrence })),
  );

  const roundsByKey = new Map(rounds.map(round => [getOccurrenceKey(round), round]));
  const routeIds = [...new Set(rounds.map(round => round.routeId))];
  const runs = await listScheduledRuns(
    context,
    routeIds,
    addMilliseconds(time, -MAXIMUM_ALLOWANCE_MS),
    to,
  );
  for (const run of runs) roundsByKey.delete(getOccurrenceKey(run));
  return [...roundsByKey.values()].sort(
    (first, second) => first.scheduledAt.getTime() - second.scheduledAt.getTime(),
  );
}

/**
 * The scheduled round nearest to `startedAt` that a run counts as. It can already be recorded as
 * missed, when the run was started offline and is uploaded after the deadline.
 */
export async function findOccurrenceToClaim(
  context: MemberContext,
  routeId: string,
  startedAt: Date,
): Promise<ClaimableOccurrence | undefined> {
  const pendingRounds = await listPendingRounds(context, startedAt, ROUND_EARLY_START_MS, routeId);
  const runs = await listScheduledRuns(
    context,
    [routeId],
    addMilliseconds(startedAt, -MAXIMUM_ALLOWANCE_MS),
    addMilliseconds(startedAt, ROUND_EARLY_START_MS),
  );
  return selectScheduledRound<ClaimableOccurrence>(
    [
      ...pendingRounds.map(({ scheduledAt, deadlineAt }) => ({ scheduledAt, deadlineAt })),
      ...runs
        .filter(run => run.status === 'missed')
        .map(({ id, scheduledAt, deadlineAt }) => ({ scheduledAt, deadlineAt, replacedRunId: id })),
    ],
    startedAt.getTime(),
  );
}

export async function getRoundPlan(context: MemberContext): Promise<ResponseBody<'getRoundPlan'>> {
  const routes: RoundRoute[] = [];
  for await (const items of iteratePages(page => listRoutes(context, page))) routes.push(...items);
  return { routes, scheduledRounds: await listPendingRounds(context, context.clock.now(), DAY_MS) };
}
