import { createReadableFileName, getFileName } from '../../utils/fileNames';
import { getSavedFilePath, isFileSaved } from '../library/libraryFiles';
import { downloadFiles } from './downloadFiles';
import { requireFreeSpace } from './requireFreeSpace';

const EXPORTS_DIRECTORY = 'exports';
const REMOTE_URL_PATTERN = /^(\/|https?:)/;

/**
 * Copies or downloads a file to a name made from `title`, for another app to receive.
 * `url` is an API path or a local URI. Resolves to the URI of the copy.
 */
export async function exportFile(fileSystem, { url, title, sizeBytes }, downloadOptions) {
  const path = `${EXPORTS_DIRECTORY}/${getFileName(url)}/${createReadableFileName(title, url)}`;
  const sourceUri = isFileSaved(fileSystem, url) ? fileSystem.getUri(getSavedFilePath(url)) : url;

  if (REMOTE_URL_PATTERN.test(sourceUri)) {
    await downloadFiles(fileSystem, [{ url, sizeBytes, path }], downloadOptions);
  } else {
    await fileSystem.copyFromUri(sourceUri, path).catch(async (error) => {
      await requireFreeSpace(fileSystem, sizeBytes);
      throw error;
    });
  }
  return fileSystem.getUri(path);
}

/** Writes `text` for another app to receive, and resolves to the file's URI. */
export async function exportText(fileSystem, relativePath, text) {
  const path = `${EXPORTS_DIRECTORY}/${relativePath}`;
  await fileSystem.writeText(path, text);
  return fileSystem.getUri(path);
}

/** Not for use right after sharing: the receiving app may read its file much later. */
export function deleteExportedFiles(fileSystem) {
  return fileSystem.deleteDirectory(EXPORTS_DIRECTORY);
}
