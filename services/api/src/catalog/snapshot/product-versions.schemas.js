import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/common/schemas.js';
import { identifierKeySchema } from '../products/products.schemas.js';

const MAX_BATCH_SIZE = 100;

export const productVersionRequestSchema = z.object({
  materialNumbers: z.array(identifierKeySchema).max(MAX_BATCH_SIZE),
});

export const productVersionListSchema = z
  .object({ items: z.array(z.object({ materialNumber: z.string(), updatedAt: timestampSchema })) })
  .meta({ id: 'ProductVersionList' });
