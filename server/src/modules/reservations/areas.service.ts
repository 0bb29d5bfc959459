import {
  calculateOpenMinutes,
  type Area,
  type AreaClosure,
  type AuditAction,
  type ReservationCancellationReason,
} from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { publishChange } from '../../realtime/publish';
import { recordAuditEvent } from '../audit/audit.service';
import type { RequestBody } from '../serverModule';
import {
  deleteClosureRow,
  findAreaClosure,
  insertArea,
  insertClosure,
  lockArea,
  updateAreaRow,
} from './areas.repository';
import { cancelReservations } from './cancellations.service';
import { isOpenDuring, type AreaSchedule } from './reservationRules';
import { lockFutureReservations } from './reservations.repository';

const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function assertSlotFitsHours(area: Area): void {
  const openMinutes = calculateOpenMinutes(area);
  if (area.slotMinutes <= openMinutes) return;
  throw new ApiError(
    'area_slot_too_long',
    `slotMinutes (${area.slotMinutes}) must not exceed the opening hours (${openMinutes} minutes)`,
    { path: 'slotMinutes' },
  );
}

async function recordAreaChange(
  context: MemberContext,
  action: AuditAction,
  { id, name }: Area,
  closure?: AreaClosure,
): Promise<void> {
  const dates = closure && { startDate: closure.startDate, endDate: closure.endDate };
  await recordAuditEvent(context, { action, recordId: id, params: { name, ...dates } });
  publishChange(context, { permissions: ['reservations:read'] }, 'reservations');
}

/** Cancels the future reservations during which `area` is no longer open. */
async function cancelConflictingReservations(
  context: MemberContext,
  area: AreaSchedule,
  reason: ReservationCancellationReason,
  hasConsent = false,
): Promise<void> {
  const reservations = await lockFutureReservations(context, { areaId: area.id });
  const conflicts = reservations.filter(
    reservation => !isOpenDuring(area, reservation, context.timeZone),
  );
  if (conflicts.length > 0 && !hasConsent) {
    throw new ApiError(
      'area_has_reservations',
      `cancelsReservations must be true, because the change cancels ${conflicts.length} reservations`,
      { params: { count: conflicts.length } },
    );
  }
  await cancelReservations(context, conflicts, reason);
}

export function createArea(
  context: MemberContext,
  id: string,
  body: RequestBody<'createArea'>,
): Promise<Area> {
  const area: Area = {
    kind: 'other',
    description: null,
    weekdays: ALL_WEEKDAYS,
    maxSlotsPerReservation: null,
    isArchived: false,
    ...body,
    id,
  };
  assertSlotFitsHours(area);
  return runInTransaction(context, async context => {
    await insertArea(context, area);
    await recordAreaChange(context, 'reservations.area_created', area);
    return area;
  });
}

function getUpdateAction(previous: Area, area: Area): AuditAction {
  if (previous.isArchived === area.isArchived) return 'reservations.area_updated';
  return area.isArchived ? 'reservations.area_archived' : 'reservations.area_restored';
}

export function updateArea(
  context: MemberContext,
  id: string,
  { cancelsReservations, ...changes }: RequestBody<'updateArea'>,
): Promise<Area> {
  return runInTransaction(context, async context => {
    const previous = await lockArea(context, id);
    const area = { ...previous, ...changes };
    assertSlotFitsHours(area);
    const changesSchedule = (['openTime', 'closeTime', 'weekdays', 'isArchived'] as const).some(
      field => String(area[field]) !== String(previous[field]),
    );
    if (changesSchedule) {
      await cancelConflictingReservations(
        context,
        { ...area, closures: [] },
        area.isArchived ? 'area_archived' : 'hours_changed',
        cancelsReservations,
      );
    }
    await updateAreaRow(context, area);
    await recordAreaChange(context, getUpdateAction(previous, area), area);
    return area;
  });
}

export function createAreaClosure(
  context: MemberContext,
  areaId: string,
  id: string,
  { cancelsReservations, ...details }: RequestBody<'createAreaClosure'>,
): Promise<AreaClosure> {
  return runInTransaction(context, async context => {
    const area = await lockArea(context, areaId);
    const closure = { reason: null, ...details, id };
    await insertClosure(context, areaId, closure);
    await cancelConflictingReservations(
      context,
      { ...area, closures: [closure] },
      'area_closed',
      cancelsReservations,
    );
    await recordAreaChange(context, 'reservations.closure_created', area, closure);
    return closure;
  });
}

export function deleteAreaClosure(
  context: MemberContext,
  areaId: string,
  id: string,
): Promise<void> {
  return runInTransaction(context, async context => {
    const area = await lockArea(context, areaId);
    const closure = requireFound(await findAreaClosure(context, areaId, id), 'closure');
    await deleteClosureRow(context, id);
    await recordAreaChange(context, 'reservations.closure_deleted', area, closure);
  });
}
