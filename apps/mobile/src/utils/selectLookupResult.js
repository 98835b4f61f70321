import { canBeSerial } from './mergeLabelCodes';
import { normalizeIdentifier } from './normalizeIdentifier';

const OUTCOMES_BY_PRECEDENCE = ['found', 'sparePart', 'unreachable', 'unknown'];

function getRank({ outcome, serialRecord }) {
  return serialRecord ? -1 : OUTCOMES_BY_PRECEDENCE.indexOf(outcome);
}

/**
 * Without a serial record, a plain code of the label counts as the serial, unless it is the
 * product's material number.
 */
function findUncheckedSerial({ gtin, product, alternativeProducts }, results) {
  const materialKeys = [product, ...alternativeProducts].map(({ materialNumber }) =>
    normalizeIdentifier(materialNumber),
  );
  const serials = [
    ...results.filter((result) => result.gtin === gtin).map(({ serial }) => serial),
    ...results
      .filter((result) => result.outcome === 'unreachable' && canBeSerial(result))
      .map(({ code }) => code),
  ];
  return (
    serials.find((serial) => serial && !materialKeys.includes(normalizeIdentifier(serial))) ?? null
  );
}

/** Returns the best of the lookup `results` of one label's candidates, of equal ones the first. */
export function selectLookupResult(results) {
  const bestResult = results.reduce((best, result) =>
    getRank(result) < getRank(best) ? result : best,
  );
  return bestResult.product && !bestResult.serialRecord
    ? { ...bestResult, serial: findUncheckedSerial(bestResult, results) }
    : bestResult;
}
