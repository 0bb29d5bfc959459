import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../core/paging';
import { MODULE_KEYS } from '../core/permissions';
import { messageParamsSchema } from '../core/problem';
import { defineContract } from '../core/route';
import { booleanQuerySchema, idSchema, instantSchema } from '../core/schemas';

const notificationSchema = z.object({
  id: idSchema,
  /** `<module>.<event>`. A client can receive a type that it does not know. */
  type: z.string(),
  organizationId: idSchema,
  /** The record that a tap opens. */
  recordId: idSchema.nullable(),
  params: messageParamsSchema,
  readAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Notification = z.input<typeof notificationSchema>;
export type NotificationRecord = z.output<typeof notificationSchema>;

const notificationSettingsSchema = z.object({
  /** Their notifications reach the inbox without a push. */
  mutedModules: z.array(z.enum(MODULE_KEYS)).max(50),
});

export const notificationsContract = defineContract({
  key: 'notifications',
  homeSummary: z.object({ unreadCount: z.int() }),
  routes: {
    listNotifications: {
      method: 'GET',
      path: '/me/notifications',
      summary: 'List the notifications of all active memberships, newest first',
      auth: 'user',
      query: pageQuerySchema.extend({
        isRead: booleanQuerySchema.optional(),
        isMuted: booleanQuerySchema.optional(),
      }),
      response: createPageSchema(notificationSchema),
    },
    markNotificationRead: {
      method: 'POST',
      path: '/me/notifications/:id/read',
      summary: 'Mark a notification as read',
      auth: 'user',
    },
    markAllNotificationsRead: {
      method: 'POST',
      path: '/me/notifications/read',
      summary: 'Mark all notifications as read',
      auth: 'user',
    },
    getNotificationSettings: {
      method: 'GET',
      path: '/me/notification-settings',
      summary: 'Get the notification settings',
      auth: 'user',
      response: notificationSettingsSchema,
    },
    updateNotificationSettings: {
      method: 'PUT',
      path: '/me/notification-settings',
      summary: 'Replace the notification settings',
      auth: 'user',
      body: notificationSettingsSchema,
      response: notificationSettingsSchema,
    },
  },
});
