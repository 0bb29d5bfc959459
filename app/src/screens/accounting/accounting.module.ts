import { parseCents, serializeCents, sumIntegers } from '@gatefold/contract';
import type { AppModule } from '@apptypes/appModule';
import { formatLimitedCount, joinDetails } from '@utils/text';
import type { AccountingParams } from './accounting.params';
import { describeBalance } from './accountingAppearance';
import { AccountsScreen } from './AccountsScreen';
import { ChargeBatchesScreen } from './charges/ChargeBatchesScreen';
import { ChargeBatchFormScreen } from './charges/ChargeBatchFormScreen';
import { RecurringChargeDetailScreen } from './charges/RecurringChargeDetailScreen';
import { RecurringChargeFormScreen } from './charges/RecurringChargeFormScreen';
import { RecurringChargesScreen } from './charges/RecurringChargesScreen';
import { LedgerEntryDetailScreen } from './ledger/LedgerEntryDetailScreen';
import { LedgerEntryFormScreen } from './ledger/LedgerEntryFormScreen';
import { OwnAccountScreen } from './ledger/OwnAccountScreen';
import { UnitLedgerScreen } from './ledger/UnitLedgerScreen';
import { UnitBalancesScreen } from './overview/UnitBalancesScreen';
import { PaymentReportDetailScreen } from './reports/PaymentReportDetailScreen';
import { PaymentReportFormScreen } from './reports/PaymentReportFormScreen';
import { PaymentReportsScreen } from './reports/PaymentReportsScreen';

const READERS = ['accounting:read'] as const;
const WRITERS = ['accounting:write'] as const;
const ADMINS = ['accounting:admin'] as const;

export const accountingModule: AppModule<AccountingParams> = {
  key: 'accounting',
  mainScreen: 'Accounts',
  screens: {
    Accounts: { component: AccountsScreen, path: 'accounts', access: READERS },
    OwnAccount: { component: OwnAccountScreen, path: 'accounts/mine', access: READERS },
    UnitBalances: { component: UnitBalancesScreen, path: 'accounts/units', access: WRITERS },
    UnitLedger: { component: UnitLedgerScreen, path: 'accounts/units/:unitId', access: READERS },
    LedgerEntryForm: {
      component: LedgerEntryFormScreen,
      path: 'accounts/entries/new',
      access: WRITERS,
    },
    LedgerEntryDetail: {
      component: LedgerEntryDetailScreen,
      path: 'accounts/entries/:entryId',
      access: READERS,
    },
    ChargeBatches: { component: ChargeBatchesScreen, path: 'accounts/charges', access: WRITERS },
    ChargeBatchForm: {
      component: ChargeBatchFormScreen,
      path: 'accounts/charges/new',
      access: WRITERS,
    },
    RecurringCharges: { component: RecurringChargesScreen, path: 'accounts/dues', access: ADMINS },
    RecurringChargeForm: {
      component: RecurringChargeFormScreen,
      path: 'accounts/dues/edit',
      access: ADMINS,
    },
    RecurringChargeDetail: {
      component: RecurringChargeDetailScreen,
      path: 'accounts/dues/:chargeId',
      access: ADMINS,
    },
    PaymentReports: { component: PaymentReportsScreen, path: 'accounts/reports', access: READERS },
    PaymentReportForm: {
      component: PaymentReportFormScreen,
      path: 'accounts/reports/new',
      access: READERS,
    },
    PaymentReportDetail: {
      component: PaymentReportDetailScreen,
      path: 'accounts/reports/:reportId',
      access: READERS,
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
