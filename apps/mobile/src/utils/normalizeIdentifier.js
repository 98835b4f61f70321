/** Returns the key by which the server compares a serial, material number or part number. */
export function normalizeIdentifier(identifier) {
  return identifier.replace(/[\s.\-\u00ad\u200b-\u2015\u2212]/g, '').toUpperCase();
}
