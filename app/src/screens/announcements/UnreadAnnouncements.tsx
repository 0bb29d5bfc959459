import type { ReactElement } from 'react';
import type { HomeSlotProps } from '@apptypes/appModule';
import {
  AppText,
  Card,
  Column,
  IconBadge,
  Row,
  SectionHeading,
  StatusPill,
} from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useHasLargeText } from '@hooks/useFontScale';
import { useLocalization } from '@hooks/useLocalization';
import { CATEGORY_ICONS } from './announcementAppearance';

export function UnreadAnnouncements({ summary }: HomeSlotProps): ReactElement | null {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const announcements = summary.announcements?.unreadItems ?? [];
  if (announcements.length === 0) return null;

  return (
    <>
      <SectionHeading
        title={t('announcements.unreadTitle')}
        action={{ label: t('common.seeAll'), onPress: () => navigate('Announcements') }}
      />
      {announcements.map(({ id, category, title, body }) => (
        <Card key={id} onPress={() => navigate('AnnouncementDetail', { announcementId: id })}>
          <Row>
            <IconBadge icon={CATEGORY_ICONS[category]} />
            <Column gap={1} fill>
              <AppText variant="rowTitle" numberOfLines={2}>
                {title}
              </AppText>
              <AppText variant="caption" tone="secondary" numberOfLines={1}>
                {body}
              </AppText>
            </Column>
            {!hasLargeText && <StatusPill label={t('announcements.new')} tone="gold" />}
          </Row>
        </Card>
      ))}
    </>
  );
}
