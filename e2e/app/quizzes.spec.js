import { randomUUID } from 'node:crypto';
import { registerOwner } from '../../dev/stack/accounts.js';
import { expect, test } from '../support/fixtures.js';
import { chooseAnswers, openQuestionnaire, submitAnswers } from '../support/questionnaires.js';

const ATTEMPT_URL = '**/quizzes/*/attempts';

/** Answers four of five questions correctly, as the owner of a company with 990 points. */
async function answerQuiz(backend, openPhone) {
  const { api } = backend.administrator;
  const owner = await registerOwner(backend);
  await api.post(`/admin/companies/${owner.companyId}/points-adjustments`, {
    delta: 990,
    reason: 'Opening balance',
  });
  const quiz = await api.post('/admin/quizzes', {
    title: `Thermostats ${randomUUID()}`,
    questions: [1, 2, 3, 4, 5].map((number) => ({
      text: `Is statement ${number} true?`,
      options: ['Yes', 'No'],
      correctIndex: 0,
    })),
    points: 20,
    passMark: 80,
    publishedAt: new Date(),
  });
  const phone = await openPhone(owner);
  await openQuestionnaire(phone, 'Quizzes', quiz.title);
  await phone.getButton('Start quiz').click();
  await chooseAnswers(phone, ['Yes', 'Yes', 'No', 'Yes', 'Yes']);
  return { owner, phone, quiz };
}

test('acceptance check 8: a 20-point quiz takes 990 points to Silver, and blocks a retake', async ({
  backend,
  openPhone,
}) => {
  const { owner, phone, quiz } = await answerQuiz(backend, openPhone);

  const [response] = await Promise.all([
    phone.page.waitForResponse(ATTEMPT_URL),
    submitAnswers(phone),
  ]);
  const balanceText = await phone.getText('Your company now has').textContent();
  const promotionText = await phone.getHeading(/status reached/).textContent();
  await phone.getButton('Done').click();
  await phone.getButton(new RegExp(quiz.title)).click();

  expect(await response.json()).toEqual({
    scorePct: 80,
    passed: true,
    pointsAwarded: 20,
    companyPoints: 1010,
    status: 'Silver',
  });
  expect(balanceText).toBe('Your company now has 1,010 points.');
  expect(promotionText).toBe('Silver status reached!');
  await expect(phone.getText('You can retake it for practice from')).toBeVisible();
  await expect(phone.getButton('Practice without points')).toBeHidden();
  await expect(
    owner.api.post(`/quizzes/${quiz.id}/attempts`, { answers: [0, 0, 0, 0, 0] }),
  ).rejects.toMatchObject({
    status: 429,
    body: { code: 'QUIZ_RETRY_BLOCKED', retryAt: expect.any(String) },
  });
});
