import { GTIN_PATTERN } from './products.schemas.js';

function hasValidCheckDigit(digits) {
  const weightedDigits = [...digits]
    .reverse()
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
}

/** Returns `{ean}`, with a UPC-A or a zero-padded GTIN-14 as 13 digits, or `{errorMessage}`. */
export function normalizeEan(text) {
  const digits = text.replace(/[\s-]/g, '');
  if (!GTIN_PATTERN.test(digits)) {
    return { errorMessage: `EAN ${text} must have 8, 12, 13 or 14 digits` };
  }
  if (!hasValidCheckDigit(digits)) {
    return { errorMessage: `EAN ${text} has a wrong check digit` };
  }
  return { ean: digits.length === 8 ? digits : digits.padStart(14, '0').replace(/^0/, '') };
}
