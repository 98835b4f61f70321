import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebouncedEvent, useGetList } from 'react-admin';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;
const FIRST_PAGE = { page: 1, perPage: 50 };

/** Searches `resource` on the server for the options of an autocomplete. */
export function useSuggestions(resource, sort, { enabled } = {}) {
  const [searchText, setSearchText] = useState('');
  const { data = [], isFetching } = useGetList(
    resource,
    { pagination: FIRST_PAGE, sort, filter: { q: searchText.slice(0, MAX_SEARCH_LENGTH) } },
    { enabled, placeholderData: keepPreviousData },
  );
  return {
    suggestions: data,
    isLoading: isFetching,
    searchText,
    setSearchText: useDebouncedEvent(setSearchText, DEBOUNCE_MS),
  };
}
