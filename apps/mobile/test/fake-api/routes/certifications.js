import { randomUUID } from 'node:crypto';
import { addRecord, createPage, getCollection } from '../collections';
import { FakeApiError } from '../FakeApiError';
import { addPrivateFile } from './library';

export const REJECTION = { state: 'rejected', reason: 'Please attend the training first.' };

function createCertification({ productLineId, productLine }, fields) {
  return {
    id: randomUUID(),
    number: 100001,
    userId: randomUUID(),
    productLineId,
    productLine,
    state: 'applied',
    reason: null,
    validUntil: null,
    appliedAt: '2027-02-25T12:00:00.000Z',
    decidedAt: null,
    quizResult: null,
    certificateUrl: null,
    ...fields,
  };
}

/** Adds a product line with the user's state. `quiz` is a result of `addQuiz`. */
export function addProductLine({ renewal, ...fields } = {}) {
  const productLine = { productLineId: randomUUID(), productLine: 'Showers' };
  return addRecord('productLines', {
    ...createCertification(productLine, { state: null }),
    description: null,
    quiz: null,
    canApply: true,
    renewableFrom: null,
    renewal: renewal ? createCertification(productLine, renewal) : null,
    ...fields,
  });
}

export function addCertifiedProductLine(fields) {
  return addProductLine({
    state: 'approved',
    decidedAt: '2027-03-01T12:00:00.000Z',
    validUntil: '2029-03-01',
    renewableFrom: '2028-12-01',
    certificateUrl: addPrivateFile('.pdf'),
    canApply: false,
    ...fields,
  });
}

function createResponse({ quiz, ...record }) {
  return {
    ...record,
    quiz: quiz && {
      id: quiz.id,
      title: quiz.title,
      passed: quiz.passed,
      scorePct: quiz.lastScorePct,
    },
  };
}

function findProductLine(fieldName, value) {
  return getCollection('productLines').find((record) => record[fieldName] === value);
}

export const handlers = {
  'GET /certifications': ({ query }) =>
    createPage(getCollection('productLines').map(createResponse), query),
  'GET /product-lines/{id}/certification': ({ params }) =>
    createResponse(findProductLine('productLineId', params.id)),
  'POST /certifications': ({ body }) => {
    const record = findProductLine('productLine', body.productLine);
    const { quiz, state } = record;
    if (quiz?.passed === false) {
      throw new FakeApiError(409, { code: 'QUIZ_REQUIRED', quizId: quiz.id });
    }
    const application = createCertification(record, {
      quizResult: quiz && {
        quizId: quiz.id,
        title: quiz.title,
        scorePct: quiz.lastScorePct,
        at: quiz.lastAttemptAt,
      },
    });
    Object.assign(record, state === 'approved' ? { renewal: application } : application);
    record.canApply = false;
    return application;
  },
};
