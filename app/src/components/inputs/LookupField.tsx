import { useState, type ReactElement } from 'react';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { useSearch } from '@hooks/useSearch';
import type { ListQuery } from '@services/api.hooks';
import { OptionSheet, type OptionSheetProps, type SelectOption } from '../modals/OptionSheet';
import { PickerField, type PickerProps } from './PickerField';

/** A list hook whose route can search, and can return one record by `id`. */
type LookupSource<Item, Filter> = {
  useOptions(
    input: { query: Filter & { search?: string; id?: string } },
    options: { enabled?: boolean; keepPreviousData?: boolean },
  ): ListQuery<Item>;
  filter: Filter;
  describeItem(item: Item): SelectOption;
};

function LookupSheet<Item, Filter>({
  useOptions,
  filter,
  ...sheet
}: LookupSource<Item, Filter> & Omit<OptionSheetProps<Item>, 'query' | 'search'>): ReactElement {
  const search = useSearch();
  const query = useOptions(
    { query: { ...filter, search: search.term } },
    { keepPreviousData: true },
  );
  return <OptionSheet {...sheet} query={query} search={search} />;
}

export type LookupFieldProps<Item> = PickerProps &
  Pick<OptionSheetProps<Item>, 'createAction'> &
  FieldBinding<string | null | undefined, string> & {
    /** Receives the whole record, after `onChange` received its id. */
    onSelect?(item: Item): void;
    /** Adds a button that removes the choice. */
    onClear?(): void;
  };

/** One record out of a list that the server searches. The field's value is the record's id. */
export function LookupField<Item, Filter>({
  useOptions,
  filter,
  describeItem,
  value,
  onChange,
  onSelect,
  onClear,
  createAction,
  ...picker
}: LookupFieldProps<Item> & LookupSource<Item, Filter>): ReactElement {
  const [chosenItem, setChosenItem] = useState<Item>();
  const isChosen = chosenItem !== undefined && describeItem(chosenItem).value === value;
  const storedItems = useOptions(
    { query: { ...filter, id: value ?? '' } },
    { enabled: Boolean(value) && !isChosen },
  );
  const item = isChosen ? chosenItem : storedItems.data?.[0];

  function handleSelect(selectedItem: Item): void {
    setChosenItem(selectedItem);
    onChange(describeItem(selectedItem).value);
    onSelect?.(selectedItem);
  }

  return (
    <PickerField
      {...picker}
      selectedLabel={item === undefined ? undefined : describeItem(item).label}
      renderSheet={closeSheet => (
        <LookupSheet
          title={picker.label}
          useOptions={useOptions}
          filter={filter}
          describeItem={describeItem}
          selectedValue={value}
          createAction={createAction}
          onSelect={handleSelect}
          onClear={onClear}
          onClose={closeSheet}
        />
      )}
    />
  );
}
