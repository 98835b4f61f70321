import { beforeEach, expect, it } from 'vitest';
import { QuizzesService } from '../../src/quizzes/quizzes.service.js';
import { createAdministrator, createUser } from '../factories/accounts.js';
import {
  createProductLine,
  createQuiz,
  FAILING_ANSWERS,
  submitQuiz,
} from '../factories/questionnaires.js';
import { createClient, testServer, useTestServer } from '../support/test-server.js';

useTestServer();

let client, line, path;
beforeEach(async () => {
  client = createClient(await createAdministrator());
  line = await createProductLine();
  path = `/admin/product-lines/${line.id}`;
});

it('refuses a name that differs from an existing one only in case', async () => {
  const { body } = await client
    .post('/admin/product-lines')
    .send({ name: line.name.toUpperCase() });

  expect(body.fieldErrors).toEqual({ name: 'A product line with this name exists' });
});

it('shows a new name on the quizzes of the line', async () => {
  const quiz = await createQuiz({ productLine: line.name });

  await client.patch(path).send({ name: 'Shower systems' });

  expect((await client.get(`/admin/quizzes/${quiz.id}`)).body.productLine).toBe('Shower systems');
});

it('lists a line with its number of quizzes', async () => {
  await createQuiz({ productLine: line.name });

  const { body } = await client.get('/admin/product-lines').query({ q: line.name });

  expect(body.items).toEqual([{ ...line, quizCount: 1 }]);
});

it('deletes an unused line', async () => {
  await client.delete(path).expect(204);

  expect((await client.get(path)).status).toBe(404);
});

it('refuses to delete a line that has a quiz', async () => {
  await createQuiz({ productLine: line.name });

  expect((await client.delete(path)).body.code).toBe('PRODUCT_LINE_IN_USE');
});

it('finds only the published quizzes of a line', async () => {
  const quiz = await createQuiz({ productLine: line.name });
  await Promise.all([createQuiz({ productLine: line.name, publishedAt: null }), createQuiz()]);

  const quizzes = await testServer.application
    .get(QuizzesService)
    .listPublishedQuizzes(testServer.database, [line.id]);

  expect(quizzes).toEqual([{ id: quiz.id, title: quiz.title, productLineId: line.id }]);
});

it('finds a passing attempt in a line only for the user who passed', async () => {
  const quiz = await createQuiz({ productLine: line.name });
  const users = [await createUser(), await createUser()];
  await submitQuiz(users[0], quiz);
  await submitQuiz(users[1], quiz, FAILING_ANSWERS);
  const quizzesService = testServer.application.get(QuizzesService);

  const attempts = await Promise.all(
    users.map(({ id }) => quizzesService.listPassingAttempts(testServer.database, id, [line.id])),
  );

  expect(attempts).toMatchObject([[{ quizId: quiz.id, productLineId: line.id, scorePct: 80 }], []]);
});
