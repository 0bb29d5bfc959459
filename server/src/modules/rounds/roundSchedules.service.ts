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

async function validateGuard(context: MemberContext, guardId: string | null): Promise<void> {
  if (guardId && !(await lockEligibleMember(context, guardId, 'rounds:write'))) {
    throw new ApiError(
      'not_found',
      `guardId (${guardId}) is not an active member with rounds:write`,
      {
        path: 'guardId',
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
  { guardId = null, ...body }: RequestBody<'createRoundSchedule'>,
): Promise<StoredSchedule> {
  return runInTransaction(context, async context => {
    const route = await lockActiveRoute(context, body.routeId);
    await validateGuard(context, guardId);
    const now = context.clock.now();
    await insertSchedule(context, {
      ...body,
      id,
      guardId,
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
  { guardId, ...timing }: RequestBody<'updateRoundSchedule'>,
): Promise<StoredSchedule> {
  return runInTransaction(context, async context => {
    const { route, schedule } = await prepareScheduleChange(context, id);
    if (guardId !== undefined) {
      await validateGuard(context, guardId);
      await setScheduleGuard(context, { id }, guardId);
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
