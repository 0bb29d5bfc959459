import { createListHook, createMutationHook, createQueryHook } from './api.hooks';

export const useIntegrations = createListHook('listIntegrations');
export const useIntegration = createQueryHook('getIntegration');
export const useIntegrationEvents = createListHook('listIntegrationEvents');
export const useCreateIntegration = createMutationHook('createIntegration');
export const useUpdateIntegration = createMutationHook('updateIntegration');
export const useRotateIntegrationKey = createMutationHook('rotateIntegrationKey');
