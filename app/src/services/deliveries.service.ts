import {
  createCsvExportHook,
  createListHook,
  createMutationHook,
  createQueryHook,
} from './api.hooks';

export const useDeliveries = createListHook('listDeliveries');
export const useDelivery = createQueryHook('getDelivery');
export const useCreateDelivery = createMutationHook('createDelivery');
export const useUpdateDelivery = createMutationHook('updateDelivery');
export const useDeleteDelivery = createMutationHook('deleteDelivery');
export const useHandOverDeliveries = createMutationHook('handOverDeliveries');
export const useExportDeliveries = createCsvExportHook('exportDeliveries', 'deliveries.csv');
