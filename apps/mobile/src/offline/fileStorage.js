import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTaskQueue } from '../utils/createTaskQueue';

const enqueueAccess = createTaskQueue();

function getPaths(key) {
  return { path: `stores/${key}.json`, temporaryPath: `stores/${key}.tmp` };
}

/** A zustand storage with a file per key. It takes over the key's value from AsyncStorage. */
export function createFileStorage(fileSystem) {
  async function readValue(key) {
    const { path, temporaryPath } = getPaths(key);
    // A move deletes its destination first, so a terminated app can leave only `temporaryPath`.
    return (
      (await fileSystem.readText(path)) ??
      (await AsyncStorage.getItem(key)) ??
      (await fileSystem.readText(temporaryPath))
    );
  }

  async function writeValue(key, value) {
    const { path, temporaryPath } = getPaths(key);
    await fileSystem.writeText(temporaryPath, value);
    await fileSystem.moveFile(temporaryPath, path);
    await AsyncStorage.removeItem(key);
  }

  return {
    getItem: (key) => enqueueAccess(() => readValue(key)),
    setItem: (key, value) => enqueueAccess(() => writeValue(key, value)),
  };
}
