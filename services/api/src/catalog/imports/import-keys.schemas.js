import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';

export const importKeyInputSchema = z.object({ name: createTextSchema(100) });

export const createdImportKeySchema = z
  .object({
    id: idSchema,
    token: z.string().meta({ description: 'The bearer token. No other response contains it.' }),
  })
  .meta({ id: 'CreatedImportKey' });

export const importKeyListQuerySchema = createAdminListQuerySchema(['createdAt', 'name'], 'DESC');

export const importKeyListSchema = createAdminListSchema(
  z
    .object({
      id: idSchema,
      name: z.string(),
      administratorName: z.string(),
      createdAt: timestampSchema,
      lastUsedAt: timestampSchema.nullable(),
      revokedAt: timestampSchema.nullable(),
    })
    .meta({ id: 'ImportKey' }),
);
