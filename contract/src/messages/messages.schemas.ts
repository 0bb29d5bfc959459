import * as z from 'zod';
import { pageQuerySchema } from '../core/paging';
import {
  booleanQuerySchema,
  clientIdShape,
  createMultilineTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  searchSchema,
} from '../core/schemas';

const sideSchema = z.enum(['member', 'administration']);
export type MessageSide = z.infer<typeof sideSchema>;

export const createMessageSchema = z.object({
  ...clientIdShape,
  body: createMultilineTextSchema(4000),
});

export const createMessageThreadSchema = createMessageSchema.extend({
  subject: createTextSchema(120),
  /** With `messages:admin`, the member to whom the administration writes. */
  memberId: idSchema.optional(),
});

export const messageThreadQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  unreadOnly: booleanQuerySchema.optional(),
});

export const messageThreadSchema = z.object({
  id: idSchema,
  subject: z.string(),
  memberId: idSchema,
  memberName: z.string().nullable(),
  unitLabel: z.string().nullable(),
  /** The caller's side. */
  side: sideSchema,
  /** Messages that the caller's side has not read. */
  unreadCount: z.int(),
  /** The last message is from the caller's side, and the other side has read it. */
  isSeen: z.boolean(),
  lastMessageSide: sideSchema,
  lastMessageExcerpt: z.string(),
  lastMessageAt: instantSchema,
});
export type MessageThread = z.input<typeof messageThreadSchema>;
export type MessageThreadRecord = z.output<typeof messageThreadSchema>;

export const messageSchema = z.object({
  id: idSchema,
  /** The position in the thread, from 1. */
  sequence: z.int(),
  side: sideSchema,
  authorMemberId: idSchema,
  authorName: z.string().nullable(),
  body: z.string(),
  createdAt: instantSchema,
});
export type Message = z.input<typeof messageSchema>;
export type MessageRecord = z.output<typeof messageSchema>;
