import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createPageQuerySchema, createPageSchema } from '../../infrastructure/common/pagination.js';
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
} from '../../infrastructure/common/schemas.js';
import { pointsAmountSchema } from '../points/points-ledger.schemas.js';

export const rewardInputSchema = z.object({
  title: createTextSchema(200),
  description: createOptionalTextSchema(2000),
  costPoints: pointsAmountSchema,
  minStatus: statusSchema,
  publishedAt: publishedAtInputSchema,
});

export const rewardChangesSchema = rewardInputSchema.partial();

export const rewardListQuerySchema = createPageQuerySchema(
  z.object({ costPoints: pointsAmountSchema, id: idSchema }),
);

export const adminRewardListQuerySchema = createAdminListQuerySchema([
  'costPoints',
  'title',
  'minStatus',
  'publishedAt',
]).extend({
  minStatus: statusSchema.optional(),
  publicationState: publicationStateSchema.optional(),
});

export const rewardSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    description: z.string().nullable(),
    imageUrl: z.string().nullable(),
    costPoints: z.int(),
    minStatus: statusSchema,
  })
  .meta({ id: 'Reward' });

export const rewardPageSchema = createPageSchema(rewardSchema).meta({ id: 'RewardPage' });

export const adminRewardSchema = rewardSchema.extend(publicationFields).meta({ id: 'AdminReward' });

export const adminRewardListSchema = createAdminListSchema(adminRewardSchema).meta({
  id: 'AdminRewardList',
});
