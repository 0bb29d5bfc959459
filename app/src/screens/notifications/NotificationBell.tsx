import type { ReactElement } from 'react';
import type { HomeSlotProps } from '@apptypes/appModule';
import { IconButton } from '@components/buttons';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';

export function NotificationBell({ summary }: Partial<HomeSlotProps>): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  return (
    <IconButton
      variant="header"
      icon="bell-outline"
      label={t('notifications.title')}
      badgeCount={summary?.notifications?.unreadCount}
      onPress={() => navigate('Notifications')}
    />
  );
}
