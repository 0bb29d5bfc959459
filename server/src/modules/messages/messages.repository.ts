import type { MessageRecord, Page, PageQuery } from '@gatefold/contract';
import type { MemberContext, OrganizationScope } from '../../context';
import { paginate } from '../../database/paginate';
import { insertRows } from '../../database/queries';

function selectMessages({ database, organizationId }: OrganizationScope, threadId: string) {
  return database
    .selectFrom('messages')
    .leftJoin('members', 'members.id', 'messages.authorMemberId')
    .selectAll('messages')
    .select('members.fullName as authorName')
    .where('messages.organizationId', '=', organizationId)
    .where('messages.threadId', '=', threadId);
}

export function listMessages(
  scope: OrganizationScope,
  thread: { id: string },
  pageQuery: PageQuery,
): Promise<Page<MessageRecord>> {
  return paginate(selectMessages(scope, thread.id), pageQuery, 'desc', {
    'messages.sequence': 'number',
  });
}

export function findOwnMessage(
  context: MemberContext,
  threadId: string,
  id: string,
): Promise<MessageRecord | undefined> {
  return selectMessages(context, threadId)
    .where('messages.id', '=', id)
    .where('messages.authorMemberId', '=', context.member.id)
    .executeTakeFirst();
}

export function insertMessage(
  { database, organizationId }: OrganizationScope,
  threadId: string,
  message: Omit<MessageRecord, 'authorName'>,
): Promise<void> {
  return insertRows(database, 'messages', [{ ...message, organizationId, threadId }]);
}
