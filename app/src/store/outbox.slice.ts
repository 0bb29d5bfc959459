import { messageParamsSchema } from '@gatefold/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

/** Each queue is sent in order and independently, so a slow upload never delays an SOS. */
export const OUTBOX_QUEUES = ['sos', 'gate', 'rounds'] as const;
export type OutboxQueue = (typeof OUTBOX_QUEUES)[number];

export const outboxEntrySchema = z.object({
  id: z.string(),
  queue: z.enum(OUTBOX_QUEUES),
  /** Stored on phones, so a route that is queued keeps its name. */
  routeName: z.string(),
  input: z.object({
    params: z.record(z.string(), z.string()).optional(),
    body: z.unknown().optional(),
  }),
  userId: z.string(),
  organizationId: z.string(),
  occurredAt: z.string(),
  /** Another member who holds this permission can send the entry. Default: its own user only. */
  transferPermission: z.string().optional(),
  /** Names the entry in the list of rejected entries. */
  label: z.string().optional(),
  /** A rejected entry is kept for display and blocks nothing. */
  rejection: z.object({ code: z.string(), params: messageParamsSchema.optional() }).optional(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** A copy of the stored entries, for screens. It outlives sign-out. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxEntry[],
  reducers: { setOutboxEntries: (_state, { payload }: PayloadAction<OutboxEntry[]>) => payload },
});

export const { setOutboxEntries } = outboxSlice.actions;
