import { createListHook, createMutationHook, createQueryHook } from './api.hooks';

export const useAreas = createListHook('listAreas');
export const useArea = createQueryHook('getArea');
export const useAreaSlots = createQueryHook('listAreaSlots');
export const useCreateArea = createMutationHook('createArea');
export const useUpdateArea = createMutationHook('updateArea');
export const useCreateAreaClosure = createMutationHook('createAreaClosure');
export const useDeleteAreaClosure = createMutationHook('deleteAreaClosure');

export const useReservations = createListHook('listReservations');
export const useReservation = createQueryHook('getReservation');
export const useCreateReservation = createMutationHook('createReservation');
export const useUpdateReservation = createMutationHook('updateReservation');
