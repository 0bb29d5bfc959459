import { addMilliseconds, MINUTE_MS, type RoundSchedule } from '@gatefold/contract';
import { addDays, getLocalDate, getWeekday, getZonedInstant } from '../../utils/calendar';

export type Occurrence = { scheduledAt: Date; deadlineAt: Date };

/** The occurrences that start from `from` to `to`, both included, earliest first. */
export function listOccurrences(
  {
    weekdays,
    startTimes,
    allowanceMinutes,
  }: Pick<RoundSchedule, 'weekdays' | 'startTimes' | 'allowanceMinutes'>,
  timeZone: string,
  from: Date,
  to: Date,
): Occurrence[] {
  // A start time that a daylight-saving change skips can coincide with a later one.
  const startTimesMs = new Set<number>();
  const lastDate = getLocalDate(to, timeZone);
  for (let date = getLocalDate(from, timeZone); date <= lastDate; date = addDays(date, 1)) {
    if (!weekdays.includes(getWeekday(date))) continue;
    for (const time of startTimes)
      startTimesMs.add(getZonedInstant(date, time, timeZone).getTime());
  }
  return [...startTimesMs]
    .sort((first, second) => first - second)
    .map(timeMs => new Date(timeMs))
    .filter(scheduledAt => scheduledAt >= from && scheduledAt <= to)
    .map(scheduledAt => ({
      scheduledAt,
      deadlineAt: addMilliseconds(scheduledAt, allowanceMinutes * MINUTE_MS),
    }));
}
