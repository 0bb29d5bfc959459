import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type RefreshControlProps, type ViewProps } from 'react-native';
import { useLocalization } from '@hooks/useLocalization';
import { RequestError } from '@services/api.errors';
import type { ListQuery } from '@services/api.hooks';
import { readableWidth, SCROLL_VIEW_TAB_INDEX, spacing } from '@theme/layout';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { LoadingIndicator, QueryStateView } from '../common/QueryStateView';
import { SectionHeading } from '../common/SectionHeading';
import { VirtualizedRows } from './VirtualizedRows';

export type PagedListProps<Item> = {
  query: ListQuery<Item>;
  renderItem(item: Item, index: number): ReactNode;
  /** Default: the item's `id`. */
  getKey?(item: Item): string;
  /** For a list in time order: each day gets a heading. */
  getInstant?(item: Item): string;
  empty: EmptyStateProps;
  /** Filters or a summary, which scroll with the list. */
  header?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
  bottomPadding?: number;
};

const getItemId = (item: unknown): string => (item as { id: string }).id;

function ListCell({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[style, styles.cell]} />;
}

/** A virtualized list with the four query states, which loads the next page on scroll. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey = getItemId,
  getInstant,
  empty,
  header,
  refreshControl,
  bottomPadding = spacing.screen,
}: PagedListProps<Item>): ReactElement {
  const { formatDay, getLocalDate } = useLocalization();

  function renderDayHeading(item: Item, index: number): ReactNode {
    if (!getInstant) return null;
    const date = getLocalDate(getInstant(item));
    const previousItem = query.data?.[index - 1];
    const isFirstOfDay = !previousItem || getLocalDate(getInstant(previousItem)) !== date;
    return isFirstOfDay && <SectionHeading title={formatDay(date)} />;
  }

  return (
    <VirtualizedRows
      data={query.error instanceof RequestError ? [] : (query.data ?? [])}
      tabIndex={SCROLL_VIEW_TAB_INDEX}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      CellRendererComponent={ListCell}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <>
          {renderDayHeading(item, index)}
          {renderItem(item, index)}
        </>
      )}
      ListHeaderComponentStyle={[
        styles.cell,
        header || query.error ? styles.filledHeader : styles.emptyHeader,
      ]}
      ListHeaderComponent={
        <>
          {header}
          <QueryStateView query={query}>
            {items => items.length === 0 && <EmptyState {...empty} />}
          </QueryStateView>
        </>
      }
      ListFooterComponent={query.isFetchingNextPage ? LoadingIndicator : null}
      onEndReached={query.fetchNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // A new first item must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: readableWidth,
  emptyHeader: { paddingTop: spacing.screen - spacing.gap },
  filledHeader: { paddingTop: spacing.screen },
  cell: { paddingHorizontal: spacing.screen, paddingTop: spacing.gap, gap: spacing.gap },
});
