import {
  createCsvExportHook,
  createListHook,
  createMutationHook,
  createQueryHook,
} from './api.hooks';

export const useUnitLedger = createListHook('getUnitLedger');
export const useLedgerEntry = createQueryHook('getLedgerEntry');
export const useCreateLedgerEntry = createMutationHook('createLedgerEntry');
export const useReverseLedgerEntry = createMutationHook('reverseLedgerEntry');
export const useExportLedger = createCsvExportHook('exportLedger', 'ledger.csv');

export const useLedgerSummary = createQueryHook('getLedgerSummary');
export const useUnitBalances = createListHook('listUnitBalances');
export const useSendPaymentReminders = createMutationHook('sendPaymentReminders');

export const useChargePreview = createListHook('previewChargeBatch');
export const useChargeBatches = createListHook('listChargeBatches');
export const useCreateChargeBatch = createMutationHook('createChargeBatch');
export const useReverseChargeBatch = createMutationHook('reverseChargeBatch');

export const useRecurringCharges = createListHook('listRecurringCharges');
export const useRecurringCharge = createQueryHook('getRecurringCharge');
export const useCreateRecurringCharge = createMutationHook('createRecurringCharge');
export const useUpdateRecurringCharge = createMutationHook('updateRecurringCharge');
export const useDeleteRecurringCharge = createMutationHook('deleteRecurringCharge');

export const usePaymentReports = createListHook('listPaymentReports');
export const usePaymentReport = createQueryHook('getPaymentReport');
export const useCreatePaymentReport = createMutationHook('createPaymentReport');
export const useReviewPaymentReport = createMutationHook('reviewPaymentReport');
export const useWithdrawPaymentReport = createMutationHook('withdrawPaymentReport');
