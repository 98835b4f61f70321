/**
 * Returns the expo-image source of `uri`. A private file's signature changes with each response and
 * expires, so it is left out of the cache key: a photo that was shown once also opens offline.
 */
export function getImageSource(uri) {
  const [unsignedUri, query] = uri.split('?');
  return query?.includes('signature=') ? { uri, cacheKey: unsignedUri } : { uri };
}
