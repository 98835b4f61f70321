import path from 'node:path';
import { BadRequestError, PayloadTooLargeError } from '../common/errors.js';
import { createCsvReaders } from './csv-reader.js';
import { createXlsxReaders } from './xlsx-reader.js';

const MAX_XLSX_MEGABYTES = 20;
const XLSX_EXTENSIONS = ['.xlsx', '.xlsm'];
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers', '.zip'];

/** Returns one `RowReader` for each table that `upload` can hold. */
export async function createRowReaders(upload, encoding) {
  const extension = path.extname(upload.originalname).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new BadRequestError('INVALID_FILE', `Save the ${extension} file as XLSX or CSV`);
  }
  if (!XLSX_EXTENSIONS.includes(extension)) {
    return createCsvReaders(upload.path, encoding);
  }
  if (upload.size > MAX_XLSX_MEGABYTES * 1024 * 1024) {
    throw new PayloadTooLargeError(
      `file exceeds the limit of ${MAX_XLSX_MEGABYTES} MB for XLSX. Save it as CSV`,
    );
  }
  return createXlsxReaders(upload.path);
}
