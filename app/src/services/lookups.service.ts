import { createListHook } from './api.hooks';

export const useUnitOptions = createListHook('listUnitOptions');
export const useMemberOptions = createListHook('listMemberOptions');
export const useLocationOptions = createListHook('listLocationOptions');
