export type AccountingParams = {
  Accounts: undefined;
  OwnAccount: undefined;
  UnitBalances: { arrears?: string } | undefined;
  UnitLedger: { unitId: string };
  LedgerEntryForm: { unitId?: string; kind?: string } | undefined;
  LedgerEntryDetail: { entryId: string };
  ChargeBatches: undefined;
  ChargeBatchForm: undefined;
  RecurringCharges: undefined;
  RecurringChargeForm: undefined;
  RecurringChargeEdit: { chargeId: string };
  RecurringChargeDetail: { chargeId: string };
  PaymentReports: undefined;
  PaymentReportForm: { unitId?: string } | undefined;
  PaymentReportDetail: { reportId: string };
};
