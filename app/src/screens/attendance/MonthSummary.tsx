import type { ShiftTotals } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { IconButton } from '@components/buttons';
import { AppText, Column, GradientPanel, Row } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { brandColors } from '@theme/colors';
import { joinDetails } from '@utils/text';
import { formatMinutes } from './shiftAppearance';
import type { MonthSelection } from './useMonthSelection';

type MonthSummaryProps = { selection: MonthSelection; totals: ShiftTotals | undefined };

export function MonthSummary({
  selection: { period, isCurrentMonth, moveMonth },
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
      <Row>
        <IconButton
          variant="header"
          icon="chevron-left"
          label={t('attendance.previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <Column gap={2} fill aria-live="polite">
          <AppText variant="sectionLabel" color={brandColors.gold} align="center">
            {formatMonth(period.from)}
          </AppText>
          <AppText variant="title" color={brandColors.white} align="center">
            {totals ? formatMinutes(totals.durationMinutes, localization) : '–'}
          </AppText>
          <AppText color={brandColors.paleNavy} align="center">
            {counts ?? '–'}
          </AppText>
        </Column>
        <IconButton
          variant="header"
          icon="chevron-right"
          label={t('attendance.nextMonth')}
          isDisabled={isCurrentMonth}
          onPress={() => moveMonth(1)}
        />
      </Row>
    </GradientPanel>
  );
}
