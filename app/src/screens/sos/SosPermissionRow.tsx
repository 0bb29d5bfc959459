import type { ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { ListRow, StatusPill } from '@components/common';
import { useDevicePermission } from '@hooks/useDevicePermission';
import { useLocalization } from '@hooks/useLocalization';

const PERMISSION_ICONS = {
  notifications: 'bell-outline',
  location: 'crosshairs-gps',
  backgroundLocation: 'map-clock-outline',
  batteryExemption: 'battery-heart-variant',
} as const;

type SosPermissionRowProps = { permission: keyof typeof PERMISSION_ICONS };

export function SosPermissionRow({ permission }: SosPermissionRowProps): ReactElement | null {
  const { t } = useLocalization();
  const { status, fixPermission } = useDevicePermission(permission);
  if (!status || status === 'unsupported') return null;

  const title = t(`sos.permissions.${permission}.title`);
  const isGranted = status === 'granted';
  return (
    <ListRow
      icon={PERMISSION_ICONS[permission]}
      tone={isGranted ? 'green' : 'gold'}
      title={title}
      subtitle={t(`sos.permissions.${permission}.reason`)}
      accessory={
        isGranted ? (
          <StatusPill label={t('sos.settings.granted')} tone="green" />
        ) : (
          <ActionButton
            isCompact
            variant="navy"
            label={t('notifications.allow')}
            accessibilityLabel={`${t('notifications.allow')}: ${title}`}
            onPress={fixPermission}
          />
        )
      }
    />
  );
}
