import * as z from 'zod';
import { DENIAL_REASONS, identifierSchema } from '../access';
import { normalizeCode } from '../core/codes';
import {
  allowBlank,
  clientIdShape,
  createIssue,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  searchSchema,
} from '../core/schemas';

/** A search of the access log without `from` covers this many days, which the search index holds. */
export const ACCESS_LOG_SEARCH_DAYS = 30;

export const ACCESS_DIRECTIONS = ['in', 'out'] as const;
export type AccessDirection = (typeof ACCESS_DIRECTIONS)[number];

/** Any text that is presented as a code. One that no pass has is `not_found`, and not an error. */
export const presentedCodeSchema = createTextSchema(32).overwrite(normalizeCode).min(1).max(32);

export const accessNoteSchema = createTextSchema(300);

export const accessOutcomeSchema = z.object({
  result: z.enum(['allowed', 'denied']),
  reason: z.enum(DENIAL_REASONS).nullable(),
});
export type AccessOutcome = z.infer<typeof accessOutcomeSchema>;

export const createAccessEventSchema = z
  .object({
    ...clientIdShape,
    direction: z.enum(ACCESS_DIRECTIONS),
    decision: z.enum(['allow', 'deny']),
    code: presentedCodeSchema.optional(),
    /** The entry that an exit ends. */
    entryEventId: idSchema.optional(),
    /** A visitor without a pass. */
    visitorName: nameSchema.optional(),
    unitId: idSchema.optional(),
    plate: allowBlank(identifierSchema),
    /** The request to the hosts that this decision closes. */
    accessRequestId: idSchema.optional(),
    /** The guard's reason. It overrides a denylist match. */
    note: allowBlank(accessNoteSchema),
    /** A decision that the gate made without the server. It is recorded as it happened. */
    offline: z
      .object({
        at: instantSchema,
        guardMemberId: idSchema,
        reason: z.enum(DENIAL_REASONS).nullish(),
      })
      .optional(),
  })
  .refine(
    event => event.code ?? event.entryEventId ?? event.visitorName !== undefined,
    createIssue('required', 'is required without entryEventId or visitorName', ['code']),
  )
  .refine(
    event => !event.entryEventId || event.direction === 'out',
    createIssue('invalid_value', 'requires direction "out"', ['entryEventId']),
  )
  .refine(
    event => event.visitorName === undefined || (event.code ?? event.unitId ?? event.note),
    createIssue('required', 'is required for a walk-in without a note', ['unitId']),
  );

const conflictStatusSchema = z.enum(['open', 'reviewed']);

export const accessEventFilterSchema = z.object({
  result: accessOutcomeSchema.shape.result.optional(),
  direction: z.enum(ACCESS_DIRECTIONS).optional(),
  conflictStatus: conflictStatusSchema.optional(),
  unitId: idSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  search: searchSchema,
});
export type AccessEventFilter = z.infer<typeof accessEventFilterSchema>;

export const accessEventSchema = accessOutcomeSchema.extend({
  id: idSchema,
  kind: z.enum(['pass', 'walk_in', 'card', 'plate']),
  direction: z.enum(ACCESS_DIRECTIONS),
  at: instantSchema,
  passId: idSchema.nullable(),
  /** A pass code, or the number of a card that is not registered. */
  code: z.string().nullable(),
  visitorName: z.string().nullable(),
  plate: z.string().nullable(),
  /** The host of the pass or the holder of the credential. */
  memberId: idSchema.nullable(),
  memberName: z.string().nullable(),
  unitId: idSchema.nullable(),
  unitLabel: z.string().nullable(),
  guardMemberId: idSchema.nullable(),
  guardName: z.string().nullable(),
  /** Who sent an event that was decided offline. Null for any other event. */
  uploaderMemberId: idSchema.nullable(),
  uploaderName: z.string().nullable(),
  accessPointName: z.string().nullable(),
  integrationName: z.string().nullable(),
  note: z.string().nullable(),
  /** Why the server would have denied an entry that was allowed offline. */
  conflictReason: z.enum(DENIAL_REASONS).nullable(),
  conflictStatus: conflictStatusSchema.nullable(),
});
export type AccessEvent = z.input<typeof accessEventSchema>;
export type AccessEventRecord = z.output<typeof accessEventSchema>;

/** An entry with no exit yet. `id` is that of the entry event. */
export const onSiteVisitorSchema = accessEventSchema
  .pick({ id: true, at: true, code: true, visitorName: true, plate: true, unitLabel: true })
  .extend({ expectedExitAt: instantSchema });
export type OnSiteVisitor = z.input<typeof onSiteVisitorSchema>;
export type OnSiteVisitorRecord = z.output<typeof onSiteVisitorSchema>;
