import * as z from 'zod';
import { addMilliseconds, DAY_MS } from '../core/durations';
import { idSchema, instantSchema } from '../core/schemas';

export const DELETION_PERIOD_DAYS = 30;

export function getDeletionDueTime(requestedAt: Date): Date {
  return addMilliseconds(requestedAt, DELETION_PERIOD_DAYS * DAY_MS);
}

export const deletionRequestSchema = z.object({
  /** The id of the user. */
  id: idSchema,
  /** Null for a former member. */
  memberId: idSchema.nullable(),
  fullName: z.string().nullable(),
  email: z.string().nullable(),
  requestedAt: instantSchema,
  dueAt: instantSchema,
});
export type DeletionRequest = z.input<typeof deletionRequestSchema>;
