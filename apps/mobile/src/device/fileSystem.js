import { Directory, File, Paths } from 'expo-file-system';

function getFile(path) {
  return new File(Paths.document, path);
}

function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteEntry(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/**
 * Continues while iOS suspends the app. A failed download can leave a partial file.
 * `onProgress` receives the bytes written.
 */
function downloadFile(url, path, { onProgress, signal } = {}) {
  return new Promise((resolve, reject) => {
    const task = File.createDownloadTask(url, prepareFile(path), {
      sessionType: 'background',
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    });
    // On Android, a task that is cancelled between two reads never settles its promise.
    signal?.addEventListener('abort', () => reject(new Error(`Download of url ${url} aborted`)));
    task.downloadAsync().then(() => resolve(), reject);
  });
}

/** Paths are relative to the documents directory, whose absolute URI changes with iOS updates. */
export const fileSystem = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  getFreeBytes: async () => Paths.availableDiskSpace,

  /** Resolves to null if the file does not exist. */
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  /** Resolves to null if the file does not exist. */
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  async listEntryNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  // Writes bytes, because the conversion to a native string can drop a byte order mark.
  writeText: async (path, text) => prepareFile(path).write(new TextEncoder().encode(text)),
  copyFromUri: async (uri, path) => new File(uri).copy(prepareFile(path), { overwrite: true }),
  moveFile: async (sourcePath, path) =>
    getFile(sourcePath).move(prepareFile(path), { overwrite: true }),
  deleteFile: async (path) => deleteEntry(getFile(path)),
  deleteDirectory: async (path) => deleteEntry(new Directory(Paths.document, path)),
  downloadFile,
};
