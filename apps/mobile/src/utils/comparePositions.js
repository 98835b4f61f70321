function padNumbers(position) {
  return position.replace(/\d+/g, (digits) => digits.padStart(8, '0'));
}

/** Orders drawing positions as 2, 4, 4.1, 4.10, 10, with a missing position last. */
export function comparePositions(first, second) {
  if (!first || !second) {
    return Number(!first) - Number(!second);
  }
  return padNumbers(first).localeCompare(padNumbers(second));
}
