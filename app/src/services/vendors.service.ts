import { createListHook, createMutationHook, createQueryHook } from './api.hooks';

export const useVendors = createListHook('listVendors');
export const useVendor = createQueryHook('getVendor');
export const useCreateVendor = createMutationHook('createVendor');
export const useUpdateVendor = createMutationHook('updateVendor', ['maintenance']);
export const useDeleteVendor = createMutationHook('deleteVendor');
export const useLinkVendorMember = createMutationHook('linkVendorMember');
export const useUnlinkVendorMember = createMutationHook('unlinkVendorMember');
