import type { AccessSchedule } from '@gatefold/contract';
import type { Localization } from '@i18n/createLocalization';
import { formatWeekdays } from './formatWeekdays';

/** "Tue, Fri 08:00 to 14:00" */
export function formatAccessSchedule(
  { weekdays, startTime, endTime }: AccessSchedule,
  localization: Localization,
): string {
  return `${formatWeekdays(weekdays, localization)} ${localization.t('common.range', { start: startTime, end: endTime })}`;
}
