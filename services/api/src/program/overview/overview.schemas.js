import { z } from 'zod';
import { productLineCertificationSchema } from '../../learning/certifications/certifications.schemas.js';
import { eventSchema } from '../../learning/events/events.schemas.js';
import { summaryFields } from '../../learning/questionnaires/questionnaires.schemas.js';
import { rewardSchema } from '../../loyalty/rewards/rewards.schemas.js';
import { statusSummarySchema } from '../../loyalty/status/status.schemas.js';

export const overviewSchema = z
  .object({
    statusSummary: statusSummarySchema,
    rewards: z.array(rewardSchema).describe('Those whose cost is nearest to the balance'),
    nextQuiz: z.object(summaryFields).nullable(),
    nextSurvey: z.object(summaryFields).nullable(),
    nextEvent: eventSchema.nullable().describe('The next one that the user can book'),
    certifications: z.array(productLineCertificationSchema),
    benefitCounts: z
      .object({
        warrantyYearlyLimit: z.int(),
        remainingWarrantyCount: z.int(),
        openRequestCount: z.int(),
      })
      .nullable()
      .describe('Null for an employee'),
  })
  .meta({ id: 'ProgramOverview' });
