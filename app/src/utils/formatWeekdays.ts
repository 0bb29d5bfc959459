import type { Localization } from '@i18n/createLocalization';

/** "Tue, Fri" or "Every day". `weekdays` are from 1 (Monday) to 7 (Sunday). */
export function formatWeekdays(
  weekdays: readonly number[],
  { t, formatWeekday }: Localization,
): string {
  return weekdays.length === 7
    ? t('access.everyDay')
    : weekdays.map(weekday => formatWeekday(weekday)).join(', ');
}
