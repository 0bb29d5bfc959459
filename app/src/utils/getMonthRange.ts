import { shiftDate } from './dates';

/** The first and last date of `month`, which is `YYYY-MM`. */
export function getMonthRange(month: string): { from: string; to: string } {
  const from = `${month}-01`;
  return { from, to: shiftDate(shiftDate(from, 1, 'month'), -1) };
}
