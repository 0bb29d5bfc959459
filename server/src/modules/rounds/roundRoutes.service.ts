import type { AuditAction } from '@gatefold/contract';
import type { MemberContext, OrganizationScope } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { publishChange } from '../../realtime/publish';
import { createId } from '../../utils/ids';
import { generateToken, hashSecret } from '../../utils/secrets';
import { recordAuditEvent } from '../audit/audit.service';
import type { RequestBody } from '../serverModule';
import { recordMissedRounds } from './roundDeadlines';
import {
  getActiveRoute,
  insertRoute,
  insertRouteVersion,
  lockRoute,
  updateRouteRow,
  type StoredCheckpoint,
  type StoredRoute,
} from './roundRoutes.repository';
import { deleteSchedules, listSchedules } from './roundSchedules.repository';

function buildCheckpoints(
  inputs: RequestBody<'createRoundRoute'>['checkpoints'],
  previousCheckpoints: readonly StoredCheckpoint[] = [],
): StoredCheckpoint[] {
  return inputs.map(({ id = createId(), ...input }) => {
    const previous = previousCheckpoints.find(checkpoint => checkpoint.id === id);
    const labelText = input.usesQrLabel ? (previous?.labelText ?? generateToken()) : null;
    return { ...input, id, labelText, labelHash: labelText && hashSecret(labelText) };
  });
}

export async function lockActiveRoute(scope: OrganizationScope, id: string): Promise<StoredRoute> {
  await lockRoute(scope, id);
  return getActiveRoute(scope, id);
}

/** Audits a change to a route or its schedules, and makes the guards' phones fetch the plan. */
export async function recordPlanChange(
  context: MemberContext,
  action: AuditAction,
  { id, name }: Pick<StoredRoute, 'id' | 'name'>,
): Promise<void> {
  await recordAuditEvent(context, { action, recordId: id, params: { name } });
  publishChange(context, { permissions: ['rounds:write'] }, 'rounds');
}

export function createRoute(
  context: MemberContext,
  id: string,
  body: RequestBody<'createRoundRoute'>,
): Promise<StoredRoute> {
  const route = {
    id,
    organizationId: context.organizationId,
    name: body.name,
    version: 1,
    archivedAt: null,
    checkpoints: buildCheckpoints(body.checkpoints),
  };
  return runInTransaction(context, async context => {
    await insertRoute(context, route);
    await insertRouteVersion(context, route);
    await recordPlanChange(context, 'rounds.route_created', route);
    return route;
  });
}

/** Records the rounds that are already missed first, so that archiving a route cannot hide them. */
async function endSchedules(context: MemberContext, routeId: string): Promise<void> {
  for (const schedule of await listSchedules(context, { routeId }))
    await recordMissedRounds(context, schedule);
  await deleteSchedules(context, { routeId });
}

export function updateRoute(
  context: MemberContext,
  id: string,
  body: RequestBody<'updateRoundRoute'>,
): Promise<StoredRoute> {
  return runInTransaction(context, async context => {
    const route = await lockActiveRoute(context, id);
    if (body.isArchived) await endSchedules(context, id);
    route.name = body.name ?? route.name;
    if (body.checkpoints) {
      route.version += 1;
      route.checkpoints = buildCheckpoints(body.checkpoints, route.checkpoints);
      await insertRouteVersion(context, route);
    }
    const archivedAt = body.isArchived ? context.clock.now() : null;
    await updateRouteRow(context, id, { name: route.name, version: route.version, archivedAt });
    await recordPlanChange(context, `rounds.route_${archivedAt ? 'archived' : 'updated'}`, route);
    return route;
  });
}
