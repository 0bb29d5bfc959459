import { createListHook, createMutationHook, createQueryHook } from './api.hooks';

export const usePasses = createListHook('listPasses');
export const usePassCounts = createQueryHook('getPassCounts');
export const usePass = createQueryHook('getPass');
export const useCreatePass = createMutationHook('createPass');
export const useUpdatePass = createMutationHook('updatePass');
export const useAnswerAccessRequest = createMutationHook('answerAccessRequest');
