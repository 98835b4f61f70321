export const AREA_PREFIX_LENGTH = 2;

/** Compares two `{country, postcode}` by the area within which customer requests are offered. */
export function isSamePostcodeArea(location, otherLocation) {
  return (
    location.country === otherLocation.country &&
    location.postcode.slice(0, AREA_PREFIX_LENGTH) ===
      otherLocation.postcode.slice(0, AREA_PREFIX_LENGTH)
  );
}
