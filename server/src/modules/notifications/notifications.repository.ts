import type { NotificationRecord, Page, PageQuery } from '@gatefold/contract';
import { paginate } from '../../database/paginate';
import type { Database } from '../../database/tables';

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

export async function listNotifications(
  database: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<NotificationRecord>> {
  const page = await paginate(
    selectNotifications(database).where('userId', '=', userId),
    pageQuery,
    'desc',
    { createdAt: 'instant', id: 'id' },
  );
  return { ...page, items: page.items.map(parseNotification) };
}

/** The copy of any one recipient. */
export async function findNotification(
  database: Database,
  id: string,
): Promise<NotificationRecord | undefined> {
  const row = await selectNotifications(database).where('id', '=', id).limit(1).executeTakeFirst();
  return row && parseNotification(row);
}
