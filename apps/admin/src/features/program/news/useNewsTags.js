import { useApiQuery } from '../../../hooks/useApi';

/** Returns the tags in use, most frequent first. */
export function useNewsTags() {
  return useApiQuery('/news/tags').data?.items ?? [];
}
