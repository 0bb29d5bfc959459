import { isDeepStrictEqual } from 'node:util';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { lockEligibleMember } from '../members/memberLocks.repository';
import type { RequestBody } from '../serverModule';
import { recordMissedRounds } from './roundDeadlines';
import type { StoredRoute } from './roundRoutes.repository';
import { lockActiveRoute, recordPlanChange } from './roundRoutes.service';
import {
  deleteSchedules,
  findSchedule,
  insertSchedule,
  saveSchedule,
  setScheduleGuard,
  type StoredSchedule,
} from './roundSchedules.repository';

async function getSchedule(context: MemberContext, id: string): Promise<StoredSchedule> {
  return requireFound(await findSchedule(context, id), 'round schedule');
}

async function validateGuard(context: MemberContext, guardMemberId: string | null): Promise<void> {
  if (guardMemberId && !(await lockEligibleMember(context, guardMemberId, 'rounds:write'))) {
    throw new ApiError(
      'not_found',
      `guardMemberId (${guardMemberId}) is not an active member with rounds:write`,
      {
        path: 'guardMemberId',
      },
    );
  }
}

/** Records the rounds that are already missed, so that the change that follows cannot hide them. */
async function prepareScheduleChange(
  context: MemberContext,
  id: string,
): Promise<{ route: StoredRoute; schedule: StoredSchedule }> {
  const route = await lockActiveRoute(context, (await getSchedule(context, id)).routeId);
  return { route, schedule: await recordMissedRounds(context, await getSchedule(context, id)) };
}

export function createSchedule(
  context: MemberContext,
  id: string,
  { guardMemberId = null, ...body }: RequestBody<'createRoundSchedule'>,
): Promise<StoredSchedule> {
  return runInTransaction(context, async context => {
    const route = await lockActiveRoute(context, body.routeId);
    await validateGuard(context, guardMemberId);
    const now = context.clock.now();
    await insertSchedule(context, {
      ...body,
      id,
      guardMemberId,
      organizationId: context.organizationId,
      pendingFrom: now,
      nextCheckAt: now,
    });
    await recordPlanChange(context, 'rounds.schedule_created', route);
    return getSchedule(context, id);
  });
}

export function updateSchedule(
  context: MemberContext,
  id: string,
  { guardMemberId, ...timing }: RequestBody<'updateRoundSchedule'>,
): Promise<StoredSchedule> {
  return runInTransaction(context, async context => {
    const { route, schedule } = await prepareScheduleChange(context, id);
    if (guardMemberId !== undefined) {
      await validateGuard(context, guardMemberId);
      await setScheduleGuard(context, { id }, guardMemberId);
    }
    const editedSchedule = { ...schedule, ...timing };
    if (!isDeepStrictEqual(editedSchedule, schedule)) {
      const now = context.clock.now();
      await saveSchedule(context, { ...editedSchedule, pendingFrom: now, nextCheckAt: now });
    }
    await recordPlanChange(context, 'rounds.schedule_updated', route);
    return getSchedule(context, id);
  });
}

export function deleteSchedule(context: MemberContext, id: string): Promise<void> {
  return runInTransaction(context, async context => {
    const { route } = await prepareScheduleChange(context, id);
    await deleteSchedules(context, { id });
    await recordPlanChange(context, 'rounds.schedule_deleted', route);
  });
}
