import type { Announcement } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { AppText, ListCard } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAction } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership, usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useAnnouncements, useMarkAnnouncementsRead } from '@services/announcements.service';
import { joinDetails } from '@utils/text';
import { CATEGORY_ICONS } from './announcementAppearance';

function AnnouncementCard({ announcement }: { announcement: Announcement }): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const { navigate } = useAppNavigation();
  const { id, title, body, category, isPinned, isUnread, publishedAt } = announcement;
  return (
    <ListCard
      icon={isPinned ? 'pin' : CATEGORY_ICONS[category]}
      tone={isPinned ? 'gold' : 'navy'}
      edgeTone={isUnread ? 'gold' : undefined}
      title={title}
      subtitle={joinDetails(isPinned && t('announcements.pinned'), formatDateTime(publishedAt))}
      status={isUnread ? { label: t('announcements.new'), tone: 'gold' } : undefined}
      onPress={() => navigate('AnnouncementDetail', { announcementId: id })}
    >
      <AppText tone="secondary" numberOfLines={2}>
        {body.replace(/\s+/g, ' ')}
      </AppText>
    </ListCard>
  );
}

export function AnnouncementsScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { organization } = useMembership();
  const canPublish = usePermission('announcements:write');
  const [unreadOnly, setUnreadOnly] = useState(false);
  const search = useSearch();
  const announcements = useAnnouncements(
    { query: { unreadOnly, search: search.term } },
    { keepPreviousData: true },
  );
  const markRead = useMarkAnnouncementsRead();
  const markAllRead = useAction(() => markRead({ body: {} }), t('announcements.allRead'));
  const unreadCount = announcements.firstPage?.unreadCount ?? 0;
  const options = [
    { value: false, label: t('common.all') },
    { value: true, label: t('announcements.unread'), count: unreadCount },
  ];

  return (
    <ListLayout
      title={t('home.modules.announcements')}
      subtitle={organization.name}
      headerActions={[
        unreadCount > 0 && {
          icon: 'check-all',
          label: t('announcements.markAllRead'),
          isLoading: markAllRead.isPending,
          onPress: markAllRead.run,
        },
      ]}
      query={announcements}
      search={search}
      header={<FilterOptionGroup options={options} value={unreadOnly} onChange={setUnreadOnly} />}
      empty={{
        icon: 'bullhorn-outline',
        message: t(unreadOnly ? 'announcements.allRead' : 'announcements.empty'),
      }}
      createAction={
        canPublish && {
          label: t('announcements.newAnnouncement'),
          onPress: () => navigate('AnnouncementForm'),
        }
      }
      renderItem={announcement => <AnnouncementCard announcement={announcement} />}
    />
  );
}
