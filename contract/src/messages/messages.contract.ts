import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../core/paging';
import { defineContract } from '../core/route';
import {
  createMessageSchema,
  createMessageThreadSchema,
  messageSchema,
  messageThreadQuerySchema,
  messageThreadSchema,
} from './messages.schemas';

const unreadShape = { unreadThreadCount: z.int() };

export const messagesContract = defineContract({
  key: 'messages',
  errors: { message_recipient_unavailable: 409 },
  notificationEvents: ['from_member', 'from_administration'],
  homeSummary: z.object(unreadShape),
  routes: {
    listMessageThreads: {
      method: 'GET',
      path: '/message-threads',
      summary: 'List own threads, or all with messages:admin, by latest message',
      auth: 'member',
      permissions: ['messages:read'],
      query: messageThreadQuerySchema,
      response: createPageSchema(messageThreadSchema).extend(unreadShape),
    },
    createMessageThread: {
      method: 'POST',
      path: '/message-threads',
      summary: 'Start a thread with its first message',
      auth: 'member',
      permissions: ['messages:write'],
      body: createMessageThreadSchema,
      response: messageThreadSchema,
      status: 201,
    },
    getMessageThread: {
      method: 'GET',
      path: '/message-threads/:id',
      summary: 'Get a thread',
      auth: 'member',
      permissions: ['messages:read'],
      response: messageThreadSchema,
    },
    listMessages: {
      method: 'GET',
      path: '/message-threads/:id/messages',
      summary: 'List the messages of a thread, newest first',
      auth: 'member',
      permissions: ['messages:read'],
      query: pageQuerySchema,
      response: createPageSchema(messageSchema),
    },
    createMessage: {
      method: 'POST',
      path: '/message-threads/:id/messages',
      summary: 'Send a message',
      auth: 'member',
      permissions: ['messages:write'],
      body: createMessageSchema,
      response: messageSchema,
      status: 201,
    },
    markMessagesRead: {
      method: 'PUT',
      path: '/message-threads/:id/read-position',
      summary: "Mark the messages up to sequence as read by the caller's side",
      auth: 'member',
      permissions: ['messages:read'],
      body: z.object({ sequence: z.int32().min(1) }),
    },
  },
});
