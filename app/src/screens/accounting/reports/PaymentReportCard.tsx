import { formatAmount, type PaymentReport } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListCard } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { joinDetails } from '@utils/text';
import { describeReportStatus } from '../accountingAppearance';

export function PaymentReportCard({ report }: { report: PaymentReport }): ReactElement {
  const { t, formatDate } = useLocalization();
  const { navigate } = useAppNavigation();
  const isOwnReport = useMembership().id === report.reporterId;
  const status = describeReportStatus(report, t);
  return (
    <ListCard
      icon="receipt-text-clock-outline"
      tone={status.tone}
      title={joinDetails(formatAmount(report.confirmedAmount ?? report.amount), report.unitLabel)}
      subtitle={joinDetails(formatDate(report.date), !isOwnReport && report.reporterName)}
      status={status}
      edgeTone={report.status === 'pending' ? 'gold' : undefined}
      onPress={() => navigate('PaymentReportDetail', { reportId: report.id })}
    />
  );
}
