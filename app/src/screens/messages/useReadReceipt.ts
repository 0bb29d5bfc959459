import type { Message, MessageThread } from '@gatefold/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useMarkMessagesRead } from '@services/messages.service';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAppInForeground = (): boolean => AppState.currentState !== 'background';

/** Marks `thread` as read up to `latestMessage` while the screen is visible. */
export function useReadReceipt(
  { id, unreadCount }: MessageThread,
  latestMessage: Message | undefined,
): void {
  const markMessagesRead = useMarkMessagesRead();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const sequence = isFocused && isInForeground && unreadCount > 0 && latestMessage?.sequence;

  useEffect(() => {
    // After a failure the messages stay unread, and the next visit marks them.
    if (sequence) markMessagesRead({ params: { id }, body: { sequence } }).catch(() => undefined);
  }, [id, sequence, markMessagesRead]);
}
