import { createListHook, createMutationHook, createQueryHook } from './api.hooks';

export const useSosAlerts = createListHook('listSosAlerts');
export const useSosAlert = createQueryHook('getSosAlert');
export const useSosStatistics = createQueryHook('getSosStatistics');
export const useDismissSosAlert = createMutationHook('dismissSosAlert');
export const useReassignSosAlert = createMutationHook('reassignSosAlert');
