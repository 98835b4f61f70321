// At three bytes per character, a name with its extension stays below the limit of 255 bytes.
const MAX_BASE_NAME_LENGTH = 80;

const MIME_TYPES_BY_EXTENSION = {
  '.gif': 'image/gif',
  '.jpeg': 'image/jpeg',
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.webp': 'image/webp',
  '.pdf': 'application/pdf',
  '.zip': 'application/zip',
};

/** Returns the last path segment of `url`, without the query of a signed URL. */
export function getFileName(url) {
  return url.split('?')[0].split('/').pop();
}

/** Includes the dot. */
export function getExtension(url) {
  return /\.\w+$/.exec(getFileName(url))?.[0].toLowerCase() ?? '';
}

export function getMimeType(url) {
  return MIME_TYPES_BY_EXTENSION[getExtension(url)] ?? 'application/octet-stream';
}

export function isImageUrl(url) {
  return getMimeType(url).startsWith('image/');
}

/** Returns `title` with the extension of `url`, as a name that every file system accepts. */
export function createReadableFileName(title, url) {
  const extension = getExtension(url);
  const baseName = title
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(/[/\u2013\u2014]/g, '-')
    .replace(/[^\p{L}\p{M}\p{N}.,_()+&-]+/gu, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');

  if (!baseName) {
    return getFileName(url);
  }
  return baseName.toLowerCase().endsWith(extension) ? baseName : `${baseName}${extension}`;
}
