import { beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import {
  createProductLine,
  createQuiz,
  FAILING_ANSWERS,
  QUIZ_FIELDS,
  submitQuiz,
} from '../../factories/questionnaires.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';
import { downloadRows } from '../../support/workbooks.js';

useTestServer();

let client;
beforeEach(async () => {
  client = createClient(await createAdministrator());
});

describe('editing', () => {
  const [question] = QUIZ_FIELDS.questions;

  it.each([
    ['questions', { questions: [] }],
    ['questions.0.correctIndex', { questions: [{ ...question, correctIndex: 3 }] }],
    ['questions.0.options.1', { questions: [{ ...question, options: ['Yes', ' '] }] }],
    ['passMark', { passMark: 101 }],
    ['points', { points: 2 ** 31 }],
    ['productLine', { productLine: 'Unknown line' }],
  ])('names an invalid %s', async (field, fields) => {
    const { body } = await client.post('/admin/quizzes').send({ ...QUIZ_FIELDS, ...fields });

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  it('changes only the fields that were sent', async () => {
    const quiz = await createQuiz({ productLine: (await createProductLine()).name });

    const { body } = await client.patch(`/admin/quizzes/${quiz.id}`).send({ points: 30 });

    expect(body).toEqual({ ...quiz, points: 30 });
  });

  it('removes the product line when it is null', async () => {
    const quiz = await createQuiz({ productLine: (await createProductLine()).name });

    const { body } = await client.patch(`/admin/quizzes/${quiz.id}`).send({ productLine: null });

    expect(body.productLine).toBeNull();
  });

  it('filters by product line and publication state', async () => {
    const { id: productLineId, name } = await createProductLine();
    const draft = await createQuiz({ productLine: name.toUpperCase(), publishedAt: null });
    await Promise.all([createQuiz({ productLine: name }), createQuiz({ publishedAt: null })]);

    const { body } = await client
      .get('/admin/quizzes')
      .query({ productLineId, publicationState: 'draft', sort: 'productLine' });

    expect(body).toEqual({ items: [draft], totalCount: 1 });
  });

  it('deletes a quiz without attempts', async () => {
    const path = `/admin/quizzes/${(await createQuiz()).id}`;

    await client.delete(path).expect(204);

    expect((await client.get(path)).status).toBe(404);
  });
});

describe('a quiz with attempts', () => {
  let quiz, path, user;
  beforeEach(async () => {
    [quiz, user] = [await createQuiz(), await createUser()];
    path = `/admin/quizzes/${quiz.id}`;
    await submitQuiz(user, quiz);
  });

  it('keeps its questions', async () => {
    const { body } = await client.patch(path).send({ questions: quiz.questions.slice(1) });

    expect(body.code).toBe('ALREADY_ANSWERED');
  });

  it('cannot be deleted', async () => {
    expect((await client.delete(path)).body.code).toBe('ALREADY_ANSWERED');
  });

  it('can be unpublished by a form that sends the unchanged questions', async () => {
    const { body } = await client.patch(path).send({ ...quiz, publishedAt: null });

    expect(body).toMatchObject({ publicationState: 'draft', revision: quiz.revision });
  });

  it('counts the answers to each question, without practice attempts', async () => {
    await submitQuiz(await createUser(), quiz, FAILING_ANSWERS);
    testServer.clock.advanceTime({ hours: 24 });
    await submitQuiz(user, quiz, [1, 1, 1, 1, 1]).expect(201);

    const { body } = await createClient(await createAdministrator()).get(`${path}/results`);

    expect(body).toMatchObject({ attemptCount: 2, passedCount: 1, averageScorePct: 70 });
    expect(body.questions[3].answerCounts).toEqual([
      { label: 'Wrong', count: 0 },
      { label: 'Right', count: 1 },
      { label: 'Also wrong', count: 1 },
    ]);
  });

  it('exports each attempt with the texts of its answers', async () => {
    const rows = await downloadRows(client.get(`${path}/export`));

    expect(rows).toMatchObject([
      {
        Name: user.name,
        'Score (%)': 80,
        Passed: 'Yes',
        '1. Question 1': 'Right',
        '5. Question 5': 'Wrong',
      },
    ]);
  });
});
