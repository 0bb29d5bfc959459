import {
  getMutingModule,
  type MessageParams,
  type NotificationRecord,
  type NotificationType,
} from '@gatefold/contract';
import * as z from 'zod';
import type { OrganizationContext, ServerContext } from '../../context';
import { insertBeforeCommit } from '../../database/groupCommit';
import { defineJob } from '../../jobs/defineJob';
import { enqueueJobs } from '../../jobs/enqueueJob';
import { splitIntoChunks } from '../../utils/collections';
import { createId } from '../../utils/ids';
import { findNotification, insertNotifications } from './notifications.repository';
import {
  listRecipients,
  type Addressee,
  type Audience,
  type Recipient,
} from './recipients.repository';

const PUSH_CHUNK_SIZE = 500;

type NotificationInput = {
  id?: string;
  type: NotificationType;
  recordId?: string;
  /** Values for the translated title and body. */
  params?: MessageParams;
  /** The member whose personal data `params` holds. Erasing that member deletes the notification. */
  subjectMemberId?: string;
};

function sendPush(
  { pushGateway }: ServerContext,
  userIds: string[],
  { id, type, organizationId, recordId, params, createdAt }: Omit<NotificationRecord, 'readAt'>,
): Promise<void> {
  return pushGateway.send(userIds, {
    id,
    type,
    organizationId,
    recordId,
    params,
    readAt: null,
    createdAt: createdAt.toISOString(),
  });
}

export const pushJob = defineJob({
  type: 'notifications.push',
  queue: 'push',
  payloadSchema: z.object({ notificationId: z.string(), userIds: z.array(z.string()) }),
  async run({ notificationId, userIds }, context) {
    const notification = await findNotification(context.database, notificationId);
    if (notification) await sendPush(context, userIds, notification);
  },
});

/** `notifyMembers` for a caller that has already read its active recipients. */
export async function notifyRecipients(
  context: OrganizationContext,
  recipients: readonly Addressee[],
  input: NotificationInput,
): Promise<void> {
  const { organizationId } = context;
  const { id = createId(), type, recordId = null, params = {}, subjectMemberId } = input;
  const createdAt = context.clock.now();
  const paramsJson = JSON.stringify(params);
  const pushedUserIds = recipients
    .filter(({ mutedModule }) => !mutedModule)
    .map(({ userId }) => userId);

  await insertBeforeCommit(
    context,
    insertNotifications,
    recipients.map(({ userId, mutedModule }) => ({
      id,
      organizationId,
      userId,
      type,
      recordId,
      subjectMemberId,
      createdAt,
      params: paramsJson,
      isMuted: mutedModule !== null,
    })),
  );
  await enqueueJobs(
    context,
    pushJob,
    splitIntoChunks(pushedUserIds, PUSH_CHUNK_SIZE).map(chunk => ({
      notificationId: id,
      userIds: chunk,
    })),
    {
      queue: type.startsWith('sos.') ? 'urgent' : 'push',
      runAtCommit: ({ userIds }) =>
        sendPush(context, userIds, { id, type, organizationId, recordId, params, createdAt }),
    },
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
