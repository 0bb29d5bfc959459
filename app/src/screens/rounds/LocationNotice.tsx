import type { ReactElement } from 'react';
import { Notice } from '@components/common';
import { useDevicePermission } from '@hooks/useDevicePermission';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';

/** Tells whether check-off works, also on a locked phone, and offers the permission that it lacks. */
export function LocationNotice(): ReactElement | null {
  const { t } = useLocalization();
  const { platform } = useRuntime().device.environment;
  const location = useDevicePermission('location');
  const backgroundLocation = useDevicePermission('backgroundLocation');
  if (!location.status || !backgroundLocation.status) return null;

  if (location.isDenied || location.status === 'limited') {
    return (
      <Notice
        tone="red"
        message={t('rounds.walk.permissionHint')}
        action={{ label: t('rounds.walk.allow'), onPress: location.fixPermission }}
      />
    );
  }
  // iOS continues a watcher that started in the foreground without the background permission.
  if (platform === 'ios' || backgroundLocation.status === 'granted')
    return <Notice icon="crosshairs-gps" message={t('rounds.walk.backgroundHint')} />;
  return (
    <Notice
      icon="crosshairs-gps"
      message={t(
        backgroundLocation.isDenied
          ? 'rounds.walk.backgroundPermissionHint'
          : 'rounds.walk.readingHint',
      )}
      action={
        backgroundLocation.isDenied
          ? { label: t('rounds.walk.allow'), onPress: backgroundLocation.fixPermission }
          : undefined
      }
    />
  );
}
