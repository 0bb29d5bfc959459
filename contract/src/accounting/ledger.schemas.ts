import * as z from 'zod';
import { createPageSchema, pageQuerySchema } from '../core/paging';
import {
  allowBlank,
  clientIdShape,
  createIssue,
  createMultilineTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  searchSchema,
} from '../core/schemas';
import { amountSchema } from './money';

export const LEDGER_ENTRY_KINDS = ['payment', 'charge'] as const;
export type LedgerEntryKind = (typeof LEDGER_ENTRY_KINDS)[number];

/** The days since a unit's oldest unpaid charge. Payments settle the oldest charges first. */
export const ARREARS_AGES = ['up_to_30', 'up_to_60', 'up_to_90', 'over_90'] as const;
export type ArrearsAge = (typeof ARREARS_AGES)[number];

const arrearsFilterSchema = z.enum(['any', ...ARREARS_AGES]);
export type ArrearsFilter = z.infer<typeof arrearsFilterSchema>;

export const ledgerMonthSchema = z.string().regex(/^(19[7-9]\d|2[01]\d\d)-(0[1-9]|1[0-2])$/);
export const ledgerTextSchema = createTextSchema(200);

export const createLedgerEntrySchema = z.object({
  ...clientIdShape,
  unitId: idSchema,
  kind: z.enum(LEDGER_ENTRY_KINDS),
  amount: amountSchema,
  description: createMultilineTextSchema(200),
  date: dateSchema,
  reference: allowBlank(createTextSchema(60)),
});

export const createReversalSchema = z.object({ ...clientIdShape, reason: ledgerTextSchema });

export const ledgerEntrySchema = z.object({
  id: idSchema,
  /** Consecutive within the organization, in the order of posting. */
  entryNumber: z.int(),
  unitId: idSchema,
  unitLabel: z.string(),
  /** A reversal has the opposite kind of the entry that it reverses, and the same date. */
  kind: z.enum(LEDGER_ENTRY_KINDS),
  amount: z.string(),
  description: z.string(),
  date: dateSchema,
  reference: z.string().nullable(),
  reversalOfId: idSchema.nullable(),
  reversedById: idSchema.nullable(),
  /** Null for a recurring charge. */
  authorMemberId: idSchema.nullable(),
  authorName: z.string().nullable(),
  createdAt: instantSchema,
});
export type LedgerEntry = z.input<typeof ledgerEntrySchema>;
export type LedgerEntryRecord = z.output<typeof ledgerEntrySchema>;

/** The entry's effect on the balance: a charge is negative. */
export function getSignedAmount({ kind, amount }: Pick<LedgerEntry, 'kind' | 'amount'>): string {
  return kind === 'charge' ? `-${amount}` : amount;
}

export const unitLedgerSchema = createPageSchema(
  ledgerEntrySchema.extend({ runningBalance: z.string() }),
).extend({
  unitLabel: z.string(),
  /** Payments minus charges. */
  balance: z.string(),
  /** The sum of the entries before `openingDate`. Null when the caller can read every entry. */
  openingBalance: z.string().nullable(),
  /** The start of the caller's ownership or tenancy. Null with `accounting:write`. */
  openingDate: dateSchema.nullable(),
});
export type UnitLedger = z.input<typeof unitLedgerSchema>;

export const ledgerExportQuerySchema = z
  .object({ unitId: idSchema.optional(), from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(
    ({ from, to }) => !from || !to || to >= from,
    createIssue('end_before_start', 'must not be earlier than from', ['to']),
  );

const totalsShape = { charged: z.string(), collected: z.string() };

export const ledgerSummarySchema = z.object({
  ...totalsShape,
  /** The sums of the negative and of the positive unit balances, both unsigned. */
  owed: z.string(),
  credit: z.string(),
  months: z.array(z.object({ month: z.string(), ...totalsShape })),
  arrears: z.array(z.object({ age: z.enum(ARREARS_AGES), unitCount: z.int(), owed: z.string() })),
  pendingReportCount: z.int(),
});
export type LedgerSummary = z.infer<typeof ledgerSummarySchema>;

export const unitBalanceQuerySchema = pageQuerySchema.extend({
  arrears: arrearsFilterSchema.optional(),
  search: searchSchema,
});

export const unitBalanceSchema = z.object({
  unitId: idSchema,
  unitLabel: z.string(),
  balance: z.string(),
  oldestUnpaidDate: dateSchema.nullable(),
  remindedAt: instantSchema.nullable(),
});

export const paymentReminderSchema = z.object({
  unitId: idSchema.optional(),
  arrears: arrearsFilterSchema.default('any'),
});
