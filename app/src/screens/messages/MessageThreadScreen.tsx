import type { Message, MessageThread } from '@gatefold/contract';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@apptypes/navigation';
import { LoadingIndicator, QueryStateView } from '@components/common';
import { ScreenHeader } from '@components/headers';
import { LoadedScreen, ScreenFrame } from '@components/layouts';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { RequestError } from '@services/api.errors';
import { useMessages, useMessageThread } from '@services/messages.service';
import { readableWidth, SCROLL_VIEW_TAB_INDEX, spacing } from '@theme/layout';
import { describeCorrespondent } from './describeCorrespondent';
import { MessageBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';
import { useReadReceipt } from './useReadReceipt';

/** A new message scrolls into view unless the user has scrolled further back than this. */
const AUTOSCROLL_THRESHOLD = 120;

function Conversation({ thread }: { thread: MessageThread }): ReactElement {
  const { t } = useLocalization();
  const canWrite = usePermission('messages:write');
  const query = useMessages({ params: { id: thread.id } });
  const messages = query.error instanceof RequestError ? [] : (query.data ?? []);
  const list = useRef<FlatList<Message>>(null);
  useReadReceipt(thread, messages[0]);
  const scrollToLatest = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <ScreenFrame
      header={<ScreenHeader title={describeCorrespondent(thread, t)} subtitle={thread.subject} />}
      footer={canWrite && <MessageComposer threadId={thread.id} onSent={scrollToLatest} />}
    >
      <View style={query.error ? styles.error : undefined}>
        <QueryStateView query={query}>{() => null}</QueryStateView>
      </View>
      {/* Inverted, so that the latest message stays above the keyboard. FlatList, unlike FlashList,
          also inverts mouse wheel events in a browser. */}
      <FlatList
        ref={list}
        inverted
        data={messages}
        renderItem={({ item, index }) => (
          <MessageBubble
            thread={thread}
            message={item}
            previousMessage={messages[index + 1]}
            isLatest={index === 0}
          />
        )}
        onEndReached={query.fetchNextPage}
        onEndReachedThreshold={1}
        ListFooterComponent={query.isFetchingNextPage ? <LoadingIndicator /> : null}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
        }}
        keyboardShouldPersistTaps="handled"
        tabIndex={SCROLL_VIEW_TAB_INDEX}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

export function MessageThreadScreen({ route }: ScreenProps<'MessageThread'>): ReactElement {
  const { t } = useLocalization();
  const query = useMessageThread({ params: { id: route.params.threadId } });
  return (
    <LoadedScreen title={t('home.modules.messages')} query={query}>
      {thread => <Conversation key={thread.id} thread={thread} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  error: { ...readableWidth, padding: spacing.screen },
  content: { paddingVertical: spacing.gap },
});
