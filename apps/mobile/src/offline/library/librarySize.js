import { listDocuments, listPlayableVideos } from '../../utils/productMedia';
import { findEntry } from './libraryStore';

export const MAX_LIBRARY_BYTES = 2e9;

export function sumSizeBytes(items) {
  return items.reduce((sum, item) => sum + item.sizeBytes, 0);
}

export function selectMedia(product, includesVideos) {
  return [...listDocuments(product), ...(includesVideos ? listPlayableVideos(product) : [])];
}

export function calculateProductSize(product, includesVideos) {
  const mediaBytes = sumSizeBytes(selectMedia(product, includesVideos));
  return JSON.stringify(product).length + product.imagesSizeBytes + mediaBytes;
}

/** Returns by how much saving `product` would exceed the cap, or 0. It replaces its earlier copy. */
export function calculateExcessBytes(savedEntries, product, includesVideos) {
  const replacedBytes = findEntry(savedEntries, product.materialNumber)?.sizeBytes ?? 0;
  const totalBytes =
    sumSizeBytes(savedEntries) - replacedBytes + calculateProductSize(product, includesVideos);
  return Math.max(totalBytes - MAX_LIBRARY_BYTES, 0);
}
