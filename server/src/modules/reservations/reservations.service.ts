import { hasPermission, type Area, type ReservationRecord } from '@gatefold/contract';
import type { MemberContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/ApiError';
import { requirePermission } from '../../http/requirePermission';
import { enqueueJob } from '../../jobs/enqueueJob';
import { recordAuditEvent } from '../audit/audit.service';
import { listMemberUnits } from '../members/memberLinks.repository';
import { lockEligibleMember } from '../members/memberLocks.repository';
import { notifyMembers } from '../notifications/notifications.service';
import { findUnit } from '../organization/units.repository';
import type { RequestBody } from '../serverModule';
import { listClosures, lockArea } from './areas.repository';
import { getEarliestCalendarDate } from './calendar.service';
import { approvalExpiryJob, notifyHolder, publishReservationChange } from './cancellations.service';
import { assertBookable } from './reservationRules';
import {
  countFutureReservations,
  findReservation,
  insertReservation,
  listOverlappingReservations,
  lockReservation,
  updateReservationRows,
} from './reservations.repository';
import type { Interval } from './slots';

type Holder = { memberId: string; unitId: string | null };

export async function getReservation(
  context: MemberContext,
  id: string,
): Promise<ReservationRecord> {
  return requireFound(await findReservation(context, id), 'reservation');
}

async function resolveHolder(
  context: MemberContext,
  { memberId = context.member.id, unitId }: RequestBody<'createReservation'>,
): Promise<Holder> {
  const isAdministrator = hasPermission(context.member, 'reservations:admin');
  if (memberId !== context.member.id)
    requirePermission(context, 'reservations:admin', `memberId (${memberId})`);
  if (!(await lockEligibleMember(context, memberId, null)))
    throw new ApiError('not_found', `memberId (${memberId}) was not found`);

  const units = await listMemberUnits(context, memberId);
  if (!unitId) return { memberId, unitId: units[0]?.unitId ?? null };
  const isAllowed = isAdministrator
    ? (await findUnit(context, unitId))?.archivedAt === null
    : units.some(unit => unit.unitId === unitId);
  if (!isAllowed) throw new ApiError('not_found', `unitId (${unitId}) was not found`);
  return { memberId, unitId };
}

async function assertAvailable(
  context: MemberContext,
  { id: areaId, maxActivePerUnit }: Area,
  interval: Interval,
  holder: Holder,
): Promise<void> {
  if ((await listOverlappingReservations(context, areaId, interval)).length > 0) {
    throw new ApiError(
      'reservation_overlap',
      `start (${interval.start.toISOString()}) to end (${interval.end.toISOString()}) overlaps a pending or confirmed reservation`,
    );
  }
  // A member with no unit has a quota of their own.
  const quotaFilter = holder.unitId ? { unitId: holder.unitId } : holder;
  if ((await countFutureReservations(context, { areaId, ...quotaFilter })) >= maxActivePerUnit) {
    throw new ApiError(
      'reservation_quota_exceeded',
      `The future reservations have reached maxActivePerUnit (${maxActivePerUnit})`,
      { params: { count: maxActivePerUnit } },
    );
  }
}

async function requestApproval(
  context: MemberContext,
  { id, memberId, memberName, areaName, start }: ReservationRecord,
): Promise<void> {
  await notifyMembers(
    context,
    { permission: 'reservations:admin', exceptMemberId: context.member.id },
    {
      type: 'reservations.requested',
      recordId: id,
      subjectMemberId: memberId,
      params: { name: memberName ?? '', areaName, startAt: start.toISOString() },
    },
  );
  const payload = { organizationId: context.organizationId, reservationId: id };
  await enqueueJob(context, approvalExpiryJob, payload, { runAt: start });
}

export function createReservation(
  context: MemberContext,
  id: string,
  body: RequestBody<'createReservation'>,
): Promise<ReservationRecord> {
  return runInTransaction(context, async context => {
    const { clock, timeZone } = context;
    const holder = await resolveHolder(context, body);
    const area = await lockArea(context, body.areaId);
    const fromDate = getEarliestCalendarDate(body.start, timeZone);
    const closures = await listClosures(context, area.id, fromDate);
    assertBookable({ ...area, closures }, body, clock.now(), timeZone);
    await assertAvailable(context, area, body, holder);

    const status = area.needsApproval ? 'pending' : 'confirmed';
    await insertReservation(context, { ...body, ...holder, id, status, createdAt: clock.now() });
    const reservation = await getReservation(context, id);
    if (area.needsApproval) await requestApproval(context, reservation);
    if (holder.memberId !== context.member.id)
      await notifyHolder(context, 'reservations.booked', reservation);
    publishReservationChange(context, [holder.memberId]);
    return reservation;
  });
}

export function updateReservation(
  context: MemberContext,
  id: string,
  { status, note = null }: RequestBody<'updateReservation'>,
): Promise<ReservationRecord> {
  return runInTransaction(context, async context => {
    await lockArea(context, (await getReservation(context, id)).areaId);
    const isAdministrator = hasPermission(context.member, 'reservations:admin');
    if (status !== 'cancelled')
      requirePermission(context, 'reservations:admin', `status (${status})`);

    await lockReservation(context, id);
    const reservation = await getReservation(context, id);
    const { memberId, areaName, start } = reservation;
    const now = context.clock.now();
    if (reservation.status === status) return reservation;
    if (start <= now)
      throw new ApiError('reservation_started', `start (${start.toISOString()}) has passed`);
    const isAllowed =
      reservation.status === 'pending' ||
      (reservation.status === 'confirmed' && status === 'cancelled');
    if (!isAllowed)
      throw new ApiError(
        'state_conflict',
        `status (${reservation.status}) cannot become ${status}`,
      );

    const isOwn = memberId === context.member.id;
    const event = status === 'cancelled' ? 'cancelled_by_administration' : status;
    await updateReservationRows(
      context,
      { ids: [id] },
      {
        status,
        note: isAdministrator ? note : null,
        cancellationReason: event === 'cancelled_by_administration' && !isOwn ? event : null,
        ...(status === 'confirmed' ? { approvedAt: now } : { releasedAt: now }),
      },
    );
    if (!isOwn) await notifyHolder(context, `reservations.${event}`, reservation);
    if (!isOwn || status !== 'cancelled') {
      await recordAuditEvent(context, {
        action: `reservations.${status}`,
        recordId: id,
        subjectMemberId: memberId,
        params: { areaName, startAt: start.toISOString() },
      });
    }
    publishReservationChange(context, [memberId]);
    return getReservation(context, id);
  });
}
