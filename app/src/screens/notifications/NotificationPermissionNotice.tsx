import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Notice } from '@components/common';
import { useDevicePermission } from '@hooks/useDevicePermission';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';

export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useLocalization();
  const { notifications } = useRuntime();
  const { status, isDenied, requestPermission, fixPermission } =
    useDevicePermission('notifications');

  const showFirstPrompt = useEffectEvent(() => notifications.runFirstPrompt(requestPermission));
  useEffect(() => {
    if (status === 'denied') showFirstPrompt();
  }, [status]);

  if (!isDenied) return null;
  return (
    <Notice
      tone="gold"
      icon="bell-off-outline"
      message={t('notifications.denied')}
      action={{ label: t('notifications.allow'), onPress: fixPermission }}
    />
  );
}
