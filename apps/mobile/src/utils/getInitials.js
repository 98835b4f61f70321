/** Returns the first characters of the first and the last word of `name`. */
export function getInitials(name) {
  const [firstWord, ...otherWords] = name.split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
