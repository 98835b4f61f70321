import { useInfiniteQuery } from '@tanstack/react-query';

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/**
 * Loads a `{items, nextCursor}` list through `fetchPage({cursor, signal})`.
 * `data` has the items of all loaded pages, and the other fields of the first.
 * @template {{fetchPage: (page: {cursor: string | null, signal: AbortSignal}) => unknown}} TOptions
 * @param {TOptions} options
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Awaited<ReturnType<TOptions['fetchPage']>>>}
 */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    ...queryOptions,
  });
}
