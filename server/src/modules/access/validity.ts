import { addMilliseconds, type AccessSchedule } from '@gatefold/contract';
import { ApiError } from '../../http/ApiError';
import { addDays, getLocalDate, getWeekday, getZonedInstant } from '../../utils/calendar';

export type Interval = { start: Date; end: Date };

export function parseSchedule(json: string | null): AccessSchedule | null {
  return json === null ? null : JSON.parse(json);
}

/** Null and undefined pass through, so that an update can clear or keep the column. */
export function serializeSchedule(
  schedule: AccessSchedule | null | undefined,
): string | null | undefined {
  return schedule && JSON.stringify(schedule);
}

/** The occurrences of `schedule` that overlap the `durationMs` after `from`. Null without a schedule. */
export function listScheduleIntervals(
  schedule: AccessSchedule | null,
  timeZone: string,
  from: Date,
  durationMs = 0,
): Interval[] | null {
  if (!schedule) return null;
  const { weekdays, startTime, endTime } = schedule;
  const to = addMilliseconds(from, durationMs);
  const lastDate = getLocalDate(to, timeZone);
  const intervals: Interval[] = [];
  // An overnight interval can have started on the previous day.
  for (
    let date = addDays(getLocalDate(from, timeZone), -1);
    date <= lastDate;
    date = addDays(date, 1)
  ) {
    if (!weekdays.includes(getWeekday(date))) continue;
    const start = getZonedInstant(date, startTime, timeZone);
    const end = getZonedInstant(endTime > startTime ? date : addDays(date, 1), endTime, timeZone);
    if (end >= from && start <= to) intervals.push({ start, end });
  }
  return intervals;
}

export function assertValidityOrder(
  validFrom: Date | null | undefined,
  validTo: Date | null | undefined,
): void {
  if (validFrom && validTo && validTo < validFrom) {
    throw new ApiError(
      'end_before_start',
      `validTo (${validTo.toISOString()}) must not be earlier than validFrom (${validFrom.toISOString()})`,
      { path: 'validTo' },
    );
  }
}
