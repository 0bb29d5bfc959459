import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import {
  createAnnouncement,
  deleteAnnouncement,
  findAnnouncement,
  getAnnouncement,
  markAnnouncementsRead,
  updateAnnouncement,
} from './announcements.service';
import { listAnnouncements } from './feed.repository';

export const announcementsHandlers: Handlers<'announcements'> = {
  listAnnouncements: ({ query }, context) => listAnnouncements(context, query),

  createAnnouncement: (request, context) =>
    createIdempotently(request, {
      create: id => createAnnouncement(context, id, request.body),
      async findExisting(id) {
        const announcement = await findAnnouncement(context, id);
        return announcement?.authorMemberId === context.member.id ? announcement : undefined;
      },
    }),

  getAnnouncement: ({ params }, context) => getAnnouncement(context, params.id),

  updateAnnouncement: ({ params, body }, context) => updateAnnouncement(context, params.id, body),

  deleteAnnouncement: ({ params }, context) => deleteAnnouncement(context, params.id),

  markAnnouncementsRead: ({ body }, context) => markAnnouncementsRead(context, body.announcementId),
};
