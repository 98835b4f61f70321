import { beforeEach, expect, it } from 'vitest';
import { DomainEvent } from '../../../src/infrastructure/common/domain-events.js';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createSurvey, submitSurvey, SURVEY_FIELDS } from '../../factories/questionnaires.js';
import {
  countStatuses,
  createClient,
  publishDomainEvent,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { downloadRows } from '../../support/workbooks.js';

useTestServer();

let adminClient, survey, user;
beforeEach(async () => {
  adminClient = createClient(await createAdministrator());
  [survey, user] = [await createSurvey(), await createUser()];
});

/** Returns the rows of the export, without the header and the time column. */
async function exportAnswers() {
  const rows = await downloadRows(adminClient.get(`/admin/surveys/${survey.id}/export`));
  return rows.map((row) => Object.values(row).slice(1));
}

it('awards the points and marks the survey as completed', async () => {
  const { body } = await submitSurvey(user, survey);

  expect(body).toEqual({ pointsAwarded: 10, companyPoints: 10, status: 'Bronze' });
  const { body: page } = await createClient(user).get('/surveys');
  expect(page.items.filter(({ completed }) => completed)).toMatchObject([{ id: survey.id }]);
});

it('accepts one of ten concurrent submissions', async () => {
  const responses = await sendConcurrentRequests(10, () => submitSurvey(user, survey));

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 9 });
});

it('refuses a second submission days later', async () => {
  await submitSurvey(user, survey);
  testServer.clock.advanceTime({ days: 2 });

  expect((await submitSurvey(user, survey)).body.code).toBe('SURVEY_ALREADY_COMPLETED');
});

it.each([
  ['an unknown option', [2, 4, ''], 'answers.0'],
  ['text for a choice', ['Online', 4, ''], 'answers.0'],
  ['0 on a scale', [0, 0, ''], 'answers.1'],
  ['6 on a scale', [0, 6, ''], 'answers.1'],
  ['a number for text', [0, 4, 1], 'answers.2'],
  ['text of 2,001 characters', [0, 4, 'x'.repeat(2001)], 'answers.2'],
])('refuses %s', async (description, answers, field) => {
  const { body } = await submitSurvey(user, survey, answers);

  expect(Object.keys(body.fieldErrors)).toEqual([field]);
});

it('requires options for a choice question', async () => {
  const questions = [{ text: 'Which one?', type: 'choice', options: [] }];

  const { body } = await adminClient.post('/admin/surveys').send({ ...SURVEY_FIELDS, questions });

  expect(Object.keys(body.fieldErrors)).toEqual(['questions.0.options']);
});

it('can be renamed after it was answered, by a form that sends the unchanged questions', async () => {
  await submitSurvey(user, survey);

  const { body } = await adminClient
    .patch(`/admin/surveys/${survey.id}`)
    .send({ ...survey, title: 'Delivery' });

  expect(body).toMatchObject({ title: 'Delivery', revision: survey.revision });
});

it('counts choice and scale answers', async () => {
  await submitSurvey(user, survey, [1, 5, '']);
  await submitSurvey(await createUser(), survey, [1, 2, '3']);

  const { body } = await adminClient.get(`/admin/surveys/${survey.id}/results`);

  const counts = body.questions.map(({ answerCounts }) => answerCounts.map(({ count }) => count));
  expect(counts).toEqual([[0, 2], [0, 1, 0, 0, 1], []]);
});

it('lists text answers, without blank ones', async () => {
  await submitSurvey(user, survey, [0, 4, ' More videos ']);
  await submitSurvey(await createUser(), survey, [0, 4, '  ']).expect(201);

  const { body } = await adminClient
    .get('/admin/survey-text-answers')
    .query({ surveyId: survey.id, questionIndex: 2 });

  expect(body).toMatchObject({ items: [{ text: 'More videos' }], totalCount: 1 });
});

it('exports a text answer that starts with = as text', async () => {
  await submitSurvey(user, survey, [1, 4, '=1+1']);

  expect(await exportAnswers()).toEqual([
    [user.name, 'Berger Haustechnik', 10, 'Online', 4, '=1+1'],
  ]);
});

it("erases a user's free text, and keeps the other answers without a name", async () => {
  await submitSurvey(user, survey, [1, 4, 'Call me on 0171 2345678']);
  await submitSurvey(await createUser({ name: 'Tim Roth' }), survey);

  await publishDomainEvent(DomainEvent.USER_ERASING, { userId: user.id, email: user.email });
  await testServer.database.executeStatement('DELETE FROM users WHERE id = $1', [user.id]);

  expect(await exportAnswers()).toEqual([
    [null, null, 10, 'Online', 4, null],
    ['Tim Roth', 'Berger Haustechnik', 10, 'Wholesaler', 4, 'More videos'],
  ]);
});
