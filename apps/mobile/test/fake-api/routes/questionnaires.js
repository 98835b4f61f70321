import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { addRecord, createPage, getCollection } from '../collections';
import { getCompany } from './company';

function addQuestionnaire(collectionName, fields) {
  return addRecord(collectionName, {
    id: randomUUID(),
    description: null,
    points: 20,
    questionCount: fields.questions.length,
    revision: 1,
    publishedAt: '2027-01-04T09:00:00.000Z',
    lastAttemptAt: null,
    companyStatus: getCompany().status,
    ...fields,
  });
}

/** `result` overrides fields of the response to an attempt, which is a first pass by default. */
export function addQuiz({ result, ...fields } = {}) {
  return addQuestionnaire('quizzes', {
    title: 'Thermostats',
    passMark: 80,
    productLine: null,
    passed: false,
    lastScorePct: null,
    retryAt: null,
    questions: [
      { text: 'Where is the safety stop?', options: ['38 °C', '45 °C'] },
      { text: 'Where does hot water connect?', options: ['Left', 'Right'] },
    ],
    result: {
      scorePct: 100,
      passed: true,
      pointsAwarded: 20,
      companyPoints: 20,
      status: 'Bronze',
      ...result,
    },
    ...fields,
  });
}

export function addSurvey() {
  return addQuestionnaire('surveys', {
    title: 'Spare parts service',
    completed: false,
    questions: [
      { type: 'choice', text: 'Where do you order?', options: ['Wholesaler', 'Online'] },
      { type: 'scale', text: 'How fast is delivery?', options: [] },
      { type: 'text', text: 'What can we improve?', options: [] },
    ],
  });
}

function findRecord(collectionName, params) {
  return getCollection(collectionName).find(({ id }) => id === params.id);
}

function createDetail({ result, lastAnswers, ...detail }) {
  return detail;
}

function createSummary({ questions, lastAttemptAt, companyStatus, ...record }) {
  return createDetail(record);
}

export const handlers = {
  'GET /quizzes': ({ query }) => createPage(getCollection('quizzes').map(createSummary), query),
  'GET /quizzes/{id}': ({ params }) => createDetail(findRecord('quizzes', params)),
  'GET /quizzes/{id}/solution': ({ params }) => {
    const { title, questions, lastAnswers } = findRecord('quizzes', params);
    return {
      title,
      lastAnswers,
      questions: questions.map((question, index) => ({
        ...question,
        correctIndex: 0,
        explanation: `Explanation ${index + 1}`,
      })),
    };
  },
  'POST /quizzes/{id}/attempts': ({ params, body }) => {
    const quiz = findRecord('quizzes', params);
    const { passed, scorePct, companyPoints, status } = quiz.result;
    Object.assign(getCompany(), { points: companyPoints, status });
    Object.assign(quiz, {
      passed,
      companyStatus: status,
      lastScorePct: scorePct,
      lastAnswers: body.answers,
      lastAttemptAt: new Date().toISOString(),
      retryAt: addHours(new Date(), 24).toISOString(),
    });
    return quiz.result;
  },
  'GET /surveys': ({ query }) => createPage(getCollection('surveys').map(createSummary), query),
  'GET /surveys/{id}': ({ params }) => createDetail(findRecord('surveys', params)),
  'POST /surveys/{id}/attempts': ({ params }) => {
    const { points } = Object.assign(findRecord('surveys', params), { completed: true });
    return { pointsAwarded: points, companyPoints: points, status: 'Bronze' };
  },
};
