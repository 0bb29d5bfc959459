import { createListHook, createMutationHook, createQueryHook } from './api.hooks';

export const useIncidents = createListHook('listIncidents');
export const useIncident = createQueryHook('getIncident');
export const useCreateIncident = createMutationHook('createIncident');
export const useUpdateIncident = createMutationHook('updateIncident');
export const useCreateIncidentComment = createMutationHook('createIncidentComment');
