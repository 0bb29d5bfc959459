import type { ShiftTotals } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, GradientPanel } from '@components/common';
import { MonthStepper } from '@components/inputs/MonthStepper';
import { useLocalization } from '@hooks/useLocalization';
import { brandColors } from '@theme/colors';
import { joinDetails } from '@utils/text';
import { formatMinutes } from './shiftAppearance';
import type { MonthSelection } from './useMonthSelection';

type MonthSummaryProps = { selection: MonthSelection; totals: ShiftTotals | undefined };

export function MonthSummary({
  selection: { month, currentMonth, period, setMonth },
  totals,
}: MonthSummaryProps): ReactElement {
  const localization = useLocalization();
  const { t, formatMonth } = localization;
  const counts =
    totals &&
    joinDetails(
      t('attendance.shiftCount', { count: totals.shiftCount }),
      totals.reviewCount > 0 && t('attendance.reviewCount', { count: totals.reviewCount }),
    );

  return (
    <GradientPanel>
      <MonthStepper variant="header" month={month} maximumMonth={currentMonth} onChange={setMonth}>
        <AppText variant="sectionLabel" color={brandColors.gold} align="center">
          {formatMonth(period.from)}
        </AppText>
        <AppText variant="title" color={brandColors.white} align="center">
          {totals ? formatMinutes(totals.durationMinutes, localization) : '–'}
        </AppText>
        <AppText color={brandColors.paleNavy} align="center">
          {counts ?? '–'}
        </AppText>
      </MonthStepper>
    </GradientPanel>
  );
}
