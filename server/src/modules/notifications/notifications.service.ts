import { getMutingModule, type MessageParams, type NotificationType } from '@gatefold/contract';
import * as z from 'zod';
import type { OrganizationContext } from '../../context';
import { insertRows } from '../../database/queries';
import { defineJob } from '../../jobs/defineJob';
import { enqueueJobs } from '../../jobs/enqueueJob';
import { splitIntoChunks } from '../../utils/collections';
import { createId } from '../../utils/ids';
import { listMutingUserIds } from './mutes.repository';
import { findNotification } from './notifications.repository';
import { listRecipients, type Audience, type Recipient } from './recipients.repository';

const PUSH_CHUNK_SIZE = 500;

type NotificationInput = {
  type: NotificationType;
  recordId?: string;
  /** Values for the translated title and body. */
  params?: MessageParams;
  /** The member whose personal data `params` holds. Erasing that member deletes the notification. */
  subjectMemberId?: string;
};

export const pushJob = defineJob({
  type: 'notifications.push',
  queue: 'push',
  payloadSchema: z.object({ notificationId: z.string(), userIds: z.array(z.string()) }),
  async run({ notificationId, userIds }, { database, pushGateway }) {
    const notification = await findNotification(database, notificationId);
    if (!notification) return;
    await pushGateway.send(userIds, {
      ...notification,
      readAt: null,
      createdAt: notification.createdAt.toISOString(),
    });
  },
});

/** Stores a notification for each recipient and queues the push. Call it in the transaction of the change. */
export async function notifyMembers(
  context: OrganizationContext,
  audience: Audience,
  input: NotificationInput,
): Promise<Recipient[]> {
  const recipients = await listRecipients(context, audience);
  const userIds = recipients.map(recipient => recipient.userId);
  const module = getMutingModule(input.type);
  const mutingUserIds = new Set(
    module && (await listMutingUserIds(context.database, userIds, module)),
  );
  const pushedUserIds = userIds.filter(userId => !mutingUserIds.has(userId));
  const notification = {
    ...input,
    id: createId(),
    organizationId: context.organizationId,
    params: JSON.stringify(input.params ?? {}),
    createdAt: context.clock.now(),
  };

  await insertRows(
    context.database,
    'notifications',
    userIds.map(userId => ({ ...notification, userId, isMuted: mutingUserIds.has(userId) })),
  );
  await enqueueJobs(
    context,
    pushJob,
    splitIntoChunks(pushedUserIds, PUSH_CHUNK_SIZE).map(chunk => ({
      notificationId: notification.id,
      userIds: chunk,
    })),
    { queue: input.type.startsWith('sos.') ? 'urgent' : 'push' },
  );
  return recipients;
}
