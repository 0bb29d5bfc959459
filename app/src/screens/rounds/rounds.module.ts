import type { AppModule } from '@apptypes/appModule';
import { ActiveRunBar } from './ActiveRunBar';
import { RoundRouteDetailScreen } from './RoundRouteDetailScreen';
import { RoundRouteEditScreen, RoundRouteFormScreen } from './RoundRouteFormScreen';
import { RoundRoutesScreen } from './RoundRoutesScreen';
import { RoundRunDetailScreen } from './RoundRunDetailScreen';
import { RoundRunsScreen } from './RoundRunsScreen';
import type { RoundsParams } from './rounds.params';
import { RoundScheduleFormScreen } from './RoundScheduleFormScreen';
import { RoundsScreen } from './RoundsScreen';
import { RoundWalkScreen } from './RoundWalkScreen';

export const roundsModule: AppModule<RoundsParams> = {
  key: 'rounds',
  mainScreen: 'Rounds',
  screens: {
    Rounds: { component: RoundsScreen, path: 'rounds', access: ['rounds:read'] },
    RoundWalk: { component: RoundWalkScreen, path: 'rounds/current', access: ['rounds:write'] },
    RoundRuns: { component: RoundRunsScreen, path: 'rounds/history', access: ['rounds:read'] },
    RoundRunDetail: {
      component: RoundRunDetailScreen,
      path: 'rounds/history/:runId',
      access: ['rounds:read'],
    },
    RoundRoutes: { component: RoundRoutesScreen, path: 'rounds/routes', access: ['rounds:admin'] },
    RoundRouteForm: {
      component: RoundRouteFormScreen,
      path: 'rounds/routes/new',
      access: ['rounds:admin'],
    },
    RoundRouteEdit: {
      component: RoundRouteEditScreen,
      path: 'rounds/routes/:routeId/edit',
      access: ['rounds:admin'],
    },
    RoundRouteDetail: {
      component: RoundRouteDetailScreen,
      path: 'rounds/routes/:routeId',
      access: ['rounds:admin'],
    },
    RoundScheduleForm: {
      component: RoundScheduleFormScreen,
      path: 'rounds/routes/:routeId/schedule',
      access: ['rounds:admin'],
    },
  },
  Overlay: ActiveRunBar,
  listHomeHighlights: ({ rounds }, { t, formatTime }) =>
    rounds?.dueRound
      ? [
          {
            icon: 'map-marker-path',
            title: t('rounds.dueTitle', { routeName: rounds.dueRound.routeName }),
            subtitle: t('rounds.finishBy', { time: formatTime(rounds.dueRound.deadlineAt) }),
            target: ['Rounds'],
          },
        ]
      : [],
  listHomeFigures: ({ rounds }, { t }) =>
    rounds?.missedTodayCount
      ? [
          {
            label: t('rounds.missedToday'),
            value: rounds.missedTodayCount,
            tone: 'red',
            target: ['RoundRuns', { status: 'missed' }],
          },
        ]
      : [],
  resolveNotificationTarget: ({ recordId }) =>
    recordId ? ['RoundRunDetail', { runId: recordId }] : ['Rounds'],
};
