import { listSuccessorIndexes } from '../catalog/snapshotRows';

const joinedTextsByColumn = new WeakMap();

/** Without a JIT compiler, one native search of a whole column is much faster than one a row. */
function getJoinedText(column) {
  if (!joinedTextsByColumn.has(column)) {
    joinedTextsByColumn.set(column, column.join(''));
  }
  return joinedTextsByColumn.get(column);
}

/** Adds the index of each text of `column` that contains `pattern` to `matches`. */
function addMatchingRows(matches, column, pattern) {
  const text = getJoinedText(column);
  let rowIndex = -1;
  let rowEnd = 0;
  for (let offset = text.indexOf(pattern); offset >= 0; offset = text.indexOf(pattern, rowEnd)) {
    while (rowEnd <= offset) {
      rowIndex += 1;
      rowEnd += column[rowIndex].length;
    }
    matches.add(rowIndex);
  }
}

export function hasPattern({ products, spareParts }, pattern) {
  return [products, spareParts].some(({ words }) => getJoinedText(words).includes(pattern));
}

function findProducts({ products }, patterns) {
  const matches = new Set();
  for (const pattern of patterns) {
    addMatchingRows(matches, products.words, pattern);
    addMatchingRows(matches, products.categoryWords, pattern);
  }
  return matches;
}

function findSpareParts(snapshot, patterns) {
  const { products, spareParts, fits } = snapshot;
  const matches = new Set();
  for (const productIndex of findProducts(snapshot, patterns)) {
    products.fitIndexes[productIndex].forEach((index) => matches.add(fits.sparePartIndex[index]));
  }
  for (const partIndex of [...matches]) {
    listSuccessorIndexes(snapshot, partIndex).forEach((index) => matches.add(index));
  }
  for (const pattern of patterns) {
    addMatchingRows(matches, spareParts.words, pattern);
  }
  return matches;
}

/** `findRows(snapshot, patterns)` returns the rows that have any of `patterns`. */
function matchAlternatives(snapshot, alternatives, findRows) {
  const matches = findRows(snapshot, alternatives.filter(({ length }) => length === 1).flat());
  for (const patterns of alternatives.filter(({ length }) => length > 1)) {
    const [firstRows, ...otherRows] = patterns.map((pattern) => findRows(snapshot, [pattern]));
    for (const index of firstRows) {
      if (otherRows.every((rows) => rows.has(index))) {
        matches.add(index);
      }
    }
  }
  return matches;
}

/** Returns the set of the indexes of the products that match a term. */
export function matchProducts(snapshot, { alternatives }) {
  return matchAlternatives(snapshot, alternatives, findProducts);
}

/** As `matchProducts`. A part also has the words of the products that it fits. */
export function matchSpareParts(snapshot, { alternatives }) {
  return matchAlternatives(snapshot, alternatives, findSpareParts);
}
