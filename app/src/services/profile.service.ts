import { createListHook, createMutationHook } from './api.hooks';

export const useUpdateProfile = createMutationHook('updateProfile');
export const useChangeEmail = createMutationHook('changeEmail');
export const useChangePassword = createMutationHook('changePassword');
export const useSessions = createListHook('listSessions');
export const useRevokeSession = createMutationHook('revokeSession');
export const useRevokeOtherSessions = createMutationHook('revokeOtherSessions');
export const useRequestDeletion = createMutationHook('requestDeletion');
export const useWithdrawDeletionRequest = createMutationHook('withdrawDeletionRequest');
