import type { Notification } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ListCard } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAction } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useAccount } from '@hooks/useMembership';
import { useMarkAllNotificationsRead, useNotifications } from '@services/notifications.service';
import { useRuntime } from '@services/RuntimeContext';
import { joinDetails } from '@utils/text';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { useNotificationRow } from './useNotificationRow';

function NotificationCard({ notification }: { notification: Notification }): ReactElement {
  const { t, formatTime } = useLocalization();
  const { notifications } = useRuntime();
  const { memberships } = useAccount();
  const row = useNotificationRow(notification);
  const isUnread = notification.readAt === null;
  const membership = memberships.find(
    ({ organizationId }) => organizationId === notification.organizationId,
  );

  const details = joinDetails(
    formatTime(notification.createdAt),
    memberships.length > 1 && membership?.organization.name,
  );

  return (
    <ListCard
      {...row}
      edgeTone={isUnread ? row.tone : undefined}
      onPress={() => notifications.openNotification(notification)}
      footnote={details}
      status={isUnread ? { label: t('notifications.new'), tone: 'gold' } : undefined}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const [isRead, setIsRead] = useState<false>();
  const query = useNotifications({ query: { isRead } });
  const markAllRead = useAction(useMarkAllNotificationsRead());
  const filters = [
    { value: undefined, label: t('notifications.all') },
    { value: false, label: t('notifications.unread') },
  ] as const;

  return (
    <ListLayout
      title={t('notifications.title')}
      headerActions={[
        {
          icon: 'check-all',
          label: t('notifications.markAllRead'),
          isLoading: markAllRead.isPending,
          onPress: () => markAllRead.run({}),
        },
        {
          icon: 'cog-outline',
          label: t('notifications.settingsTitle'),
          onPress: () => navigate('NotificationSettings'),
        },
      ]}
      query={query}
      header={
        <>
          <NotificationPermissionNotice />
          <FilterOptionGroup options={filters} value={isRead} onChange={setIsRead} />
        </>
      }
      empty={{ icon: 'bell-check-outline', message: t('notifications.empty') }}
      getInstant={notification => notification.createdAt}
      renderItem={notification => <NotificationCard notification={notification} />}
    />
  );
}
