const PADDED_FIELD_IDS = ['materialNumber', 'partNumber', 'successorPartNumber'];

function listCells(rows, columnIndex) {
  return rows.map(({ cells }) => cells[columnIndex]?.trim()).filter(Boolean);
}

/** Returns the distinct `values`, the most frequent first, each as `{value, count}`. */
function countValues(values) {
  const counts = new Map();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return Array.from(counts, ([value, count]) => ({ value, count })).sort(
    (first, second) => second.count - first.count,
  );
}

export function findExample(rows, columnIndex) {
  return rows.find(({ cells }) => cells[columnIndex]?.trim())?.cells[columnIndex];
}

/** Returns the values that a column's value map is applied to, the most frequent first. */
export function listColumnValues(rows, columnIndex, fieldId) {
  const values = listCells(rows, columnIndex).map((cell) =>
    fieldId === 'category' ? cell.split(';')[0].trim() : cell,
  );
  return countValues(values).map(({ value }) => value);
}

/** Returns `{length, example}` if most numbers have one length, and some have fewer digits. */
export function findShortenedNumber(rows, columns) {
  const numbers = columns.flatMap(({ field }, index) =>
    PADDED_FIELD_IDS.includes(field) ? listCells(rows, index) : [],
  );
  const [{ value: length, count } = {}] = countValues(numbers.map((number) => number.length));
  const example = numbers.find((number) => number.length < length && /^[1-9]\d*$/.test(number));
  return example && count > numbers.length / 2 ? { length, example } : null;
}
