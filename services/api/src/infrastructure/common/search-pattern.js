const LETTERS_BY_DIGRAPH = { ae: 'äÄ', oe: 'öÖ', ue: 'üÜ', ss: 'ßẞ' };
// U+00C0 to U+017F.
const ACCENTED_LETTERS = Array.from({ length: 192 }, (value, index) =>
  String.fromCodePoint(0xc0 + index),
);

function removeAccents(text) {
  return text
    .normalize('NFD')
    .replace(/(?<=[a-z])\p{M}+/giu, '')
    .normalize()
    .toLowerCase();
}

function createCharacterPattern(character) {
  const baseLetter = removeAccents(character);
  if (!/^[a-z]$/.test(baseLetter)) {
    return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  }
  const variants = ACCENTED_LETTERS.filter((letter) => removeAccents(letter) === baseLetter);
  return `[${character}${baseLetter}${variants.join('')}]`;
}

function createTokenPattern(token) {
  const pattern = Array.from(token, createCharacterPattern).join('');
  const letters = LETTERS_BY_DIGRAPH[token.toLowerCase()];
  if (letters) {
    return `(?:${pattern}|[${letters}])`;
  }
  return /[aou]/.test(removeAccents(token)) ? `${pattern}e?` : pattern;
}

/**
 * Returns a pattern for SQL's `~*` that finds `text` at any position, or null without text.
 * Accents are ignored, and `Müller`, `Mueller` and `Muller` all find `Müller`.
 */
export function createSearchPattern(text) {
  return text ? text.replace(/ß/giu, 'ss').replace(/[aou]e|ss|./gisu, createTokenPattern) : null;
}
