import { downloadFile, requireFreeSpace } from '../files/downloadFile';
import { getSavedFilePath } from './libraryFiles';
import { calculateProductSize, selectMedia } from './librarySize';

const PARALLEL_DOWNLOAD_COUNT = 4;

/** Returns `{url, sizeBytes}` per file. The API gives no size for a single image. */
export function listProductFiles(product, includesVideos) {
  const partImageUrls = product.spareParts.map((part) => part.imageUrl).filter(Boolean);
  const imageUrls = [...new Set([...product.imageUrls, ...partImageUrls])];
  return [...imageUrls.map((url) => ({ url })), ...selectMedia(product, includesVideos)];
}

/** Downloads the files that are not on the phone yet. `onProgress` receives a fraction. */
export async function downloadProductFiles(
  fileSystem,
  product,
  { includesVideos, signal, onProgress },
) {
  const totalBytes = calculateProductSize(product, includesVideos);
  const missingFiles = [];
  const errors = [];
  let completedBytes = 0;

  for (const file of listProductFiles(product, includesVideos)) {
    const savedBytes = await fileSystem.getFileSize(getSavedFilePath(file.url));
    if (savedBytes === null) {
      missingFiles.push(file);
    } else {
      completedBytes += savedBytes;
    }
  }
  if (missingFiles.length > 0) {
    await requireFreeSpace(fileSystem, totalBytes - completedBytes);
  }

  function downloadMissingFile(file) {
    let countedBytes = 0;
    return downloadFile(fileSystem, file, getSavedFilePath(file.url), {
      signal,
      onProgress(bytesWritten) {
        completedBytes += bytesWritten - countedBytes;
        countedBytes = bytesWritten;
        onProgress(completedBytes / totalBytes);
      },
    });
  }

  // Errors are collected, so that no download is still writing when this function rejects.
  async function runWorker() {
    while (missingFiles.length > 0 && errors.length === 0) {
      await downloadMissingFile(missingFiles.shift()).catch((error) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_DOWNLOAD_COUNT }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}
