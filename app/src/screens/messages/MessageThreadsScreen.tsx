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
          <AppText variant="rowTitle" numberOfLines={2}>
            {side === 'member' ? subject : describeCorrespondent(thread, t)}
          </AppText>
          {side === 'administration' && (
            <AppText variant="strongCaption" numberOfLines={1}>
              {subject}
            </AppText>
          )}
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {thread.lastMessageSide === side
              ? t(`messages.ownExcerpts.${side}`, { excerpt })
              : excerpt}
          </AppText>
        </Column>
        <Column gap={6} style={styles.status}>
          <AppText variant="caption" tone="secondary">
            {date === getLocalDate() ? formatTime(lastMessageAt) : formatDate(date)}
          </AppText>
          <CountBadge count={unreadCount} />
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

const styles = StyleSheet.create({ status: { alignSelf: 'flex-start', alignItems: 'flex-end' } });
