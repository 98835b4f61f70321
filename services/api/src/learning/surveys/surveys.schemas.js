import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createPageSchema } from '../../infrastructure/common/pagination.js';
import {
  createOptionalTextSchema,
  idSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import {
  adminFields,
  answerCountsSchema,
  awardFields,
  createAttemptInputSchema,
  createQuestionnaireInputSchema,
  createQuestionnaireListQuerySchema,
  MAX_QUESTION_COUNT,
  optionsInputSchema,
  participationFields,
  questionTextSchema,
  summaryFields,
} from '../questionnaires/questionnaires.schemas.js';

const MAX_TEXT_ANSWER_LENGTH = 2000;

const scaleLabelSchema = createOptionalTextSchema(40).default(null);

const questionInputSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('choice'), text: questionTextSchema, options: optionsInputSchema }),
    z.object({
      type: z.literal('scale'),
      text: questionTextSchema,
      minLabel: scaleLabelSchema,
      maxLabel: scaleLabelSchema,
    }),
    z.object({ type: z.literal('text'), text: questionTextSchema }),
  ])
  .transform((question) => ({ options: [], ...question }));

export const surveyInputSchema = createQuestionnaireInputSchema(questionInputSchema);

export const surveyChangesSchema = surveyInputSchema.partial();

export const surveyAttemptInputSchema = createAttemptInputSchema(
  z.union([z.int(), createOptionalTextSchema(MAX_TEXT_ANSWER_LENGTH)], {
    error: `Must be an integer, or text of at most ${MAX_TEXT_ANSWER_LENGTH} characters`,
  }),
);

export const adminSurveyListQuerySchema = createQuestionnaireListQuerySchema();

export const textAnswerListQuerySchema = createAdminListQuerySchema(['at'], 'DESC').extend({
  surveyId: idSchema,
  questionIndex: z.coerce.number().int().min(0).lt(MAX_QUESTION_COUNT),
});

const questionSchema = z.object({
  text: z.string(),
  type: z.enum(['choice', 'scale', 'text']),
  options: z.array(z.string()),
  minLabel: z.string().nullish().describe('What 1 means on a scale'),
  maxLabel: z.string().nullish().describe('What 5 means on a scale'),
});

const surveySummarySchema = z.object({ ...summaryFields, completed: z.boolean() });

export const surveyPageSchema = createPageSchema(surveySummarySchema).meta({ id: 'SurveyPage' });

export const surveySchema = surveySummarySchema
  .extend({ ...participationFields, questions: z.array(questionSchema) })
  .meta({ id: 'Survey' });

export const surveyAttemptResultSchema = z.object(awardFields).meta({ id: 'SurveyAttemptResult' });

export const adminSurveySchema = z
  .object({ ...adminFields, questions: z.array(questionSchema) })
  .meta({ id: 'AdminSurvey' });

export const adminSurveyListSchema = createAdminListSchema(adminSurveySchema).meta({
  id: 'AdminSurveyList',
});

export const surveyResultsSchema = z
  .object({
    attemptCount: z.int(),
    questions: z.array(questionSchema.extend({ answerCounts: answerCountsSchema })),
  })
  .meta({ id: 'SurveyResults' });

export const textAnswerListSchema = createAdminListSchema(
  z.object({ id: idSchema, text: z.string(), at: timestampSchema }),
).meta({ id: 'SurveyTextAnswerList' });
