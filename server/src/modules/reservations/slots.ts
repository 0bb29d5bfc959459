import { calculateOpenMinutes, HOUR_MS, MINUTE_MS, type AreaHours } from '@gatefold/contract';
import { DateTime } from 'luxon';
import { addDays, getLocalDate } from '../../utils/calendar';

/** The longest calendar day. It also bounds the index range of the overlap query. */
export const MAX_RESERVATION_DURATION_MS = 25 * HOUR_MS;

/** `end` is exclusive. */
export type Interval = { start: Date; end: Date };

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

/**
 * Resolves the wall-clock time `minutes` after `openTime`. It has no `occurrences` when a
 * daylight-saving change skips it, and two when one repeats it. `instant` is the first occurrence,
 * or the end of the gap for a skipped time, so it never decreases as `minutes` grows.
 */
function resolveWallTime(
  hours: AreaHours,
  date: string,
  minutes: number,
  timeZone: string,
): { instant: Date; occurrences: number[] } {
  const wallTime = DateTime.fromISO(`${date}T${hours.openTime}`, { zone: 'utc' }).plus({ minutes });
  const zonedTime = DateTime.fromObject(wallTime.toObject(), { zone: timeZone });
  if (zonedTime.hour !== wallTime.hour || zonedTime.minute !== wallTime.minute)
    return { ...resolveWallTime(hours, date, minutes + 1, timeZone), occurrences: [] };
  const occurrences = zonedTime.getPossibleOffsets().map(occurrence => occurrence.toMillis());
  return { instant: new Date(Math.min(...occurrences)), occurrences };
}

/**
 * The slots of the opening hours that start on `date`. They keep their wall-clock times across a
 * daylight-saving change: slots of up to an hour disappear or repeat, and a longer one absorbs it.
 */
export function listSlots(hours: AreaHours, date: string, timeZone: string): Interval[] {
  const { slotMinutes } = hours;
  const slotCount = Math.floor(calculateOpenMinutes(hours) / slotMinutes);
  const resolveBoundary = (index: number) =>
    resolveWallTime(hours, date, index * slotMinutes, timeZone);
  const firstMs = resolveBoundary(0).instant.getTime();
  const lastMs = resolveBoundary(slotCount).instant.getTime();
  const slotMs = slotMinutes * MINUTE_MS;
  // Zone look-ups are slow, and only a day whose UTC offset changes needs one for each boundary.
  const getOffset = (timeMs: number): number =>
    DateTime.fromMillis(timeMs, { zone: timeZone }).offset;
  const hasConstantOffset = getOffset(firstMs - 2 * HOUR_MS) === getOffset(lastMs);

  const innerBoundaries = Array.from({ length: slotCount }, (_, index) => {
    if (hasConstantOffset) return [firstMs + index * slotMs];
    const { instant, occurrences } = resolveBoundary(index);
    return slotMs > HOUR_MS ? [instant.getTime()] : occurrences;
  })
    .flat()
    .filter(timeMs => timeMs > firstMs && timeMs < lastMs)
    .sort((first, second) => first - second);

  return [firstMs, ...innerBoundaries]
    .map((startMs, index) => ({
      start: new Date(startMs),
      end: new Date(innerBoundaries[index] ?? lastMs),
    }))
    .filter(slot => slot.start < slot.end);
}

/**
 * The dates whose opening hours together contain `interval`, or undefined if any part of it is
 * outside the hours. Only an area that is open all day can give more than one date.
 */
export function findCalendarDates(
  hours: AreaHours,
  interval: Interval,
  timeZone: string,
): string[] | undefined {
  const startDate = getLocalDate(interval.start, timeZone);
  const dates: string[] = [];
  let coveredUntil = interval.start;
  for (let date = addDays(startDate, -1); coveredUntil < interval.end; date = addDays(date, 1)) {
    const closesAt = resolveWallTime(hours, date, calculateOpenMinutes(hours), timeZone).instant;
    if (closesAt <= coveredUntil) continue;
    if (resolveWallTime(hours, date, 0, timeZone).instant > coveredUntil) return undefined;
    dates.push(date);
    coveredUntil = closesAt;
  }
  return dates;
}
