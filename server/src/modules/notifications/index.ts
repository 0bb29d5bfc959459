import type { ServerModule } from '../serverModule';
import { listNotifications } from './notifications.repository';
import { pushJob } from './notifications.service';

export const notificationsModule: ServerModule<'notifications'> = {
  key: 'notifications',
  handlers: {
    listNotifications: ({ query }, { database, userId }) =>
      listNotifications(database, userId, query),
  },
  jobs: [pushJob],
};
