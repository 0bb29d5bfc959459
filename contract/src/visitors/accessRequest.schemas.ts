import * as z from 'zod';
import { identifierSchema } from '../access';
import { MINUTE_MS } from '../core/durations';
import { allowBlank, clientIdShape, idSchema, instantSchema, nameSchema } from '../core/schemas';

/** After this time without an answer, the guard can call the hosts or decide with a reason. */
export const ACCESS_REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

export const createAccessRequestSchema = z.object({
  ...clientIdShape,
  visitorName: nameSchema,
  unitId: idSchema,
  plate: allowBlank(identifierSchema),
});

export const accessRequestSchema = z.object({
  id: idSchema,
  visitorName: z.string(),
  plate: z.string().nullable(),
  unitId: idSchema,
  unitLabel: z.string(),
  /** `unanswered` is `pending` past the timeout. A host can still answer. */
  status: z.enum(['pending', 'unanswered', 'approved', 'declined']),
  answeredByName: z.string().nullable(),
  createdAt: instantSchema,
});
export type AccessRequest = z.input<typeof accessRequestSchema>;
export type AccessRequestRecord = z.output<typeof accessRequestSchema>;

export const openAccessRequestSchema = accessRequestSchema.extend({
  /** The hosts who have a phone number. Empty unless the request is `unanswered`. */
  contacts: z.array(z.object({ fullName: z.string(), phone: z.string() })),
});
export type OpenAccessRequest = z.input<typeof openAccessRequestSchema>;
