import { FileUpload } from '../../infrastructure/files/file-upload.js';

const MAX_CSV_MEGABYTES = 200;

export function ImportUpload() {
  return FileUpload({ fieldName: 'file', maxMegabytes: MAX_CSV_MEGABYTES });
}
