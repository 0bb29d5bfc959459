import { SECOND_MS } from '@gatefold/contract';
import { createQueryHook } from './api.hooks';

/** Every change invalidates the summary, so the screens that show one of its counts reuse it. */
export const useHomeSummary = createQueryHook('getHomeSummary', { staleTime: 30 * SECOND_MS });
