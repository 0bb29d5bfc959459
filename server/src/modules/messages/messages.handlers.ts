import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { findOwnMessage, listMessages } from './messages.repository';
import { createMessage, createThread, markMessagesRead } from './messages.service';
import { countUnreadThreads, getThread, listThreads } from './threads.repository';

export const messagesHandlers: Handlers<'messages'> = {
  async listMessageThreads({ query }, context) {
    const [page, unreadThreadCount] = await Promise.all([
      listThreads(context, query),
      countUnreadThreads(context),
    ]);
    return { ...page, unreadThreadCount };
  },

  createMessageThread: (request, context) =>
    createIdempotently(request, {
      create: id => createThread(context, id, request.body),
      findExisting: async id => (await findOwnMessage(context, id, id)) && getThread(context, id),
    }),

  getMessageThread: ({ params }, context) => getThread(context, params.id),

  listMessages: async ({ params, query }, context) =>
    listMessages(context, await getThread(context, params.id), query),

  createMessage: (request, context) =>
    createIdempotently(request, {
      create: id => createMessage(context, request.params.id, id, request.body.body),
      findExisting: id => findOwnMessage(context, request.params.id, id),
    }),

  markMessagesRead: ({ params, body }, context) =>
    markMessagesRead(context, params.id, body.sequence),
};
