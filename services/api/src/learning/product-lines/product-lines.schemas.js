import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from '../../infrastructure/common/schemas.js';

export const MAX_PRODUCT_LINE_NAME_LENGTH = 100;

export const productLineInputSchema = z.object({
  name: createTextSchema(MAX_PRODUCT_LINE_NAME_LENGTH),
  description: createOptionalTextSchema(500),
});

export const productLineChangesSchema = productLineInputSchema.partial();

export const productLineListQuerySchema = createAdminListQuerySchema(['name', 'quizCount']);

export const productLineSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    description: z.string().nullable(),
    quizCount: z.int(),
  })
  .meta({ id: 'ProductLine' });

export const productLineListSchema = createAdminListSchema(productLineSchema).meta({
  id: 'ProductLineList',
});
