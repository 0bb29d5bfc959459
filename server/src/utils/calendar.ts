import { DateTime } from 'luxon';

/** The `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

/** At a daylight-saving change, a repeated time gives its first occurrence and a skipped one moves forward. */
export function getZonedInstant(date: string, timeOfDay: string, timeZone: string): Date {
  const occurrences = DateTime.fromISO(`${date}T${timeOfDay}`, {
    zone: timeZone,
  }).getPossibleOffsets();
  return new Date(Math.min(...occurrences.map(Number)));
}

export function addDays(date: string, dayCount: number): string {
  return DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}

/** From 1 (Monday) to 7 (Sunday). */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** The start of `date` and the start of the next day. */
export function getDayBounds(date: string, timeZone: string): { start: Date; end: Date } {
  return {
    start: getZonedInstant(date, '00:00', timeZone),
    end: getZonedInstant(addDays(date, 1), '00:00', timeZone),
  };
}

/** `YYYY-MM-DD HH:mm:ss` in `timeZone`, which spreadsheets read as a date and time. */
export function formatLocalDateTime(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('yyyy-MM-dd HH:mm:ss');
}
