import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Language } from '@gatefold/contract';
import { lruMemoize } from '@reduxjs/toolkit';
import { convertToLocalDateTime, getDateTimeFormat } from '@utils/dates';
import type { Translate } from './types';

/** An instant is an ISO 8601 string and is shown in the organization's time zone. A date is `YYYY-MM-DD`. */
export type Formatters = {
  /** The date of `instant`. Default: today. */
  getLocalDate(instant?: string): string;
  /** "20 Jan", with the year if it is not the current one. */
  formatDate(date: string): string;
  /** "Today", "Tomorrow", "Yesterday" or "Wed 20 Jan". */
  formatDay(date: string): string;
  /** "January 2027", or "Jan" in the `short` style. */
  formatMonth(date: string, style?: 'long' | 'short'): string;
  /** `weekday` is from 1 (Monday) to 7 (Sunday). */
  formatWeekday(weekday: number, style?: 'long' | 'short'): string;
  /** "Wed" */
  formatDateWeekday(date: string): string;
  formatTime(instant: string): string;
  formatTimeWithSeconds(instant: string): string;
  /** "Today, 18:00" */
  formatDateTime(instant: string): string;
  /** "Today, 18:00 to 20:00" */
  formatTimeRange(start: string, end: string): string;
  /** "5 min ago" within a day of `nowMs`, then as `formatDateTime`. */
  formatRelativeTime(instant: string, nowMs?: number): string;
  /** "9 s", "5 min" or "12 h 40 min" */
  formatDuration(durationMs: number): string;
  /** "29 m" or "1.2 km" */
  formatDistance(meters: number): string;
};

export const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-MX' };

/** The no-break space keeps `unit` on the line of `value`. */
const formatQuantity = (value: number | string, unit: string): string => `${value}\u00a0${unit}`;

export function createFormatters(t: Translate, language: Language, timeZone: string): Formatters {
  const formatCalendarDate = (date: string, options: Intl.DateTimeFormatOptions): string =>
    getDateTimeFormat(LOCALES[language], { ...options, timeZone: 'UTC' })
      .format(new Date(date))
      .replace(',', '');
  // One row converts the current minute and each of its instants several times.
  const convertInstant = lruMemoize(
    (instant: string | number) => convertToLocalDateTime(instant, timeZone),
    { maxSize: 4 },
  );
  const getLocalDate = (instant?: string): string =>
    convertInstant(instant ?? Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS).date;
  const formatTime = (instant: string): string => convertInstant(instant).time;
  const formatDateWeekday = (date: string): string =>
    formatCalendarDate(date, { weekday: 'short' });
  const formatDateTime = (instant: string): string =>
    `${formatDay(getLocalDate(instant))}, ${formatTime(instant)}`;

  function formatDate(date: string): string {
    const isCurrentYear = date.slice(0, 4) === getLocalDate().slice(0, 4);
    return formatCalendarDate(date, {
      day: 'numeric',
      month: 'short',
      ...(!isCurrentYear && { year: 'numeric' }),
    });
  }

  function formatDay(date: string): string {
    const dayOffset = (Date.parse(date) - Date.parse(getLocalDate())) / DAY_MS;
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    if (dayOffset === -1) return t('common.yesterday');
    return `${formatDateWeekday(date)} ${formatDate(date)}`;
  }

  function formatDuration(durationMs: number): string {
    if (durationMs < MINUTE_MS)
      return formatQuantity(Math.max(0, Math.floor(durationMs / SECOND_MS)), 's');
    const hours = Math.floor(durationMs / HOUR_MS);
    const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
    return [hours > 0 && formatQuantity(hours, 'h'), minutes > 0 && formatQuantity(minutes, 'min')]
      .filter(Boolean)
      .join(' ');
  }

  return {
    getLocalDate,
    formatDate,
    formatDay,
    formatDateWeekday,
    formatTime,
    formatDateTime,
    formatDuration,
    formatMonth: (date, style = 'long') =>
      formatCalendarDate(date, { month: style, ...(style === 'long' && { year: 'numeric' }) }),
    // 2024-01-01 was a Monday.
    formatWeekday: (weekday, style = 'short') =>
      formatCalendarDate(`2024-01-0${weekday}`, { weekday: style }),
    formatTimeWithSeconds: instant =>
      formatTime(instant) + new Date(instant).toISOString().slice(16, 19),
    formatTimeRange: (start, end) =>
      t('common.range', {
        start: formatDateTime(start),
        end: getLocalDate(start) === getLocalDate(end) ? formatTime(end) : formatDateTime(end),
      }),
    formatRelativeTime(instant, nowMs = Date.now()) {
      const ageMs = nowMs - Date.parse(instant);
      if (ageMs < 2 * SECOND_MS) return t('common.justNow');
      return ageMs < DAY_MS
        ? t('common.ago', { duration: formatDuration(ageMs) })
        : formatDateTime(instant);
    },
    formatDistance: meters =>
      meters < 1000
        ? formatQuantity(Math.round(meters), 'm')
        : formatQuantity((meters / 1000).toFixed(1), 'km'),
  };
}
