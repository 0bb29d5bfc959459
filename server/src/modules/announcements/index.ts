import type { ServerModule } from '../serverModule';
import { announcementsHandlers } from './announcements.handlers';
import { deleteMemberReads } from './announcements.repository';
import { fanOutJob } from './fanOutJob';
import { listAnnouncements } from './feed.repository';

const HOME_ITEM_LIMIT = 3;

export const announcementsModule: ServerModule<'announcements'> = {
  key: 'announcements',
  handlers: announcementsHandlers,
  jobs: [fanOutJob],
  erasePersonalData: deleteMemberReads,

  async getHomeSummary(context) {
    const page = await listAnnouncements(context, { unreadOnly: true, limit: HOME_ITEM_LIMIT });
    return { unreadCount: page.unreadCount, unreadItems: page.items };
  },
};
