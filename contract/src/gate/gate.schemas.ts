import * as z from 'zod';
import { DENIAL_REASONS, findDenialReason, normalizePlate, normalizeVisitorName } from '../access';
import { HOUR_MS } from '../core/durations';
import {
  allowBlank,
  clientIdShape,
  createIssue,
  idSchema,
  instantSchema,
  nameSchema,
} from '../core/schemas';
import { passSchema } from '../visitors';
import {
  ACCESS_DIRECTIONS,
  accessNoteSchema,
  onSiteVisitorSchema,
  presentedCodeSchema,
  type AccessDirection,
} from './accessEvent.schemas';

export const GATE_SNAPSHOT_DURATION_MS = 36 * HOUR_MS;

/** A visitor without a pass overstays after this time. */
export const WALK_IN_STAY_LIMIT_MS = 12 * HOUR_MS;

export const DENYLIST_KINDS = ['name', 'plate'] as const;
export type DenylistKind = (typeof DENYLIST_KINDS)[number];

export function normalizeDenylistValue(kind: DenylistKind, value: string): string {
  return kind === 'name' ? normalizeVisitorName(value) : normalizePlate(value);
}

export const createDenylistEntrySchema = z
  .object({
    ...clientIdShape,
    kind: z.enum(DENYLIST_KINDS),
    value: nameSchema,
    note: allowBlank(accessNoteSchema),
  })
  .refine(
    ({ kind, value }) => normalizeDenylistValue(kind, value) !== '',
    createIssue('required', 'must have a letter or digit', ['value']),
  );

export const denylistEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(DENYLIST_KINDS),
  value: z.string(),
  note: z.string(),
});
export type DenylistEntry = z.infer<typeof denylistEntrySchema>;

const gatePassSchema = passSchema
  .omit({ hostMemberId: true, unitId: true, url: true, isOnSite: true, createdAt: true })
  .extend({
    isMemberActive: z.boolean(),
    /** The weekly schedule over the next `GATE_SNAPSHOT_DURATION_MS`. */
    intervals: z.array(z.object({ start: instantSchema, end: instantSchema })).nullable(),
  });
export type GatePass = z.input<typeof gatePassSchema>;
export type GatePassRecord = z.output<typeof gatePassSchema>;

export const validatePassSchema = z.object({
  /** The id of the denied event, if the check logs one. */
  ...clientIdShape,
  code: presentedCodeSchema,
  direction: z.enum(ACCESS_DIRECTIONS),
});

export const passValidationSchema = z.object({
  valid: z.boolean(),
  reason: z.enum(DENIAL_REASONS).nullable(),
  pass: gatePassSchema.nullable(),
  /** The note of the matching denylist entry, which can be empty. Null without a match. */
  denylistNote: z.string().nullable(),
  /** Only the denylist bars the entry, so the guard can admit the visitor with a note. */
  isOverridable: z.boolean(),
});
export type PassValidation = z.input<typeof passValidationSchema>;

/** The verdict on a code, on the server and at an offline gate. Any known pass can exit. */
export function evaluatePassValidity(
  pass: GatePass | GatePassRecord | undefined,
  {
    direction,
    denylistNote,
    timeMs,
  }: { direction: AccessDirection; denylistNote: string | null; timeMs: number },
): Omit<PassValidation, 'pass'> {
  if (!pass || direction === 'out')
    return {
      valid: Boolean(pass),
      reason: pass ? null : 'not_found',
      denylistNote,
      isOverridable: false,
    };
  const reason = findDenialReason({ ...pass, isDenylisted: denylistNote !== null }, timeMs);
  const isOverridable =
    reason === 'denylisted' && !findDenialReason({ ...pass, isDenylisted: false }, timeMs);
  return { valid: !reason, reason, denylistNote, isOverridable };
}

export const gateSnapshotSchema = z.object({
  generatedAt: instantSchema,
  /** Used and revoked passes are included, so that the gate can name the reason. */
  passes: z.array(gatePassSchema),
  denylist: z.array(denylistEntrySchema),
  onSiteVisitors: z.array(onSiteVisitorSchema),
  /** Empty in a response to `changedSince`. */
  units: z.array(z.object({ id: idSchema, label: z.string() })),
});
