import type { ServerModule } from '../serverModule';

export const announcementsModule: ServerModule<'announcements'> = {
  key: 'announcements',
  handlers: {},
};
