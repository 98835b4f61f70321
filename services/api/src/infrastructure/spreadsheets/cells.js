import { RowError } from './row-errors.js';

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|NV|[A-Z/0]+[!?]|#+)$/;
// Normalizing a run of combining marks takes quadratic time. No column accepts a longer text.
const MAX_NORMALIZED_LENGTH = 2000;
// Exports write ="0711" or '0711, so that a spreadsheet reads neither a number nor a formula.
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;
const TEXT_PREFIX_PATTERN = /^'(?=[=+@-]|\d[^\s']*$)/;

/** Replaces each run of white space, control characters and lone surrogates with one space. */
export function cleanCell(cell) {
  const text = cell.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
  return text.length > MAX_NORMALIZED_LENGTH ? text : text.normalize();
}

/** Returns the text that a spreadsheet shows for a file's cell. */
export function decodeCell(cell) {
  const text = cleanCell(cell);
  const formulaText = TEXT_FORMULA_PATTERN.exec(text)?.[1];
  return formulaText?.replaceAll('""', '"').trim() ?? text.replace(TEXT_PREFIX_PATTERN, '');
}

export function isErrorValue(text) {
  return SPREADSHEET_ERROR_PATTERN.test(text);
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
  if (isErrorValue(text)) {
    throw new RowError(column, `${text} is a spreadsheet's error value`);
  }
  return text;
}
