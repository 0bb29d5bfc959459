import type { MessageParams } from '@gatefold/contract';
import * as z from 'zod';
import type { OrganizationContext } from '../../context';
import { defineOrganizationJob } from '../../jobs/organizationJobs';
import { publishChange } from '../../realtime/publish';
import { createExcerpt } from '../../utils/createExcerpt';
import { notifyMembers } from '../notifications/notifications.service';
import { isModuleEnabled } from '../organization/enabledModules.repository';
import {
  listAudienceRoleIds,
  lockAnnouncement,
  updateAnnouncementRow,
} from './announcements.repository';

export function buildNotificationParams({
  title,
  body,
}: Record<'title' | 'body', string>): MessageParams {
  return { title, excerpt: createExcerpt(body) };
}

/** `recipientCount` commits together with the notifications, so a repeated run stores none. */
async function notifyAudience(context: OrganizationContext, id: string): Promise<void> {
  const announcement = await lockAnnouncement(context, id);
  if (!announcement || announcement.recipientCount !== null) return;
  if (!(await isModuleEnabled(context, 'announcements'))) return;

  const { authorMemberId } = announcement;
  const recipients = await notifyMembers(
    context,
    {
      permission: 'announcements:read',
      roleIds: (await listAudienceRoleIds(context, announcement)) ?? undefined,
      exceptMemberId: authorMemberId,
    },
    {
      type: 'announcements.published',
      recordId: id,
      params: buildNotificationParams(announcement),
    },
  );
  await updateAnnouncementRow(context, id, { recipientCount: recipients.length });
  // The notification itself refreshes the feeds of the recipients.
  publishChange(
    context,
    { memberIds: [authorMemberId], permissions: ['announcements:admin'] },
    'announcements',
  );
}

/** A job, so that the time to publish does not depend on the size of the audience. */
export const fanOutJob = defineOrganizationJob({
  type: 'announcements.fan_out',
  payloadSchema: z.object({ organizationId: z.string(), announcementId: z.string() }),
  run: ({ announcementId }, context) => notifyAudience(context, announcementId),
});
