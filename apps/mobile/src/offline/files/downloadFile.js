import { randomUUID } from 'expo-crypto';
import { resolveFileUrl } from '../../config/apiUrl';
import { FileError } from './FileError';

// Leaves room for the app's own queues and drafts.
const RESERVED_BYTES = 50e6;

export const STALL_TIMEOUT_MS = 30_000;
export const PARTIAL_DOWNLOADS_DIRECTORY = 'partial-downloads';

export async function requireFreeSpace(fileSystem, sizeBytes = 0) {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < sizeBytes + RESERVED_BYTES) {
    throw new FileError(
      'STORAGE_FULL',
      `freeBytes ${freeBytes} is too low for sizeBytes ${sizeBytes}`,
    );
  }
}

async function downloadWithStallTimeout(fileSystem, url, path, { signal, onProgress }) {
  if (signal.aborted) {
    throw new Error('signal was aborted before the download started');
  }
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  let stallTimer = setTimeout(abortDownload, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortDownload);

  try {
    await fileSystem.downloadFile(resolveFileUrl(url), path, {
      signal: controller.signal,
      onProgress(bytesWritten) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortDownload, STALL_TIMEOUT_MS);
        onProgress(bytesWritten);
      },
    });
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortDownload);
  }
}

/**
 * Creates the file at `path` only if it is complete, and otherwise rejects with a `FileError`.
 * `sizeBytes` is optional. `options` are `signal` and `onProgress(bytesWritten)`.
 */
export async function downloadFile(fileSystem, { url, sizeBytes }, path, options) {
  const partialPath = `${PARTIAL_DOWNLOADS_DIRECTORY}/${randomUUID()}`;
  try {
    await downloadWithStallTimeout(fileSystem, url, partialPath, options);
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
