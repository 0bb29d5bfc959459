import { formatAmount, type LedgerSummary } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, BarChart, FigureCard } from '@components/common';
import { MonthStepper } from '@components/inputs/MonthStepper';
import { useLocalization } from '@hooks/useLocalization';

type MonthSectionProps = {
  months: LedgerSummary['months'];
  onChangeLastMonth(month: string): void;
};

/** The figures of the last of `months`, and the chart of all of them. */
export function MonthSection({
  months,
  onChangeLastMonth,
}: MonthSectionProps): ReactElement | null {
  const { t, formatMonth } = useLocalization();
  const lastTotals = months[months.length - 1];
  if (!lastTotals) return null;
  const hasEntries = months.some(({ charged, collected }) => Number(charged) || Number(collected));
  const chargedLabel = t('accounting.overview.charged');
  const collectedLabel = t('accounting.overview.collected');

  return (
    <>
      <MonthStepper month={lastTotals.month} onChange={onChangeLastMonth}>
        <AppText role="heading" variant="sectionLabel" tone="red" align="center">
          {formatMonth(`${lastTotals.month}-01`)}
        </AppText>
      </MonthStepper>
      <FigureCard
        figures={[
          { label: chargedLabel, value: formatAmount(lastTotals.charged) },
          { label: collectedLabel, value: formatAmount(lastTotals.collected), tone: 'green' },
        ]}
      />
      {hasEntries && (
        <BarChart
          series={[
            { label: chargedLabel, tone: 'navy' },
            { label: collectedLabel, tone: 'gold' },
          ]}
          groups={months.map(({ month, charged, collected }) => ({
            label: formatMonth(`${month}-01`, 'short'),
            values: [Number(charged), Number(collected)],
          }))}
          formatValue={value => formatAmount(value.toFixed(2))}
        />
      )}
    </>
  );
}
