import { formatAmount, shiftMonth, type LedgerSummary } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { IconButton } from '@components/buttons';
import { BarChart, Column, FigureCard, Row, SectionHeading } from '@components/common';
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
  const chargedLabel = t('accounting.overview.charged');
  const collectedLabel = t('accounting.overview.collected');

  return (
    <>
      <Row gap={0}>
        <Column fill>
          <SectionHeading title={formatMonth(`${lastTotals.month}-01`)} />
        </Column>
        <IconButton
          icon="chevron-left"
          label={t('accounting.overview.previousMonth')}
          onPress={() => onChangeLastMonth(shiftMonth(lastTotals.month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('accounting.overview.nextMonth')}
          onPress={() => onChangeLastMonth(shiftMonth(lastTotals.month, 1))}
        />
      </Row>
      <FigureCard
        figures={[
          { label: chargedLabel, value: formatAmount(lastTotals.charged) },
          { label: collectedLabel, value: formatAmount(lastTotals.collected), tone: 'green' },
        ]}
      />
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
    </>
  );
}
