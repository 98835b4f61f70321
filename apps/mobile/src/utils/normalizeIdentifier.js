/** Returns the key by which the server compares a serial, material number or part number. */
export function normalizeIdentifier(identifier) {
  return identifier.replace(/[\s.\p{Dash}\p{Cf}]/gu, '').toUpperCase();
}
