import {
  addMilliseconds,
  UNSCHEDULED_ROUND_ALLOWANCE_MS,
  type CheckpointVisitRecord,
  type RoundRunRecord,
} from '@gatefold/contract';
import type { MemberContext, OrganizationContext, OrganizationScope } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { formatNameList } from '../../utils/formatNameList';
import { notifyMembers } from '../notifications/notifications.service';
import { includePhotoIds } from '../photos/photos.service';
import type { RequestBody } from '../serverModule';
import { listVisits } from './checkpointVisits.repository';
import { findOccurrenceToClaim } from './roundPlan.service';
import { findRoute, lockRoute, type StoredCheckpoint } from './roundRoutes.repository';
import {
  deleteRun,
  findRun,
  insertRun,
  lockRun,
  updateRuns,
  type RunRow,
} from './roundRuns.repository';

const NOTIFIED_CHECKPOINT_NAME_LIMIT = 5;

type RunProgress = {
  checkpoints: StoredCheckpoint[];
  visits: CheckpointVisitRecord[];
  unvisitedCheckpointNames: string[];
};

/** A phone's clock can be wrong, so a reported time is limited to the range that is possible. */
export function clampReportedTime(
  reportedAt: Date | undefined,
  earliest: Date,
  latest: Date,
): Date {
  if (!reportedAt || reportedAt > latest) return latest;
  return reportedAt < earliest ? earliest : reportedAt;
}

/** Reaches every guard, because a run takes a scheduled round off the others' lists. */
export function publishRunChange(context: OrganizationContext): void {
  publishChange(context, { permissions: ['rounds:write'] }, 'rounds');
}

export async function getRunProgress(scope: OrganizationScope, run: RunRow): Promise<RunProgress> {
  const { checkpoints } = requireFound(
    await findRoute(scope, run.routeId, run.routeVersion),
    'round route',
  );
  const visits = await listVisits(scope, run.id);
  return {
    checkpoints,
    visits: await includePhotoIds(scope, visits),
    unvisitedCheckpointNames: checkpoints
      .filter((_, index) => !visits.some(visit => visit.checkpointIndex === index))
      .map(checkpoint => checkpoint.name),
  };
}

export async function findRunDetails(
  context: MemberContext,
  id: string,
): Promise<RoundRunRecord | undefined> {
  const run = await findRun(context, id);
  return run && { ...run, ...(await getRunProgress(context, run)) };
}

export async function getRunDetails(context: MemberContext, id: string): Promise<RoundRunRecord> {
  return requireFound(await findRunDetails(context, id), 'round run');
}

/** Only the guard who started a run writes to it, also where the caller has `rounds:admin`. */
export async function lockOwnRun(context: MemberContext, id: string): Promise<RunRow> {
  return requireFound(await lockRun(context, { id, guardId: context.member.id }), 'round run');
}

export function startRun(
  context: MemberContext,
  id: string,
  body: RequestBody<'createRoundRun'>,
): Promise<RoundRunRecord> {
  return runInTransaction(context, async context => {
    const startedAt = clampReportedTime(body.startedAt, new Date(0), context.clock.now());
    await lockRoute(context, body.routeId);
    const route = await findRoute(context, body.routeId, body.routeVersion);
    if (!route || (route.archivedAt && route.archivedAt <= startedAt))
      throw new ApiError('not_found', `routeId (${body.routeId}) was not found`);

    const occurrence = await findOccurrenceToClaim(context, route.id, startedAt);
    if (occurrence?.replacedRunId) await deleteRun(context, occurrence.replacedRunId);
    await insertRun(context, route, {
      id,
      startedAt,
      guardId: context.member.id,
      status: 'in_progress',
      deadlineAt: addMilliseconds(startedAt, UNSCHEDULED_ROUND_ALLOWANCE_MS),
      ...occurrence,
    });
    publishRunChange(context);
    return getRunDetails(context, id);
  });
}

/** The caller holds the lock on `run`, which is in progress. */
export async function closeIncompleteRun(
  context: OrganizationContext,
  run: RunRow,
  endedAt: Date,
): Promise<void> {
  await updateRuns(context, { id: run.id }, { status: 'incomplete', endedAt });
  const { unvisitedCheckpointNames: names } = await getRunProgress(context, run);
  const checkpointNames = formatNameList(names, NOTIFIED_CHECKPOINT_NAME_LIMIT);
  await notifyMembers(
    context,
    { permission: 'rounds:admin' },
    {
      type: 'rounds.incomplete',
      recordId: run.id,
      params: { routeName: run.routeName, checkpointNames },
    },
  );
  publishRunChange(context);
}

/** The last visit completes a run, so one that is still in progress here is incomplete. */
export function finishRun(
  context: MemberContext,
  id: string,
  body: RequestBody<'finishRoundRun'>,
): Promise<RoundRunRecord> {
  return runInTransaction(context, async context => {
    const run = await lockOwnRun(context, id);
    const lastActivityAt = (await listVisits(context, id)).at(-1)?.at ?? run.startedAt;
    const latestEndAt =
      run.endedAt ?? clampReportedTime(context.clock.now(), lastActivityAt, run.deadlineAt);
    const endedAt = clampReportedTime(body.endedAt, lastActivityAt, latestEndAt);
    await updateRuns(context, { id }, { endedAt, note: body.note });
    if (run.status === 'in_progress') await closeIncompleteRun(context, run, endedAt);
    else publishRunChange(context);
    return getRunDetails(context, id);
  });
}
