import { useEffect, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 200;

export type SearchState = {
  value: string;
  onChange(value: string): void;
  /** `value`, trimmed and debounced, for the query. */
  term: string;
};

export function useSearch(): SearchState {
  const [value, onChange] = useState('');
  const [term, setTerm] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setTerm(value.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return { value, onChange, term };
}
