import * as z from 'zod';
import type { Coordinates } from '../core/geo';
import {
  clientIdShape,
  createIssue,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../core/schemas';

/** The position fields of a request. A phone with no fix omits them all. */
export const reportedPositionSchema = z
  .object({
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    accuracyM: z.number().min(0).max(40_000_000).nullish(),
    isMocked: z.boolean().optional(),
  })
  .refine(
    ({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'),
    createIssue('invalid_value', 'lat and lng must be given together', ['lng']),
  );

export function getReportedCoordinates({
  lat,
  lng,
}: z.infer<typeof reportedPositionSchema>): Coordinates | undefined {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
}

const attendanceKindSchema = z.enum(['in', 'out']);
export type AttendanceKind = z.infer<typeof attendanceKindSchema>;

const attendanceFlagSchema = z.enum([
  'outside_radius',
  'no_position',
  'mocked_position',
  'missing_check_out',
]);
export type AttendanceFlag = z.infer<typeof attendanceFlagSchema>;

export const createAttendanceSchema = reportedPositionSchema.safeExtend({
  ...clientIdShape,
  kind: attendanceKindSchema,
  /** Default: the nearest of the member's locations. */
  locationId: idSchema.optional(),
});

/** A check-in or check-out as the phone reported it. Corrections change the shift and never this. */
export const attendanceSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  memberId: idSchema,
  locationId: idSchema,
  locationName: z.string(),
  kind: attendanceKindSchema,
  at: instantSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  distanceM: z.number().nullable(),
  flags: z.array(attendanceFlagSchema),
});
export type AttendanceRecord = z.output<typeof attendanceSchema>;

export const shiftSummarySchema = z.object({
  id: idSchema,
  memberId: idSchema,
  memberName: z.string().nullable(),
  locationId: idSchema,
  locationName: z.string(),
  /** An `unfinished` shift has no check-out, and counts no time until it is corrected. */
  status: z.enum(['open', 'closed', 'unfinished']),
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  durationMinutes: z.int(),
  flags: z.array(attendanceFlagSchema),
  /** Set with a flag, and cleared by a correction. */
  needsReview: z.boolean(),
});
export type ShiftSummary = z.input<typeof shiftSummarySchema>;
export type ShiftSummaryRecord = z.output<typeof shiftSummarySchema>;

export const shiftSchema = shiftSummarySchema.extend({
  location: z.object({ lat: z.number(), lng: z.number(), radiusM: z.number() }),
  records: z.array(attendanceSchema),
  corrections: z.array(
    z.object({
      id: idSchema,
      authorName: z.string().nullable(),
      reason: z.string().nullable(),
      /** Null when the correction added the shift. */
      previousStartedAt: instantSchema.nullable(),
      previousEndedAt: instantSchema.nullable(),
      startedAt: instantSchema,
      endedAt: instantSchema.nullable(),
      createdAt: instantSchema,
    }),
  ),
});
export type Shift = z.input<typeof shiftSchema>;
export type ShiftRecord = z.output<typeof shiftSchema>;

export const correctShiftSchema = z.object({
  ...clientIdShape,
  startedAt: instantSchema,
  /** Default: the stored value. */
  endedAt: instantSchema.optional(),
  reason: createTextSchema(300),
});

export const createShiftSchema = correctShiftSchema.extend({
  memberId: idSchema,
  locationId: idSchema,
  endedAt: instantSchema,
});

/** Both dates are included. A shift belongs to the date on which it starts. */
export const shiftPeriodSchema = z.object({ from: dateSchema, to: dateSchema });
export type ShiftPeriod = z.infer<typeof shiftPeriodSchema>;

export const shiftTotalsSchema = z.object({
  durationMinutes: z.int(),
  shiftCount: z.int(),
  reviewCount: z.int(),
});
export type ShiftTotals = z.infer<typeof shiftTotalsSchema>;

export const onDutyMemberSchema = z.object({
  shiftId: idSchema,
  memberId: idSchema,
  memberName: z.string().nullable(),
  locationName: z.string(),
  startedAt: instantSchema,
});
export type OnDutyMember = z.input<typeof onDutyMemberSchema>;
export type OnDutyMemberRecord = z.output<typeof onDutyMemberSchema>;
