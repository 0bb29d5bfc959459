import { createListHook } from './api.hooks';

export const useAuditEvents = createListHook('listAuditEvents');
