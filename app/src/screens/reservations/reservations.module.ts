import { DAY_MS } from '@gatefold/contract';
import type { AppModule } from '@apptypes/appModule';
import { joinDetails } from '@utils/text';
import { AreaCalendarScreen } from './AreaCalendarScreen';
import { AreaDetailScreen } from './AreaDetailScreen';
import { AreaEditScreen, AreaFormScreen } from './AreaFormScreen';
import { AreasScreen } from './AreasScreen';
import { AREA_ICONS } from './reservationAppearance';
import { ReservationApprovalsScreen } from './ReservationApprovalsScreen';
import { ReservationDetailScreen } from './ReservationDetailScreen';
import type { ReservationsParams } from './reservations.params';
import { ReservationsScreen } from './ReservationsScreen';

const HIGHLIGHT_LEAD_TIME_MS = 2 * DAY_MS;
const READ_ACCESS = ['reservations:read'] as const;
const ADMIN_ACCESS = ['reservations:admin'] as const;

export const reservationsModule: AppModule<ReservationsParams> = {
  key: 'reservations',
  mainScreen: 'Reservations',
  screens: {
    Reservations: { component: ReservationsScreen, path: 'reservations', access: READ_ACCESS },
    ReservationApprovals: {
      component: ReservationApprovalsScreen,
      path: 'reservations/approvals',
      access: ADMIN_ACCESS,
    },
    ReservationDetail: {
      component: ReservationDetailScreen,
      path: 'reservations/:reservationId',
      access: READ_ACCESS,
    },
    AreaCalendar: {
      component: AreaCalendarScreen,
      path: 'areas/:areaId/calendar',
      access: READ_ACCESS,
    },
    Areas: { component: AreasScreen, path: 'areas', access: ADMIN_ACCESS },
    AreaForm: { component: AreaFormScreen, path: 'areas/new', access: ADMIN_ACCESS },
    AreaDetail: { component: AreaDetailScreen, path: 'areas/:areaId', access: ADMIN_ACCESS },
    AreaEdit: { component: AreaEditScreen, path: 'areas/:areaId/edit', access: ADMIN_ACCESS },
  },
  getBadgeCount: ({ reservations }) => reservations?.pendingCount,
  listHomeHighlights({ reservations }, { t, formatTimeRange }) {
    if (!reservations) return [];
    const { nextReservation: next, pendingCount } = reservations;
    return [
      pendingCount > 0 && {
        icon: 'calendar-question-outline',
        title: t('reservations.pendingCount', { count: pendingCount }),
        target: ['ReservationApprovals'],
      },
      next !== null &&
        Date.parse(next.start) - Date.now() < HIGHLIGHT_LEAD_TIME_MS && {
          icon: AREA_ICONS[next.areaKind],
          title: next.areaName,
          subtitle: joinDetails(
            formatTimeRange(next.start, next.end),
            next.status === 'pending' && t('reservations.statuses.pending'),
          ),
          target: ['ReservationDetail', { reservationId: next.id }],
        },
    ];
  },
  resolveNotificationTarget: ({ recordId }) =>
    recordId ? ['ReservationDetail', { reservationId: recordId }] : ['Reservations'],
};
