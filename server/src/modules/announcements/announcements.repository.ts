import type { Insertable, Updateable } from 'kysely';
import type { OrganizationScope } from '../../context';
import { insertRows } from '../../database/queries';
import {
  deleteIndexedRows,
  indexTableRows,
  updateIndexedRows,
} from '../../database/search/indexRecords';
import type { Tables } from '../../database/tables';

type AnnouncementRow = Tables['announcements'];

export async function insertAnnouncement(
  { database, organizationId }: OrganizationScope,
  announcement: Omit<Insertable<AnnouncementRow>, 'organizationId'>,
  roleIds: readonly string[],
): Promise<void> {
  await insertRows(database, 'announcements', [{ ...announcement, organizationId }]);
  await indexTableRows({ database, organizationId }, 'announcements', [announcement.id]);
  await insertRows(
    database,
    'announcementRoles',
    roleIds.map(roleId => ({ organizationId, announcementId: announcement.id, roleId })),
  );
}

export function lockAnnouncement(
  { database, organizationId }: OrganizationScope,
  id: string,
): Promise<AnnouncementRow | undefined> {
  return database
    .selectFrom('announcements')
    .selectAll()
    .where(expression => expression.and({ organizationId, id }))
    .forUpdate()
    .executeTakeFirst();
}

export function updateAnnouncementRow(
  scope: OrganizationScope,
  id: string,
  changes: Updateable<AnnouncementRow>,
): Promise<void> {
  return updateIndexedRows(scope, 'announcements', [id], changes);
}

export function deleteAnnouncementRow(scope: OrganizationScope, id: string): Promise<void> {
  return deleteIndexedRows(scope, 'announcements', 'id', id);
}

/** Null when the announcement is for everyone. */
export async function listAudienceRoleIds(
  { database, organizationId }: OrganizationScope,
  { id: announcementId, isForEveryone }: AnnouncementRow,
): Promise<string[] | null> {
  if (isForEveryone) return null;
  const rows = await database
    .selectFrom('announcementRoles')
    .select('roleId')
    .where(expression => expression.and({ organizationId, announcementId }))
    .execute();
  return rows.map(row => row.roleId);
}

export async function countReads(
  { database, organizationId }: OrganizationScope,
  announcementId: string,
): Promise<number> {
  const { readCount } = await database
    .selectFrom('announcementReads')
    .select(expression => expression.fn.countAll<number>().as('readCount'))
    .where(expression => expression.and({ organizationId, announcementId }))
    .executeTakeFirstOrThrow();
  return readCount;
}

export async function deleteMemberReads(
  { database, organizationId }: OrganizationScope,
  memberId: string,
): Promise<void> {
  await database
    .deleteFrom('announcementReads')
    .where(expression => expression.and({ organizationId, memberId }))
    .execute();
}
