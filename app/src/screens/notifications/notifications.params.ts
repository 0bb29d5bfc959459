export type NotificationsParams = { Notifications: undefined; NotificationSettings: undefined };
