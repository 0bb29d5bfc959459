import * as z from 'zod';
import {
  allowBlank,
  clientIdShape,
  createIssue,
  createMultilineTextSchema,
  idSchema,
  instantSchema,
} from '../core/schemas';
import { photoIdsSchema } from '../photos';

// Maintenance tickets and incidents are both reports with a timeline.

const reportTextSchema = createMultilineTextSchema(2000);

export const createReportSchema = z.object({
  ...clientIdShape,
  description: reportTextSchema,
  locationId: idSchema.nullish(),
  photoIds: photoIdsSchema.optional(),
});

export const reportSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  reporterName: z.string().nullable(),
  description: z.string(),
  locationId: idSchema.nullable(),
  locationName: z.string().nullable(),
  photoIds: z.array(idSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** What can accompany a status change. */
export const timelineNoteSchema = z.object({
  comment: allowBlank(reportTextSchema),
  photoIds: photoIdsSchema.optional(),
});
export type TimelineNote = z.input<typeof timelineNoteSchema>;

export const timelineCommentSchema = timelineNoteSchema
  .extend(clientIdShape)
  .refine(
    note => note.comment || note.photoIds?.length,
    createIssue('required', 'comment or photoIds is required', ['comment']),
  );

export const timelineEntrySchema = z.object({
  id: idSchema,
  /** Null for a change that the server made by itself. */
  authorMemberId: idSchema.nullable(),
  authorName: z.string().nullable(),
  /** The status that the record received. Null for a comment. */
  status: z.string().nullable(),
  assigneeName: z.string().nullable(),
  vendorName: z.string().nullable(),
  comment: z.string().nullable(),
  photoIds: z.array(idSchema),
  createdAt: instantSchema,
});
export type TimelineEntry = z.input<typeof timelineEntrySchema>;
export type TimelineEntryRecord = z.output<typeof timelineEntrySchema>;
