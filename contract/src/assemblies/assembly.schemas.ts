import * as z from 'zod';
import {
  allowBlank,
  clientIdShape,
  createMultilineTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../core/schemas';
import { motionSchema } from './motion.schemas';

export const PROXY_SEARCH_MINIMUM_LENGTH = 2;

const assemblyStatusSchema = z.enum(['scheduled', 'open', 'closed']);

const assemblyFieldsSchema = z.object({
  title: nameSchema,
  scheduledAt: instantSchema,
  venue: allowBlank(createTextSchema(200)),
  agenda: allowBlank(createMultilineTextSchema(10_000)),
  /** The chair's record of the discussion, for the minutes. */
  notes: allowBlank(createMultilineTextSchema(10_000)),
  /** Default: 0, which requires no quorum. */
  quorumPercent: z.int().min(0).max(100).optional(),
  /** Weights the quorum and the votes by ownership share. Default: false. */
  isWeighted: z.boolean().optional(),
});
export const createAssemblySchema = assemblyFieldsSchema.extend(clientIdShape);
export const updateAssemblySchema = assemblyFieldsSchema
  .extend({ status: assemblyStatusSchema })
  .partial();

export const assemblySummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  scheduledAt: instantSchema,
  venue: z.string().nullable(),
  status: assemblyStatusSchema,
});
export type AssemblySummary = z.input<typeof assemblySummarySchema>;

const quorumSchema = z.object({
  unitCount: z.int(),
  presentUnitCount: z.int(),
  /** Of the units, or of the shares if weighted, rounded down to two decimals. */
  presentPercent: z.number(),
  isMet: z.boolean(),
});
export type Quorum = z.infer<typeof quorumSchema>;

const representedUnitSchema = z.object({
  unitId: idSchema,
  label: z.string(),
  capacity: z.enum(['owner', 'proxy']),
  proxyName: z.string().nullable(),
});
export type RepresentedUnit = z.infer<typeof representedUnitSchema>;

export const assemblySchema = assemblySummarySchema.extend({
  agenda: z.string().nullable(),
  notes: z.string().nullable(),
  quorumPercent: z.int(),
  isWeighted: z.boolean(),
  openedAt: instantSchema.nullable(),
  closedAt: instantSchema.nullable(),
  quorum: quorumSchema,
  motions: z.array(motionSchema),
  /** The units that the caller owns or holds by proxy. Empty once the assembly is closed. */
  representedUnits: z.array(representedUnitSchema),
  isAttending: z.boolean(),
});
export type Assembly = z.input<typeof assemblySchema>;
export type AssemblyRecord = z.output<typeof assemblySchema>;

/** `recorded`: the chair marked the unit present. */
const unitPresenceSchema = z.enum(['owner', 'proxy', 'recorded', 'absent']);
export type UnitPresence = z.infer<typeof unitPresenceSchema>;

export const assemblyUnitSchema = z.object({
  unitId: idSchema,
  label: z.string(),
  presence: unitPresenceSchema,
  /** Null for an erased member. Only owners and callers with `assemblies:write` receive it. */
  representativeName: z.string().nullable().optional(),
  /** How the unit voted on `motionId`, never what it chose. For `assemblies:admin` only. */
  ballotKind: z.enum(['app', 'paper']).optional(),
});
export type AssemblyUnit = z.infer<typeof assemblyUnitSchema>;
