import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefresh } from '@hooks/useRefresh';
import { readableWidth, SCROLL_VIEW_TAB_INDEX, spacing } from '@theme/layout';

/** `refetch` enables pull to refresh. It must keep its identity, as a query's `refetch` does. */
export type ScrollContentProps = { refetch?: () => Promise<unknown>; children: ReactNode };

export function ScrollContent({ refetch, children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      tabIndex={SCROLL_VIEW_TAB_INDEX}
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
