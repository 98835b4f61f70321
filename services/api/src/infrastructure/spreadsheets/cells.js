import { normalizeIdentifier } from '../common/identifiers.js';
import { normalizeEan } from '../../catalog/products/ean.js';
import { CATALOG_TEXT_LIMITS } from '../../catalog/products/products.schemas.js';
import { RowError } from './row-errors.js';

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+E[+-]?|E\+)\d+$/i;
const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|NV|[A-Z/0]+[!?]|#+)$/;
const SERIAL_KEY_PATTERN = /^[\w/+]+$/;
// Exports write ="0711" or '0711, so that a spreadsheet keeps the leading zeros.
const TEXT_MARKER_PATTERN = /^(?:="(.*)"|'(.*))$/;
// Normalizing a run of combining marks takes quadratic time. No column accepts a longer text.
const MAX_NORMALIZED_LENGTH = Math.max(...Object.values(CATALOG_TEXT_LIMITS));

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

function parseNumberText(record, column) {
  const text = parseText(record, column, CATALOG_TEXT_LIMITS.identifier)?.replace(
    TEXT_MARKER_PATTERN,
    '$1$2',
  );
  if (text && SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new RowError(
      column,
      `${text} is in scientific notation, which a spreadsheet uses for long numbers. Format the column as text and export again`,
    );
  }
  return text || null;
}

/** Returns a serial, material number or part number as `{text, key}`. */
export function parseIdentifier(record, column) {
  const text = parseNumberText(record, column);
  if (record[column] === undefined) {
    return null;
  }
  const key = normalizeIdentifier(text ?? '');
  if (!key) {
    throw new RowError(column, `${column} ${record[column]} has no letter or digit`);
  }
  return { text, key };
}

/** Returns the serial's key. */
export function parseSerial(record, column) {
  const { text, key } = parseIdentifier(record, column);
  if (!SERIAL_KEY_PATTERN.test(key)) {
    throw new RowError(column, `Serial ${text} has characters other than A-Z, 0-9 and . - / _ +`);
  }
  return key;
}

export function parseEan(record, column) {
  const text = parseNumberText(record, column);
  if (!text) {
    return null;
  }
  // A number format can add decimal places.
  const { ean, errorMessage } = normalizeEan(text.replace(/[.,]0{1,2}$/, ''));
  if (errorMessage) {
    throw new RowError(column, errorMessage);
  }
  return ean;
}
