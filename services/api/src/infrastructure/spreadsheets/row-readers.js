import path from 'node:path';
import { PayloadTooLargeError } from '../common/errors.js';
import { createCsvReaders } from './csv-reader.js';
import { InvalidFileError } from './limits.js';
import { createXlsxReaders } from './xlsx-reader.js';

/**
 * @typedef {object} Row
 * @property {number} lineNumber
 * @property {string[]} cells
 * @property {number} [lastLineNumber] Exceeds `lineNumber` if a CSV cell has a line break.
 * @property {boolean} [isDelimited] Whether a surplus cell can come from an unquoted delimiter.
 * @property {number[]} [decimalIndexes] The cells that hold a number with a decimal point.
 * @property {string} [errorMessage] Why the row could not be split into cells.
 *
 * @typedef {() => AsyncIterable<Row>} RowReader
 */

const MAX_XLSX_MEGABYTES = 20;
const XLSX_EXTENSIONS = ['.xlsx', '.xlsm'];
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers', '.zip'];

/** Returns one `RowReader` for each table that `upload` can hold. */
export async function createRowReaders(upload, encoding) {
  const extension = path.extname(upload.originalname).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new InvalidFileError(`Save the ${extension} file as XLSX or CSV`);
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
