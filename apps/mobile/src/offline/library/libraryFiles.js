const PUBLIC_FILE_PREFIX = '/files/';

export const FILES_DIRECTORY = 'library/files';

/** The server never changes the file behind a URL, so saved products share one copy of each. */
export function getSavedFilePath(url) {
  return `${FILES_DIRECTORY}/${url.slice(PUBLIC_FILE_PREFIX.length)}`;
}

/** A file enters `FILES_DIRECTORY` only when its download is complete. */
export function isFileSaved(fileSystem, url) {
  return url.startsWith(PUBLIC_FILE_PREFIX) && fileSystem.hasFile(getSavedFilePath(url));
}
