/** The `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonthOfDate(firstDay.toISOString());
}

/** `dayOfMonth` in `month`, or the month's last day if it has fewer days. */
export function getDueDate(month: string, dayOfMonth: number): string {
  const lastDay = new Date(`${shiftMonth(month, 1)}-01`);
  lastDay.setUTCDate(0);
  return `${month}-${String(Math.min(dayOfMonth, lastDay.getUTCDate())).padStart(2, '0')}`;
}

/** The first due date on or after `earliestDate`. */
export function getNextDueDate(earliestDate: string, dayOfMonth: number): string {
  const month = getMonthOfDate(earliestDate);
  const dueDate = getDueDate(month, dayOfMonth);
  return dueDate >= earliestDate ? dueDate : getDueDate(shiftMonth(month, 1), dayOfMonth);
}
