import type { ReactElement } from 'react';
import { useLocalization } from '@hooks/useLocalization';
import type { SearchState } from '@hooks/useSearch';
import { TextBox } from './TextField';

type SearchFieldProps = { search: SearchState; placeholder?: string; autoFocus?: boolean };

export function SearchField({ search, placeholder, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useLocalization();
  const label = t('common.search');
  return (
    <TextBox
      kind="search"
      icon="magnify"
      label={label}
      placeholder={placeholder ?? label}
      maxLength={120}
      autoFocus={autoFocus}
      value={search.value}
      onChange={search.onChange}
    />
  );
}
