import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../core/paging';
import { messageParamsSchema } from '../core/problem';
import { defineContract } from '../core/route';
import { idSchema, instantSchema } from '../core/schemas';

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

export const notificationsContract = defineContract({
  key: 'notifications',
  routes: {
    listNotifications: {
      method: 'GET',
      path: '/me/notifications',
      summary: 'List notifications, newest first',
      auth: 'user',
      query: pageQuerySchema,
      response: createPageSchema(notificationSchema),
    },
  },
});
