import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '@hooks/useLocalization';
import type { SearchState } from '@hooks/useSearch';
import type { ListQuery } from '@services/api.hooks';
import { spacing } from '@theme/layout';
import { Button } from '../buttons/Button';
import type { EmptyStateProps } from '../common/EmptyState';
import { OptionRow } from '../inputs/OptionRow';
import { SearchField } from '../inputs/SearchField';
import { PagedList } from '../layouts/PagedList';
import { BottomSheet } from './BottomSheet';

export type SelectOption<Value extends string = string> = {
  value: Value;
  label: string;
  description?: string;
};

export type OptionSheetProps<Item> = {
  title: string;
  query: ListQuery<Item>;
  /** Without it, the sheet shows the loaded items and fits its height to them. */
  search?: SearchState;
  describeItem(item: Item): SelectOption;
  selectedValue?: string | null;
  /** Offered while there is nothing to choose from. */
  createAction?: EmptyStateProps['action'];
  /** Each is called after `onClose`. */
  onSelect(item: Item): void;
  onClear?(): void;
  onClose(): void;
};

export function OptionSheet<Item>({
  title,
  query,
  search,
  describeItem,
  selectedValue,
  createAction,
  onSelect,
  onClear,
  onClose,
}: OptionSheetProps<Item>): ReactElement {
  const { t } = useLocalization();

  function closeAndRun(callback: () => void): void {
    onClose();
    callback();
  }

  function renderOption(item: Item, index: number): ReactElement {
    const { value, label, description } = describeItem(item);
    return (
      <OptionRow
        key={search ? undefined : index}
        title={label}
        subtitle={description}
        isSelected={value === selectedValue}
        onPress={() => closeAndRun(() => onSelect(item))}
      />
    );
  }

  const footer =
    onClear && selectedValue ? (
      <Button variant="text" label={t('common.clear')} onPress={() => closeAndRun(onClear)} />
    ) : null;
  if (!search)
    return (
      <BottomSheet title={title} onClose={onClose} footer={footer}>
        {query.data?.map(renderOption)}
      </BottomSheet>
    );

  return (
    <BottomSheet title={title} onClose={onClose} footer={footer} hasList>
      <View style={styles.search}>
        <SearchField search={search} />
      </View>
      <PagedList
        query={query}
        getKey={item => describeItem(item).value}
        renderItem={renderOption}
        empty={{
          icon: 'magnify',
          message: t(search.term ? 'common.noMatches' : 'common.noOptions'),
          action:
            createAction && !search.term
              ? { ...createAction, onPress: () => closeAndRun(createAction.onPress) }
              : undefined,
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.screen, paddingTop: 4 } });
