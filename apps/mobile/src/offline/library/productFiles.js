import { downloadFiles } from '../files/downloadFiles';
import { requireFreeSpace } from '../files/requireFreeSpace';
import { getSavedFilePath } from './libraryFiles';
import { calculateProductSize, selectMedia } from './librarySize';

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
  let presentBytes = 0;

  for (const { url, sizeBytes } of listProductFiles(product, includesVideos)) {
    const path = getSavedFilePath(url);
    const savedBytes = await fileSystem.getFileSize(path);
    if (savedBytes === null) {
      missingFiles.push({ url, sizeBytes, path });
    } else {
      presentBytes += savedBytes;
    }
  }
  if (missingFiles.length > 0) {
    await requireFreeSpace(fileSystem, totalBytes - presentBytes);
    await downloadFiles(fileSystem, missingFiles, {
      signal,
      onProgress: (bytesWritten) => onProgress((presentBytes + bytesWritten) / totalBytes),
    });
  }
}
