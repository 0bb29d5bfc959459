import * as z from 'zod';
import { onDutyMemberSchema, reportedPositionSchema } from '../attendance/attendance.schemas';
import { pageQuerySchema } from '../core/paging';
import {
  allowBlank,
  booleanQuerySchema,
  clientIdShape,
  createMultilineTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../core/schemas';
import { photoIdsSchema } from '../photos';
import { CHECKPOINT_LIMIT, checkpointSchema } from './roundRoute.schemas';

export const ROUND_OUTCOMES = ['completed', 'incomplete', 'missed'] as const;
export type RoundOutcome = (typeof ROUND_OUTCOMES)[number];

const roundRunStatusSchema = z.enum(['in_progress', ...ROUND_OUTCOMES]);
export type RoundRunStatus = z.infer<typeof roundRunStatusSchema>;

const visitFlagSchema = z.enum(['mocked_position', 'low_accuracy', 'impossible_speed']);
export type CheckpointVisitFlag = z.infer<typeof visitFlagSchema>;

const noteSchema = allowBlank(createMultilineTextSchema(1000));

// `startedAt`, `at` and `endedAt` are for requests that were queued offline. They default to the
// server's time, which is also their upper bound.

export const createRoundRunSchema = z.object({
  ...clientIdShape,
  routeId: idSchema,
  /** Default: the current version. */
  routeVersion: z.int32().min(1).optional(),
  startedAt: instantSchema.optional(),
});

export const checkpointNoteSchema = z.object({
  note: noteSchema,
  photoIds: photoIdsSchema.optional(),
});
export type CheckpointNote = z.input<typeof checkpointNoteSchema>;

export const createCheckpointVisitSchema = reportedPositionSchema.safeExtend({
  ...clientIdShape,
  ...checkpointNoteSchema.shape,
  checkpointIndex: z
    .int()
    .min(0)
    .max(CHECKPOINT_LIMIT - 1),
  at: instantSchema.optional(),
  /** For a checkpoint with a QR label: SHA-256 of `<run id>:<label text>`, in hexadecimal. */
  labelProof: z.string().max(64).optional(),
});

export const finishRoundRunSchema = z.object({
  endedAt: instantSchema.optional(),
  note: noteSchema,
});

export const roundRunQuerySchema = pageQuerySchema.extend({
  status: roundRunStatusSchema.optional(),
  isFlagged: booleanQuerySchema.optional(),
});

export const checkpointVisitSchema = z.object({
  id: idSchema,
  checkpointIndex: z.int(),
  at: instantSchema,
  receivedAt: instantSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  distanceM: z.number().nullable(),
  flags: z.array(visitFlagSchema),
  note: z.string().nullable(),
  photoIds: z.array(idSchema),
});
export type CheckpointVisit = z.input<typeof checkpointVisitSchema>;
export type CheckpointVisitRecord = z.output<typeof checkpointVisitSchema>;

export const roundRunSummarySchema = z.object({
  id: idSchema,
  routeId: idSchema,
  routeName: z.string(),
  /** For a missed run: the guard of the schedule, if it names one. */
  guardId: idSchema.nullable(),
  guardName: z.string().nullable(),
  status: roundRunStatusSchema,
  scheduledAt: instantSchema.nullable(),
  /** For a missed run: `scheduledAt`. */
  startedAt: instantSchema,
  deadlineAt: instantSchema,
  endedAt: instantSchema.nullable(),
  checkpointCount: z.int(),
  visitCount: z.int(),
  isFlagged: z.boolean(),
});
export type RoundRunSummary = z.input<typeof roundRunSummarySchema>;

export const roundRunSchema = roundRunSummarySchema.extend({
  note: z.string().nullable(),
  checkpoints: z.array(checkpointSchema),
  /** Earliest first. */
  visits: z.array(checkpointVisitSchema),
  unvisitedCheckpointNames: z.array(z.string()),
});
export type RoundRun = z.input<typeof roundRunSchema>;
export type RoundRunRecord = z.output<typeof roundRunSchema>;

export const roundSupervisionSchema = z.object({
  /** Null when the attendance module is disabled. */
  onDutyMembers: z.array(onDutyMemberSchema).nullable(),
  runsInProgress: z.array(roundRunSummarySchema),
  /** The last seven days, ending today. */
  days: z.array(
    z.object({ date: dateSchema, completed: z.int(), incomplete: z.int(), missed: z.int() }),
  ),
});
export type RoundSupervision = z.input<typeof roundSupervisionSchema>;
