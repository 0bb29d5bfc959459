import type { AppModule } from '@apptypes/appModule';
import { AnnouncementDetailScreen } from './AnnouncementDetailScreen';
import { AnnouncementEditScreen, AnnouncementFormScreen } from './AnnouncementFormScreen';
import type { AnnouncementsParams } from './announcements.params';
import { AnnouncementsScreen } from './AnnouncementsScreen';
import { UnreadAnnouncements } from './UnreadAnnouncements';

export const announcementsModule: AppModule<AnnouncementsParams> = {
  key: 'announcements',
  mainScreen: 'Announcements',
  screens: {
    Announcements: {
      component: AnnouncementsScreen,
      path: 'announcements',
      access: ['announcements:read'],
    },
    AnnouncementForm: {
      component: AnnouncementFormScreen,
      path: 'announcements/new',
      access: ['announcements:write'],
    },
    AnnouncementDetail: {
      component: AnnouncementDetailScreen,
      path: 'announcements/:announcementId',
      access: ['announcements:read'],
    },
    AnnouncementEdit: {
      component: AnnouncementEditScreen,
      path: 'announcements/:announcementId/edit',
      access: ['announcements:write'],
    },
  },
  HomeBottomSection: UnreadAnnouncements,
  getBadgeCount: ({ announcements }) => announcements?.unreadCount,
  resolveNotificationTarget: ({ recordId }) =>
    recordId ? ['AnnouncementDetail', { announcementId: recordId }] : ['Announcements'],
};
