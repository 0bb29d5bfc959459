import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useRefresh } from '@hooks/useRefresh';
import { readableWidth, spacing } from '@theme/layout';

/** `refetch` enables pull to refresh. It must keep its identity, as a query's `refetch` does. */
export type ScrollContentProps = { refetch?: () => Promise<unknown>; children: ReactNode };

export function ScrollContent({ refetch, children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      // In a browser, content without a control still has to scroll by keyboard.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefresh(refetch)}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...readableWidth, padding: spacing.screen, gap: spacing.gap },
});
