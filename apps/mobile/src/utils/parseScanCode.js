import { parseBarcode } from 'gs1-barcode-parser-mod';

const GTIN_IDENTIFIER = '01';
const SERIAL_IDENTIFIER = '21';
const GROUP_SEPARATOR = '\x1d';
const SYMBOLOGY_PREFIX_PATTERN = /^\][A-Za-z]\d/;
const GTIN_PATTERN = /^\d{12,14}$/;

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
  const elementString = code.startsWith(GROUP_SEPARATOR) ? code.slice(1) : code;
  return new Map(parseBarcode(elementString).parsedCodeItems.map(({ ai, data }) => [ai, data]));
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
 * @returns {{gtin: string | null, serial: string | null}}
 */
export function parseScanCode(code) {
  const elements = parseElements(code.trim().replace(SYMBOLOGY_PREFIX_PATTERN, ''));
  const gtin = parseGtin(elements.get(GTIN_IDENTIFIER));
  return { gtin, serial: (gtin && elements.get(SERIAL_IDENTIFIER)) || null };
}
