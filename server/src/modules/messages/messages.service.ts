import type { MessageRecord, MessageThreadRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { requirePermission } from '../../http/requirePermission';
import { publishChange } from '../../realtime/publish';
import { createExcerpt } from '../../utils/createExcerpt';
import { findMember } from '../members/members.repository';
import { notifyMembers } from '../notifications/notifications.service';
import type { RequestBody } from '../serverModule';
import { insertMessage } from './messages.repository';
import {
  getCallerSide,
  getThread,
  insertThread,
  lockThread,
  updateThread,
  type ThreadRow,
} from './threads.repository';

function publishThreadChange(context: MemberContext, { memberId }: ThreadRow): void {
  publishChange(context, { memberIds: [memberId], permissions: ['messages:admin'] }, 'messages');
}

async function notifyOtherSide(
  context: MemberContext,
  { id, memberId, subject }: ThreadRow,
  excerpt: string,
): Promise<void> {
  const notification = { recordId: id, subjectMemberId: memberId };
  if (getCallerSide(context, memberId) === 'member') {
    const params = { name: context.member.fullName, subject, excerpt };
    await notifyMembers(
      context,
      { permission: 'messages:admin', exceptMemberId: memberId },
      { ...notification, type: 'messages.from_member', params },
    );
    return;
  }
  const recipients = await notifyMembers(
    context,
    { permission: 'messages:read', memberIds: [memberId] },
    { ...notification, type: 'messages.from_administration', params: { subject, excerpt } },
  );
  if (recipients.length === 0) {
    throw new ApiError(
      'message_recipient_unavailable',
      `memberId (${memberId}) must be an active member with messages:read`,
    );
  }
}

export function createMessage(
  context: MemberContext,
  threadId: string,
  id: string,
  body: string,
): Promise<MessageRecord> {
  return runInTransaction(context, async context => {
    const thread = await lockThread(context, threadId);
    const side = getCallerSide(context, thread.memberId);
    const excerpt = createExcerpt(body);
    const message = {
      id,
      side,
      body,
      sequence: thread.messageCount + 1,
      authorMemberId: context.member.id,
      createdAt: context.clock.now(),
    };
    await insertMessage(context, threadId, message);
    await updateThread(context, threadId, {
      messageCount: message.sequence,
      unreadCount: thread.lastMessageSide === side ? thread.unreadCount + 1 : 1,
      lastMessageSide: side,
      lastMessageExcerpt: excerpt,
      lastMessageAt: message.createdAt,
    });
    await notifyOtherSide(context, thread, excerpt);
    publishThreadChange(context, thread);
    return { ...message, authorName: context.member.fullName };
  });
}

/** The first message has the same `id` as its thread. */
export function createThread(
  context: MemberContext,
  id: string,
  { subject, body, memberId = context.member.id }: RequestBody<'createMessageThread'>,
): Promise<MessageThreadRecord> {
  return runInTransaction(context, async context => {
    const side = getCallerSide(context, memberId);
    if (side === 'administration') {
      requirePermission(context, 'messages:admin', `memberId (${memberId})`);
      requireFound(await findMember(context, memberId), `memberId (${memberId})`);
    }
    await insertThread(context, {
      id,
      memberId,
      subject,
      organizationId: context.organizationId,
      messageCount: 0,
      unreadCount: 0,
      lastMessageSide: side,
      lastMessageExcerpt: '',
      lastMessageAt: context.clock.now(),
    });
    await createMessage(context, id, id, body);
    return getThread(context, id);
  });
}

/** Messages after `sequence` stay unread, because the caller has not displayed them. */
export function markMessagesRead(
  context: MemberContext,
  threadId: string,
  sequence: number,
): Promise<void> {
  return runInTransaction(context, async context => {
    const thread = await lockThread(context, threadId);
    const unreadCount = Math.max(0, thread.messageCount - sequence);
    const isRecipient = thread.lastMessageSide !== getCallerSide(context, thread.memberId);
    if (!isRecipient || unreadCount >= thread.unreadCount) return;
    await updateThread(context, threadId, { unreadCount });
    publishThreadChange(context, thread);
  });
}
