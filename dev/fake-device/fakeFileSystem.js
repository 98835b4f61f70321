/**
 * `files` maps a path to its chunks, which are strings or byte arrays.
 * `openDownloadStream(url, signal)` resolves to an async iterable of chunks.
 */
export function createFakeFileSystem(
  store,
  { files = new Map(), openDownloadStream, readUri = async (uri) => uri, getUri, onFileChange },
) {
  async function writeFile(path, chunks) {
    files.set(path, chunks);
    await onFileChange?.(path);
  }

  async function deleteFile(path) {
    files.delete(path);
    await onFileChange?.(path);
  }

  function listPaths(directoryPath) {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async function downloadFile(url, path, { onProgress, signal } = {}) {
    if (store.getState().isAirplaneMode) {
      throw new Error('Download failed: airplane mode is on');
    }
    if (signal?.aborted) {
      throw new Error('Download aborted');
    }
    const stream = await openDownloadStream(url, signal);
    const chunks = [];
    let bytesWritten = 0;
    try {
      for await (const chunk of stream) {
        bytesWritten += chunk.length;
        if (bytesWritten > store.getState().freeBytes) {
          throw new Error('Download failed: ENOSPC (No space left on device)');
        }
        chunks.push(chunk);
        onProgress?.(bytesWritten);
      }
    } finally {
      // As on a phone, an interrupted download leaves a partial file.
      await writeFile(path, chunks);
    }
  }

  const fileSystem = {
    getUri: getUri ?? ((path) => `${store.getState().documentsUri}/${path}`),
    hasFile: (path) => files.has(path),
    getFreeBytes: async () => store.getState().freeBytes,
    getFileSize: async (path) =>
      files.get(path)?.reduce((size, chunk) => size + chunk.length, 0) ?? null,
    readText: async (path) => files.get(path)?.join('') ?? null,
    listEntryNames: async (path) => [
      ...new Set(listPaths(path).map((filePath) => filePath.slice(path.length + 1).split('/')[0])),
    ],
    writeText: (path, text) => writeFile(path, [text]),
    copyFromUri: async (uri, path) => writeFile(path, [await readUri(uri)]),
    async moveFile(sourcePath, path) {
      if (!files.has(sourcePath)) {
        throw new Error(`sourcePath ${sourcePath} does not exist`);
      }
      await writeFile(path, files.get(sourcePath));
      await deleteFile(sourcePath);
    },
    deleteFile,
    deleteDirectory: (path) => Promise.all(listPaths(path).map(deleteFile)),
    downloadFile,
  };
  return { fileSystem, files };
}
