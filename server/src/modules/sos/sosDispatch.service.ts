import { addMilliseconds, MINUTE_MS } from '@gatefold/contract';
import type { OrganizationContext } from '../../context';
import { enqueueJob } from '../../jobs/enqueueJob';
import { listRecipients, type Audience } from '../notifications/recipients.repository';
import { getOrganization } from '../organization/organization.repository';
import { scheduleEscalation, smsJob, testExpiryJob } from './sos.jobs';
import type { SosAlertRow, StoredSosAlert } from './sos.tables';
import { listAssignedResponderIds, lockActiveAlerts } from './sosAlerts.repository';
import { applyAlertChanges, getAlert } from './sosChanges';
import { notifyAboutAlert } from './sosMessages';

const TEST_ALERT_LIFETIME_MS = 10 * MINUTE_MS;

const ADMINISTRATORS: Audience = { permission: 'organization:admin' };

/** Opens or reopens the alert and queues its push, SMS and escalation. The caller holds its lock. */
export async function dispatchAlert(
  context: OrganizationContext,
  alertId: string,
  { changes, smsDelayMs = 0 }: { changes?: Partial<SosAlertRow>; smsDelayMs?: number } = {},
): Promise<StoredSosAlert> {
  const now = context.clock.now();
  const alert = await getAlert(context, alertId);
  const dispatchCount = alert.dispatchCount + 1;
  const dispatch = { organizationId: context.organizationId, alertId, dispatchCount };

  const type = dispatchCount === 1 ? 'sos.raised' : 'sos.reopened';
  const responders = await notifyAboutAlert(
    context,
    alert,
    alert.isTest ? 'sos.test_raised' : type,
  );
  const administrators = await listRecipients(context, ADMINISTRATORS);
  const administratorIds = new Set(administrators.map(({ memberId }) => memberId));
  const hasSecurityStaff = responders.some(({ memberId }) => !administratorIds.has(memberId));

  let smsStatus: SosAlertRow['smsStatus'] = 'skipped';
  if (alert.isTest) {
    const runAt = addMilliseconds(now, TEST_ALERT_LIFETIME_MS);
    await enqueueJob(context, testExpiryJob, dispatch, { runAt });
  } else {
    const { onDutyPhone } = await getOrganization(context);
    smsStatus = onDutyPhone && context.smsGateway ? 'pending' : 'unavailable';
    if (smsStatus === 'pending')
      await enqueueJob(context, smsJob, dispatch, { runAt: addMilliseconds(now, smsDelayMs) });
    await scheduleEscalation(context, dispatch, 1);
    if (!onDutyPhone)
      await notifyAboutAlert(context, alert, 'sos.no_on_duty_phone', ADMINISTRATORS);
    if (!hasSecurityStaff)
      await notifyAboutAlert(context, alert, 'sos.no_responder', ADMINISTRATORS);
  }

  return applyAlertChanges(context, alertId, {
    ...changes,
    status: 'open',
    openedAt: dispatchCount === 1 ? alert.createdAt : now,
    acknowledgedAt: null,
    enRouteAt: null,
    responderId: null,
    responderCount: responders.length,
    hasSecurityStaff,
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
      await dispatchAlert(context, alert.id);
  }
}
