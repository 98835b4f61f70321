// A saved picture also serves as its own thumbnail.
const PUBLIC_URL_PREFIX_PATTERN = /^\/(files|thumbnails)\//;

export const FILES_DIRECTORY = 'library/files';

/** The server never changes the file behind a URL, so saved products share one copy of each. */
export function getSavedFilePath(url) {
  return `${FILES_DIRECTORY}/${url.replace(PUBLIC_URL_PREFIX_PATTERN, '')}`;
}

/** A file enters `FILES_DIRECTORY` only when its download is complete. */
export function isFileSaved(fileSystem, url) {
  return PUBLIC_URL_PREFIX_PATTERN.test(url) && fileSystem.hasFile(getSavedFilePath(url));
}
