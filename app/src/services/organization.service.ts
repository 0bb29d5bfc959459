import { createListHook } from './api.hooks';

export const useRoles = createListHook('listRoles');
