function listWords(text) {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function containsPhrase(text, phrase) {
  return ` ${listWords(text).join(' ')} `.includes(` ${listWords(phrase).join(' ')} `);
}

/** Returns "series name, finish", without a `series` or `finish` that `name` already contains. */
export function formatProductName({ name, series, finish }) {
  const prefix = series && !containsPhrase(name, series) ? `${series} ` : '';
  const suffix = finish && !containsPhrase(name, finish) ? `, ${finish}` : '';
  return prefix + name + suffix;
}
