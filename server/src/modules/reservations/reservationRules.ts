import type { Area, AreaClosure } from '@gatefold/contract';
import { ApiError } from '../../http/ApiError';
import { getWeekday } from '../../utils/calendar';
import {
  findCalendarDates,
  isOverlapping,
  listSlots,
  MAX_RESERVATION_DURATION_MS,
  type Interval,
} from './slots';

export type AreaSchedule = Area & { closures: AreaClosure[] };

export function findClosure({ closures }: AreaSchedule, date: string): AreaClosure | undefined {
  return closures.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

export function isClosedOnDate(area: AreaSchedule, date: string): boolean {
  return !area.weekdays.includes(getWeekday(date)) || findClosure(area, date) !== undefined;
}

export function isOpenDuring(area: AreaSchedule, interval: Interval, timeZone: string): boolean {
  const dates = area.isArchived ? undefined : findCalendarDates(area, interval, timeZone);
  return dates !== undefined && !dates.some(date => isClosedOnDate(area, date));
}

/** Applies the rules that do not depend on other reservations. */
export function assertBookable(
  area: AreaSchedule,
  request: Interval & { guests: number },
  now: Date,
  timeZone: string,
): void {
  const { start, end, guests } = request;
  const { capacity, openTime, closeTime, slotMinutes, maxSlotsPerReservation } = area;
  const range = `start (${start.toISOString()}) to end (${end.toISOString()})`;

  if (area.isArchived) throw new ApiError('area_archived', `area (${area.id}) is archived`);
  if (start <= now) {
    throw new ApiError('reservation_in_past', `${range} must be in the future`, { path: 'start' });
  }
  if (end.getTime() - start.getTime() > MAX_RESERVATION_DURATION_MS) {
    throw new ApiError('reservation_too_long', `${range} must not exceed one day`, { path: 'end' });
  }

  const dates = findCalendarDates(area, request, timeZone);
  if (!dates) {
    throw new ApiError(
      'reservation_outside_hours',
      `${range} must be within openTime (${openTime}) and closeTime (${closeTime}) in ${timeZone}`,
      { path: 'start', params: { openTime, closeTime } },
    );
  }
  const closedDate = dates.find(date => isClosedOnDate(area, date));
  if (closedDate) throw new ApiError('area_closed', `area (${area.id}) is closed on ${closedDate}`);

  const slots = dates
    .flatMap(date => listSlots(area, date, timeZone))
    .filter(slot => isOverlapping(slot, request));
  if (
    slots[0]?.start.getTime() !== start.getTime() ||
    slots.at(-1)?.end.getTime() !== end.getTime()
  ) {
    throw new ApiError(
      'reservation_off_grid',
      `${range} must align with slotMinutes (${slotMinutes}) from openTime (${openTime})`,
      { path: 'start' },
    );
  }
  if (slots.length > (maxSlotsPerReservation ?? Infinity)) {
    throw new ApiError(
      'reservation_too_long',
      `${range} must not exceed maxSlotsPerReservation (${maxSlotsPerReservation})`,
      { path: 'end' },
    );
  }
  if (guests > capacity) {
    throw new ApiError(
      'reservation_over_capacity',
      `guests (${guests}) must not exceed capacity (${capacity})`,
      { path: 'guests', params: { capacity } },
    );
  }
}
