import { getCollection } from '../collections';
import { getStatusSummary } from './status';

export const handlers = {
  'GET /program': () => ({
    statusSummary: getStatusSummary(),
    rewards: getCollection('rewards'),
    nextQuiz: null,
    nextSurvey: null,
    nextEvent: null,
    certifications: [],
    benefitCounts: { warrantyYearlyLimit: 50, remainingWarrantyCount: 47, openRequestCount: 2 },
  }),
};
