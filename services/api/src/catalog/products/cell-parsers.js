import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { cleanCell, parseText } from '../../infrastructure/spreadsheets/cells.js';
import { removeMarkup } from '../../infrastructure/spreadsheets/markup.js';
import { RowError } from '../../infrastructure/spreadsheets/row-errors.js';
import { normalizeEan } from './ean.js';
import { CATALOG_TEXT_LIMITS } from './products.schemas.js';

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+E[+-]?|E\+)\d+$/i;
// 410.000 and 0856.500.0 are grouped digits, and do not match.
const DECIMAL_PLACES_PATTERN = /^(\d+[.,]00?|[1-9]\d{3,}[.,]0+|[\d.]+,00?|[\d,]+\.00?)$/;
const THOUSANDS_COMMAS_PATTERN = /^\d{1,3}(,\d{3})+$/;
const MISSING_VALUE_PATTERN = /^(null|nan|n\/a|\\N)$/i;
const SERIAL_KEY_PATTERN = /^[\w/+]+$/;
const TEXT_FORMAT_HINT = 'Format the column as text and export again';
// Limits the work of removing markup.
const MAX_MARKUP_LENGTH = 2000;

function parseNumberText(record, column) {
  const text = parseText(record, column, CATALOG_TEXT_LIMITS.identifier)?.replace(/^'/, '');
  if (text && SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new RowError(
      column,
      `${text} is in scientific notation, which a spreadsheet uses for long numbers. ${TEXT_FORMAT_HINT}`,
    );
  }
  return text || null;
}

/** Returns a serial, material number or part number as `{text, key}`, padded to `minLength`. */
export function parseIdentifier(record, column, minLength = 0) {
  if (!record[column]) {
    return null;
  }
  const text = parseNumberText(record, column) ?? '';
  const key = normalizeIdentifier(text);
  if (!key) {
    throw new RowError(column, `${column} ${record[column]} has no letter or digit`);
  }
  if (DECIMAL_PLACES_PATTERN.test(text)) {
    throw new RowError(
      column,
      `${text} has decimal places, which a spreadsheet adds to numbers. ${TEXT_FORMAT_HINT}`,
    );
  }
  if (THOUSANDS_COMMAS_PATTERN.test(text)) {
    throw new RowError(column, `${text} has thousands separators. ${TEXT_FORMAT_HINT}`);
  }
  if (MISSING_VALUE_PATTERN.test(text)) {
    throw new RowError(column, `${text} is an export's placeholder for a missing value`);
  }
  const zeros = '0'.repeat(Math.max(minLength - key.length, 0));
  return { text: zeros + text, key: zeros + key };
}

/** As `parseText`, without HTML markup. */
export function parsePlainText(record, column, maxLength) {
  const text = record[column];
  if (!text || text.length > MAX_MARKUP_LENGTH || !/[<&]/.test(text)) {
    return parseText(record, column, maxLength);
  }
  return parseText({ [column]: cleanCell(removeMarkup(text)) }, column, maxLength) || null;
}

export function parseName(record) {
  const name = parsePlainText(record, 'name', CATALOG_TEXT_LIMITS.name);
  if (!name) {
    throw new RowError('name', 'name is required');
  }
  return name;
}

export function requireCells(record, columns) {
  const emptyColumn = columns.find((column) => !record[column]);
  if (emptyColumn) {
    throw new RowError(emptyColumn, `${emptyColumn} is required`);
  }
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
