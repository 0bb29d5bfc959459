import { MINUTE_MS, SECOND_MS, type SosAlert } from '@gatefold/contract';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ActionButton } from '@components/buttons';
import { ListCard } from '@components/common';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useDevicePermission } from '@hooks/useDevicePermission';
import { useLocalization } from '@hooks/useLocalization';
import { describePosition } from './sosAppearance';

/** Shows the position that the server has, so "Live" never stands for one that was not delivered. */
export function SosLocationStatus({ alert }: { alert: SosAlert | null }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const nowMs = useCurrentTime(SECOND_MS);
  const { status, isDenied, requestPermission, fixPermission } = useDevicePermission('location');

  // The prompt follows the delivery, so that it never covers the countdown or "Not yet delivered".
  const shouldPrompt = alert !== null && status === 'denied';
  const showPrompt = useEffectEvent(requestPermission);
  useEffect(() => {
    if (shouldPrompt) void showPrompt();
  }, [shouldPrompt]);

  if (isDenied) {
    return (
      <ListCard
        icon="map-marker-off-outline"
        tone="gold"
        title={t('sos.position.unavailable')}
        subtitle={t('sos.position.deniedHint')}
        accessory={
          <ActionButton
            isCompact
            variant="navy"
            label={t('notifications.allow')}
            onPress={fixPermission}
          />
        }
      />
    );
  }
  if (!alert?.lastLocationAt) {
    return (
      <ListCard
        icon="crosshairs-question"
        title={t(alert ? 'sos.position.unavailable' : 'sos.position.title')}
        subtitle={t(alert ? 'sos.position.searching' : 'sos.position.queued')}
      />
    );
  }
  const isLive = nowMs - Date.parse(alert.lastLocationAt) < MINUTE_MS;
  return (
    <ListCard
      icon="crosshairs-gps"
      tone="red"
      title={t('sos.position.sharing')}
      subtitle={describePosition(alert, localization, nowMs)}
      status={isLive ? { label: t('sos.position.live'), tone: 'red' } : undefined}
    />
  );
}
