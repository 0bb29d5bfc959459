import { shiftMonth } from '@gatefold/contract';
import type { ReactElement, ReactNode } from 'react';
import { useLocalization } from '@hooks/useLocalization';
import { IconButton } from '../buttons';
import { Column, Row } from '../common';

/** Months are `YYYY-MM`. */
type MonthStepperProps = {
  month: string;
  maximumMonth?: string;
  /** `header` is for a navy background. */
  variant?: 'plain' | 'header';
  onChange(month: string): void;
  children: ReactNode;
};

/** `children` between the buttons for the previous and the next month. */
export function MonthStepper({
  month,
  maximumMonth,
  variant,
  onChange,
  children,
}: MonthStepperProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Row gap={4}>
      <IconButton
        variant={variant}
        icon="chevron-left"
        label={t('attendance.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Column gap={2} fill aria-live="polite">
        {children}
      </Column>
      <IconButton
        variant={variant}
        icon="chevron-right"
        label={t('attendance.nextMonth')}
        isDisabled={maximumMonth !== undefined && month >= maximumMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}
