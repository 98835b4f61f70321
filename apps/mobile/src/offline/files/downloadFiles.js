import { randomUUID } from 'expo-crypto';
import { resolveFileUrl } from '../../config/apiUrl';
import { FileError } from './FileError';
import { requireFreeSpace } from './requireFreeSpace';
import { runWithStallTimeout } from './runWithStallTimeout';

export const PARTIAL_DOWNLOADS_DIRECTORY = 'partial-downloads';

async function downloadCompleteFile(fileSystem, { url, sizeBytes, path }, options) {
  const partialPath = `${PARTIAL_DOWNLOADS_DIRECTORY}/${randomUUID()}`;
  try {
    await fileSystem.downloadFile(resolveFileUrl(url), partialPath, options);
    const receivedBytes = await fileSystem.getFileSize(partialPath);
    if (sizeBytes !== undefined && receivedBytes !== sizeBytes) {
      throw new Error(`receivedBytes ${receivedBytes} differs from sizeBytes ${sizeBytes}`);
    }
    await fileSystem.moveFile(partialPath, path);
  } catch (cause) {
    await fileSystem.deleteFile(partialPath);
    // A native error reveals a full disk only in its localized message.
    await requireFreeSpace(fileSystem, sizeBytes);
    throw new FileError('DOWNLOAD_FAILED', `Download to path ${path} failed`, { cause });
  }
}

/**
 * Downloads each `{url, path, sizeBytes?}`, and creates `path` only for a complete file. Rejects
 * with the first `FileError` once all have settled. `onProgress` receives the sum of bytes written.
 * All start at once: the system limits the connections, and a suspended app cannot start the next.
 */
export async function downloadFiles(fileSystem, files, { signal, onProgress }) {
  let totalBytesWritten = 0;

  const results = await runWithStallTimeout(signal, (taskSignal, reportProgress) => {
    const downloads = files.map((file) => {
      let countedBytes = 0;
      return downloadCompleteFile(fileSystem, file, {
        signal: taskSignal,
        onProgress(bytesWritten) {
          totalBytesWritten += bytesWritten - countedBytes;
          countedBytes = bytesWritten;
          reportProgress();
          onProgress(totalBytesWritten);
        },
      });
    });
    return Promise.allSettled(downloads);
  });

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
