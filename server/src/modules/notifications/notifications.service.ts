import { getMutingModule, type MessageParams, type NotificationType } from '@gatefold/contract';
import * as z from 'zod';
import type { OrganizationContext } from '../../context';
import { insertRows } from '../../database/queries';
import { defineJob } from '../../jobs/defineJob';
import { enqueueJobs } from '../../jobs/enqueueJob';
import { splitIntoChunks } from '../../utils/collections';
import { createId } from '../../utils/ids';
import { findNotification } from './notifications.repository';
import {
  listRecipients,
  type Addressee,
  type Audience,
  type Recipient,
} from './recipients.repository';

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

/** `notifyMembers` for a caller that has already read its active recipients. */
export async function notifyRecipients(
  context: OrganizationContext,
  recipients: readonly Addressee[],
  input: NotificationInput,
): Promise<void> {
  const { organizationId } = context;
  const { type, recordId, subjectMemberId } = input;
  const pushedUserIds = recipients
    .filter(({ mutedModule }) => !mutedModule)
    .map(({ userId }) => userId);
  const notification = {
    id: createId(),
    organizationId,
    type,
    recordId,
    subjectMemberId,
    params: JSON.stringify(input.params ?? {}),
    createdAt: context.clock.now(),
  };

  await insertRows(
    context.database,
    'notifications',
    recipients.map(({ userId, mutedModule }) => ({
      userId,
      isMuted: mutedModule !== null,
      ...notification,
    })),
  );
  await enqueueJobs(
    context,
    pushJob,
    splitIntoChunks(pushedUserIds, PUSH_CHUNK_SIZE).map(chunk => ({
      notificationId: notification.id,
      userIds: chunk,
    })),
    { queue: type.startsWith('sos.') ? 'urgent' : 'push' },
  );
}

/** Stores a notification for each recipient and queues the push. Call it in the transaction of the change. */
export async function notifyMembers(
  context: OrganizationContext,
  audience: Audience,
  input: NotificationInput,
): Promise<Recipient[]> {
  const recipients = await listRecipients(context, audience, getMutingModule(input.type));
  await notifyRecipients(context, recipients, input);
  return recipients;
}
