import { RowError } from './row-errors.js';

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|NV|[A-Z/0]+[!?]|#+)$/;
// Normalizing a run of combining marks takes quadratic time. No column accepts a longer text.
const MAX_NORMALIZED_LENGTH = 2000;

/** Replaces each run of white space and control characters with one space. */
export function cleanCell(cell) {
  const text = cell.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return text.length > MAX_NORMALIZED_LENGTH ? text : text.normalize();
}

// Each parser takes a record and one of its columns, and returns null for an empty cell.

export function parseText(record, column, maxLength) {
  const text = record[column];
  if (text === undefined) {
    return null;
  }
  if (text.length > maxLength) {
    throw new RowError(column, `${column} exceeds the limit of ${maxLength} characters`);
  }
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    throw new RowError(column, `${text} is a spreadsheet's error value`);
  }
  return text;
}
