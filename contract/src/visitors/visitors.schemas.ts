import * as z from 'zod';
import { accessScheduleSchema, identifierSchema } from '../access';
import { generateCode, isValidCode, normalizeCode, type RandomBytesSource } from '../core/codes';
import { pageQuerySchema } from '../core/paging';
import {
  allowBlank,
  clientIdShape,
  createIssue,
  idSchema,
  instantSchema,
  nameSchema,
  searchSchema,
} from '../core/schemas';

export const PASS_CODE_LENGTH = 8;

export const PASS_TYPES = ['guest', 'vendor', 'delivery'] as const;
export type PassType = (typeof PASS_TYPES)[number];

export const PASS_STATUSES = ['active', 'used', 'expired', 'revoked'] as const;
export type PassStatus = (typeof PASS_STATUSES)[number];

export function generatePassCode(getRandomBytes: RandomBytesSource): string {
  return generateCode(PASS_CODE_LENGTH, getRandomBytes);
}

const passCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .refine(
    code => isValidCode(code, PASS_CODE_LENGTH),
    createIssue('invalid_value', 'must have 8 letters or digits, none of them 0, O, 1 or I'),
  );

export const createPassSchema = z
  .object({
    ...clientIdShape,
    visitorName: nameSchema,
    type: z.enum(PASS_TYPES),
    validFrom: instantSchema,
    validTo: instantSchema,
    multiUse: z.boolean(),
    code: passCodeSchema.optional(),
    /** One of the host's units. Default: the first that they occupy. */
    unitId: idSchema.optional(),
    plate: allowBlank(identifierSchema),
    schedule: accessScheduleSchema.nullish(),
  })
  .refine(
    pass => pass.validTo >= pass.validFrom,
    createIssue('end_before_start', 'must not be earlier than validFrom', ['validTo']),
  );

export const updatePassSchema = z.object({
  validTo: instantSchema.optional(),
  status: z.literal('revoked').optional(),
});

export const passQuerySchema = pageQuerySchema.extend({
  status: z.enum(PASS_STATUSES).optional(),
  search: searchSchema,
});

export const passSchema = z.object({
  id: idSchema,
  hostMemberId: idSchema,
  hostName: z.string().nullable(),
  unitId: idSchema.nullable(),
  unitLabel: z.string().nullable(),
  visitorName: z.string(),
  type: z.enum(PASS_TYPES),
  code: z.string(),
  validFrom: instantSchema,
  validTo: instantSchema,
  multiUse: z.boolean(),
  plate: z.string().nullable(),
  schedule: accessScheduleSchema.nullable(),
  status: z.enum(PASS_STATUSES),
  isOnSite: z.boolean(),
  lastEntryAt: instantSchema.nullable(),
  lastExitAt: instantSchema.nullable(),
  /** The visitor's page. */
  url: z.string(),
  createdAt: instantSchema,
});
export type Pass = z.input<typeof passSchema>;
export type PassRecord = z.output<typeof passSchema>;
