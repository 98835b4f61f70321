import { format, isDateFormat, isValidFormat } from 'numfmt';

const SIGNIFICANT_DIGIT_COUNT = 15;
const DAYS_FROM_1900_TO_1904 = 1462;
// The general, text and scientific formats display a long number with fewer digits than it has.
const ABBREVIATING_FORMAT_PATTERN = /^(general|@)$|0E[+-]/i;
const CHARACTER_ESCAPE_PATTERN = /_x([0-9A-F]{4})_/g;

function findChild(element, name) {
  return element.children.find((child) => child.name === name);
}

/** Returns the text of an `si` or `is` element, which has one `t` or one per formatted run. */
export function getStringText(element) {
  return element.children
    .map((child) => (child.name === 'r' ? findChild(child, 't') : child))
    .map((child) => (child?.name === 't' ? child.text : ''))
    .join('')
    .replace(CHARACTER_ESCAPE_PATTERN, (match, code) => String.fromCharCode(parseInt(code, 16)));
}

/** Returns a function that formats a number as it is displayed, but dates as `YYYY-MM-DD`. */
export function createNumberFormatter(formatCode, uses1904Dates) {
  if (!isValidFormat(formatCode) || ABBREVIATING_FORMAT_PATTERN.test(formatCode)) {
    return (number) => String(Number(number.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  }
  if (isDateFormat(formatCode)) {
    const dayOffset = uses1904Dates ? DAYS_FROM_1900_TO_1904 : 0;
    return (number) => format('yyyy-mm-dd', number + dayOffset);
  }
  const ungroupedFormatCode = formatCode.replaceAll('#,##', '');
  return (number) => format(ungroupedFormatCode, number);
}

function getNumberText(number, formatNumber) {
  // A spreadsheet has already lost the last digits of such a number, which the notation reports.
  return Math.abs(number) >= 10 ** SIGNIFICANT_DIGIT_COUNT
    ? number.toExponential().toUpperCase()
    : formatNumber(number);
}

/** Returns the text of a `c` element. */
export function getCellText(cell, { sharedStrings, numberFormatters }) {
  const { t: type = 'n', s: styleIndex = 0 } = cell.attributes;
  const inlineString = findChild(cell, 'is');
  if (inlineString) {
    return getStringText(inlineString);
  }
  const value = findChild(cell, 'v')?.text;
  if (!value) {
    // A formula that was never calculated has no value.
    return type === 'n' && findChild(cell, 'f') ? '#N/A' : '';
  }
  switch (type) {
    case 's':
      return sharedStrings[value] ?? '#REF!';
    case 'b':
      return value === '1' ? 'TRUE' : 'FALSE';
    case 'n':
      return getNumberText(Number(value), numberFormatters[styleIndex] ?? String);
    default:
      return value;
  }
}
