import { createListHook, createMutationHook, createQueryHook } from './api.hooks';

export const useAccessPoints = createListHook('listAccessPoints');
export const useCreateAccessPoint = createMutationHook('createAccessPoint');
export const useUpdateAccessPoint = createMutationHook('updateAccessPoint', ['integrations']);
export const useDeleteAccessPoint = createMutationHook('deleteAccessPoint');
export const useCredentials = createListHook('listCredentials');
export const useCredential = createQueryHook('getCredential');
export const useCreateCredential = createMutationHook('createCredential');
export const useUpdateCredential = createMutationHook('updateCredential');
export const useReportCredentialLost = createMutationHook('reportCredentialLost');

export function useAccessPointOptions(enabled = true): { value: string; label: string }[] {
  const { data = [] } = useAccessPoints({ query: { limit: 200 } }, { enabled });
  return data.map(({ id, name }) => ({ value: id, label: name }));
}
