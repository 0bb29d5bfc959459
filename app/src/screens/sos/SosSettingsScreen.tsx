import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { Card, SectionHeading, SummaryPanel } from '@components/common';
import { ScreenLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';
import { SosPermissionRow } from './SosPermissionRow';
import { SosTriggerCard } from './SosTriggerCard';

export function SosSettingsScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { sos, device } = useRuntime();
  const { kind } = device.sosTrigger;

  function sendTestAlert(): void {
    void sos.raiseFromScreen('test');
    navigate('SosActive');
  }

  return (
    <ScreenLayout
      title={t('sos.settings.title')}
      footer={
        <Button icon="test-tube" label={t('sos.settings.sendTest')} onPress={sendTestAlert} />
      }
    >
      <SummaryPanel
        label={t('sos.settings.explanationLabel')}
        title={t(`sos.settings.${kind}.title`)}
        subtitle={t(`sos.settings.${kind}.explanation`)}
      />
      {kind !== 'unsupported' && <SosTriggerCard kind={kind} />}
      <SectionHeading title={t('sos.settings.permissions')} />
      <Card>
        <SosPermissionRow permission="notifications" />
        <SosPermissionRow permission="location" />
        <SosPermissionRow permission="backgroundLocation" />
        <SosPermissionRow permission="batteryExemption" />
      </Card>
    </ScreenLayout>
  );
}
