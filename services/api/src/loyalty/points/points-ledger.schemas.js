import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createPageSchema } from '../../infrastructure/common/pagination.js';
import {
  createTextSchema,
  idSchema,
  statusSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';

const MAX_POINTS_AMOUNT = 1_000_000;

export const pointsAmountSchema = z.int().min(1).max(MAX_POINTS_AMOUNT);

export const pointsAdjustmentInputSchema = z.object({
  delta: z
    .int()
    .min(-MAX_POINTS_AMOUNT)
    .max(MAX_POINTS_AMOUNT)
    .refine((delta) => delta !== 0, 'Must not be 0'),
  reason: createTextSchema(200),
  verifyCompany: z
    .boolean()
    .optional()
    .describe('A delta of at least the Gold threshold verifies the company regardless'),
});

export const adminPointsEntryListQuerySchema = createAdminListQuerySchema(['at'], 'DESC').extend({
  companyId: idSchema,
});

const pointsEntrySchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    userId: idSchema.nullable(),
    userName: z.string().nullable(),
    source: z.enum(['quiz', 'survey', 'event', 'scan', 'redemption', 'adjustment', 'refund']),
    delta: z.int(),
    description: z.string().nullable(),
    at: timestampSchema,
  })
  .meta({ id: 'PointsEntry' });

export const pointsEntryPageSchema = createPageSchema(pointsEntrySchema).meta({
  id: 'PointsEntryPage',
});

export const adminPointsEntryListSchema = createAdminListSchema(pointsEntrySchema).meta({
  id: 'AdminPointsEntryList',
});

export const pointsAdjustmentSchema = pointsEntrySchema
  .extend({ companyPoints: z.int(), status: statusSchema })
  .meta({ id: 'PointsAdjustment' });
