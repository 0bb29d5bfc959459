import * as z from 'zod';
import {
  clientIdShape,
  createIssue,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timeOfDaySchema,
  weekdaysSchema,
} from '../core/schemas';

export const CHECKPOINT_RADIUS_M = { minimum: 5, default: 30, maximum: 1000 };
export const ROUND_ALLOWANCE_MINUTES = { minimum: 5, default: 60, maximum: 720 };
export const CHECKPOINT_LIMIT = 99;

export const checkpointInputSchema = z.object({
  /** A checkpoint that keeps its `id` through an edit keeps its printed label. */
  id: idSchema.optional(),
  name: nameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: z
    .int()
    .min(CHECKPOINT_RADIUS_M.minimum)
    .max(CHECKPOINT_RADIUS_M.maximum)
    .default(CHECKPOINT_RADIUS_M.default),
  usesQrLabel: z.boolean().default(false),
});
export type CheckpointInput = z.input<typeof checkpointInputSchema>;

export const createRoundRouteSchema = z.object({
  ...clientIdShape,
  name: nameSchema,
  checkpoints: z
    .array(checkpointInputSchema)
    .min(1)
    .max(CHECKPOINT_LIMIT)
    .refine(
      checkpoints =>
        new Set(checkpoints.map(({ id }, index) => id ?? index)).size === checkpoints.length,
      createIssue('invalid_value', 'must not repeat an id'),
    ),
});

export const checkpointSchema = z.object({
  id: idSchema,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  usesQrLabel: z.boolean(),
  /** SHA-256 of the text in the QR label, in hexadecimal. */
  labelHash: z.string().nullable(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

export const roundRouteSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Each edit of the checkpoints adds a version, and a run keeps the one that it started with. */
  version: z.int(),
  checkpoints: z.array(checkpointSchema),
});
export type RoundRoute = z.infer<typeof roundRouteSchema>;

export const roundScheduleInputSchema = z.object({
  weekdays: weekdaysSchema,
  /** In the organization's time zone. */
  startTimes: z
    .array(timeOfDaySchema)
    .min(1)
    .max(48)
    .overwrite(times => [...new Set(times)].sort()),
  allowanceMinutes: z
    .int()
    .min(ROUND_ALLOWANCE_MINUTES.minimum)
    .max(ROUND_ALLOWANCE_MINUTES.maximum),
  guardId: idSchema.nullish(),
});

export const roundScheduleSchema = z.object({
  id: idSchema,
  routeId: idSchema,
  weekdays: z.array(z.int()),
  startTimes: z.array(z.string()),
  allowanceMinutes: z.int(),
  guardId: idSchema.nullable(),
  guardName: z.string().nullable(),
});
export type RoundSchedule = z.infer<typeof roundScheduleSchema>;

const scheduledRoundSchema = z.object({
  routeId: idSchema,
  routeName: z.string(),
  guardId: idSchema.nullable(),
  guardName: z.string().nullable(),
  scheduledAt: instantSchema,
  deadlineAt: instantSchema,
});
export type ScheduledRound = z.input<typeof scheduledRoundSchema>;
export type ScheduledRoundRecord = z.output<typeof scheduledRoundSchema>;

export const roundPlanSchema = z.object({
  routes: z.array(roundRouteSchema),
  /** Rounds that nobody has started and that are due now or within 24 hours, earliest first. */
  scheduledRounds: z.array(scheduledRoundSchema),
});
export type RoundPlan = z.input<typeof roundPlanSchema>;
