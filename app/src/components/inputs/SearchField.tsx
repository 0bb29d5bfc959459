import { useState, type ReactElement } from 'react';
import { useLocalization } from '@hooks/useLocalization';
import type { SearchState } from '@hooks/useSearch';
import { TextBox } from './TextField';

type SearchFieldProps = { search: SearchState; placeholder?: string; autoFocus?: boolean };

export function SearchField({ search, placeholder, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useLocalization();
  const label = t('common.search');
  // In a nested modal `search.value` arrives one commit late, which would move the caret.
  const [text, setText] = useState(search.value);

  function handleText(newText: string): void {
    setText(newText);
    search.onChange(newText);
  }

  return (
    <TextBox
      kind="search"
      icon="magnify"
      label={label}
      placeholder={placeholder ?? label}
      maxLength={120}
      autoFocus={autoFocus}
      value={text}
      onChange={handleText}
    />
  );
}
