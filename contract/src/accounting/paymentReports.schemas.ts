import * as z from 'zod';
import { pageQuerySchema } from '../core/paging';
import { dateSchema, idSchema, instantSchema } from '../core/schemas';
import { photoIdsSchema } from '../photos';
import { createLedgerEntrySchema, ledgerTextSchema } from './ledger.schemas';
import { amountSchema } from './money';

export const PAYMENT_REPORT_STATUSES = ['pending', 'confirmed', 'rejected'] as const;
export type PaymentReportStatus = (typeof PAYMENT_REPORT_STATUSES)[number];

export const createPaymentReportSchema = createLedgerEntrySchema
  .omit({ kind: true, description: true })
  .extend({ photoIds: photoIdsSchema.optional() });

/** `amount` and `date` replace the reported values when the bank statement differs. */
export const confirmPaymentReportSchema = z.object({
  status: z.literal('confirmed'),
  amount: amountSchema.optional(),
  date: dateSchema.optional(),
  description: ledgerTextSchema,
});

export const rejectPaymentReportSchema = z.object({
  status: z.literal('rejected'),
  reason: ledgerTextSchema,
});

export const paymentReportQuerySchema = pageQuerySchema.extend({
  status: z.enum(PAYMENT_REPORT_STATUSES).optional(),
  unitId: idSchema.optional(),
});

export const paymentReportSchema = z.object({
  id: idSchema,
  unitId: idSchema,
  unitLabel: z.string().nullable(),
  reporterId: idSchema,
  reporterName: z.string().nullable(),
  amount: z.string(),
  date: dateSchema,
  reference: z.string().nullable(),
  photoIds: z.array(idSchema),
  status: z.enum(PAYMENT_REPORT_STATUSES),
  rejectionReason: z.string().nullable(),
  ledgerEntryId: idSchema.nullable(),
  confirmedAmount: z.string().nullable(),
  reviewedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type PaymentReport = z.input<typeof paymentReportSchema>;
export type PaymentReportRecord = z.output<typeof paymentReportSchema>;
