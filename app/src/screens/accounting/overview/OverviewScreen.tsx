import { formatAmount } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { FactList, ListCard, SectionHeading } from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { useLedgerSummary } from '@services/accounting.service';
import { formatLimitedCount } from '@utils/text';
import { AmountPanel } from '../AmountPanel';
import { ExportSheet } from '../ExportSheet';
import { PostingButtons } from '../ledger/PostingButtons';
import { ArrearsSection } from './ArrearsSection';
import { MonthSection } from './MonthSection';
import { OverviewMenu } from './OverviewMenu';

export function OverviewScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { organization } = useMembership();
  const exportSheet = useDisclosure();
  const [lastMonth, setLastMonth] = useState<string>();
  const query = useLedgerSummary({ query: { lastMonth } }, { keepPreviousData: true });

  return (
    <DetailLayout
      title={t('home.modules.accounting')}
      subtitle={organization.name}
      headerActions={[
        {
          icon: 'download-outline',
          label: t('accounting.export.title'),
          onPress: exportSheet.open,
        },
      ]}
      query={query}
      renderFooter={() => <PostingButtons />}
    >
      {summary => {
        const arrearsUnitCount = summary.arrears.reduce((sum, group) => sum + group.unitCount, 0);
        return (
          <>
            <AmountPanel
              label={t('accounting.overview.owed')}
              formattedAmount={formatAmount(summary.owed)}
              caption={
                arrearsUnitCount > 0
                  ? t('accounting.arrears.unitCount', { count: arrearsUnitCount })
                  : t('accounting.arrears.none')
              }
            />
            {summary.pendingReportCount > 0 && (
              <ListCard
                icon="receipt-text-clock-outline"
                tone="gold"
                edgeTone="gold"
                title={t('accounting.reports.pendingCount', {
                  count: formatLimitedCount(summary.pendingReportCount),
                })}
                onPress={() => navigate('PaymentReports')}
              />
            )}
            <OverviewMenu />
            <MonthSection months={summary.months} onChangeLastMonth={setLastMonth} />
            {arrearsUnitCount > 0 && <ArrearsSection arrears={summary.arrears} />}
            <SectionHeading title={t('accounting.overview.totals')} />
            <FactList
              facts={(['charged', 'collected', 'owed', 'credit'] as const).map(key => ({
                label: t(`accounting.overview.${key}`),
                value: formatAmount(summary[key]),
              }))}
            />
            {exportSheet.isOpen && <ExportSheet onClose={exportSheet.close} />}
          </>
        );
      }}
    </DetailLayout>
  );
}
