import { randomUUID } from 'node:crypto';
import { createClient } from '../support/test-server.js';
import { createAdministrator } from './accounts.js';

const PUBLISHED_AT = '2020-01-01T00:00:00.000Z';

export const QUIZ_FIELDS = {
  title: 'Thermostatic mixers',
  questions: [1, 2, 3, 4, 5].map((number) => ({
    text: `Question ${number}`,
    options: ['Wrong', 'Right', 'Also wrong'],
    correctIndex: 1,
    explanation: `Explanation ${number}`,
  })),
  points: 20,
  passMark: 80,
  publishedAt: PUBLISHED_AT,
};
export const PASSING_ANSWERS = [1, 1, 1, 1, 0];
export const FAILING_ANSWERS = [1, 1, 1, 2, 0];

export const SURVEY_FIELDS = {
  title: 'Spare parts service',
  questions: [
    { text: 'Where do you order?', type: 'choice', options: ['Wholesaler', 'Online'] },
    { text: 'How fast is delivery?', type: 'scale', options: [] },
    { text: 'What can we improve?', type: 'text' },
  ],
  points: 10,
  publishedAt: PUBLISHED_AT,
};

async function createRecord(path, fields) {
  const client = createClient(await createAdministrator());
  const { body } = await client.post(path).send(fields).expect(201);
  return body;
}

export function createProductLine(name = `Line ${randomUUID()}`) {
  return createRecord('/admin/product-lines', { name });
}

export function createQuiz(fields) {
  return createRecord('/admin/quizzes', { ...QUIZ_FIELDS, ...fields });
}

export function createSurvey(fields) {
  return createRecord('/admin/surveys', { ...SURVEY_FIELDS, ...fields });
}

export function submitQuiz(user, quiz, answers = PASSING_ANSWERS) {
  return createClient(user).post(`/quizzes/${quiz.id}/attempts`).send({ answers });
}

export function submitSurvey(user, survey, answers = [0, 4, 'More videos']) {
  return createClient(user).post(`/surveys/${survey.id}/attempts`).send({ answers });
}
