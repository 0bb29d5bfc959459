import { FlashList } from '@shopify/flash-list';
import { startTransition, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';
import { useLocalization } from '@hooks/useLocalization';
import { RequestError } from '@services/api.errors';
import type { ListQuery } from '@services/api.hooks';
import { readableWidth, SCROLL_VIEW_TAB_INDEX, spacing } from '@theme/layout';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { LoadingIndicator, QueryStateView } from '../common/QueryStateView';
import { SectionHeading } from '../common/SectionHeading';
import { Column } from '../common/Stack';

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

/** FlashList's default of two rows takes a render and a layout for each pair of visible rows. */
const FIRST_DRAW_OPTIONS = { initialDrawBatchSize: 12 };

/** The default on a phone. A browser's default is twice as far. */
const DRAW_DISTANCE = 250;

/** Until the first rows are painted, so that rows outside the viewport delay no visible update. */
const FIRST_DRAW_DISTANCE = 0;

const getItemId = (item: unknown): string => (item as { id: string }).id;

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
  const [drawDistance, setDrawDistance] = useState(FIRST_DRAW_DISTANCE);

  function renderDayHeading(item: Item, index: number): ReactNode {
    if (!getInstant) return null;
    const date = getLocalDate(getInstant(item));
    const previousItem = query.data?.[index - 1];
    const isFirstOfDay = !previousItem || getLocalDate(getInstant(previousItem)) !== date;
    return isFirstOfDay && <SectionHeading title={formatDay(date)} />;
  }

  return (
    <FlashList
      data={query.error instanceof RequestError ? [] : (query.data ?? [])}
      tabIndex={SCROLL_VIEW_TAB_INDEX}
      overrideProps={FIRST_DRAW_OPTIONS}
      drawDistance={drawDistance}
      onLoad={() => startTransition(() => setDrawDistance(DRAW_DISTANCE))}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {renderDayHeading(item, index)}
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        <Column style={[styles.header, Boolean(header || query.error) && styles.filledHeader]}>
          {header}
          <QueryStateView query={query}>
            {items => items.length === 0 && <EmptyState {...empty} />}
          </QueryStateView>
        </Column>
      }
      ListFooterComponent={
        <View style={{ paddingBottom: bottomPadding }}>
          {query.isFetchingNextPage && <LoadingIndicator />}
        </View>
      }
      onEndReached={query.fetchNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // A new first item must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    ...readableWidth,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.screen - spacing.gap,
  },
  filledHeader: { paddingTop: spacing.screen },
  item: {
    ...readableWidth,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    gap: spacing.gap,
  },
});
