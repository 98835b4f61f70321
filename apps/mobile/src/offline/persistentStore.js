import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createFileStorage } from './fileStorage';

const persistentStores = [];

/**
 * Creates a zustand store that is kept in AsyncStorage and restored before the first screen.
 * A change to the shape of its state needs a higher `version` and a `migrate` function.
 * `isInFile` keeps an unbounded state in a file, because AsyncStorage holds only 6 MB on Android.
 */
export function createPersistentStore(
  name,
  initialState,
  { version = 1, migrate, isInFile = false } = {},
) {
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
  persistentStores.push({ store, isInFile });
  return store;
}

export function restorePersistentStores(fileSystem) {
  const fileStorage = createJSONStorage(() => createFileStorage(fileSystem));

  return Promise.all(
    persistentStores.map(({ store, isInFile }) => {
      if (isInFile) {
        store.persist.setOptions({ storage: fileStorage });
      }
      return store.persist.rehydrate();
    }),
  );
}
