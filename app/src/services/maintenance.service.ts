import { createListHook, createMutationHook, createQueryHook } from './api.hooks';

export const useMaintenanceTickets = createListHook('listMaintenanceTickets');
export const useMaintenanceTicket = createQueryHook('getMaintenanceTicket');
export const useCreateMaintenanceTicket = createMutationHook('createMaintenanceTicket');
export const useUpdateMaintenanceTicket = createMutationHook('updateMaintenanceTicket', [
  'vendors',
]);
export const useAssignMaintenanceTicket = createMutationHook('assignMaintenanceTicket', [
  'vendors',
]);
export const useCreateTicketComment = createMutationHook('createTicketComment');
