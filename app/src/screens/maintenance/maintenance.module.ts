import type { AppModule } from '@apptypes/appModule';
import { moduleIcons } from '@theme/icons';
import { formatLimitedCount } from '@utils/text';
import type { MaintenanceParams } from './maintenance.params';
import { TicketDetailScreen } from './TicketDetailScreen';
import { TicketFormScreen } from './TicketFormScreen';
import { TicketsScreen } from './TicketsScreen';

export const maintenanceModule: AppModule<MaintenanceParams> = {
  key: 'maintenance',
  mainScreen: 'Tickets',
  screens: {
    Tickets: { component: TicketsScreen, path: 'maintenance', access: ['maintenance:read'] },
    TicketForm: {
      component: TicketFormScreen,
      path: 'maintenance/new',
      access: ['maintenance:write'],
    },
    TicketDetail: {
      component: TicketDetailScreen,
      path: 'maintenance/:ticketId',
      access: ['maintenance:read'],
    },
  },
  listHomeHighlights: ({ maintenance }, { t }) => [
    maintenance &&
      maintenance.assignedCount > 0 && {
        icon: moduleIcons.maintenance,
        title: t('maintenance.assignedCount', {
          count: formatLimitedCount(maintenance.assignedCount),
        }),
        target: ['Tickets', { filter: 'assignedToMe' }],
      },
  ],
  listHomeFigures: ({ maintenance }, { t }) => [
    maintenance &&
      maintenance.unassignedCount !== null && {
        label: t('maintenance.unassignedFigure'),
        value: formatLimitedCount(maintenance.unassignedCount),
        target: ['Tickets', { filter: 'unassigned' }],
      },
  ],
  resolveNotificationTarget: ({ recordId }) =>
    recordId ? ['TicketDetail', { ticketId: recordId }] : ['Tickets'],
};
