import { getCorrectAnswerCount } from './getCorrectAnswerCount';

it('inverts the rounded score of every quiz with up to 50 questions', () => {
  for (let questionCount = 1; questionCount <= 50; questionCount += 1) {
    for (let correctCount = 0; correctCount <= questionCount; correctCount += 1) {
      const scorePct = Math.floor((correctCount * 100) / questionCount);

      expect(getCorrectAnswerCount(scorePct, questionCount)).toBe(correctCount);
    }
  }
});

it('requires all three answers for a pass mark of 67, because two score 66', () => {
  expect(getCorrectAnswerCount(67, 3)).toBe(3);
});
