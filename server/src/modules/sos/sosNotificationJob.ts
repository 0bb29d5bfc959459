import * as z from 'zod';
import type { OrganizationContext } from '../../context';
import { enqueueJob } from '../../jobs/enqueueJob';
import { defineOrganizationJob } from '../../jobs/organizationJobs';
import { createId } from '../../utils/ids';
import { lockMember } from '../members/memberLocks.repository';
import { findNotification } from '../notifications/notifications.repository';
import type { Audience } from '../notifications/recipients.repository';
import { getAlert } from './sosChanges';
import { notifyAboutAlert } from './sosMessages';

const typeSchema = z.enum([
  'sos.raised',
  'sos.reopened',
  'sos.test_raised',
  'sos.no_on_duty_phone',
  'sos.no_responder',
]);
export type DispatchNotificationType = z.infer<typeof typeSchema>;

const ADMINISTRATORS: Audience = { permission: 'organization:admin' };

/** The other types go to the responders. */
const AUDIENCES: Partial<Record<DispatchNotificationType, Audience>> = {
  'sos.no_on_duty_phone': ADMINISTRATORS,
  'sos.no_responder': ADMINISTRATORS,
};

/** A job stores the inbox rows, so that the alarm does not wait for one row per responder. */
export const notificationJob = defineOrganizationJob({
  type: 'sos.notify_members',
  queue: 'urgent',
  payloadSchema: z.object({
    organizationId: z.string(),
    alertId: z.string(),
    senderId: z.string(),
    notifications: z.array(z.object({ id: z.string(), type: typeSchema })),
  }),
  async run({ alertId, senderId, notifications }, context) {
    // The sender's cancellation and erasure take the same lock.
    await lockMember(context, senderId);
    const alert = await getAlert(context, alertId);
    for (const { id, type } of notifications) {
      if (!(await findNotification(context.database, id)))
        await notifyAboutAlert(context, alert, type, { id, audience: AUDIENCES[type] });
    }
  },
});

export function enqueueAlertNotifications(
  context: OrganizationContext,
  { id: alertId, memberId: senderId }: { id: string; memberId: string },
  types: readonly DispatchNotificationType[],
): Promise<void> {
  const notifications = types.map(type => ({ id: createId(), type }));
  return enqueueJob(
    context,
    notificationJob,
    { organizationId: context.organizationId, alertId, senderId, notifications },
    { runAtCommit: notificationJob.run },
  );
}
