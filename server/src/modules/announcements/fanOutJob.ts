import * as z from 'zod';
import type { OrganizationContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { defineJob } from '../../jobs/defineJob';
import { publishChange } from '../../realtime/publish';
import { createExcerpt } from '../../utils/createExcerpt';
import { notifyMembers } from '../notifications/notifications.service';
import { getOrganization } from '../organization/organization.repository';
import {
  listAudienceRoleIds,
  lockAnnouncement,
  updateAnnouncementRow,
} from './announcements.repository';

/** `recipientCount` commits together with the notifications, so a repeated run stores none. */
async function notifyAudience(context: OrganizationContext, id: string): Promise<void> {
  const announcement = await lockAnnouncement(context, id);
  if (!announcement || announcement.recipientCount !== null) return;
  if (!(await getOrganization(context)).modules.includes('announcements')) return;

  const { authorMemberId, title, body } = announcement;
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
      params: { title, excerpt: createExcerpt(body) },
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
export const fanOutJob = defineJob({
  type: 'announcements.fan_out',
  queue: 'default',
  payloadSchema: z.object({ organizationId: z.string(), announcementId: z.string() }),
  run: ({ organizationId, announcementId }, serverContext) =>
    runInTransaction({ ...serverContext, organizationId }, context =>
      notifyAudience(context, announcementId),
    ),
});
