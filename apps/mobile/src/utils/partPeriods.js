import { comparePositions } from './comparePositions';

// ISO dates compare as strings. These two stand for the open ends of a period.
const MIN_DATE = '0000-01-01';
const MAX_DATE = '9999-12-31';

function getStart({ validFrom }) {
  return validFrom ?? MIN_DATE;
}

function getEnd({ validTo }) {
  return validTo ?? MAX_DATE;
}

export function getPartRowKey({ partNumber, position }) {
  return JSON.stringify([partNumber, position]);
}

/** Returns the `{start, end}` ranges of `fits`, with adjacent and overlapping ones joined. */
function joinRanges(fits) {
  const ranges = [];
  const sortedFits = [...fits].sort(
    (first, second) => Date.parse(getStart(first)) - Date.parse(getStart(second)),
  );
  for (const fit of sortedFits) {
    const lastRange = ranges.at(-1);
    if (!lastRange || getStart(fit) > lastRange.end) {
      ranges.push({ start: getStart(fit), end: getEnd(fit) });
    } else if (getEnd(fit) > lastRange.end) {
      lastRange.end = getEnd(fit);
    }
  }
  return ranges;
}

/** Returns one array of fits per part and position, ordered by position. */
function groupFits(spareParts) {
  const fitsByKey = new Map(spareParts.map((fit) => [getPartRowKey(fit), []]));
  for (const fit of spareParts) {
    fitsByKey.get(getPartRowKey(fit)).push(fit);
  }
  return [...fitsByKey.values()].sort(([first], [second]) =>
    comparePositions(first.position, second.position),
  );
}

/**
 * Returns a product's `spareParts` with one row per part and position. Its `periods` are
 * `{validFrom, validTo}`, with null at the ends of the product's whole production. They are empty
 * for a part that every unit has.
 */
export function listAllParts(spareParts) {
  const productionStart = spareParts.map(getStart).sort()[0];
  const productionEnd = spareParts.map(getEnd).sort().at(-1);

  return groupFits(spareParts).map((fits) => ({
    ...fits[0],
    periods: joinRanges(fits)
      .map(({ start, end }) => ({
        validFrom: start === productionStart ? null : start,
        validTo: end === productionEnd ? null : end,
      }))
      .filter(({ validFrom, validTo }) => validFrom || validTo),
  }));
}

/** Returns the rows for a unit made on `productionDate`. `validTo` is exclusive. */
export function listUnitParts(spareParts, productionDate) {
  const unitFits = spareParts.filter(
    (fit) => getStart(fit) <= productionDate && productionDate < getEnd(fit),
  );
  return groupFits(unitFits).map(([fit]) => ({ ...fit, periods: [] }));
}
