import type { Message, MessageThread } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, StatusPill } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { useMembership } from '@hooks/useMembership';
import { radii, readableWidth, shadows, spacing } from '@theme/layout';
import { useTheme } from '@theme/useTheme';

type MessageBubbleProps = {
  thread: MessageThread;
  message: Message;
  previousMessage: Message | undefined;
  isLatest: boolean;
};

/** A message, under a day separator and its author's name where they differ from the previous one's. */
export function MessageBubble({
  thread,
  message,
  previousMessage,
  isLatest,
}: MessageBubbleProps): ReactElement {
  const { t, getLocalDate, formatDay, formatTime } = useLocalization();
  const { colors, tones } = useTheme();
  const isAuthor = useMembership().id === message.authorMemberId;
  const isOutgoing = message.side === thread.side;
  const date = getLocalDate(message.createdAt);
  const startsDay = !previousMessage || getLocalDate(previousMessage.createdAt) !== date;
  const startsGroup = startsDay || previousMessage.authorMemberId !== message.authorMemberId;
  const color = isOutgoing ? tones.navy.onSolid : undefined;

  return (
    <View style={[styles.row, isOutgoing && styles.outgoingRow, startsGroup && styles.groupStart]}>
      {startsDay && (
        <View role="heading" style={styles.day}>
          <StatusPill label={formatDay(date)} tone="navy" />
        </View>
      )}
      {startsGroup && !isAuthor && message.side === 'administration' && (
        <AppText variant="strongCaption" tone="secondary">
          {message.authorName ?? t('common.formerMember')}
        </AppText>
      )}
      <View
        style={[
          styles.bubble,
          isOutgoing ? styles.outgoingBubble : styles.incomingBubble,
          { backgroundColor: isOutgoing ? tones.navy.solid : colors.surface },
        ]}
      >
        <AppText color={color} selectable>
          {message.body}
        </AppText>
        <AppText variant="caption" tone="secondary" color={color} align="right">
          {formatTime(message.createdAt)}
        </AppText>
      </View>
      {isLatest && isOutgoing && (
        <Row gap={4}>
          <Icon name={thread.isSeen ? 'check-all' : 'check'} size={15} />
          <AppText variant="caption" tone="secondary">
            {t(thread.isSeen ? 'messages.seen' : 'messages.sent')}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...readableWidth,
    alignItems: 'flex-start',
    gap: 4,
    paddingHorizontal: spacing.screen,
    paddingTop: 4,
  },
  outgoingRow: { alignItems: 'flex-end' },
  groupStart: { paddingTop: spacing.gap },
  day: { alignSelf: 'center', marginBottom: spacing.small },
  bubble: {
    maxWidth: '84%',
    paddingVertical: spacing.small,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  incomingBubble: { borderBottomLeftRadius: 4 },
  outgoingBubble: { borderBottomRightRadius: 4 },
});
