import * as z from 'zod';
import { pageQuerySchema } from '../core/paging';
import {
  allowBlank,
  booleanQuerySchema,
  clientIdShape,
  createIssue,
  createTextSchema,
  dateSchema,
  idSchema,
  searchSchema,
} from '../core/schemas';
import { memberStatusSchema, UNIT_RELATIONS } from '../members/members.schemas';
import { expandUnitRange, UNIT_RANGE_LIMIT } from './unitLabels';

export const unitLabelSchema = createTextSchema(60);

/** A comma is a decimal separator, except in text such as "1,250", where it can group thousands. */
function normalizeShare(text: string): string {
  const share = text.trim().replace(/%$/, '').trim();
  return /^[1-9]\d{0,2},\d{3}$/.test(share) ? share : share.replace(',', '.').replace(/^\./, '0.');
}

const ownershipShareSchema = allowBlank(
  z
    .string()
    .overwrite(normalizeShare)
    .refine(
      share => /^\d{1,6}(\.\d{1,6})?$/.test(share) && Number(share) > 0,
      createIssue(
        'invalid_ownership_share',
        'must be a positive decimal with at most 6 integer and 6 fraction digits',
      ),
    ),
);

const unitFieldsSchema = z.object({ label: unitLabelSchema, ownershipShare: ownershipShareSchema });

export const createUnitSchema = unitFieldsSchema.extend(clientIdShape);
export const updateUnitSchema = unitFieldsSchema.extend({ isArchived: z.boolean() }).partial();

export const createUnitRangeSchema = z
  .object({
    firstLabel: unitLabelSchema,
    lastLabel: unitLabelSchema,
    ownershipShare: ownershipShareSchema,
  })
  .refine(
    ({ firstLabel, lastLabel }) =>
      unitLabelSchema.safeParse(expandUnitRange(firstLabel, lastLabel)?.pop()).success,
    createIssue(
      'invalid_unit_range',
      `firstLabel and lastLabel must differ in one ascending number and span at most ${UNIT_RANGE_LIMIT} labels`,
      ['lastLabel'],
    ),
  );

/** For units and locations. Archived records are listed only with `isArchived`. */
export const archivableQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  isArchived: booleanQuerySchema.optional(),
});

export const unitSchema = z.object({
  id: idSchema,
  label: z.string(),
  /** A decimal weight. The shares of an organization need not sum to 100. */
  ownershipShare: z.string().nullable(),
  isArchived: z.boolean(),
  memberCount: z.int(),
  /** The first in alphabetical order. */
  firstMemberName: z.string().nullable(),
});
export type UnitRecord = z.output<typeof unitSchema>;

export const unitMemberSchema = z.object({
  id: idSchema,
  fullName: z.string().nullable(),
  status: memberStatusSchema,
  relation: z.enum(UNIT_RELATIONS),
  isOccupant: z.boolean(),
  startDate: dateSchema,
});
export type UnitMember = z.infer<typeof unitMemberSchema>;
