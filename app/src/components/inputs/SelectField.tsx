import { foldText } from '@gatefold/contract';
import type { ReactElement } from 'react';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { useSearch } from '@hooks/useSearch';
import { OptionSheet, type OptionSheetProps, type SelectOption } from '../modals/OptionSheet';
import { PickerField, type PickerProps } from './PickerField';

const SEARCHLESS_OPTION_LIMIT = 12;

type SelectSheetProps<Value extends string> = Omit<
  OptionSheetProps<SelectOption<Value>>,
  'query' | 'search' | 'describeItem'
> & {
  options: readonly SelectOption<Value>[];
};

export function SelectSheet<Value extends string>({
  options,
  ...sheet
}: SelectSheetProps<Value>): ReactElement {
  const search = useSearch();
  const term = foldText(search.value);
  const query = {
    data: options.filter(({ label, description = '' }) =>
      foldText(`${label} ${description}`).includes(term),
    ),
    error: null,
    firstPage: undefined,
    hasNextPage: false,
    isFetchingNextPage: false,
    refetch: async () => undefined,
    fetchNextPage: () => undefined,
  };
  const hasSearch = options.length === 0 || options.length > SEARCHLESS_OPTION_LIMIT;
  return (
    <OptionSheet
      {...sheet}
      query={query}
      search={hasSearch ? search : undefined}
      describeItem={option => option}
    />
  );
}

type SelectFieldProps<Value extends string> = PickerProps &
  Pick<SelectSheetProps<Value>, 'createAction'> &
  FieldBinding<string | null | undefined, NoInfer<Value>> & {
    options: readonly SelectOption<Value>[];
    onClear?(): void;
  };

/** One of many options that the app already has. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  onClear,
  createAction,
  ...picker
}: SelectFieldProps<Value>): ReactElement {
  return (
    <PickerField
      {...picker}
      selectedLabel={options.find(option => option.value === value)?.label}
      renderSheet={closeSheet => (
        <SelectSheet
          title={picker.label}
          options={options}
          selectedValue={value}
          createAction={createAction}
          onSelect={option => onChange(option.value)}
          onClear={onClear}
          onClose={closeSheet}
        />
      )}
    />
  );
}
