/** Removes the invisible characters that copying adds, and makes no-break spaces plain. */
export function cleanPastedText(text) {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}
