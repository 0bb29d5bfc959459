import type { Message, MessageThread } from '@gatefold/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppState } from '@device/useAppState';
import { useMarkMessagesRead } from '@services/messages.service';

/** Marks `thread` as read up to `latestMessage` while the screen is visible. */
export function useReadReceipt(
  { id, unreadCount }: MessageThread,
  latestMessage: Message | undefined,
): void {
  const markMessagesRead = useMarkMessagesRead();
  const isFocused = useIsFocused();
  const isInForeground = useAppState() !== 'background';
  const sequence = isFocused && isInForeground && unreadCount > 0 && latestMessage?.sequence;

  useEffect(() => {
    // After a failure the messages stay unread, and the next visit marks them.
    if (sequence) markMessagesRead({ params: { id }, body: { sequence } }).catch(() => undefined);
  }, [id, sequence, markMessagesRead]);
}
