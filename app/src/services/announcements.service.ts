import { createListHook, createMutationHook, createQueryHook } from './api.hooks';

export const useAnnouncements = createListHook('listAnnouncements');
export const useAnnouncement = createQueryHook('getAnnouncement');
export const useCreateAnnouncement = createMutationHook('createAnnouncement');
export const useUpdateAnnouncement = createMutationHook('updateAnnouncement');
export const useDeleteAnnouncement = createMutationHook('deleteAnnouncement');
export const useMarkAnnouncementsRead = createMutationHook('markAnnouncementsRead');
