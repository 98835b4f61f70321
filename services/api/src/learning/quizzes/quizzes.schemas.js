import { z } from 'zod';
import { createAdminListSchema } from '../../infrastructure/common/admin-list.js';
import { createPageSchema } from '../../infrastructure/common/pagination.js';
import {
  createOptionalTextSchema,
  idSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import { MAX_PRODUCT_LINE_NAME_LENGTH } from '../product-lines/product-lines.schemas.js';
import {
  adminFields,
  answerCountsSchema,
  awardFields,
  createAttemptInputSchema,
  createQuestionnaireInputSchema,
  createQuestionnaireListQuerySchema,
  optionsInputSchema,
  participationFields,
  questionTextSchema,
  summaryFields,
} from '../questionnaires/questionnaires.schemas.js';

const questionInputSchema = z
  .object({
    text: questionTextSchema,
    options: optionsInputSchema,
    correctIndex: z.int().min(0),
    explanation: createOptionalTextSchema(1000).default(null),
  })
  .refine(({ options, correctIndex }) => correctIndex < options.length, {
    path: ['correctIndex'],
    message: 'Must be the index of one of the options',
  });

export const quizInputSchema = createQuestionnaireInputSchema(questionInputSchema).extend({
  passMark: z.int().min(0).max(100),
  productLine: createOptionalTextSchema(MAX_PRODUCT_LINE_NAME_LENGTH),
});

export const quizChangesSchema = quizInputSchema.partial();

export const quizAttemptInputSchema = createAttemptInputSchema(z.int());

export const adminQuizListQuerySchema = createQuestionnaireListQuerySchema(['productLine']).extend({
  productLineId: idSchema.optional(),
});

const quizFields = { passMark: z.int(), productLine: z.string().nullable() };

const questionSchema = z.object({ text: z.string(), options: z.array(z.string()) });

const solvedQuestionSchema = questionSchema.extend({
  correctIndex: z.int(),
  explanation: z.string().nullable(),
});

const quizSummarySchema = z.object({
  ...summaryFields,
  ...quizFields,
  passed: z.boolean().describe('Whether any attempt of the user has passed'),
  lastScorePct: z.int().nullable(),
  retryAt: timestampSchema.nullable().describe('Null while an attempt is allowed'),
});

export const quizPageSchema = createPageSchema(quizSummarySchema).meta({ id: 'QuizPage' });

export const quizSchema = quizSummarySchema
  .extend({ ...participationFields, questions: z.array(questionSchema) })
  .meta({ id: 'Quiz' });

export const quizAttemptResultSchema = z
  .object({ scorePct: z.int(), passed: z.boolean(), ...awardFields })
  .meta({ id: 'QuizAttemptResult' });

export const quizSolutionSchema = z
  .object({
    title: z.string(),
    questions: z.array(solvedQuestionSchema),
    lastAnswers: z.array(z.int()),
  })
  .meta({ id: 'QuizSolution' });

export const adminQuizSchema = z
  .object({ ...adminFields, ...quizFields, questions: z.array(solvedQuestionSchema) })
  .meta({ id: 'AdminQuiz' });

export const adminQuizListSchema = createAdminListSchema(adminQuizSchema).meta({
  id: 'AdminQuizList',
});

export const quizResultsSchema = z
  .object({
    attemptCount: z.int().describe('Without practice attempts'),
    passedCount: z.int(),
    averageScorePct: z.int().nullable(),
    questions: z.array(solvedQuestionSchema.extend({ answerCounts: answerCountsSchema })),
  })
  .meta({ id: 'QuizResults' });
