import { isActiveSosStatus, SECOND_MS } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { listMemberUnits } from '../members/memberLinks.repository';
import { lockMember } from '../members/memberLocks.repository';
import type { RequestBody } from '../serverModule';
import type { StoredSosAlert } from './sos.tables';
import { lockOwnAlert } from './sosAccess';
import { findReadableAlert, insertAlert, lockActiveAlerts } from './sosAlerts.repository';
import { applyAlertChanges, getAlert } from './sosChanges';
import { dispatchAlert, type DispatchedAlert } from './sosDispatch.service';
import { notifyAboutAlert } from './sosMessages';
import { requireActiveAlert } from './sosResponder.service';
import { buildPositionChanges, isWithinMergeWindow, resolveReportedTime } from './sosRules';
import {
  deleteEarlyCancellation,
  insertEarlyCancellation,
  insertTrigger,
} from './sosSenders.repository';

const SMS_POSITION_DELAY_MS = 4 * SECOND_MS;

type Trigger = RequestBody<'createSosAlert'>;

/** Serializes the caller's triggers and cancellations, also while they have no alert row. */
async function lockSender(context: MemberContext): Promise<void> {
  await lockMember(context, context.member.id);
}

async function createAlert(
  context: MemberContext,
  id: string,
  trigger: Trigger,
): Promise<DispatchedAlert> {
  const now = context.clock.now();
  const triggeredAt = resolveReportedTime(trigger.triggeredAt, now);
  const [unit] = await listMemberUnits(context, context.member.id);
  const alert = {
    id,
    memberId: context.member.id,
    isTest: trigger.isTest ?? false,
    dispatchCount: 0,
    createdAt: now,
  };
  await insertAlert(context, {
    ...buildPositionChanges(null, trigger, now),
    ...alert,
    version: 0,
    unitId: unit?.unitId,
    trigger: trigger.trigger,
    status: 'open',
    isOnConsole: true,
    triggeredAt,
    lastTriggeredAt: triggeredAt,
    openedAt: now,
    responderCount: 0,
    hasSecurityStaff: false,
    smsStatus: 'skipped',
    escalationCount: 0,
  });
  return alert;
}

/** A real alert stays on the console, because the sender may have been forced to cancel it. */
async function markAlertCancelled(
  context: MemberContext,
  { id, isTest }: { id: string; isTest: boolean },
): Promise<StoredSosAlert> {
  const alert = await applyAlertChanges(context, id, {
    status: 'cancelled',
    closedAt: context.clock.now(),
    isOnConsole: !isTest,
  });
  if (!isTest) await notifyAboutAlert(context, alert, 'sos.cancelled');
  return alert;
}

/** Creates an alert, or merges the trigger into the sender's active alert with the same `isTest`. */
export function raiseAlert(
  context: MemberContext,
  triggerId: string,
  body: Trigger,
): Promise<StoredSosAlert> {
  const trigger = { ...body, locatedAt: body.locatedAt ?? body.triggeredAt };
  const { isTest = false } = trigger;
  const smsDelayMs = trigger.isLocating ? SMS_POSITION_DELAY_MS : 0;

  return runInTransaction(context, async context => {
    await lockSender(context);
    const isCancelled = await deleteEarlyCancellation(context, triggerId);
    // A cancelled trigger never merges, because the active alert can be newer than the cancellation.
    const activeAlerts = isCancelled
      ? []
      : await lockActiveAlerts(context, 'memberId', context.member.id);
    const activeAlert = activeAlerts.find(alert => alert.isTest === isTest);
    const alert = activeAlert ?? (await createAlert(context, triggerId, trigger));
    await insertTrigger(context, triggerId, alert.id);

    if (isCancelled) return markAlertCancelled(context, alert);
    if (!activeAlert) return dispatchAlert(context, alert, { smsDelayMs });

    const now = context.clock.now();
    const lastTriggeredAt = resolveReportedTime(trigger.triggeredAt, now);
    const changes = buildPositionChanges(activeAlert.lastLocationAt, trigger, now);
    return isWithinMergeWindow(activeAlert, lastTriggeredAt, now)
      ? applyAlertChanges(context, alert.id, changes)
      : dispatchAlert(context, alert, { smsDelayMs, changes: { ...changes, lastTriggeredAt } });
  });
}

/** An unknown `triggerId` gives 404 and is remembered, in case the request overtook its trigger. */
export async function cancelAlert(
  context: MemberContext,
  triggerId: string,
): Promise<StoredSosAlert> {
  await runInTransaction(context, async context => {
    await lockSender(context);
    if (!(await findReadableAlert(context, triggerId)))
      await insertEarlyCancellation(context, triggerId);
  });
  return runInTransaction(context, async context => {
    await lockSender(context);
    const alert = await lockOwnAlert(context, triggerId);
    if (alert.status === 'cancelled') return getAlert(context, alert.id);
    requireActiveAlert(alert);
    return markAlertCancelled(context, alert);
  });
}

export function updatePosition(
  context: MemberContext,
  triggerId: string,
  position: RequestBody<'updateSosPosition'>,
): Promise<StoredSosAlert> {
  return runInTransaction(context, async context => {
    const { id, status, lastLocationAt } = await lockOwnAlert(context, triggerId);
    if (!isActiveSosStatus(status)) return getAlert(context, id);
    const changes = buildPositionChanges(lastLocationAt, position, context.clock.now());
    return applyAlertChanges(context, id, changes);
  });
}
