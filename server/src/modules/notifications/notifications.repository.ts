import type { NotificationRecord, Page } from '@gatefold/contract';
import type { Insertable } from 'kysely';
import type { OrganizationScope, UserContext } from '../../context';
import { buildIndexHint } from '../../database/buildIndexHint';
import { paginate } from '../../database/paginate';
import { countRowsUpToLimit, insertRows } from '../../database/queries';
import type { Database, Tables } from '../../database/tables';
import type { RequestQuery } from '../serverModule';

export function insertNotifications(
  database: Database,
  rows: readonly Insertable<Tables['notifications']>[],
): Promise<void> {
  return insertRows(database, 'notifications', rows);
}

function selectNotifications(database: Database) {
  return database
    .selectFrom('notifications')
    .select(['id', 'type', 'organizationId', 'recordId', 'params', 'readAt', 'createdAt']);
}

function parseNotification(
  row: Omit<NotificationRecord, 'params'> & { params: string },
): NotificationRecord {
  return { ...row, params: JSON.parse(row.params) };
}

/** The scalar subquery keeps MySQL from making it a join, which would sort the whole inbox. */
function selectInbox({ database, userId }: UserContext) {
  return selectNotifications(database)
    .where('userId', '=', userId)
    .where(
      expression =>
        expression
          .selectFrom('members')
          .select('members.status')
          .where('members.userId', '=', userId)
          .whereRef('members.organizationId', '=', 'notifications.organizationId'),
      '=',
      'active',
    );
}

export async function listNotifications(
  context: UserContext,
  filter: RequestQuery<'listNotifications'>,
): Promise<Page<NotificationRecord>> {
  const { isRead, isMuted } = filter;
  const indexName = (isMuted && 'muted') || (isRead === false && 'unread') || 'inbox';
  let query = selectInbox(context).modifyFront(buildIndexHint('notifications', indexName));
  if (isRead !== undefined) query = query.where('readAt', isRead ? 'is not' : 'is', null);
  if (isMuted !== undefined) query = query.where('isMuted', '=', isMuted);
  const page = await paginate(query, filter, 'desc', { createdAt: 'instant', id: 'id' });
  return { ...page, items: page.items.map(parseNotification) };
}

export function countUnreadNotifications(context: UserContext): Promise<number> {
  return countRowsUpToLimit(context.database, selectInbox(context).where('readAt', 'is', null));
}

export function findInboxNotification(
  context: UserContext,
  id: string,
): Promise<{ id: string } | undefined> {
  return selectInbox(context).where('id', '=', id).executeTakeFirst();
}

/** Without `id`, marks all of the user's notifications. */
export async function markNotificationsRead(
  { database, userId, clock }: UserContext,
  id?: string,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ readAt: clock.now() })
    .where(expression => expression.and({ userId, id }))
    .where('readAt', 'is', null)
    .execute();
}

/** The copy of any one recipient. */
export async function findNotification(
  database: Database,
  id: string,
): Promise<NotificationRecord | undefined> {
  const row = await selectNotifications(database).where('id', '=', id).limit(1).executeTakeFirst();
  return row && parseNotification(row);
}

/** Deletes the notifications that the member received and those that are about them. */
export async function deleteMemberNotifications(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<void> {
  const member = await database
    .selectFrom('members')
    .select(['userId', 'formerUserId'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const userId = member.userId ?? member.formerUserId;
  const deletion = database
    .deleteFrom('notifications')
    .where('organizationId', '=', organizationId);
  await deletion.where('subjectMemberId', '=', memberId).execute();
  if (userId) await deletion.where('userId', '=', userId).execute();
}
