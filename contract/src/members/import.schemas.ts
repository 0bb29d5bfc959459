import * as z from 'zod';
import { messageParamsSchema } from '../core/problem';
import { memberSchema, UNIT_RELATIONS } from './members.schemas';

export const IMPORT_SIZE_LIMIT_BYTES = 5 * 1024 * 1024;
export const IMPORT_ROW_LIMIT = 20_000;

export const IMPORT_COLUMNS = ['unit', 'name', 'email', 'phone', 'role', 'relation'] as const;
export type ImportColumn = (typeof IMPORT_COLUMNS)[number];

const importRowSchema = memberSchema
  .pick({ fullName: true, email: true, phone: true, role: true })
  .extend({
    /** As the spreadsheet numbers it: from 1, with the title, header and empty rows. */
    row: z.int(),
    /** `add_unit` and `add_email` concern a person who is stored or is in an earlier row. */
    action: z.enum(['invite', 'add_unit', 'add_email', 'create_unit', 'none']),
    unitLabel: z.string().nullable(),
    isNewUnit: z.boolean(),
    relation: z.enum(UNIT_RELATIONS).nullable(),
    isOccupant: z.boolean(),
    /** The code of an invitation that this request created. Null in a dry run. */
    inviteCode: z.string().nullable(),
  });
export type ImportRow = z.infer<typeof importRowSchema>;

const importErrorSchema = z.object({
  row: z.int(),
  column: z.enum(IMPORT_COLUMNS).optional(),
  /** The start of the cell's text. */
  value: z.string().optional(),
  code: z.string(),
  params: messageParamsSchema.optional(),
});
export type ImportError = z.infer<typeof importErrorSchema>;

export const importResultSchema = z.object({
  rows: z.array(importRowSchema),
  errors: z.array(importErrorSchema),
  /** Headers that name no known column. */
  ignoredColumns: z.array(z.string()),
  summary: z.object({
    newUnitCount: z.int(),
    mailCount: z.int(),
    /** New invitations with no e-mail address. */
    codeCount: z.int(),
  }),
});
export type ImportResult = z.infer<typeof importResultSchema>;
