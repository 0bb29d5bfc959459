import { dateSchema, type ShiftPeriod } from '@gatefold/contract';
import { useState } from 'react';
import { useLocalization } from '@hooks/useLocalization';
import { shiftDate } from '@utils/dates';

export type MonthSelection = {
  /** `YYYY-MM` */
  month: string;
  period: ShiftPeriod;
  isCurrentMonth: boolean;
  moveMonth(offset: number): void;
};

/** Starts at the current month when `initialMonth`, which can come from a link, is not valid. */
export function useMonthSelection(initialMonth = ''): MonthSelection {
  const currentMonth = useLocalization().getLocalDate().slice(0, 7);
  const [month, setMonth] = useState(() =>
    dateSchema.safeParse(`${initialMonth}-01`).success ? initialMonth : currentMonth,
  );
  const from = `${month}-01`;
  return {
    month,
    period: { from, to: shiftDate(shiftDate(from, 1, 'month'), -1) },
    isCurrentMonth: month >= currentMonth,
    moveMonth: offset => setMonth(shiftDate(from, offset, 'month').slice(0, 7)),
  };
}
