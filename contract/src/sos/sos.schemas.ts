import * as z from 'zod';
import { MINUTE_MS } from '../core/durations';
import { pageQuerySchema } from '../core/paging';
import {
  allowBlank,
  createMultilineTextSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../core/schemas';

/** Triggers of one member within this time count as one. A later trigger reopens the alert. */
export const SOS_MERGE_WINDOW_MS = MINUTE_MS;

const sosStatusSchema = z.enum(['open', 'acknowledged', 'en_route', 'resolved', 'cancelled']);
export type SosStatus = z.infer<typeof sosStatusSchema>;

export function isActiveSosStatus(status: SosStatus): boolean {
  return status !== 'resolved' && status !== 'cancelled';
}

const sosTriggerSchema = z.enum(['button', 'screen']);
const accuracySchema = z.number().min(0).max(10_000_000);

/** An optional field that counts as absent when it is malformed, so that it cannot block an alert. */
function ignoreInvalid<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined).optional();
}

export const createSosAlertSchema = z.object({
  id: ignoreInvalid(idSchema),
  trigger: sosTriggerSchema,
  isTest: ignoreInvalid(z.boolean()),
  /** By the phone's clock. Default: the time of receipt. */
  triggeredAt: ignoreInvalid(instantSchema),
  lat: ignoreInvalid(latitudeSchema),
  lng: ignoreInvalid(longitudeSchema),
  accuracyM: ignoreInvalid(accuracySchema),
  locatedAt: ignoreInvalid(instantSchema),
  /** The phone has just started to look for a position, so the SMS waits a few seconds for it. */
  isLocating: ignoreInvalid(z.boolean()),
});

export const sosPositionSchema = createSosAlertSchema
  .pick({ accuracyM: true, locatedAt: true })
  .extend({ lat: latitudeSchema, lng: longitudeSchema });

export const updateSosAlertSchema = z.object({
  status: sosStatusSchema.exclude(['open']),
  resolvedNote: allowBlank(createMultilineTextSchema(2000)),
});

export const sosAlertQuerySchema = pageQuerySchema.extend({
  /** `console`: active, or cancelled and not dismissed. `recent`: the others of the last seven days. */
  view: z.enum(['console', 'recent', 'own']).optional(),
  status: sosStatusSchema.optional(),
});

export const sosAlertSchema = z.object({
  id: idSchema,
  organizationId: idSchema,
  /** Increases with each change, so that a client can discard a copy that arrives late. */
  version: z.int(),
  memberId: idSchema,
  memberName: z.string().nullable(),
  memberPhone: z.string().nullable(),
  unitLabel: z.string().nullable(),
  trigger: sosTriggerSchema,
  isTest: z.boolean(),
  status: sosStatusSchema,
  isOnConsole: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  lastLocationAt: instantSchema.nullable(),
  triggeredAt: instantSchema,
  /** The time of receipt. */
  createdAt: instantSchema,
  /** `createdAt`, or the time of the latest reopening. */
  openedAt: instantSchema,
  acknowledgedAt: instantSchema.nullable(),
  enRouteAt: instantSchema.nullable(),
  closedAt: instantSchema.nullable(),
  /** From receipt to the first response. */
  responseTimeMs: z.number().nullable(),
  responderId: idSchema.nullable(),
  responderName: z.string().nullable(),
  resolvedNote: z.string().nullable(),
  /** The members who were alerted, administrators included. */
  responderCount: z.int(),
  /** Whether any of them is not an administrator. */
  hasSecurityStaff: z.boolean(),
  /** `unavailable`: no on-duty phone or no gateway. `skipped`: a test, or closed before sending. */
  smsStatus: z.enum(['pending', 'sent', 'unavailable', 'skipped']),
});
export type SosAlert = z.input<typeof sosAlertSchema>;
export type SosAlertRecord = z.output<typeof sosAlertSchema>;
