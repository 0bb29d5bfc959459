import { createListHook, createMutationHook, createQueryHook } from './api.hooks';

export const useNotifications = createListHook('listNotifications');
export const useMarkAllNotificationsRead = createMutationHook('markAllNotificationsRead');
export const useNotificationSettings = createQueryHook('getNotificationSettings');
export const useUpdateNotificationSettings = createMutationHook('updateNotificationSettings');
