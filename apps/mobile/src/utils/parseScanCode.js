import { parseBarcode } from 'gs1-barcode-parser-mod';

const GTIN_IDENTIFIER = '01';
const SERIAL_IDENTIFIER = '21';
const GROUP_SEPARATOR = '\x1d';
const SYMBOLOGY_PREFIX_PATTERN = /^\][A-Za-z]\d/;
const PRINTED_ELEMENT_PATTERN = /^\(\s*\d{2,4}\s*\)/;
const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
// Most 8-digit codes are material numbers, which have no check digit.
const LONG_GTIN_PATTERN = /^\d{12,14}$/;
// The server's limit. A QR code can hold 7,000 characters.
const MAX_CODE_LENGTH = 1000;

/** Removes what a scanner adds before the data, and the spaces of a printed element string. */
function cleanCode(text) {
  const data = text.trim().replace(SYMBOLOGY_PREFIX_PATTERN, '');
  const code = (data.startsWith(GROUP_SEPARATOR) ? data.slice(1) : data).trim();
  return PRINTED_ELEMENT_PATTERN.test(code) ? code.replace(/\s/g, '') : code;
}

/** Returns `text` as 14 digits if it is a GTIN with a valid check digit, and null otherwise. */
function parseGtin(text) {
  if (!GTIN_PATTERN.test(text)) {
    return null;
  }
  const gtin = text.padStart(14, '0');
  const weightedSum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0 ? gtin : null;
}

function parseDigitalLink(code) {
  const url = new URL(code);
  const elements = new Map(url.searchParams);
  // Identifier and value pairs end the path, after a prefix of any length.
  const segments = url.pathname.split('/').filter(Boolean);
  for (let index = segments.length - 2; index >= 0; index -= 2) {
    elements.set(segments[index], decodeURIComponent(segments[index + 1]));
    if (segments[index] === GTIN_IDENTIFIER) {
      break;
    }
  }
  return elements;
}

function parseElementString(code) {
  return new Map(parseBarcode(code).parsedCodeItems.map(({ ai, data }) => [ai, data]));
}

/** Returns the values by GS1 application identifier; none if `code` is not a GS1 code. */
function parseElements(code) {
  if (GTIN_PATTERN.test(code)) {
    return new Map([[GTIN_IDENTIFIER, code]]);
  }
  try {
    return /^https?:\/\//i.test(code) ? parseDigitalLink(code) : parseElementString(code);
  } catch {
    return new Map();
  }
}

/**
 * Extracts the GTIN and serial of a bare GTIN, a GS1 element string or a GS1 Digital Link.
 * GS1 defines a serial only together with a GTIN, so a plain text that starts with 21 has none.
 * `code` is `text` as it is sent to the server.
 * @returns {{code: string, gtin: string | null, serial: string | null, hasInvalidCheckDigit: boolean}}
 */
export function parseScanCode(text) {
  const code = cleanCode(text).slice(0, MAX_CODE_LENGTH);
  const elements = parseElements(code);
  const gtinText = elements.get(GTIN_IDENTIFIER);
  const gtin = parseGtin(gtinText);
  return {
    code,
    gtin,
    serial: (gtin && elements.get(SERIAL_IDENTIFIER)) || null,
    hasInvalidCheckDigit: !gtin && LONG_GTIN_PATTERN.test(gtinText),
  };
}
