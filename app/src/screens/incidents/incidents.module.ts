import type { AppModule } from '@apptypes/appModule';
import { formatLimitedCount } from '@utils/text';
import { IncidentDetailScreen } from './IncidentDetailScreen';
import { IncidentFormScreen } from './IncidentFormScreen';
import type { IncidentsParams } from './incidents.params';
import { IncidentsScreen } from './IncidentsScreen';

export const incidentsModule: AppModule<IncidentsParams> = {
  key: 'incidents',
  mainScreen: 'Incidents',
  screens: {
    Incidents: { component: IncidentsScreen, path: 'incidents', access: ['incidents:read'] },
    IncidentForm: {
      component: IncidentFormScreen,
      path: 'incidents/new',
      access: ['incidents:write'],
    },
    IncidentDetail: {
      component: IncidentDetailScreen,
      path: 'incidents/:incidentId',
      access: ['incidents:read'],
    },
  },
  getBadgeCount: ({ incidents }) => incidents?.openCount ?? undefined,
  listHomeFigures: ({ incidents }, { t }) => [
    incidents &&
      incidents.openCount !== null && {
        label: t('incidents.openFigure'),
        value: formatLimitedCount(incidents.openCount),
        tone: incidents.openCount > 0 ? 'red' : undefined,
        target: ['Incidents'],
      },
  ],
  resolveNotificationTarget: ({ recordId }) =>
    recordId ? ['IncidentDetail', { incidentId: recordId }] : ['Incidents'],
};
