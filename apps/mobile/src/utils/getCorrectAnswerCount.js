/** Returns the lowest number of correct answers whose score, rounded down, reaches `scorePct`. */
export function getCorrectAnswerCount(scorePct, questionCount) {
  return Math.ceil((scorePct * questionCount) / 100);
}
