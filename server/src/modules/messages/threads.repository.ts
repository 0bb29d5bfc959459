import {
  hasPermission,
  type MessageSide,
  type MessageThreadRecord,
  type Page,
} from '@gatefold/contract';
import { expressionBuilder, type Updateable } from 'kysely';
import type { MemberContext, OrganizationScope } from '../../context';
import { countRowsUpToLimit, insertRows } from '../../database/queries';
import { deleteIndexedRows, updateIndexedRows } from '../../database/search/indexRecords';
import { paginateHistory } from '../../database/search/paginateHistory';
import { SEARCH_SOURCES } from '../../database/search/searchSources';
import type { Tables } from '../../database/tables';
import { requireFound } from '../../http/ApiError';
import type { RequestQuery } from '../serverModule';

export type ThreadRow = Tables['messageThreads'];

/** An administrator is on the `member` side of their own threads. */
export function getCallerSide({ member }: MemberContext, threadMemberId: string): MessageSide {
  return threadMemberId === member.id ? 'member' : 'administration';
}

/** The threads that the caller may read: their own, or all with `messages:admin`. */
function selectReadableThreads({ database, organizationId, member }: MemberContext) {
  const query = database
    .selectFrom('messageThreads')
    .selectAll('messageThreads')
    .where('messageThreads.organizationId', '=', organizationId);
  return hasPermission(member, 'messages:admin')
    ? query
    : query.where('messageThreads.memberId', '=', member.id);
}

function selectThreadsWithMember(context: MemberContext) {
  return selectReadableThreads(context)
    .leftJoin('members', 'members.id', 'messageThreads.memberId')
    .select(expression => [
      'members.fullName as memberName',
      expression
        .selectFrom('memberUnits')
        .innerJoin('units', 'units.id', 'memberUnits.unitId')
        .select('units.label')
        .where('memberUnits.organizationId', '=', context.organizationId)
        .whereRef('memberUnits.memberId', '=', 'messageThreads.memberId')
        .orderBy('memberUnits.isOccupant', 'desc')
        .orderBy('units.sortKey')
        .limit(1)
        .as('unitLabel'),
    ]);
}

function buildUnreadThreadCondition({ member }: MemberContext) {
  const where = expressionBuilder<Tables, 'messageThreads'>();
  return where.and([
    where('unreadCount', '>', 0),
    where.or([
      where('lastMessageSide', '=', 'administration').and('memberId', '=', member.id),
      where('lastMessageSide', '=', 'member').and('memberId', '!=', member.id),
    ]),
  ]);
}

function buildThreadRecord(
  context: MemberContext,
  row: ThreadRow & Pick<MessageThreadRecord, 'memberName' | 'unitLabel'>,
): MessageThreadRecord {
  const side = getCallerSide(context, row.memberId);
  const isLastMessageOwn = row.lastMessageSide === side;
  return {
    ...row,
    side,
    unreadCount: isLastMessageOwn ? 0 : row.unreadCount,
    isSeen: isLastMessageOwn && row.unreadCount === 0,
  };
}

export async function listThreads(
  context: MemberContext,
  filter: RequestQuery<'listMessageThreads'>,
): Promise<Page<MessageThreadRecord>> {
  let query = selectThreadsWithMember(context);
  if (filter.unreadOnly) query = query.where(buildUnreadThreadCondition(context));
  const page = await paginateHistory(context, SEARCH_SOURCES.messageThreads, query, filter);
  return { ...page, items: page.items.map(row => buildThreadRecord(context, row)) };
}

export function countUnreadThreads(context: MemberContext): Promise<number> {
  return countRowsUpToLimit(
    context.database,
    selectReadableThreads(context).where(buildUnreadThreadCondition(context)),
  );
}

export async function getThread(context: MemberContext, id: string): Promise<MessageThreadRecord> {
  const row = await selectThreadsWithMember(context)
    .where('messageThreads.id', '=', id)
    .executeTakeFirst();
  return buildThreadRecord(context, requireFound(row, 'messageThread'));
}

/** Serializes the assignment of sequence numbers and the changes to `unreadCount`. */
export async function lockThread(context: MemberContext, id: string): Promise<ThreadRow> {
  const query = selectReadableThreads(context).where('id', '=', id).forUpdate();
  return requireFound(await query.executeTakeFirst(), 'messageThread');
}

export function insertThread({ database }: OrganizationScope, thread: ThreadRow): Promise<void> {
  return insertRows(database, 'messageThreads', [thread]);
}

export function updateThread(
  scope: OrganizationScope,
  id: string,
  changes: Updateable<ThreadRow>,
): Promise<void> {
  return updateIndexedRows(scope, 'messageThreads', [id], changes);
}

/** The foreign key deletes their messages. */
export function deleteMemberThreads(scope: OrganizationScope, memberId: string): Promise<void> {
  return deleteIndexedRows(scope, 'messageThreads', 'memberId', memberId);
}
