import { addDays, formatISO, getYear, parse } from 'date-fns';
import { parseText } from './cells.js';
import { RowError } from './row-errors.js';

const DATE_FORMATS = [
  ...['yyyy-M-d', 'yyyy/M/d', 'yyyy.M.d', 'yyyyMMdd', 'd.M.yyyy', 'd.M.yy'],
  ...['d/M/yyyy', 'M/d/yyyy', 'd/M/yy', 'M/d/yy', 'd-M-yyyy', 'M-d-yyyy'],
  ...['d MMMM yyyy', 'MMMM d, yyyy', 'd-MMM-yyyy', 'd-MMM-yy'],
];
const MAX_TEXT_LENGTH = 40;
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d{2}.*$/;
const SPREADSHEET_DAY_NUMBER_PATTERN = /^\d{5}([.,]\d+)?$/;
// December 31 of the year 2999 or 9999 in any of DATE_FORMATS, or the latter's day number.
const OPEN_END_PATTERN =
  /^([29]999\W?12\W?31|(31\W(12|Dec\w*)|(12|Dec\w*)\W31,?)\W[29]999|2958465)(?!\d)/;
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);
const MAX_CACHE_SIZE = 20_000;

// Trying every format is slow, and a million serials share a few thousand dates.
const readingsByText = new Map();

/** Returns each ISO date that `text` can mean. */
function listReadings(text) {
  const dates = SPREADSHEET_DAY_NUMBER_PATTERN.test(text)
    ? [addDays(SPREADSHEET_EPOCH, parseInt(text, 10))]
    : DATE_FORMATS.map((format) => parse(text, format, new Date()));
  const plausibleDates = dates.filter(
    (date) => getYear(date) >= MIN_YEAR && getYear(date) <= MAX_YEAR,
  );
  return [...new Set(plausibleDates.map((date) => formatISO(date, { representation: 'date' })))];
}

function listCachedReadings(text) {
  if (!readingsByText.has(text)) {
    if (readingsByText.size === MAX_CACHE_SIZE) {
      readingsByText.clear();
    }
    readingsByText.set(text, listReadings(text));
  }
  return readingsByText.get(text);
}

/** Returns the date as `YYYY-MM-DD`, without a time that follows it, or null for an empty cell. */
export function parseDate(record, column) {
  const text = parseText(record, column, MAX_TEXT_LENGTH);
  if (!text) {
    return null;
  }
  const readings = listCachedReadings(text.replace(TIME_SUFFIX_PATTERN, ''));
  if (readings.length === 0) {
    throw new RowError(column, `${text} is not a date such as 2026-12-31 or 31.12.2026`);
  }
  if (readings.length > 1) {
    throw new RowError(column, `${text} is ambiguous. Write ${readings.join(' or ')}`);
  }
  return readings[0];
}

/** As `parseDate`, and null for `9999-12-31`, which exports write for a period without an end. */
export function parseEndDate(record, column) {
  return OPEN_END_PATTERN.test(record[column] ?? '') ? null : parseDate(record, column);
}
