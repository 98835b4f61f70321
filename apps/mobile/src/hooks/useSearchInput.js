import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

/** `query` is the trimmed `text` once typing pauses, and is empty as soon as the field is. */
export function useSearchInput() {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim().normalize(), text ? DEBOUNCE_DELAY_MS : 0);

  return { text, setText, query };
}
