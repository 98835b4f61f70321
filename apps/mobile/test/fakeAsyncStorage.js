import asyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

// Android's limits: the size of the SQLite database, and that of the cursor window for one row.
const MAX_DATABASE_BYTES = 6 * 1024 * 1024;
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

const writeEntries = asyncStorage.multiSet.getMockImplementation();
const readEntries = asyncStorage.multiGet.getMockImplementation();

asyncStorage.multiSet.mockImplementation(async (entries, callback) => {
  const nextEntries = new Map([
    ...(await readEntries(await asyncStorage.getAllKeys())),
    ...entries,
  ]);
  if (Buffer.byteLength([...nextEntries].flat().join('')) > MAX_DATABASE_BYTES) {
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  }
  return writeEntries(entries, callback);
});

// As on Android, an oversized value is written, and fails only when it is read.
asyncStorage.multiGet.mockImplementation(async (keys, callback) => {
  const entries = await readEntries(keys, callback);
  if (entries.some(([, value]) => Buffer.byteLength(value ?? '') > MAX_VALUE_BYTES)) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return entries;
});

/** The library's mock with Android's limits. */
export const fakeAsyncStorage = asyncStorage;
