import { hasPermission } from '@gatefold/contract';
import type { ServerModule } from '../serverModule';
import { approvalExpiryJob, cancelMemberReservations } from './cancellations.service';
import { reservationsHandlers } from './reservations.handlers';
import {
  countPendingReservations,
  listReservations,
  updateReservationRows,
} from './reservations.repository';

export const reservationsModule: ServerModule<'reservations'> = {
  key: 'reservations',
  handlers: reservationsHandlers,
  jobs: [approvalExpiryJob],

  async getHomeSummary(context) {
    const [upcoming, pendingCount] = await Promise.all([
      listReservations(context, { period: 'upcoming', memberId: context.member.id, limit: 1 }),
      hasPermission(context.member, 'reservations:admin') ? countPendingReservations(context) : 0,
    ]);
    return { nextReservation: upcoming.items[0] ?? null, pendingCount };
  },

  handleMemberDeactivation: (context, memberId) => cancelMemberReservations(context, { memberId }),

  handleUnitDeparture: (context, memberId, unitId) =>
    cancelMemberReservations(context, { memberId, unitId }),

  erasePersonalData: (context, memberId) =>
    updateReservationRows(context, { memberId }, { note: null }),
};
