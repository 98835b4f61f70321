import { addHours } from 'date-fns';
import { expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import {
  createQuiz,
  FAILING_ANSWERS,
  PASSING_ANSWERS,
  QUIZ_FIELDS,
  submitQuiz,
} from '../../factories/questionnaires.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

async function findListedQuiz(user, quiz) {
  const { body } = await createClient(user).get('/quizzes');
  return body.items.find(({ id }) => id === quiz.id);
}

it('sends neither correctIndex nor an explanation before this user has passed', async () => {
  const [user, quiz] = [await createUser(), await createQuiz()];
  await submitQuiz(await createUser({ companyId: user.companyId }), quiz);
  const client = createClient(user);

  const responses = [
    await submitQuiz(user, quiz, FAILING_ANSWERS),
    await client.get('/quizzes'),
    await client.get(`/quizzes/${quiz.id}`),
    await client.get(`/quizzes/${quiz.id}/solution`),
    await client.get(`/surveys/${quiz.id}`),
  ];

  expect(responses.map(({ status }) => status)).toEqual([201, 200, 200, 409, 404]);
  expect(responses.map(({ text }) => text).join()).not.toMatch(/correctIndex|explanation/i);
});

it("sends the solution with the user's answers after a pass", async () => {
  const [user, quiz] = [await createUser(), await createQuiz()];
  await submitQuiz(user, quiz);

  const { body } = await createClient(user).get(`/quizzes/${quiz.id}/solution`);

  expect(body).toMatchObject({ questions: QUIZ_FIELDS.questions, lastAnswers: PASSING_ANSWERS });
});

it('lists retryAt until that time has passed', async () => {
  testServer.clock.setTime('2027-05-03T08:00:00.000Z');
  const [user, quiz] = [await createUser(), await createQuiz()];
  await submitQuiz(user, quiz, FAILING_ANSWERS);

  expect(await findListedQuiz(user, quiz)).toMatchObject({
    passed: false,
    lastScorePct: 60,
    retryAt: '2027-05-04T08:00:00.000Z',
  });
  testServer.clock.advanceTime({ hours: 24 });
  expect((await findListedQuiz(user, quiz)).retryAt).toBeNull();
});

it('keeps a quiz passed after a failed practice attempt', async () => {
  const [user, quiz] = [await createUser(), await createQuiz()];
  await submitQuiz(user, quiz);
  testServer.clock.advanceTime({ hours: 24 });

  await submitQuiz(user, quiz, FAILING_ANSWERS);

  expect(await findListedQuiz(user, quiz)).toMatchObject({ passed: true, lastScorePct: 60 });
});

it.each([
  ['draft', null],
  ['scheduled quiz', addHours(new Date(), 1)],
])('hides a %s', async (description, publishedAt) => {
  const [user, quiz] = [await createUser(), await createQuiz({ publishedAt })];

  expect(await findListedQuiz(user, quiz)).toBeUndefined();
  expect((await createClient(user).get(`/quizzes/${quiz.id}`)).status).toBe(404);
  expect((await submitQuiz(user, quiz)).status).toBe(404);
});

it('pages through quizzes with the same publication time', async () => {
  await Promise.all([createQuiz(), createQuiz(), createQuiz()]);
  const client = createClient(await createUser());

  const { body: firstPage } = await client.get('/quizzes').query({ limit: 2 });
  const { body: lastPage } = await client.get('/quizzes').query({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items]).toEqual(
    (await client.get('/quizzes')).body.items,
  );
});
