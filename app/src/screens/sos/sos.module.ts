import type { AppModule } from '@apptypes/appModule';
import type { SosParams } from './sos.params';
import { SosActiveLauncher } from './SosActiveLauncher';
import { SosActiveScreen } from './SosActiveScreen';
import { SosAlarm } from './SosAlarm';
import { SosAlertDetailScreen } from './SosAlertDetailScreen';
import { SosHistoryScreen } from './SosHistoryScreen';
import { SosHomeCard } from './SosHomeCard';
import { SosScreen } from './SosScreen';
import { SosSettingsScreen } from './SosSettingsScreen';

export const sosModule: AppModule<SosParams> = {
  key: 'sos',
  mainScreen: 'Sos',
  screens: {
    Sos: { component: SosScreen, path: 'sos', access: [] },
    SosActive: {
      component: SosActiveScreen,
      path: 'sos/active',
      access: 'user',
      allowsExpiredSession: true,
    },
    SosSettings: { component: SosSettingsScreen, path: 'sos/settings', access: [] },
    SosHistory: { component: SosHistoryScreen, path: 'sos/history', access: ['sos:admin'] },
    SosAlertDetail: { component: SosAlertDetailScreen, path: 'sos/alerts/:sosAlertId', access: [] },
  },
  menuItems: [
    {
      screen: 'SosSettings',
      titleKey: 'sos.settings.title',
      icon: 'gesture-tap-button',
      group: 'account',
    },
  ],
  HomeHero: SosHomeCard,
  Overlay: SosActiveLauncher,
  Alarm: SosAlarm,
  listHomeFigures: ({ sos }, { t }) => [
    sos && {
      label: t('sos.console.figure'),
      value: sos.consoleAlertCount,
      tone: sos.consoleAlertCount > 0 ? 'red' : undefined,
      target: ['Sos'],
    },
  ],
  resolveNotificationTarget({ type, recordId }) {
    if (type === 'sos.no_on_duty_phone') return ['OrganizationSettings'];
    return recordId ? ['SosAlertDetail', { sosAlertId: recordId }] : ['Sos'];
  },
};
