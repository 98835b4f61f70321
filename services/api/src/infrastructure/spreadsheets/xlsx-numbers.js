import { format, getFormatInfo, isValidFormat, tokenize } from 'numfmt';

const SIGNIFICANT_DIGIT_COUNT = 15;
const DAYS_FROM_1900_TO_1904 = 1462;
const ISO_FORMAT_CODES = { date: 'yyyy-mm-dd', datetime: 'yyyy-mm-dd hh:mm' };
// Separators depend on the reader's language, so a number gets a decimal point and no grouping.
const OMITTED_TOKEN_TYPES = ['LOCALE', 'GROUP'];
const PLAIN_FORMAT_PATTERN = /^(general|@|)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /\dE[+-]?\d/;
const AMBIGUOUS_DECIMAL_PATTERN = /(?<![\d.])[1-9]\d{0,2}\.\d{3}(?![\d.])/;

function formatAllDigits(number) {
  return String(Number(number.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

function createFormatter(formatCode, uses1904Dates) {
  if (PLAIN_FORMAT_PATTERN.test(formatCode)) {
    return formatAllDigits;
  }
  const isoFormatCode = ISO_FORMAT_CODES[getFormatInfo(formatCode).type];
  if (isoFormatCode) {
    const dayOffset = uses1904Dates ? DAYS_FROM_1900_TO_1904 : 0;
    return (number) => format(isoFormatCode, number + dayOffset);
  }
  return (number) => {
    const text = format(formatCode, number);
    return SCIENTIFIC_NOTATION_PATTERN.test(text) ? formatAllDigits(number) : text;
  };
}

/**
 * Returns `{formatNumber, hasDecimalPoint}`. A number is formatted as it is displayed, but with
 * all of its digits instead of scientific notation, and a date as `YYYY-MM-DD`.
 */
export function createNumberFormat(formatCode, uses1904Dates) {
  const tokens = tokenize(formatCode && isValidFormat(formatCode) ? formatCode : 'General').filter(
    ({ type }) => !OMITTED_TOKEN_TYPES.includes(type),
  );
  const formatDisplayedNumber = createFormatter(
    tokens.map(({ raw }) => raw).join(''),
    uses1904Dates,
  );
  return {
    // A spreadsheet has already lost the last digits of such a number, which the notation reports.
    formatNumber: (number) =>
      Math.abs(number) >= 10 ** SIGNIFICANT_DIGIT_COUNT
        ? number.toExponential().toUpperCase()
        : formatDisplayedNumber(number),
    hasDecimalPoint: tokens.some(({ type }) => ['POINT', 'GENERAL', 'TEXT'].includes(type)),
  };
}

/** A German reader takes `1.250` and `1.125` for thousands. Returns `1.25` and `1.1250`. */
export function disambiguateDecimal(text) {
  return text.replace(AMBIGUOUS_DECIMAL_PATTERN, (decimal) =>
    decimal.endsWith('0') ? String(Number(decimal)) : `${decimal}0`,
  );
}
