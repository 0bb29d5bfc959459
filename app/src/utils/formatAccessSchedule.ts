import type { AccessSchedule } from '@gatefold/contract';
import type { Localization } from '@i18n/createLocalization';

/** "Tue, Fri 08:00 to 14:00" */
export function formatAccessSchedule(
  { weekdays, startTime, endTime }: AccessSchedule,
  { t, formatWeekday }: Localization,
): string {
  const days =
    weekdays.length === 7
      ? t('access.everyDay')
      : weekdays.map(weekday => formatWeekday(weekday)).join(', ');
  return `${days} ${t('common.range', { start: startTime, end: endTime })}`;
}
