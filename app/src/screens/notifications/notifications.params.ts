export type NotificationsParams = Record<never, never>;
