import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { parseText } from '../../infrastructure/spreadsheets/cells.js';
import { normalizeEan } from './ean.js';
import { CATALOG_TEXT_LIMITS } from './products.schemas.js';
import { RowError } from '../../infrastructure/spreadsheets/row-errors.js';

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+E[+-]?|E\+)\d+$/i;
const SERIAL_KEY_PATTERN = /^[\w/+]+$/;
// Exports write ="0711" or '0711, so that a spreadsheet keeps the leading zeros.
const TEXT_MARKER_PATTERN = /^(?:="(.*)"|'(.*))$/;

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
