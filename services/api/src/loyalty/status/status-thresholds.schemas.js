import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { timestampSchema } from '../../infrastructure/common/schemas.js';
import { pointsAmountSchema } from '../points/points-ledger.schemas.js';

function createThresholdsInputSchema(minPointsSchema) {
  return z
    .object({ silverMinPoints: minPointsSchema, goldMinPoints: minPointsSchema })
    .refine(({ silverMinPoints, goldMinPoints }) => goldMinPoints > silverMinPoints, {
      path: ['goldMinPoints'],
      message: 'Must be greater than the threshold for Silver',
    });
}

export const statusThresholdsInputSchema = createThresholdsInputSchema(pointsAmountSchema);

export const statusThresholdsChangesSchema = z.object(statusThresholdsInputSchema.shape).partial();

export const thresholdPreviewQuerySchema = createThresholdsInputSchema(
  z.coerce.number().pipe(pointsAmountSchema),
);

export const thresholdChangeIdSchema = z.coerce.number().pipe(z.int32());

export const thresholdChangeListQuerySchema = createAdminListQuerySchema(['changedAt'], 'DESC');

export const statusThresholdsSchema = z
  .object({ silverMinPoints: z.int(), goldMinPoints: z.int() })
  .meta({ id: 'StatusThresholds' });

export const thresholdPreviewSchema = z
  .object({ promotedCount: z.int(), promotedToSilverCount: z.int(), promotedToGoldCount: z.int() })
  .meta({ id: 'StatusThresholdPreview' });

export const thresholdChangeSchema = statusThresholdsSchema
  .extend({
    id: z.int(),
    previousSilverMinPoints: z.int(),
    previousGoldMinPoints: z.int(),
    promotedCount: z.int(),
    changedAt: timestampSchema,
    revertedAt: timestampSchema.nullable(),
    isRevertible: z.boolean(),
  })
  .meta({ id: 'StatusThresholdChange' });

export const thresholdChangeListSchema = createAdminListSchema(thresholdChangeSchema).meta({
  id: 'StatusThresholdChangeList',
});
