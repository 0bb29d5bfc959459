import { createMutationHook } from './api.hooks';

export const useRequestPasswordReset = createMutationHook('requestPasswordReset');
export const useResetPassword = createMutationHook('resetPassword');
