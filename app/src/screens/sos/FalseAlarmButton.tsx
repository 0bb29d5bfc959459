import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { useLocalization } from '@hooks/useLocalization';

export function FalseAlarmButton({ onConfirm }: { onConfirm(): Promise<void> }): ReactElement {
  const { t } = useLocalization();
  return (
    <ActionButton
      variant="outline"
      label={t('sos.cancel.falseAlarm')}
      confirmation={{ title: t('sos.cancel.title'), message: t('sos.cancel.message') }}
      onPress={onConfirm}
    />
  );
}
