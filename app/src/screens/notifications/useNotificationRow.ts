import { PERMISSION_KEYS, type Notification } from '@gatefold/contract';
import type { ListRowProps } from '@components/common';
import { describeNotification } from '@services/notifications/describeNotification';
import { useRuntime } from '@services/RuntimeContext';
import { useAppSelector } from '@store/useAppSelector';
import { moduleIcons } from '@theme/icons';

/** The icon and text of a notification, in the words and time zone of its own organization. */
export function useNotificationRow(notification: Notification): ListRowProps {
  const { getLocalization } = useRuntime();
  const localization = useAppSelector(() => getLocalization(notification.organizationId));
  const { title, body } = describeNotification(notification, localization);
  const key = PERMISSION_KEYS.find(candidate => notification.type.startsWith(`${candidate}.`));
  const unreadTone = key === 'sos' ? 'red' : 'gold';

  return {
    title,
    subtitle: body,
    icon: key ? moduleIcons[key] : 'bell-outline',
    tone: notification.readAt ? 'navy' : unreadTone,
  };
}
