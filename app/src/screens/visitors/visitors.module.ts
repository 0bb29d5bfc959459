import type { AppModule } from '@apptypes/appModule';
import { IncomingRequests } from './IncomingRequests';
import { PassDetailScreen } from './PassDetailScreen';
import { PassesScreen } from './PassesScreen';
import { PassFormScreen } from './PassFormScreen';
import type { VisitorsParams } from './visitors.params';

export const visitorsModule: AppModule<VisitorsParams> = {
  key: 'visitors',
  mainScreen: 'Passes',
  screens: {
    Passes: { component: PassesScreen, path: 'visitors', access: ['visitors:read'] },
    PassForm: { component: PassFormScreen, path: 'visitors/new', access: ['visitors:write'] },
    PassDetail: {
      component: PassDetailScreen,
      path: 'visitors/:passId',
      access: ['visitors:read'],
    },
  },
  getBadgeCount: summary => summary.visitors?.accessRequests.length,
  HomeTopSection: IncomingRequests,
  resolveNotificationTarget: ({ type, recordId }) =>
    type === 'visitors.arrived' && recordId ? ['PassDetail', { passId: recordId }] : ['Passes'],
};
