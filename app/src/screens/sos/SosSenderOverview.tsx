import type { ReactElement } from 'react';
import { Notice, SectionHeading } from '@components/common';
import { ListLayout } from '@components/layouts';
import { useDevicePermission } from '@hooks/useDevicePermission';
import { useLocalization } from '@hooks/useLocalization';
import { describeMembership, useMembership } from '@hooks/useMembership';
import { useSosAlerts } from '@services/sos.service';
import { EmergencyCallButtons } from './EmergencyCallButtons';
import { SosAlertRow } from './SosAlertRow';
import { SosHomeCard } from './SosHomeCard';
import { SosSettingsRow } from './SosSettingsRow';

export function SosSenderOverview(): ReactElement {
  const { t } = useLocalization();
  const membership = useMembership();
  const location = useDevicePermission('location');
  const alerts = useSosAlerts({ query: { view: 'own' } });

  const header = (
    <>
      <SosHomeCard isLarge />
      <EmergencyCallButtons organization={membership.organization} />
      {location.isDenied && (
        <Notice
          tone="gold"
          message={t('sos.position.deniedHint')}
          action={{ label: t('notifications.allow'), onPress: location.fixPermission }}
        />
      )}
      <SosSettingsRow />
      <SectionHeading title={t('sos.ownAlerts')} />
    </>
  );

  return (
    <ListLayout
      title={t('home.modules.sos')}
      subtitle={describeMembership(membership)}
      query={alerts}
      header={header}
      empty={{ icon: 'shield-check-outline', message: t('sos.noOwnAlerts') }}
      renderItem={alert => <SosAlertRow alert={alert} />}
    />
  );
}
