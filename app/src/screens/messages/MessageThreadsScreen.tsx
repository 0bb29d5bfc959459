import type { MessageThread } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Avatar, Card, Column, CountBadge, IconBadge, Row } from '@components/common';
import { FilterOptionGroup } from '@components/inputs';
import { ListLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useSearch } from '@hooks/useSearch';
import { useMessageThreads } from '@services/messages.service';
import { spacing } from '@theme/layout';
import { describeCorrespondent } from './describeCorrespondent';

function ThreadCard({ thread }: { thread: MessageThread }): ReactElement {
  const { t, getLocalDate, formatTime, formatDate } = useLocalization();
  const { navigate } = useAppNavigation();
  const { side, subject, unreadCount, lastMessageAt, lastMessageExcerpt: excerpt } = thread;
  const date = getLocalDate(lastMessageAt);

  return (
    <Card
      edgeTone={unreadCount > 0 ? 'gold' : undefined}
      onPress={() => navigate('MessageThread', { threadId: thread.id })}
    >
      <Row>
        {side === 'member' ? (
          <IconBadge icon="message-text-outline" />
        ) : (
          <Avatar name={thread.memberName ?? t('common.formerMember')} />
        )}
        <Column gap={1} fill>
          {side === 'administration' && (
            <AppText variant="rowTitle">{describeCorrespondent(thread, t)}</AppText>
          )}
          <Row gap={spacing.small} style={styles.line}>
            <AppText variant={side === 'member' ? 'rowTitle' : 'strongCaption'} numberOfLines={2}>
              {subject}
            </AppText>
            <AppText variant="caption" tone="secondary" align="right" style={styles.date}>
              {date === getLocalDate() ? formatTime(lastMessageAt) : formatDate(date)}
            </AppText>
          </Row>
          <Row gap={spacing.small} style={styles.line}>
            <AppText variant="caption" tone="secondary" numberOfLines={2}>
              {thread.lastMessageSide === side
                ? t(`messages.ownExcerpts.${side}`, { excerpt })
                : excerpt}
            </AppText>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function MessageThreadsScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const canWrite = usePermission('messages:write');
  const side = usePermission('messages:admin') ? 'administration' : 'member';
  const [unreadOnly, setUnreadOnly] = useState(false);
  const search = useSearch();
  const threads = useMessageThreads(
    { query: { unreadOnly, search: search.term } },
    { keepPreviousData: true },
  );
  const options = [
    { value: false, label: t('common.all') },
    { value: true, label: t('messages.unread'), count: threads.firstPage?.unreadThreadCount },
  ];

  return (
    <ListLayout
      title={t('home.modules.messages')}
      subtitle={t(`messages.subtitles.${side}`)}
      query={threads}
      search={search}
      header={<FilterOptionGroup options={options} value={unreadOnly} onChange={setUnreadOnly} />}
      empty={{
        icon: 'message-text-outline',
        message: t(`messages.empty.${unreadOnly ? 'unread' : side}`),
      }}
      createAction={
        canWrite && { label: t('messages.newThread'), onPress: () => navigate('MessageThreadForm') }
      }
      renderItem={thread => <ThreadCard thread={thread} />}
    />
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between', alignItems: 'flex-start' },
  date: { flexShrink: 0, maxWidth: '35%' },
});
