import { addMilliseconds, isActiveSosStatus, MINUTE_MS } from '@gatefold/contract';
import * as z from 'zod';
import type { OrganizationContext, ServerContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { defineJob } from '../../jobs/defineJob';
import { enqueueJob } from '../../jobs/enqueueJob';
import { getOrganization } from '../organization/organization.repository';
import type { SosAlertRow, StoredSosAlert } from './sos.tables';
import { findAlert, lockAlert } from './sosAlerts.repository';
import { applyAlertChanges, discardAlert } from './sosChanges';
import { buildSmsText, notifyAboutAlert } from './sosMessages';
import { findSenderLanguage } from './sosSenders.repository';

const ESCALATION_INTERVAL_MS = MINUTE_MS;
const ESCALATION_LIMIT = 10;

const dispatchSchema = z.object({
  organizationId: z.string(),
  alertId: z.string(),
  dispatchCount: z.int(),
});
type Dispatch = z.infer<typeof dispatchSchema>;

/** Runs `action` with the alert locked, unless a later dispatch has superseded this one. */
function runForCurrentDispatch(
  serverContext: ServerContext,
  { organizationId, alertId, dispatchCount }: Dispatch,
  action: (context: OrganizationContext, alert: SosAlertRow) => Promise<unknown>,
): Promise<void> {
  return runInTransaction({ ...serverContext, organizationId }, async context => {
    const alert = await lockAlert(context, alertId);
    if (alert?.dispatchCount === dispatchCount) await action(context, alert);
  });
}

async function sendAlertSms(
  context: OrganizationContext,
  alert: StoredSosAlert,
): Promise<SosAlertRow['smsStatus']> {
  if (!alert.isOnConsole) return 'skipped';
  const { name, onDutyPhone } = await getOrganization(context);
  if (!onDutyPhone || !context.smsGateway) return 'unavailable';
  const language = (await findSenderLanguage(context, alert.memberId)) ?? 'en';
  await context.smsGateway.sendSms({ to: onDutyPhone, text: buildSmsText(alert, name, language) });
  return 'sent';
}

/** Reads the alert when it runs, so a delayed SMS has the latest position. It holds no lock while sending. */
export const smsJob = defineJob({
  type: 'sos.sms',
  queue: 'sms',
  payloadSchema: dispatchSchema,
  async run(dispatch, serverContext) {
    const context = { ...serverContext, organizationId: dispatch.organizationId };
    const alert = await findAlert(context, dispatch.alertId);
    if (alert?.dispatchCount !== dispatch.dispatchCount || alert.smsStatus !== 'pending') return;
    const smsStatus = await sendAlertSms(context, alert);
    await runForCurrentDispatch(context, dispatch, transaction =>
      applyAlertChanges(transaction, alert.id, { smsStatus }),
    );
  },
});

export const escalationJob = defineJob({
  type: 'sos.escalation',
  queue: 'urgent',
  payloadSchema: dispatchSchema.extend({ escalationCount: z.int() }),
  run: ({ escalationCount, ...dispatch }, serverContext) =>
    runForCurrentDispatch(serverContext, dispatch, async (context, row) => {
      if (row.status !== 'open' || row.escalationCount >= escalationCount) return;
      const alert = await applyAlertChanges(context, row.id, { escalationCount });
      await notifyAboutAlert(context, alert, 'sos.escalated');
      if (escalationCount < ESCALATION_LIMIT)
        await scheduleEscalation(context, dispatch, escalationCount + 1);
    }),
});

export function scheduleEscalation(
  context: ServerContext,
  dispatch: Dispatch,
  escalationCount: number,
): Promise<void> {
  const runAt = addMilliseconds(context.clock.now(), ESCALATION_INTERVAL_MS);
  return enqueueJob(context, escalationJob, { ...dispatch, escalationCount }, { runAt });
}

/** A test that nobody closes would otherwise share the sender's position indefinitely. */
export const testExpiryJob = defineJob({
  type: 'sos.test_expiry',
  queue: 'default',
  payloadSchema: dispatchSchema,
  run: (dispatch, serverContext) =>
    runForCurrentDispatch(serverContext, dispatch, async (context, alert) => {
      if (isActiveSosStatus(alert.status)) await discardAlert(context, alert.id);
    }),
});
