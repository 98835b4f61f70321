/**
 * Returns `affected`, `unaffected` or `unknown` for a unit made on `productionDate` (`YYYY-MM-DD`).
 * Only a known date outside the notice's inclusive range is `unaffected`.
 */
export function matchSafetyNotice({ producedFrom, producedUntil }, productionDate) {
  if (!productionDate) {
    return producedFrom || producedUntil ? 'unknown' : 'affected';
  }
  const isBeforeRange = producedFrom && productionDate < producedFrom;
  const isAfterRange = producedUntil && productionDate > producedUntil;
  return isBeforeRange || isAfterRange ? 'unaffected' : 'affected';
}
