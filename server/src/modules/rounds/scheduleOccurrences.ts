import { addMilliseconds, DAY_MS, MINUTE_MS, type RoundSchedule } from '@gatefold/contract';
import {
  addDays,
  getDayBounds,
  getLocalDate,
  getWeekday,
  getZonedInstant,
} from '../../utils/calendar';

export type Occurrence = { scheduledAt: Date; deadlineAt: Date };

/** A zone conversion is slow, so each time gets its own only on a day with a daylight-saving change. */
function resolveStartTimes(
  date: string,
  startTimes: readonly string[],
  timeZone: string,
): number[] {
  const { start, end } = getDayBounds(date, timeZone);
  const hasConstantOffset = end.getTime() - start.getTime() === DAY_MS;
  return startTimes.map(time =>
    hasConstantOffset
      ? start.getTime() + Date.parse(`1970-01-01T${time}Z`)
      : getZonedInstant(date, time, timeZone).getTime(),
  );
}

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
    for (const timeMs of resolveStartTimes(date, startTimes, timeZone)) startTimesMs.add(timeMs);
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
