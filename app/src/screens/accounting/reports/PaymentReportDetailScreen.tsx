import { formatAmount } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton, Button } from '@components/buttons';
import { FactList, Notice, SectionHeading } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { PhotoGallery } from '@components/photos';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { usePaymentReport, useWithdrawPaymentReport } from '@services/accounting.service';
import { joinDetails } from '@utils/text';
import { describeReportStatus } from '../accountingAppearance';
import { AmountPanel } from '../AmountPanel';
import { ReviewButtons } from './ReviewButtons';

const RECEIPT_THUMBNAIL_SIZE = 150;

export function PaymentReportDetailScreen({
  route,
}: ScreenProps<'PaymentReportDetail'>): ReactElement {
  const { t, formatDate, formatDateTime } = useLocalization();
  const { navigate, goBack } = useAppNavigation();
  const membership = useMembership();
  const canReview = usePermission('accounting:write');
  const params = { id: route.params.reportId };
  const query = usePaymentReport({ params });
  const withdrawReport = useWithdrawPaymentReport();
  const isPending = query.data?.status === 'pending';

  return (
    <DetailLayout
      title={t('accounting.reports.detailTitle')}
      query={query}
      renderFooter={report => canReview && isPending && <ReviewButtons report={report} />}
    >
      {report => (
        <>
          <AmountPanel
            label={t('accounting.kinds.payment')}
            formattedAmount={formatAmount(report.confirmedAmount ?? report.amount)}
            caption={joinDetails(report.unitLabel, report.reporterName ?? t('common.formerMember'))}
            status={describeReportStatus(report, t)}
          />
          {isPending && !canReview && <Notice message={t('accounting.reports.pendingMessage')} />}
          {report.rejectionReason ? <Notice tone="red" message={report.rejectionReason} /> : null}
          <FactList
            facts={[
              { label: t('accounting.reports.date'), value: formatDate(report.date) },
              { label: t('accounting.reference'), value: report.reference },
              {
                label: t('accounting.reports.reportedAmount'),
                value:
                  (report.confirmedAmount ?? report.amount) !== report.amount &&
                  formatAmount(report.amount),
              },
              { label: t('accounting.reports.createdAt'), value: formatDateTime(report.createdAt) },
              {
                label: t('accounting.reports.reviewedAt'),
                value: report.reviewedAt && formatDateTime(report.reviewedAt),
              },
            ]}
          />
          {report.photoIds.length > 0 && <SectionHeading title={t('accounting.reports.receipt')} />}
          <PhotoGallery photoIds={report.photoIds} thumbnailSize={RECEIPT_THUMBNAIL_SIZE} />
          {canReview && (
            <Button
              variant="text"
              icon="wallet-outline"
              label={t('accounting.reports.openLedger')}
              onPress={() => navigate('UnitLedger', { unitId: report.unitId })}
            />
          )}
          {isPending && report.reporterId === membership.id && (
            <ActionButton
              variant="redText"
              label={t('accounting.reports.withdraw')}
              confirmation={{
                title: t('accounting.reports.withdrawTitle'),
                message: t('accounting.reports.withdrawMessage'),
              }}
              onPress={() => withdrawReport({ params }).then(goBack)}
            />
          )}
        </>
      )}
    </DetailLayout>
  );
}
