import { toFormData } from 'axios';
import { httpClient } from './httpClient';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A browser reports the upload of a file that changed after its selection as a network error. */
async function checkFileIsReadable(file) {
  try {
    await file.slice(0, 1).arrayBuffer();
  } catch (cause) {
    throw new Error('The file was changed or moved after you chose it. Choose it again.', {
      cause,
    });
  }
}

/** Posts `file` and `fields` as a multipart form. `onProgress` receives the percentage sent. */
export async function uploadFile(path, file, { fields, maxMegabytes, onProgress, ...config }) {
  if (file.size > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new Error(`The file is larger than the limit of ${maxMegabytes} MB.`);
  }
  await checkFileIsReadable(file);
  return httpClient.postForm(path, toFormData({ ...fields, file }, new FormData()), {
    ...config,
    onUploadProgress: ({ progress }) => onProgress(Math.floor(progress * 100)),
  });
}
