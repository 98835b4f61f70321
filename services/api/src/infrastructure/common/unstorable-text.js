/** Returns the path of the first string that PostgreSQL cannot store, or null. */
export function findUnstorableText(value) {
  if (typeof value === 'string') {
    return value.includes('\0') || !value.isWellFormed() ? [] : null;
  }
  if (typeof value !== 'object' || value === null) {
    return null;
  }
  for (const key of Object.keys(value)) {
    const path = findUnstorableText(key) ?? findUnstorableText(value[key]);
    if (path) {
      return [key, ...path];
    }
  }
  return null;
}
