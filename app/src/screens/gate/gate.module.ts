import type { AppModule } from '@apptypes/appModule';
import { formatLimitedCount } from '@utils/text';
import { AccessLogScreen } from './AccessLogScreen';
import { DenylistScreen } from './DenylistScreen';
import { EntriesChart } from './EntriesChart';
import type { GateParams } from './gate.params';
import { GateScreen } from './GateScreen';
import { OnSiteScreen } from './OnSiteScreen';
import { WalkInScreen } from './WalkInScreen';

export const gateModule: AppModule<GateParams> = {
  key: 'gate',
  mainScreen: 'Gate',
  screens: {
    Gate: { component: GateScreen, path: 'gate', access: ['gate:read'] },
    WalkIn: { component: WalkInScreen, path: 'gate/walk-in', access: ['gate:write'] },
    OnSite: { component: OnSiteScreen, path: 'gate/on-site', access: ['gate:read'] },
    AccessLog: { component: AccessLogScreen, path: 'gate/log', access: ['gate:read'] },
    Denylist: { component: DenylistScreen, path: 'gate/denylist', access: ['gate:write'] },
  },
  listHomeHighlights: ({ gate }, { t }) => [
    gate &&
      gate.openConflictCount > 0 && {
        icon: 'flag-outline',
        title: t('gate.flaggedCount', { count: formatLimitedCount(gate.openConflictCount) }),
        subtitle: t('gate.flaggedHint'),
        target: ['AccessLog', { filter: 'flagged' }],
      },
  ],
  listHomeFigures: ({ gate }, { t }) => [
    gate && { label: t('gate.onSiteTitle'), value: gate.onSiteCount, target: ['OnSite'] },
  ],
  HomeBottomSection: EntriesChart,
  resolveNotificationTarget: ({ type }) =>
    type === 'gate.conflict_detected' ? ['AccessLog', { filter: 'flagged' }] : ['Gate'],
};
