import { hasPermission } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { enqueueJob } from '../../jobs/enqueueJob';
import { publishChange } from '../../realtime/publish';
import { recordAuditEvent } from '../audit/audit.service';
import {
  deleteRecordNotifications,
  updateRecordNotifications,
} from '../notifications/recordNotifications.repository';
import { listAllRoles } from '../organization/roles.repository';
import type { RequestBody, ResponseBody } from '../serverModule';
import {
  countReads,
  deleteAnnouncementRow,
  insertAnnouncement,
  listAudienceRoleIds,
  lockAnnouncement,
  updateAnnouncementRow,
} from './announcements.repository';
import { buildNotificationParams, fanOutJob } from './fanOutJob';
import { findFeedItem, insertReads, type FeedItem } from './feed.repository';

type AnnouncementDetail = ResponseBody<'getAnnouncement'>;

function canEditAnnouncement({ member }: MemberContext, { authorMemberId }: FeedItem): boolean {
  return hasPermission(
    member,
    authorMemberId === member.id ? 'announcements:write' : 'announcements:admin',
  );
}

async function getReadership(
  context: MemberContext,
  { id, recipientCount }: FeedItem,
): Promise<AnnouncementDetail['readership']> {
  if (recipientCount === null) return null;
  const readCount = await countReads(context, id);
  // Members who joined after the fan-out also read it.
  return { readCount, recipientCount: Math.max(recipientCount, readCount) };
}

export async function findAnnouncement(
  context: MemberContext,
  id: string,
): Promise<AnnouncementDetail | undefined> {
  const announcement = await findFeedItem(context, id);
  if (!announcement) return undefined;
  const canEdit = canEditAnnouncement(context, announcement);
  return {
    ...announcement,
    canEdit,
    audienceRoleIds: await listAudienceRoleIds(context, announcement),
    readership: canEdit ? await getReadership(context, announcement) : null,
  };
}

export async function getAnnouncement(
  context: MemberContext,
  id: string,
): Promise<AnnouncementDetail> {
  return requireFound(await findAnnouncement(context, id), 'announcement');
}

async function assertRolesExist(context: MemberContext, roleIds: string[]): Promise<void> {
  const roles = await listAllRoles(context);
  const unknownId = roleIds.find(roleId => !roles.some(role => role.id === roleId));
  if (unknownId) throw new ApiError('not_found', `audienceRoleIds (${unknownId}) was not found`);
}

export function createAnnouncement(
  context: MemberContext,
  id: string,
  { title, body, category, isPinned, audienceRoleIds }: RequestBody<'createAnnouncement'>,
): Promise<AnnouncementDetail> {
  return runInTransaction(context, async context => {
    const { organizationId, member, clock } = context;
    if (audienceRoleIds) await assertRolesExist(context, audienceRoleIds);
    const announcement = {
      id,
      title,
      body,
      category: category ?? 'general',
      authorMemberId: member.id,
      isForEveryone: !audienceRoleIds,
      pinRank: isPinned ? 1 : 0,
      publishedAt: clock.now(),
    };
    await insertAnnouncement(context, announcement, audienceRoleIds ?? []);
    await enqueueJob(context, fanOutJob, { organizationId, announcementId: id });
    await recordAuditEvent(context, {
      action: 'announcements.published',
      recordId: id,
      params: { title },
    });
    return getAnnouncement(context, id);
  });
}

async function lockEditableAnnouncement(context: MemberContext, id: string): Promise<FeedItem> {
  await lockAnnouncement(context, id);
  const announcement = requireFound(await findFeedItem(context, id), 'announcement');
  if (canEditAnnouncement(context, announcement)) return announcement;
  throw new ApiError(
    'permission_denied',
    `announcement (${id}) has another author and requires announcements:admin`,
  );
}

async function recordAnnouncementChange(
  context: MemberContext,
  event: 'updated' | 'deleted',
  { id, title }: Pick<FeedItem, 'id' | 'title'>,
): Promise<void> {
  await recordAuditEvent(context, {
    action: `announcements.${event}`,
    recordId: id,
    params: { title },
  });
  publishChange(context, { permissions: ['announcements:read'] }, 'announcements', 'notifications');
}

export function updateAnnouncement(
  context: MemberContext,
  id: string,
  changes: RequestBody<'updateAnnouncement'>,
): Promise<AnnouncementDetail> {
  return runInTransaction(context, async context => {
    const previous = await lockEditableAnnouncement(context, id);
    const { title, body, category, isPinned } = { ...previous, ...changes };
    const changesText = title !== previous.title || body !== previous.body;
    await updateAnnouncementRow(context, id, {
      title,
      body,
      category,
      pinRank: isPinned ? 1 : 0,
      editedAt: changesText ? context.clock.now() : previous.editedAt,
    });
    if (changesText)
      await updateRecordNotifications(context, id, buildNotificationParams({ title, body }));
    await recordAnnouncementChange(context, 'updated', { id, title });
    return getAnnouncement(context, id);
  });
}

export function deleteAnnouncement(context: MemberContext, id: string): Promise<void> {
  return runInTransaction(context, async context => {
    const announcement = await lockEditableAnnouncement(context, id);
    await deleteRecordNotifications(context, [id]);
    await deleteAnnouncementRow(context, id);
    await recordAnnouncementChange(context, 'deleted', announcement);
  });
}

export async function markAnnouncementsRead(
  context: MemberContext,
  id: string | undefined,
): Promise<void> {
  if (id) requireFound(await findFeedItem(context, id), `announcementId (${id})`);
  await insertReads(context, id);
  publishChange(context, { memberIds: [context.member.id] }, 'announcements');
}
