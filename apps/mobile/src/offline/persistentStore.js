import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const persistentStores = [];

/**
 * Creates a zustand store that is kept in AsyncStorage and restored before the first screen.
 * A change to the shape of its state needs a higher `version` and a `migrate` function.
 */
export function createPersistentStore(name, initialState, { version = 1, migrate } = {}) {
  const store = create(
    persist(() => initialState, {
      name: `fitterly.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      version,
      migrate,
      merge: (storedState) => ({ ...initialState, ...storedState }),
      skipHydration: true,
    }),
  );
  persistentStores.push(store);
  return store;
}

export function restorePersistentStores() {
  return Promise.all(persistentStores.map((store) => store.persist.rehydrate()));
}
