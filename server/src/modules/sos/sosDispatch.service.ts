import { addMilliseconds, MINUTE_MS } from '@gatefold/contract';
import type { OrganizationContext } from '../../context';
import { enqueueJob } from '../../jobs/enqueueJob';
import { listRecipients, type Audience } from '../notifications/recipients.repository';
import { getOrganization } from '../organization/organization.repository';
import { scheduleEscalation, smsJob, testExpiryJob } from './sos.jobs';
import type { SosAlertRow, StoredSosAlert } from './sos.tables';
import { listAssignedResponderIds, lockActiveAlerts } from './sosAlerts.repository';
import { applyAlertChanges } from './sosChanges';
import { enqueueAlertNotifications, type DispatchNotificationType } from './sosNotificationJob';
import { summarizeResponders } from './sosResponders.repository';

const TEST_ALERT_LIFETIME_MS = 10 * MINUTE_MS;

export type DispatchedAlert = Pick<
  SosAlertRow,
  'id' | 'memberId' | 'isTest' | 'dispatchCount' | 'createdAt'
>;

/** Opens or reopens the alert and queues its push, SMS and escalation. The caller holds its lock. */
export async function dispatchAlert(
  context: OrganizationContext,
  alert: DispatchedAlert,
  { changes, smsDelayMs = 0 }: { changes?: Partial<SosAlertRow>; smsDelayMs?: number } = {},
): Promise<StoredSosAlert> {
  const now = context.clock.now();
  const dispatchCount = alert.dispatchCount + 1;
  const dispatch = { organizationId: context.organizationId, alertId: alert.id, dispatchCount };
  const responders = await summarizeResponders(context, alert.memberId);
  const notificationTypes: DispatchNotificationType[] = [];

  let smsStatus: SosAlertRow['smsStatus'] = 'skipped';
  if (alert.isTest) {
    notificationTypes.push('sos.test_raised');
    const runAt = addMilliseconds(now, TEST_ALERT_LIFETIME_MS);
    await enqueueJob(context, testExpiryJob, dispatch, { runAt });
  } else {
    const { onDutyPhone } = await getOrganization(context);
    smsStatus = onDutyPhone && context.smsGateway ? 'pending' : 'unavailable';
    if (smsStatus === 'pending')
      await enqueueJob(context, smsJob, dispatch, { runAt: addMilliseconds(now, smsDelayMs) });
    await scheduleEscalation(context, dispatch, 1);
    notificationTypes.push(dispatchCount === 1 ? 'sos.raised' : 'sos.reopened');
    if (!onDutyPhone) notificationTypes.push('sos.no_on_duty_phone');
    if (!responders.hasSecurityStaff) notificationTypes.push('sos.no_responder');
  }
  await enqueueAlertNotifications(context, alert, notificationTypes);

  return applyAlertChanges(context, alert.id, {
    ...changes,
    ...responders,
    status: 'open',
    openedAt: dispatchCount === 1 ? alert.createdAt : now,
    acknowledgedAt: null,
    enRouteAt: null,
    responderId: null,
    smsStatus,
    dispatchCount,
    escalationCount: 0,
  });
}

/** Call it after a change that can take `sos:write` away, so that no sender waits for a responder without access. */
export async function reopenOrphanedAlerts(context: OrganizationContext): Promise<void> {
  for (const responderId of await listAssignedResponderIds(context)) {
    const audience: Audience = { permission: 'sos:write', memberIds: [responderId] };
    if ((await listRecipients(context, audience)).length > 0) continue;
    for (const alert of await lockActiveAlerts(context, 'responderId', responderId))
      await dispatchAlert(context, alert);
  }
}
