import { createQueryHook } from './api.hooks';

export const useHomeSummary = createQueryHook('getHomeSummary');
