import { SECOND_MS, type AnnouncementDetail } from '@gatefold/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { ActionButton, Button } from '@components/buttons';
import {
  AppText,
  Card,
  EqualColumns,
  ListCard,
  ProgressBar,
  SectionHeading,
  SummaryPanel,
} from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import {
  useAnnouncement,
  useDeleteAnnouncement,
  useMarkAnnouncementsRead,
  useUpdateAnnouncement,
} from '@services/announcements.service';
import { useRoles } from '@services/organization.service';
import { joinDetails } from '@utils/text';

/** The read count is polled, because a change event for each reader would cause thousands of refetches. */
const READ_COUNT_POLL_INTERVAL_MS = 5 * SECOND_MS;

function Readership({ announcement }: { announcement: AnnouncementDetail }): ReactElement {
  const { t, formatRoleName } = useLocalization();
  const { audienceRoleIds, readership } = announcement;
  const roles = useRoles({ query: { limit: 200 } }, { enabled: audienceRoleIds !== null });
  const roleNames = roles.data
    ?.filter(({ id }) => audienceRoleIds?.includes(id))
    .map(formatRoleName);
  const title = readership ? t('announcements.readBy', readership) : t('announcements.sending');

  return (
    <>
      <SectionHeading title={t('announcements.audience')} />
      <ListCard
        icon="eye-check-outline"
        tone="green"
        title={title}
        subtitle={audienceRoleIds ? roleNames?.join(', ') : t('announcements.everyone')}
      >
        {readership && (
          <ProgressBar
            tone="green"
            fraction={readership.readCount / readership.recipientCount}
            accessibilityLabel={title}
          />
        )}
      </ListCard>
    </>
  );
}

export function AnnouncementDetailScreen({
  route,
}: ScreenProps<'AnnouncementDetail'>): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const { navigate, goBack } = useAppNavigation();
  const { announcementId } = route.params;
  const params = { id: announcementId };
  const isFocused = useIsFocused();
  const canPublish = usePermission('announcements:write');
  const refetchInterval = canPublish && isFocused ? READ_COUNT_POLL_INTERVAL_MS : undefined;
  const query = useAnnouncement({ params }, { refetchInterval });
  const markRead = useMarkAnnouncementsRead();
  const updateAnnouncement = useUpdateAnnouncement();
  const deleteAnnouncement = useDeleteAnnouncement();
  const isLoaded = query.data !== undefined;

  useEffect(() => {
    // After a failure the announcement stays unread, and the next visit marks it.
    if (isLoaded) markRead({ body: { announcementId } }).catch(() => undefined);
  }, [announcementId, isLoaded, markRead]);

  return (
    <DetailLayout
      title={t('announcements.announcement')}
      query={query}
      renderFooter={({ canEdit, isPinned }) =>
        canEdit && (
          <EqualColumns>
            <ActionButton
              variant="outline"
              icon={isPinned ? 'pin-off-outline' : 'pin-outline'}
              label={t(isPinned ? 'announcements.unpin' : 'announcements.pin')}
              successMessage={t('common.saved')}
              onPress={() => updateAnnouncement({ params, body: { isPinned: !isPinned } })}
            />
            <Button
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => navigate('AnnouncementEdit', { announcementId })}
            />
          </EqualColumns>
        )
      }
    >
      {announcement => (
        <>
          <SummaryPanel
            label={t(`announcements.categories.${announcement.category}`)}
            title={announcement.title}
            subtitle={joinDetails(
              announcement.authorName ?? t('common.formerMember'),
              formatDateTime(announcement.publishedAt),
            )}
            status={
              announcement.isPinned ? { label: t('announcements.pinned'), tone: 'gold' } : undefined
            }
          />
          <Card>
            <AppText variant="paragraph" selectable>
              {announcement.body}
            </AppText>
            {announcement.editedAt ? (
              <AppText variant="caption" tone="secondary">
                {joinDetails(t('announcements.edited'), formatDateTime(announcement.editedAt))}
              </AppText>
            ) : null}
          </Card>
          {announcement.canEdit && (
            <>
              <Readership announcement={announcement} />
              <ActionButton
                variant="redText"
                label={t('announcements.delete')}
                successMessage={t('announcements.deleted')}
                confirmation={{
                  title: t('announcements.deleteTitle'),
                  message: t('announcements.deleteMessage'),
                }}
                onPress={() => deleteAnnouncement({ params }).then(goBack)}
              />
            </>
          )}
        </>
      )}
    </DetailLayout>
  );
}
