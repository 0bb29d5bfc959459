import type { ServerModule } from '../serverModule';
import { notificationsHandlers } from './notifications.handlers';
import { countUnreadNotifications, deleteMemberNotifications } from './notifications.repository';
import { pushJob } from './notifications.service';

export const notificationsModule: ServerModule<'notifications'> = {
  key: 'notifications',
  handlers: notificationsHandlers,
  jobs: [pushJob],
  getHomeSummary: async context => ({ unreadCount: await countUnreadNotifications(context) }),
  erasePersonalData: deleteMemberNotifications,
};
