import type { ReactElement } from 'react';
import { ListCard } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useTriggerState } from './useTriggerState';

export function SosSettingsRow(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { kind, isOn } = useTriggerState();
  const subtitle =
    kind === 'unsupported'
      ? t('sos.settings.summary')
      : t(`sos.settings.${kind}.${isOn ? 'on' : 'off'}`);

  return (
    <ListCard
      icon="gesture-tap-button"
      tone={isOn ? 'green' : 'gold'}
      title={t('sos.settings.title')}
      subtitle={subtitle}
      onPress={() => navigate('SosSettings')}
    />
  );
}
