import { focusManager, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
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

/** Stored data of a record that was deleted, or that the user may no longer read, is dropped. */
function dropUnavailableData(error, query) {
  if (error.isUnavailable) {
    query.setState({ data: undefined });
  }
}

function createQueryClient() {
  /** A write without a response can have taken effect, so the screens load what the server holds. */
  function refetchAfterUnknownOutcome(error) {
    if (error.isRetryable) {
      queryClient.invalidateQueries();
    }
  }

  const queryClient = new QueryClient({
    defaultOptions: DEFAULT_OPTIONS,
    queryCache: new QueryCache({ onError: dropUnavailableData }),
    mutationCache: new MutationCache({ onError: refetchAfterUnknownOutcome }),
  });
  return queryClient;
}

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
  const [queryClient] = useState(createQueryClient);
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
