import { createListHook, createMutationHook, createQueryHook } from './api.hooks';

export const useMessageThreads = createListHook('listMessageThreads');
export const useMessageThread = createQueryHook('getMessageThread');
export const useCreateMessageThread = createMutationHook('createMessageThread');
export const useMessages = createListHook('listMessages');
export const useCreateMessage = createMutationHook('createMessage');
export const useMarkMessagesRead = createMutationHook('markMessagesRead');
