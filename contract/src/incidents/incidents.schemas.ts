import * as z from 'zod';
import { pageQuerySchema } from '../core/paging';
import {
  createIssue,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  searchSchema,
} from '../core/schemas';
import {
  createReportSchema,
  reportSchema,
  timelineEntrySchema,
  timelineNoteSchema,
} from '../maintenance';

export const INCIDENT_CATEGORIES = [
  'suspicious_activity',
  'theft',
  'damage',
  'noise',
  'parking',
  'accident',
  'medical',
  'fire',
  'other',
] as const;
export type IncidentCategory = (typeof INCIDENT_CATEGORIES)[number];

export const INCIDENT_SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
export type IncidentSeverity = (typeof INCIDENT_SEVERITIES)[number];

const INCIDENT_STATUSES = ['open', 'closed'] as const;
export type IncidentStatus = (typeof INCIDENT_STATUSES)[number];

export const createIncidentSchema = createReportSchema
  .extend({
    category: z.enum(INCIDENT_CATEGORIES),
    severity: z.enum(INCIDENT_SEVERITIES).default('medium'),
    lat: latitudeSchema.optional(),
    lng: longitudeSchema.optional(),
    /** The SOS alert or round run that the incident was opened from. The caller must be able to read it. */
    sosAlertId: idSchema.optional(),
    roundRunId: idSchema.optional(),
    checkpointIndex: z.int().min(0).max(999).optional(),
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    createIssue('required', 'lat and lng must be given together', ['lng']),
  )
  .refine(
    ({ roundRunId, checkpointIndex }) => checkpointIndex === undefined || roundRunId,
    createIssue('required', 'checkpointIndex requires roundRunId', ['roundRunId']),
  );

const resolutionIssue = createIssue('required', 'must state the resolution', ['comment']);

/** The comment of the closing entry is the incident's resolution. */
export const incidentResolutionSchema = timelineNoteSchema.refine(
  note => note.comment,
  resolutionIssue,
);

export const updateIncidentSchema = z.discriminatedUnion('status', [
  incidentResolutionSchema.safeExtend({ status: z.literal('closed') }),
  timelineNoteSchema.extend({ status: z.literal('open') }),
]);

export const incidentQuerySchema = pageQuerySchema.extend({
  status: z.enum(INCIDENT_STATUSES).optional(),
  search: searchSchema,
});

export const incidentSchema = reportSchema.extend({
  category: z.enum(INCIDENT_CATEGORIES),
  severity: z.enum(INCIDENT_SEVERITIES),
  status: z.enum(INCIDENT_STATUSES),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  sosAlertId: idSchema.nullable(),
  roundRunId: idSchema.nullable(),
  checkpointIndex: z.int().nullable(),
});
export type Incident = z.input<typeof incidentSchema>;
export type IncidentRecord = z.output<typeof incidentSchema>;

export const incidentDetailSchema = incidentSchema.extend({
  /** Null while open. */
  resolution: z.string().nullable(),
  /** What happened after the report, oldest first. */
  timeline: z.array(timelineEntrySchema),
});
