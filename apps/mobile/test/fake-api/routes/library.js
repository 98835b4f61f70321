import { randomUUID } from 'node:crypto';
import { addRecord, getCollection } from '../collections';
import { FakeApiError } from '../FakeApiError';

/** Returns the URL of a new public file. */
export function addFile(extension, sizeBytes = 4000) {
  const fileName = `${randomUUID()}${extension}`;
  addRecord('files', { fileName, sizeBytes });
  return `/files/${fileName}`;
}

export function getThumbnailUrl(imageUrl) {
  return imageUrl?.replace('/files/', '/thumbnails/') ?? null;
}

/** Returns the signed URL of a new private file. */
export function addPrivateFile(extension) {
  return `${addFile(extension).replace('/files/', '/private-files/')}?expires=1&signature=a1`;
}

export function createMediaAsset(kind, title, extension, sizeBytes = 4000) {
  return { id: randomUUID(), kind, title, url: addFile(extension, sizeBytes), sizeBytes };
}

function getFileContent({ params }) {
  const file = getCollection('files').find(({ fileName }) => fileName === params.fileName);
  if (!file) {
    throw new FakeApiError(404, { code: 'NOT_FOUND' });
  }
  return Buffer.alloc(file.sizeBytes);
}

export const handlers = {
  'GET /files/{fileName}': getFileContent,
  'GET /thumbnails/{fileName}': getFileContent,
  'GET /private-files/{fileName}': getFileContent,
};
