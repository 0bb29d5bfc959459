import type { AppModule } from '@apptypes/appModule';
import type { AssembliesParams } from './assemblies.params';
import { AssembliesScreen } from './AssembliesScreen';
import { AssemblyAttendanceScreen } from './AssemblyAttendanceScreen';
import { AssemblyDetailScreen } from './AssemblyDetailScreen';
import { AssemblyEditScreen, AssemblyFormScreen } from './AssemblyFormScreen';
import { PaperBallotsScreen } from './PaperBallotsScreen';

export const assembliesModule: AppModule<AssembliesParams> = {
  key: 'assemblies',
  mainScreen: 'Assemblies',
  screens: {
    Assemblies: { component: AssembliesScreen, path: 'assemblies', access: ['assemblies:read'] },
    AssemblyForm: {
      component: AssemblyFormScreen,
      path: 'assemblies/new',
      access: ['assemblies:write'],
    },
    AssemblyEdit: {
      component: AssemblyEditScreen,
      path: 'assemblies/:assemblyId/edit',
      access: ['assemblies:write'],
    },
    AssemblyDetail: {
      component: AssemblyDetailScreen,
      path: 'assemblies/:assemblyId',
      access: ['assemblies:read'],
    },
    AssemblyAttendance: {
      component: AssemblyAttendanceScreen,
      path: 'assemblies/:assemblyId/attendance',
      access: ['assemblies:read'],
    },
    PaperBallots: {
      component: PaperBallotsScreen,
      path: 'assemblies/:assemblyId/motions/:motionId/ballots',
      access: ['assemblies:admin'],
    },
  },
  getBadgeCount: ({ assemblies: assembly }) => (assembly && !assembly.isAttending ? 1 : undefined),
  listHomeHighlights: ({ assemblies: assembly }, { t, formatDateTime }) => [
    assembly &&
      (assembly.status === 'open' || !assembly.isAttending) && {
        icon: 'vote-outline',
        title: assembly.title,
        subtitle: t(
          assembly.status === 'open' ? 'assemblies.homeOpen' : 'assemblies.homeScheduled',
          { time: formatDateTime(assembly.scheduledAt) },
        ),
        target: ['AssemblyDetail', { assemblyId: assembly.id }],
      },
  ],
  resolveNotificationTarget: ({ recordId }) =>
    recordId ? ['AssemblyDetail', { assemblyId: recordId }] : ['Assemblies'],
};
