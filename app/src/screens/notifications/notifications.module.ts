import type { AppModule } from '@apptypes/appModule';
import { NotificationBell } from './NotificationBell';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import type { NotificationsParams } from './notifications.params';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsOverlay } from './NotificationsOverlay';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsModule: AppModule<NotificationsParams> = {
  key: 'notifications',
  screens: {
    Notifications: { component: NotificationsScreen, path: 'notifications', access: 'user' },
    NotificationSettings: {
      component: NotificationSettingsScreen,
      path: 'notifications/settings',
      access: 'user',
    },
  },
  menuItems: [
    {
      screen: 'NotificationSettings',
      titleKey: 'notifications.settingsTitle',
      icon: 'bell-cog-outline',
      group: 'account',
    },
  ],
  HomeHeaderAction: NotificationBell,
  HomeNotice: NotificationPermissionNotice,
  Overlay: NotificationsOverlay,
};
