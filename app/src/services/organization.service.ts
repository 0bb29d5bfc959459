import { createListHook, createMutationHook, createQueryHook } from './api.hooks';

export const useOrganization = createQueryHook('getOrganization');
export const useCreateOrganization = createMutationHook('createOrganization');
export const useUpdateOrganization = createMutationHook('updateOrganization');
export const useDismissSetupChecklist = createMutationHook('dismissSetupChecklist');

export const useRoles = createListHook('listRoles');
export const useRole = createQueryHook('getRole');
export const useCreateRole = createMutationHook('createRole');
export const useUpdateRole = createMutationHook('updateRole', ['lookups', 'members']);
export const useDeleteRole = createMutationHook('deleteRole');

export const useUnits = createListHook('listUnits');
export const useUnitTotals = createQueryHook('getUnitTotals');
export const useUnit = createQueryHook('getUnit');
export const useUnitMembers = createListHook('listUnitMembers');
export const useCreateUnit = createMutationHook('createUnit', ['lookups']);
export const useCreateUnitRange = createMutationHook('createUnitRange', ['lookups']);
export const useUpdateUnit = createMutationHook('updateUnit', ['lookups', 'members']);
export const useDeleteUnit = createMutationHook('deleteUnit', ['lookups']);

export const useLocations = createListHook('listLocations');
export const useLocation = createQueryHook('getLocation');
export const useCreateLocation = createMutationHook('createLocation', ['lookups']);
export const useUpdateLocation = createMutationHook('updateLocation', ['lookups']);
