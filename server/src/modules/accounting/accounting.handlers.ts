import type { LedgerEntryRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { requireFound } from '../../http/ApiError';
import { createIdempotently } from '../../http/idempotency';
import type { Handlers } from '../serverModule';
import { listUnitBalances } from './arrears.repository';
import { findBatch, listBatches } from './chargeBatches.repository';
import { allocateCharge, createBatch, reverseBatch } from './chargeBatches.service';
import { findEntry } from './ledger.repository';
import { createEntry, exportLedger, getUnitLedger, reverseEntry } from './ledger.service';
import { getLedgerSummary } from './overview.service';
import { sendPaymentReminders } from './paymentReminders.service';
import { findReport, listReports } from './paymentReports.repository';
import { createReport, getReport, reviewReport, withdrawReport } from './paymentReports.service';
import { findRecurringCharge, listRecurringCharges } from './recurringCharges.repository';
import {
  createRecurringCharge,
  deleteRecurringCharge,
  updateRecurringCharge,
} from './recurringCharges.service';

async function findOwnEntry(
  context: MemberContext,
  id: string,
  reversalOfId: string | null,
): Promise<LedgerEntryRecord | undefined> {
  const entry = await findEntry(context, id);
  return entry?.authorMemberId === context.member.id && entry.reversalOfId === reversalOfId
    ? entry
    : undefined;
}

export const accountingHandlers: Handlers<'accounting'> = {
  createLedgerEntry: (request, context) =>
    createIdempotently(request, {
      create: id => createEntry(context, id, request.body),
      findExisting: id => findOwnEntry(context, id, null),
    }),

  getLedgerEntry: async ({ params }, context) =>
    requireFound(await findEntry(context, params.id), 'ledger entry'),

  reverseLedgerEntry: (request, context) =>
    createIdempotently(request, {
      create: id => reverseEntry(context, request.params.id, { ...request.body, id }),
      findExisting: id => findOwnEntry(context, id, request.params.id),
    }),

  getUnitLedger: ({ params, query }, context) => getUnitLedger(context, params.id, query),

  exportLedger: ({ query }, context) => exportLedger(context, query),

  getLedgerSummary: ({ query }, context) => getLedgerSummary(context, query.lastMonth),

  listUnitBalances: ({ query }, context) => listUnitBalances(context, query),

  sendPaymentReminders: ({ body }, context) => sendPaymentReminders(context, body),

  previewChargeBatch: ({ body }, context) => allocateCharge(context, body),

  createChargeBatch: (request, context) =>
    createIdempotently(request, {
      create: id => createBatch(context, id, request.body),
      findExisting: id => findBatch(context, id),
    }),

  listChargeBatches: ({ query }, context) => listBatches(context, query),

  reverseChargeBatch: ({ params, body }, context) => reverseBatch(context, params.id, body.reason),

  listRecurringCharges: ({ query }, context) => listRecurringCharges(context, query),

  createRecurringCharge: (request, context) =>
    createIdempotently(request, {
      create: id => createRecurringCharge(context, id, request.body),
      findExisting: id => findRecurringCharge(context, id),
    }),

  getRecurringCharge: async ({ params }, context) =>
    requireFound(await findRecurringCharge(context, params.id), 'recurring charge'),

  updateRecurringCharge: ({ params, body }, context) =>
    updateRecurringCharge(context, params.id, body),

  deleteRecurringCharge: ({ params }, context) => deleteRecurringCharge(context, params.id),

  listPaymentReports: ({ query }, context) => listReports(context, query),

  createPaymentReport: (request, context) =>
    createIdempotently(request, {
      create: id => createReport(context, id, request.body),
      async findExisting(id) {
        const report = await findReport(context, id);
        return report?.reporterId === context.member.id ? report : undefined;
      },
    }),

  getPaymentReport: ({ params }, context) => getReport(context, params.id),

  reviewPaymentReport: ({ params, body }, context) => reviewReport(context, params.id, body),

  withdrawPaymentReport: ({ params }, context) => withdrawReport(context, params.id),
};
