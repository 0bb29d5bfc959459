import { runInTransaction } from '../../database/transaction';
import { requireFound } from '../../http/ApiError';
import type { Handlers } from '../serverModule';
import { listMutedModules, replaceMutedModules } from './mutes.repository';
import {
  findInboxNotification,
  listNotifications,
  markNotificationsRead,
} from './notifications.repository';

export const notificationsHandlers: Handlers<'notifications'> = {
  listNotifications: ({ query }, context) => listNotifications(context, query),

  async markNotificationRead({ params }, context) {
    const { id } = requireFound(await findInboxNotification(context, params.id), 'notification');
    await markNotificationsRead(context, id);
  },

  markAllNotificationsRead: (_request, context) => markNotificationsRead(context),

  getNotificationSettings: async (_request, context) => ({
    mutedModules: await listMutedModules(context),
  }),

  updateNotificationSettings: ({ body }, userContext) =>
    runInTransaction(userContext, async context => {
      await replaceMutedModules(context, body.mutedModules);
      return { mutedModules: await listMutedModules(context) };
    }),
};
