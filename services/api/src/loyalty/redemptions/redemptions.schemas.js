import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createPageSchema } from '../../infrastructure/common/pagination.js';
import {
  createOptionalTextSchema,
  idSchema,
  statusSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import { pointsAmountSchema } from '../points/points-ledger.schemas.js';

const redemptionStateSchema = z.enum(['requested', 'fulfilled', 'cancelled']);

export const redemptionInputSchema = z
  .object({
    expectedCostPoints: pointsAmountSchema.optional().describe('The cost that the user confirmed'),
  })
  .nullish()
  .transform((input) => input ?? {});

export const redemptionResolutionSchema = z.object({
  state: redemptionStateSchema.exclude(['requested']),
  note: createOptionalTextSchema(500),
});

export const adminRedemptionListQuerySchema = createAdminListQuerySchema([
  'requestedAt',
  'rewardTitle',
  'companyName',
  'costPoints',
  'state',
]).extend({
  state: redemptionStateSchema.optional(),
});

export const redemptionExportQuerySchema = adminRedemptionListQuerySchema.pick({
  q: true,
  state: true,
});

const redemptionSchema = z
  .object({
    id: idSchema,
    rewardId: idSchema.nullable(),
    rewardTitle: z.string(),
    imageUrl: z.string().nullable(),
    costPoints: z.int(),
    userName: z.string().nullable(),
    state: redemptionStateSchema,
    note: z.string().nullable(),
    requestedAt: timestampSchema,
    resolvedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Redemption' });

export const redemptionResultSchema = redemptionSchema
  .extend({ companyPoints: z.int(), status: statusSchema })
  .meta({ id: 'RedemptionResult' });

export const redemptionPageSchema = createPageSchema(redemptionSchema).meta({
  id: 'RedemptionPage',
});

export const adminRedemptionSchema = redemptionSchema
  .extend({
    userEmail: z.string().nullable(),
    companyId: idSchema,
    companyName: z.string(),
    isCompanyClosed: z.boolean(),
    isCompanyVerified: z.boolean(),
    isCompanySuspended: z.boolean(),
    street: z.string(),
    postcode: z.string(),
    city: z.string(),
    country: z.string(),
    phone: z.string(),
  })
  .meta({ id: 'AdminRedemption' });

export const adminRedemptionListSchema = createAdminListSchema(adminRedemptionSchema).meta({
  id: 'AdminRedemptionList',
});
