import { parseCents, serializeCents, sumIntegers } from '@gatefold/contract';
import type { AppModule } from '@apptypes/appModule';
import { formatLimitedCount, joinDetails } from '@utils/text';
import type { AccountingParams } from './accounting.params';
import { describeBalance } from './accountingAppearance';
import { AccountsScreen } from './AccountsScreen';
import { ChargeBatchesScreen } from './charges/ChargeBatchesScreen';
import { ChargeBatchFormScreen } from './charges/ChargeBatchFormScreen';
import { RecurringChargeDetailScreen } from './charges/RecurringChargeDetailScreen';
import {
  RecurringChargeEditScreen,
  RecurringChargeFormScreen,
} from './charges/RecurringChargeFormScreen';
import { RecurringChargesScreen } from './charges/RecurringChargesScreen';
import { LedgerEntryDetailScreen } from './ledger/LedgerEntryDetailScreen';
import { LedgerEntryFormScreen } from './ledger/LedgerEntryFormScreen';
import { OwnAccountScreen } from './ledger/OwnAccountScreen';
import { UnitLedgerScreen } from './ledger/UnitLedgerScreen';
import { UnitBalancesScreen } from './overview/UnitBalancesScreen';
import { PaymentReportDetailScreen } from './reports/PaymentReportDetailScreen';
import { PaymentReportFormScreen } from './reports/PaymentReportFormScreen';
import { PaymentReportsScreen } from './reports/PaymentReportsScreen';

const READ_ACCESS = ['accounting:read'] as const;
const WRITE_ACCESS = ['accounting:write'] as const;
const ADMIN_ACCESS = ['accounting:admin'] as const;

export const accountingModule: AppModule<AccountingParams> = {
  key: 'accounting',
  mainScreen: 'Accounts',
  screens: {
    Accounts: { component: AccountsScreen, path: 'accounts', access: READ_ACCESS },
    OwnAccount: { component: OwnAccountScreen, path: 'accounts/mine', access: READ_ACCESS },
    UnitBalances: { component: UnitBalancesScreen, path: 'accounts/units', access: WRITE_ACCESS },
    UnitLedger: {
      component: UnitLedgerScreen,
      path: 'accounts/units/:unitId',
      access: READ_ACCESS,
    },
    LedgerEntryForm: {
      component: LedgerEntryFormScreen,
      path: 'accounts/entries/new',
      access: WRITE_ACCESS,
    },
    LedgerEntryDetail: {
      component: LedgerEntryDetailScreen,
      path: 'accounts/entries/:entryId',
      access: READ_ACCESS,
    },
    ChargeBatches: {
      component: ChargeBatchesScreen,
      path: 'accounts/charges',
      access: WRITE_ACCESS,
    },
    ChargeBatchForm: {
      component: ChargeBatchFormScreen,
      path: 'accounts/charges/new',
      access: WRITE_ACCESS,
    },
    RecurringCharges: {
      component: RecurringChargesScreen,
      path: 'accounts/dues',
      access: ADMIN_ACCESS,
    },
    RecurringChargeForm: {
      component: RecurringChargeFormScreen,
      path: 'accounts/dues/new',
      access: ADMIN_ACCESS,
    },
    RecurringChargeEdit: {
      component: RecurringChargeEditScreen,
      path: 'accounts/dues/:chargeId/edit',
      access: ADMIN_ACCESS,
    },
    RecurringChargeDetail: {
      component: RecurringChargeDetailScreen,
      path: 'accounts/dues/:chargeId',
      access: ADMIN_ACCESS,
    },
    PaymentReports: {
      component: PaymentReportsScreen,
      path: 'accounts/reports',
      access: READ_ACCESS,
    },
    PaymentReportForm: {
      component: PaymentReportFormScreen,
      path: 'accounts/reports/new',
      access: READ_ACCESS,
    },
    PaymentReportDetail: {
      component: PaymentReportDetailScreen,
      path: 'accounts/reports/:reportId',
      access: READ_ACCESS,
    },
  },

  getBadgeCount: ({ accounting }) => accounting?.administration?.pendingReportCount,

  listHomeHighlights({ accounting }, { t }) {
    const { debts = [], administration } = accounting ?? {};
    const pendingReportCount = administration?.pendingReportCount ?? 0;
    const totalBalance = serializeCents(sumIntegers(debts.map(debt => parseCents(debt.balance))));
    return [
      pendingReportCount > 0 && {
        icon: 'receipt-text-outline',
        title: t('accounting.reports.pendingCount', {
          count: formatLimitedCount(pendingReportCount),
        }),
        target: ['PaymentReports'],
      },
      debts[0] && {
        icon: 'wallet-outline',
        title: describeBalance(totalBalance, 'own', t),
        subtitle: joinDetails(...debts.map(debt => debt.unitLabel)),
        target: debts.length > 1 ? ['OwnAccount'] : ['UnitLedger', { unitId: debts[0].unitId }],
      },
    ];
  },

  listHomeFigures: ({ accounting }, { t }) => [
    accounting?.administration && {
      label: t('accounting.arrears.homeFigure'),
      value: accounting.administration.arrearsUnitCount,
      target: ['UnitBalances', { arrears: 'any' }],
    },
  ],

  resolveNotificationTarget({ type, recordId }) {
    if (!recordId) return ['OwnAccount'];
    switch (type) {
      case 'accounting.payment_reported':
      case 'accounting.payment_confirmed':
      case 'accounting.payment_rejected':
        return ['PaymentReportDetail', { reportId: recordId }];
      case 'accounting.recurring_charge_blocked':
        return ['RecurringChargeDetail', { chargeId: recordId }];
      default:
        return ['UnitLedger', { unitId: recordId }];
    }
  },
};
