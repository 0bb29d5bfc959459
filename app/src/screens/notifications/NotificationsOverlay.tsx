import type { Notification } from '@gatefold/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '@services/RuntimeContext';
import { InAppNotification } from './InAppNotification';
import { useNotificationNavigation } from './useNotificationNavigation';

const BANNER_VISIBILITY_MS = 5000;

export function NotificationsOverlay(): ReactElement | null {
  const { notifications, device } = useRuntime();
  const [banner, setBanner] = useState<Notification | null>(null);
  useNotificationNavigation();

  useEffect(
    () =>
      notifications.setBannerPresenter(notification => {
        const isInForeground = AppState.currentState === 'active';
        if (isInForeground) setBanner(notification);
        return isInForeground;
      }),
    [notifications],
  );
  useEffect(() => {
    if (!banner) return undefined;
    return device.scheduler.scheduleCallback(BANNER_VISIBILITY_MS, () => setBanner(null));
  }, [banner, device]);

  return banner && <InAppNotification notification={banner} onClose={() => setBanner(null)} />;
}
