/** Returns the fewest edits that turn `word` into a substring of `text` (Sellers' algorithm). */
function countErrors(word, text) {
  const errorCounts = Array.from({ length: word.length + 1 }, (value, index) => index);
  let minErrorCount = word.length;
  for (let textIndex = 0; textIndex < text.length; textIndex += 1) {
    let diagonalCount = 0;
    for (let index = 1; index <= word.length; index += 1) {
      const replacedCount = diagonalCount + (word[index - 1] === text[textIndex] ? 0 : 1);
      diagonalCount = errorCounts[index];
      errorCounts[index] = Math.min(replacedCount, diagonalCount + 1, errorCounts[index - 1] + 1);
    }
    minErrorCount = Math.min(minErrorCount, errorCounts[word.length]);
  }
  return minErrorCount;
}

/** The usual Levenshtein packages compare whole words, and so miss a typo inside a compound. */
export function findSimilarWords(word, candidates, maxErrorCount) {
  return candidates
    .map((candidate) => ({ word: candidate, errorCount: countErrors(word, candidate) }))
    .filter(({ errorCount }) => errorCount <= maxErrorCount);
}
