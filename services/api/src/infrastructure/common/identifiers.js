/** Returns the comparison key of a serial, material number or part number. */
export function normalizeIdentifier(identifier) {
  return identifier.replace(/[\s.\p{Dash}\p{Cf}]/gu, '').toUpperCase();
}
