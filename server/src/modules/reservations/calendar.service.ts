import { hasPermission, type AreaSlot } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { requireFound } from '../../http/ApiError';
import { addDays, getLocalDate } from '../../utils/calendar';
import type { ResponseBody } from '../serverModule';
import { findArea, listClosures } from './areas.repository';
import { findClosure, isClosedOnDate, type AreaSchedule } from './reservationRules';
import { listOverlappingReservations } from './reservations.repository';
import { isOverlapping, listSlots, type Interval } from './slots';

/** Hours can run past midnight, so `instant` can belong to the calendar of the previous date. */
export function getEarliestCalendarDate(instant: Date, timeZone: string): string {
  return addDays(getLocalDate(instant, timeZone), -1);
}

export async function getAreaSchedule(
  context: MemberContext,
  areaId: string,
  fromDate = getEarliestCalendarDate(context.clock.now(), context.timeZone),
): Promise<AreaSchedule> {
  const [area, closures] = await Promise.all([
    findArea(context, areaId),
    listClosures(context, areaId, fromDate),
  ]);
  return { ...requireFound(area, 'area'), closures };
}

export async function getAreaCalendar(
  context: MemberContext,
  areaId: string,
  date: string,
): Promise<ResponseBody<'listAreaSlots'>> {
  const { member, clock, timeZone } = context;
  const area = await getAreaSchedule(context, areaId, date);
  const isClosed = area.isArchived || isClosedOnDate(area, date);
  const slots = listSlots(area, date, timeZone);
  const [start, end] = [slots[0]?.start, slots.at(-1)?.end];
  const reservations =
    start && end ? await listOverlappingReservations(context, areaId, { start, end }) : [];

  function getSlotStatus(slot: Interval, holderId: string | undefined): AreaSlot['status'] {
    if (holderId) return holderId === member.id ? 'own' : 'taken';
    if (isClosed) return 'closed';
    return slot.start <= clock.now() ? 'past' : 'free';
  }

  const canReadAll = hasPermission(member, 'reservations:admin');
  return {
    isClosed,
    closureReason: findClosure(area, date)?.reason ?? null,
    nextCursor: null,
    items: slots.map(slot => {
      const reservation = reservations.find(candidate => isOverlapping(candidate, slot));
      const status = getSlotStatus(slot, reservation?.memberId);
      const reservationId = canReadAll || status === 'own' ? reservation?.id : undefined;
      return { ...slot, status, available: status === 'free', reservationId };
    }),
  };
}
