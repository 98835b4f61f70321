import { focusManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createQueryCachePersister } from '../offline/queryCachePersister';

// A Retry button replaces automatic retries, and an offline request fails instead of pausing.
const DEFAULT_OPTIONS = {
  queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
  mutations: { retry: false, networkMode: 'always' },
  hydrate: { queries: { gcTime: Infinity } },
};

/** Spread into the options of a query whose last result must open offline after a restart. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

function createPersistOptions(userId) {
  return {
    persister: createQueryCachePersister(userId),
    buster: userId,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
    },
  };
}

/** Holds one account's server data. Render it with `key={userId}`. */
export function QueryCacheProvider({ userId, children }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));
  const [persistOptions] = useState(() => createPersistOptions(userId));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
