import { PAYMENT_REPORT_STATUSES, type PaymentReportStatus } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { usePaymentReports } from '@services/accounting.service';
import { PaymentReportCard } from './PaymentReportCard';

export function PaymentReportsScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const hasUnits = useMembership().units.length > 0;
  const canReview = usePermission('accounting:write');
  const [status, setStatus] = useState<PaymentReportStatus | undefined>(
    canReview ? 'pending' : undefined,
  );
  const reports = usePaymentReports({ query: { status } });
  const options = [undefined, ...PAYMENT_REPORT_STATUSES].map(value => ({
    value,
    label: t(value ? `accounting.reports.filters.${value}` : 'common.all'),
  }));

  return (
    <ListLayout
      title={t('accounting.reports.title')}
      query={reports}
      header={<FilterOptionGroup options={options} value={status} onChange={setStatus} />}
      empty={{ icon: 'receipt-text-clock-outline', message: t('accounting.reports.empty') }}
      createAction={
        hasUnits && {
          label: t('accounting.reports.create'),
          onPress: () => navigate('PaymentReportForm'),
        }
      }
      renderItem={report => <PaymentReportCard report={report} />}
    />
  );
}
