// On Hermes, each call of `localeCompare` would create a native collator.
const positionCollator = new Intl.Collator('en', { numeric: true });

/** Orders drawing positions as 2, 4, 4.1, 4.10, 10, with a missing position last. */
export function comparePositions(first, second) {
  if (!first || !second) {
    return Number(!first) - Number(!second);
  }
  return positionCollator.compare(first, second);
}
