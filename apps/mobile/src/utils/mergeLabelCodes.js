import { normalizeIdentifier } from './normalizeIdentifier';

const SERIAL_PATTERN = /^[A-Z0-9]{6,20}$/;

/** Eight digits are also the format of a material number, whose last digit can fit by chance. */
function hasShortGtin({ gtin }) {
  return Boolean(gtin?.startsWith('000000'));
}

function hasLongGtin(parsedCode) {
  return Boolean(parsedCode.gtin) && !hasShortGtin(parsedCode);
}

export function canBeSerial(parsedCode) {
  return !hasLongGtin(parsedCode) && SERIAL_PATTERN.test(normalizeIdentifier(parsedCode.code));
}

// In order of precedence. Of several plain codes, one with a letter is most likely the serial.
const RANKING_CRITERIA = [
  ({ code, serial }) => Boolean(serial) && serial !== code,
  hasLongGtin,
  ({ serial }) => Boolean(serial),
  ({ gtin }) => Boolean(gtin),
  canBeSerial,
  ({ code }) => /[a-z]/i.test(code),
];

function compareCandidates(first, second) {
  const criterion = RANKING_CRITERIA.find((isMet) => isMet(first) !== isMet(second));
  return criterion ? Number(criterion(second)) - Number(criterion(first)) : 0;
}

/**
 * Combines the results of `parseScanCode` for the barcodes of one label: each GTIN takes the serial
 * of its GS1 code, or else a plain code beside it. Only a lookup can tell a plain serial from a
 * batch or parcel number, so this returns every candidate, the most informative first.
 * `sourceCodes` lists the codes that a candidate was made from.
 */
export function mergeLabelCodes(parsedCodes) {
  const serializedCodes = parsedCodes.filter(({ serial }) => serial);
  const remainingCodes = parsedCodes.filter(
    ({ code, gtin }) =>
      !serializedCodes.some((other) => other.gtin === gtin || other.serial === code),
  );
  const pairs = remainingCodes
    .filter(({ gtin }) => gtin)
    .flatMap((gtinCode) =>
      remainingCodes
        .filter((other) => other.gtin !== gtinCode.gtin && canBeSerial(other))
        .map(({ code }) => ({
          ...gtinCode,
          code,
          serial: code,
          sourceCodes: [gtinCode.code, code],
        })),
    );
  const unpairedCodes = remainingCodes.filter(
    (parsedCode) =>
      hasShortGtin(parsedCode) ||
      !pairs.some(({ sourceCodes }) => sourceCodes.includes(parsedCode.code)),
  );

  return [...serializedCodes, ...unpairedCodes]
    .map((parsedCode) => ({ ...parsedCode, sourceCodes: [parsedCode.code] }))
    .concat(pairs)
    .sort(compareCandidates);
}
