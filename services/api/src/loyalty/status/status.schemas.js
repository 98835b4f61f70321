import { z } from 'zod';
import { statusSchema } from '../../infrastructure/common/schemas.js';
import { statusThresholdsSchema } from './status-thresholds.schemas.js';

export const statusCorrectionSchema = z.object({ status: statusSchema });

const benefitSchema = z
  .object({
    type: z.enum(['warrantyExtensions', 'customerRequests']),
    minStatus: statusSchema,
    isUnlocked: z.boolean(),
    missingPoints: z.int(),
    yearlyLimit: z.int().optional(),
    extraYears: z.int().optional(),
  })
  .meta({ id: 'Benefit' });

export const statusSummarySchema = z
  .object({
    points: z.int(),
    status: statusSchema,
    statusYear: z.int().describe('The calendar year until whose end the status is kept'),
    thresholds: statusThresholdsSchema,
    nextStatus: statusSchema.nullable(),
    missingPoints: z.int().describe('Points missing for nextStatus'),
    nextYearStatus: statusSchema.describe('The status that the balance earns on 1 January'),
    renewalMissingPoints: z.int().describe('Points missing to keep the status on 1 January'),
    isVerified: z.boolean(),
    isVerificationPending: z
      .boolean()
      .describe('Only verification is missing for customer requests'),
    isSuspended: z.boolean().describe('No benefit is unlocked, whatever the status'),
    benefits: z.array(benefitSchema),
  })
  .meta({ id: 'StatusSummary' });
