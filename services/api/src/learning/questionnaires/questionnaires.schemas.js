import { z } from 'zod';
import { createAdminListQuerySchema } from '../../infrastructure/common/admin-list.js';
import {
  publicationFields,
  publicationStateSchema,
  publishedAtInputSchema,
} from '../../infrastructure/common/publication.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  statusSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';

export const MAX_QUESTION_COUNT = 50;
const MAX_OPTION_COUNT = 10;
const MAX_POINTS = 100_000;

export const questionTextSchema = createTextSchema(500);

export const optionsInputSchema = z.array(createTextSchema(200)).min(2).max(MAX_OPTION_COUNT);

export function createQuestionnaireInputSchema(questionSchema) {
  return z.object({
    title: createTextSchema(200),
    description: createOptionalTextSchema(500),
    questions: z.array(questionSchema).min(1).max(MAX_QUESTION_COUNT),
    points: z.int().min(0).max(MAX_POINTS),
    publishedAt: publishedAtInputSchema,
  });
}

export function createAttemptInputSchema(answerSchema) {
  return z.object({
    answers: z.array(answerSchema).max(MAX_QUESTION_COUNT),
    revision: z.int32().optional().describe('The revision of the questions that were answered'),
  });
}

export function createQuestionnaireListQuerySchema(extraSortFields = []) {
  return createAdminListQuerySchema(
    ['publishedAt', 'title', 'points', 'questionCount', 'attemptCount', ...extraSortFields],
    'DESC',
  ).extend({ publicationState: publicationStateSchema.optional() });
}

// The response fields that quizzes and surveys have in common.

export const summaryFields = {
  id: idSchema,
  title: z.string(),
  description: z.string().nullable(),
  points: z.int(),
  questionCount: z.int(),
  revision: z.int(),
  publishedAt: timestampSchema,
};

export const participationFields = {
  lastAttemptAt: timestampSchema.nullable(),
  companyStatus: statusSchema.describe('Lets a client tell whether an attempt raised the status'),
};

export const adminFields = { ...summaryFields, ...publicationFields, attemptCount: z.int() };

export const awardFields = { pointsAwarded: z.int(), companyPoints: z.int(), status: statusSchema };

export const answerCountsSchema = z.array(z.object({ label: z.string(), count: z.int() }));
