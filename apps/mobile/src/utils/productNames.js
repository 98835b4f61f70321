/** A catalog can repeat a product's series or finish in its name. */
function omitIfInName(name, text) {
  const createWordText = (value) => ` ${value.toLowerCase().replace(/[\s,;()]+/g, ' ')} `;
  return text && !createWordText(name).includes(createWordText(text)) ? text : null;
}

/** Returns "series name", for a layout that shows `getDistinctFinish` separately. */
export function formatProductTitle({ name, series }) {
  return [omitIfInName(name, series), name].filter(Boolean).join(' ');
}

export function getDistinctFinish({ name, finish }) {
  return omitIfInName(name, finish);
}

/** Returns "series name, finish". */
export function formatProductName(product) {
  return [formatProductTitle(product), getDistinctFinish(product)].filter(Boolean).join(', ');
}
