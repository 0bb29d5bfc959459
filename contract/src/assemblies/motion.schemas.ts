import * as z from 'zod';
import { clientIdShape, createMultilineTextSchema, idSchema } from '../core/schemas';

export const MOTION_LIMIT = 100;

export const MAJORITY_TYPES = ['simple', 'two_thirds', 'three_quarters'] as const;
export type MajorityType = (typeof MAJORITY_TYPES)[number];

export const VOTE_CHOICES = ['yes', 'no', 'abstain'] as const;
export type VoteChoice = (typeof VOTE_CHOICES)[number];

const motionStatusSchema = z.enum(['draft', 'voting', 'closed']);

const motionFieldsSchema = z.object({
  text: createMultilineTextSchema(1000),
  /** Default: `simple`. */
  majorityType: z.enum(MAJORITY_TYPES).optional(),
});
export const createMotionSchema = motionFieldsSchema.extend(clientIdShape);
export const updateMotionSchema = motionFieldsSchema
  .extend({ status: motionStatusSchema })
  .partial();

export const castVoteSchema = z.object({
  choice: z.enum(VOTE_CHOICES),
  /** The chair records the ballot of an owner. It needs `assemblies:admin`. */
  isPaperBallot: z.boolean().default(false),
});

export const voteSchema = z.object({
  motionId: idSchema,
  unitId: idSchema,
  choice: z.enum(VOTE_CHOICES),
  isPaperBallot: z.boolean(),
});
export type Vote = z.infer<typeof voteSchema>;

/** Unit counts. */
const motionResultSchema = z.object({
  yes: z.int(),
  no: z.int(),
  abstain: z.int(),
  passed: z.boolean(),
});

const resultDetailsSchema = z.object({
  hadQuorum: z.boolean(),
  /** Of the yes and no votes, rounded down to two decimals. */
  yesPercent: z.number(),
  /** The sum of ownership shares for each choice, in a weighted assembly. */
  shares: z.record(z.enum(VOTE_CHOICES), z.string()).nullable(),
  paperBallotUnitLabels: z.array(z.string()),
});
export type MotionOutcome = {
  result: z.infer<typeof motionResultSchema>;
  resultDetails: z.infer<typeof resultDetailsSchema>;
};

export const motionSchema = z.object({
  id: idSchema,
  assemblyId: idSchema,
  text: z.string(),
  majorityType: z.enum(MAJORITY_TYPES),
  status: motionStatusSchema,
  /** Both are null until the motion closes. */
  result: motionResultSchema.nullable(),
  resultDetails: resultDetailsSchema.nullable(),
  /** The turnout while voting, for `assemblies:admin` only. */
  votedUnitCount: z.int().nullable(),
  /** While voting, the votes of the units that the caller represents. */
  ownVotes: z.array(voteSchema),
});
export type Motion = z.infer<typeof motionSchema>;
