import type {
  ChargeBatchRecord,
  LedgerEntryRecord,
  PaymentReportRecord,
  RecurringChargeRecord,
} from '@gatefold/contract';

type Scoped<Row> = Row & { organizationId: string };

export type AccountingTables = {
  ledgerEntries: Scoped<
    Omit<LedgerEntryRecord, 'unitLabel' | 'reversedById' | 'authorName'> & {
      chargeBatchId: string | null;
    }
  >;
  /** One row for each organization. Its lock serializes postings and their summary updates. */
  ledgers: Scoped<{ lastEntryNumber: number }>;
  /** Totals by entry date, without reversals and reversed entries. */
  ledgerMonths: Scoped<{ month: string; charged: string; collected: string }>;
  /** A unit without entries has no row. */
  unitBalances: Scoped<{
    unitId: string;
    balance: string;
    /** The last entry that `balance` includes. */
    lastEntryNumber: number;
    /** Null unless `balance` is negative. */
    oldestUnpaidDate: string | null;
    remindedAt: Date | null;
  }>;
  chargeBatches: Scoped<ChargeBatchRecord & { notifiedAt: Date | null }>;
  recurringCharges: Scoped<Omit<RecurringChargeRecord, 'unitIds'>>;
  /** A recurring charge without rows here applies to every unit. */
  recurringChargeUnits: Scoped<{ recurringChargeId: string; unitId: string }>;
  paymentReports: Scoped<
    Omit<PaymentReportRecord, 'unitLabel' | 'reporterName' | 'photoIds' | 'confirmedAmount'>
  >;
};
