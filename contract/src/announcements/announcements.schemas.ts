import * as z from 'zod';
import { pageQuerySchema } from '../core/paging';
import {
  booleanQuerySchema,
  clientIdShape,
  createMultilineTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  searchSchema,
} from '../core/schemas';

export const ANNOUNCEMENT_CATEGORIES = [
  'general',
  'maintenance',
  'security',
  'event',
  'assembly',
  'payments',
] as const;
export type AnnouncementCategory = (typeof ANNOUNCEMENT_CATEGORIES)[number];

const contentSchema = z.object({
  title: createTextSchema(160),
  body: createMultilineTextSchema(10_000),
  category: z.enum(ANNOUNCEMENT_CATEGORIES).optional(),
  isPinned: z.boolean().optional(),
});

export const createAnnouncementSchema = contentSchema.extend({
  ...clientIdShape,
  /** Null, the default, addresses every member. */
  audienceRoleIds: z
    .array(idSchema)
    .min(1)
    .max(200)
    .overwrite(roleIds => [...new Set(roleIds)])
    .nullish(),
});

/** The audience is fixed, because its members have already been notified. */
export const updateAnnouncementSchema = contentSchema.partial();

export const announcementQuerySchema = pageQuerySchema.extend({
  unreadOnly: booleanQuerySchema.optional(),
  search: searchSchema,
});

export const announcementSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  category: z.enum(ANNOUNCEMENT_CATEGORIES),
  authorMemberId: idSchema,
  authorName: z.string().nullable(),
  isPinned: z.boolean(),
  isUnread: z.boolean(),
  publishedAt: instantSchema,
  editedAt: instantSchema.nullable(),
});
export type Announcement = z.input<typeof announcementSchema>;
export type AnnouncementRecord = z.output<typeof announcementSchema>;

export const announcementDetailSchema = announcementSchema.extend({
  audienceRoleIds: z.array(idSchema).nullable(),
  canEdit: z.boolean(),
  /** Null unless `canEdit`, and until the recipients have been notified. */
  readership: z.object({ readCount: z.int(), recipientCount: z.int() }).nullable(),
});
export type AnnouncementDetail = z.input<typeof announcementDetailSchema>;
