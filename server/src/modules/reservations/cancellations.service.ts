import type {
  NotificationType,
  ReservationCancellationReason,
  ReservationRecord,
} from '@gatefold/contract';
import * as z from 'zod';
import type { OrganizationContext } from '../../context';
import { requireFound } from '../../http/ApiError';
import { defineOrganizationJob } from '../../jobs/organizationJobs';
import { publishChange } from '../../realtime/publish';
import { groupBy } from '../../utils/collections';
import { lockMember } from '../members/memberLocks.repository';
import { notifyMembers } from '../notifications/notifications.service';
import { isModuleEnabled } from '../organization/enabledModules.repository';
import { findArea } from './areas.repository';
import {
  lockFutureReservations,
  lockReservation,
  updateReservationRows,
  type ReservationRow,
} from './reservations.repository';

/** Other members' calendars poll, because an event would make every open app refetch Home. */
export function publishReservationChange(
  context: OrganizationContext,
  memberIds: readonly string[],
): void {
  publishChange(context, { memberIds, permissions: ['reservations:admin'] }, 'reservations');
}

export async function notifyHolder(
  context: OrganizationContext,
  type: NotificationType,
  reservation: Pick<ReservationRecord, 'id' | 'memberId' | 'areaName' | 'start'>,
): Promise<void> {
  const { id, memberId, areaName, start } = reservation;
  await notifyMembers(
    context,
    { permission: 'reservations:read', memberIds: [memberId] },
    { type, recordId: id, params: { areaName, startAt: start.toISOString() } },
  );
}

/** Cancels locked `reservations` and notifies the member who holds each. */
export async function cancelReservations(
  context: OrganizationContext,
  reservations: readonly ReservationRow[],
  cancellationReason: ReservationCancellationReason,
): Promise<void> {
  if (reservations.length === 0) return;
  await updateReservationRows(
    context,
    { ids: reservations.map(({ id }) => id) },
    { status: 'cancelled', cancellationReason, releasedAt: context.clock.now() },
  );
  if (!(await isModuleEnabled(context, 'reservations'))) return;

  for (const [areaId, areaReservations] of groupBy(reservations, ({ areaId }) => areaId)) {
    const { name: areaName } = requireFound(await findArea(context, areaId), 'area');
    for (const reservation of areaReservations) {
      await notifyHolder(context, `reservations.${cancellationReason}`, {
        ...reservation,
        areaName,
      });
    }
  }
  publishReservationChange(
    context,
    reservations.map(({ memberId }) => memberId),
  );
}

export async function cancelMemberReservations(
  context: OrganizationContext,
  filter: { memberId: string; unitId?: string },
): Promise<void> {
  await lockMember(context, filter.memberId);
  await cancelReservations(context, await lockFutureReservations(context, filter), 'member_left');
}

/** Runs at the start of a reservation that needed approval. */
export const approvalExpiryJob = defineOrganizationJob({
  type: 'reservations.expire_approval',
  payloadSchema: z.object({ organizationId: z.string(), reservationId: z.string() }),
  async run({ reservationId }, context) {
    const reservation = await lockReservation(context, reservationId);
    if (reservation?.status === 'pending')
      await cancelReservations(context, [reservation], 'approval_expired');
  },
});
