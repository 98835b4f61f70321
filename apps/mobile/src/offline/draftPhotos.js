import { randomUUID } from 'expo-crypto';

const MAX_EDGE_PIXELS = 2048;

export function getDraftPhotoDirectory(userId) {
  return `draft-photos/${userId}`;
}

/** Limits the longer edge. The other one follows from the aspect ratio. */
export function getTargetSize({ width, height }) {
  return width >= height
    ? { width: Math.min(width, MAX_EDGE_PIXELS) }
    : { height: Math.min(height, MAX_EDGE_PIXELS) };
}

/**
 * Stores a picked photo as a small JPEG, and returns its path. The picker's own file is in the
 * cache directory, which the system can empty before the draft is sent.
 */
export async function storeDraftPhoto({ imagePicker, fileSystem }, userId, uri) {
  const path = `${getDraftPhotoDirectory(userId)}/${randomUUID()}.jpg`;
  await fileSystem.copyFromUri(await imagePicker.convertToJpeg(uri, getTargetSize), path);
  return path;
}
