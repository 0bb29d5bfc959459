import { DAY_MS, MINUTE_MS } from '@gatefold/contract';
import { DateTime, IANAZone } from 'luxon';

const OFFSET_CACHE_LIMIT = 20_000;

/** By zone name and UTC day. Null for a day on which the offset changes. */
const dailyOffsets = new Map<string, number | null>();

/** Luxon asks `Intl` for every offset, which dominates exports and schedule expansion. */
class CachingZone extends IANAZone {
  override offset(timeMs: number): number {
    const dayStartMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
    const key = `${this.name}:${dayStartMs}`;
    if (!dailyOffsets.has(key)) {
      if (dailyOffsets.size >= OFFSET_CACHE_LIMIT) dailyOffsets.clear();
      const offset = super.offset(dayStartMs);
      dailyOffsets.set(key, offset === super.offset(dayStartMs + DAY_MS) ? offset : null);
    }
    return dailyOffsets.get(key) ?? super.offset(timeMs);
  }
}

const zones = new Map<string, CachingZone>();

function getZone(timeZone: string): CachingZone {
  const zone = zones.get(timeZone) ?? new CachingZone(timeZone);
  zones.set(timeZone, zone);
  return zone;
}

/** ISO 8601 local date and time of day, with seconds. */
function getLocalParts(instant: Date, timeZone: string): { date: string; time: string } {
  const timeMs = instant.getTime();
  const text = new Date(timeMs + getZone(timeZone).offset(timeMs) * MINUTE_MS).toISOString();
  return { date: text.slice(0, -14), time: text.slice(-13, -5) };
}

/** The `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return getLocalParts(instant, timeZone).date;
}

/** At a daylight-saving change, a repeated time gives its first occurrence and a skipped one moves forward. */
export function getZonedInstant(date: string, timeOfDay: string, timeZone: string): Date {
  const zone = getZone(timeZone);
  const wallTimeMs = Date.parse(`${date}T${timeOfDay}Z`);
  const offset = zone.offset(wallTimeMs - DAY_MS);
  // Luxon's parser is slow, and is needed only near a change of the offset.
  if (offset === zone.offset(wallTimeMs + DAY_MS)) return new Date(wallTimeMs - offset * MINUTE_MS);
  const occurrences = DateTime.fromISO(`${date}T${timeOfDay}`, { zone }).getPossibleOffsets();
  return new Date(Math.min(...occurrences.map(Number)));
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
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
  const { date, time } = getLocalParts(instant, timeZone);
  return `${date} ${time}`;
}
