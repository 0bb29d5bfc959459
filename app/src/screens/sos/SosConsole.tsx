import { isActiveSosStatus } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ListCard, Notice, QueryStateView, SectionHeading } from '@components/common';
import { ScreenLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useRuntime } from '@services/RuntimeContext';
import { useSosAlerts } from '@services/sos.service';
import { useAppSelector } from '@store/useAppSelector';
import { joinDetails } from '@utils/text';
import { EmergencyPhonesSheet } from '../organization/EmergencyPhonesSheet';
import { SosAlertCard } from './SosAlertCard';
import { SosAlertRow } from './SosAlertRow';
import { SosHomeCard } from './SosHomeCard';
import { SosStatistics } from './SosStatistics';
import { useSilenceAction } from './useSilenceAction';

const RECENT_ALERT_LIMIT = 5;

export function SosConsole(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { platform } = useRuntime().device.environment;
  const { organization } = useMembership();
  const canSeeHistory = usePermission('sos:admin');
  const phonesSheet = useDisclosure();
  const canEditSettings = usePermission('organization:admin');
  const socketStatus = useAppSelector(state => state.connection.socketStatus);
  const silenceAction = useSilenceAction();
  const consoleAlerts = useSosAlerts({ query: { view: 'console', limit: 200 } });
  const recentAlerts = useSosAlerts({ query: { view: 'recent', limit: RECENT_ALERT_LIMIT } });
  const count = consoleAlerts.data?.filter(({ status }) => isActiveSosStatus(status)).length;

  return (
    <ScreenLayout
      title={t('sos.console.title')}
      subtitle={joinDetails(
        count !== undefined && t('sos.console.openCount', { count }),
        t(`sos.console.connection.${socketStatus}`),
      )}
      headerActions={[
        silenceAction,
        {
          icon: 'cog-outline',
          label: t('sos.settings.title'),
          onPress: () => navigate('SosSettings'),
        },
      ]}
      refetch={consoleAlerts.refetch}
    >
      {socketStatus === 'disconnected' && (
        <Notice tone="gold" icon="lan-disconnect" message={t('sos.console.disconnected')} />
      )}
      <QueryStateView query={consoleAlerts}>
        {alerts =>
          alerts.length > 0 ? (
            alerts.map(alert => <SosAlertCard key={alert.id} alert={alert} />)
          ) : (
            <ListCard
              icon="shield-check-outline"
              tone="green"
              title={t('sos.console.emptyTitle')}
              subtitle={t('sos.console.emptyMessage')}
            />
          )
        }
      </QueryStateView>
      {canEditSettings && !organization.onDutyPhone && (
        <Notice
          tone="gold"
          message={t('sos.console.noOnDutyPhone')}
          action={{ label: t('common.add'), onPress: phonesSheet.open }}
        />
      )}
      {phonesSheet.isOpen && <EmergencyPhonesSheet onClose={phonesSheet.close} />}
      {platform === 'ios' && <Notice message={t('notifications.limits.ios')} />}
      <SectionHeading
        title={t('sos.console.recent')}
        action={
          canSeeHistory
            ? { label: t('common.seeAll'), onPress: () => navigate('SosHistory') }
            : undefined
        }
      />
      <SosStatistics />
      {recentAlerts.data?.map(alert => (
        <SosAlertRow key={alert.id} alert={alert} />
      ))}
      <SectionHeading title={t('sos.console.ownEmergency')} />
      <SosHomeCard />
    </ScreenLayout>
  );
}
