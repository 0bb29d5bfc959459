import { dateSchema, getMonthOfDate, type ShiftPeriod } from '@gatefold/contract';
import { useState } from 'react';
import { useLocalization } from '@hooks/useLocalization';
import { getMonthRange } from '@utils/getMonthRange';

export type MonthSelection = {
  /** `YYYY-MM` */
  month: string;
  period: ShiftPeriod;
  currentMonth: string;
  setMonth(month: string): void;
};

/** Starts at the current month when `initialMonth`, which can come from a link, is not valid. */
export function useMonthSelection(initialMonth = ''): MonthSelection {
  const currentMonth = getMonthOfDate(useLocalization().getLocalDate());
  const [month, setMonth] = useState(() =>
    dateSchema.safeParse(`${initialMonth}-01`).success ? initialMonth : currentMonth,
  );
  return { month, currentMonth, setMonth, period: getMonthRange(month) };
}
