import { DAY_MS } from '@gatefold/contract';
import dayjs from 'dayjs';

/** A `YYYY-MM-DD` date and an `HH:mm` time with no time zone. */
export type LocalDateTime = { date: string; time: string };

const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

/** Cached, because constructing a format is slow on Hermes. */
export function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = locale + JSON.stringify(options);
  const format = dateTimeFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateTimeFormats.set(key, format);
  return format;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Uses `Intl`, because the time zone plugin of dayjs returns wrong dates on Hermes. */
export function convertToLocalDateTime(instant: string | number, timeZone: string): LocalDateTime {
  const parts = getDateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).format(new Date(instant));
  const [day, month, year, hour, minute] = parts.match(/\d+/g) ?? [];
  // Hermes on Android can format the first hour as 24 despite `h23`.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

/** A repeated local time gives its first occurrence, and a skipped one moves forward. */
export function convertToInstant(local: LocalDateTime, timeZone: string): string {
  const parseAsUtc = ({ date, time }: LocalDateTime): number => Date.parse(`${date}T${time}:00Z`);
  const getOffsetMs = (timeMs: number): number =>
    parseAsUtc(convertToLocalDateTime(timeMs, timeZone)) - timeMs;

  const localMs = parseAsUtc(local);
  const earlierOffsetMs = getOffsetMs(localMs - DAY_MS);
  const offsetMs = [earlierOffsetMs, getOffsetMs(localMs + DAY_MS)].find(
    candidate => getOffsetMs(localMs - candidate) === candidate,
  );
  return new Date(localMs - (offsetMs ?? earlierOffsetMs)).toISOString();
}

/** Calendar arithmetic on a `YYYY-MM-DD` date. */
export function shiftDate(date: string, amount: number, unit: 'day' | 'month' = 'day'): string {
  return dayjs(date).add(amount, unit).format('YYYY-MM-DD');
}
