import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { useSessionStore } from '../auth/sessionStore';

// One key for all accounts: `buster` is the user ID, so another account's cache is discarded.
const STORAGE_KEY = 'fitterly.queryCache';
// AsyncStorage on Android holds 6 MB in all.
const MAX_CACHE_LENGTH = 500_000;

/** Serializes the most recently updated queries that fit into `MAX_CACHE_LENGTH` characters. */
function serializeNewestQueries(persistedClient) {
  const newestQueries = [...persistedClient.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestQueries) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

export function createQueryCachePersister(userId) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can arrive after the user has signed out.
    setItem: async (key, value) => {
      if (useSessionStore.getState().user?.id === userId) {
        await AsyncStorage.setItem(key, value);
      }
    },
  };
  return createAsyncStoragePersister({
    storage,
    key: STORAGE_KEY,
    serialize: serializeNewestQueries,
  });
}

export function clearPersistedQueries() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
