import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { useRefresh } from '@hooks/useRefresh';
import type { SearchState } from '@hooks/useSearch';
import { radii, readableWidth, shadows, spacing } from '@theme/layout';
import { IconButton } from '../buttons/IconButton';
import { ScreenHeader, type ScreenHeaderProps } from '../headers/ScreenHeader';
import { SearchField } from '../inputs/SearchField';
import { PagedList, type PagedListProps } from './PagedList';
import { ScreenFrame } from './ScreenFrame';

const FLOATING_BUTTON_CLEARANCE = 92;

type ListLayoutProps<Item> = ScreenHeaderProps &
  Pick<
    PagedListProps<Item>,
    'query' | 'renderItem' | 'getKey' | 'getInstant' | 'empty' | 'header'
  > & {
    /** From `useSearch`. It adds the search button to the header. */
    search?: SearchState;
    /** Whether a filter narrows the list, so that an empty result does not mean that it has no records. */
    isFiltered?: boolean;
    /** The floating button and the action of the empty state. Leave it out if the role cannot create. */
    createAction?: { label: string; onPress: () => void } | false;
    footer?: ReactNode;
  };

export function ListLayout<Item>({
  title,
  subtitle,
  headerActions = [],
  search,
  isFiltered = false,
  createAction,
  footer,
  empty,
  ...list
}: ListLayoutProps<Item>): ReactElement {
  const { t } = useLocalization();
  const searchBar = useDisclosure();
  const refreshControl = useRefresh(list.query.refetch);
  const isNarrowed = isFiltered || Boolean(search?.term);
  // The empty state shows the create action itself.
  const hasFloatingButton = list.query.data?.length !== 0 || isNarrowed;

  function closeSearch(): void {
    search?.onChange('');
    searchBar.close();
  }

  const searchAction = searchBar.isOpen
    ? ({ icon: 'close', label: t('common.close'), onPress: closeSearch } as const)
    : ({ icon: 'magnify', label: t('common.search'), onPress: searchBar.open } as const);

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          headerActions={[...headerActions, search && searchAction]}
        />
      }
      footer={footer}
    >
      {search && searchBar.isOpen && (
        <View style={styles.search}>
          <SearchField search={search} autoFocus />
        </View>
      )}
      <PagedList
        {...list}
        empty={
          isNarrowed
            ? {
                icon: 'magnify',
                message: t(search?.term ? 'common.noMatches' : 'common.noFilterMatches'),
              }
            : { action: createAction || undefined, ...empty }
        }
        refreshControl={refreshControl}
        bottomPadding={createAction ? FLOATING_BUTTON_CLEARANCE : undefined}
      />
      {createAction && hasFloatingButton && (
        <View style={styles.floatingArea}>
          <IconButton variant="gold" icon="plus" {...createAction} style={styles.floatingButton} />
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { ...readableWidth, paddingHorizontal: spacing.screen, paddingTop: spacing.gap },
  floatingArea: {
    ...readableWidth,
    position: 'absolute',
    bottom: 0,
    padding: 18,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  floatingButton: { width: 56, height: 56, borderRadius: radii.pill, boxShadow: shadows.gold },
});
