function containsPhrase(text, phrase) {
  const [words, phraseWords] = [text, phrase].map((value) =>
    ` ${value} `.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, ' '),
  );
  return words.includes(phraseWords);
}

/**
 * Returns "series name, finish", without what the name contains already. Takes a product, or a
 * record that has its product's name as `productName`.
 */
export function formatProductName({ productName, name = productName, series, finish }) {
  const [prefix, suffix] = [series, finish].map(
    (text) => text && !containsPhrase(name, text) && text,
  );
  return [prefix && `${prefix} `, name, suffix && `, ${suffix}`].filter(Boolean).join('');
}
