import { z } from 'zod';
import { createAdminListQuerySchema, createAdminListSchema } from '../common/admin-list.js';
import { idSchema, timestampSchema } from '../common/schemas.js';

export const failedMailListQuerySchema = createAdminListQuerySchema([
  'createdAt',
  'recipient',
  'failureCount',
]);

export const failedMailListSchema = createAdminListSchema(
  z
    .object({
      id: idSchema,
      recipient: z.string(),
      subject: z.string(),
      failureCount: z.int(),
      lastError: z.string(),
      createdAt: timestampSchema,
    })
    .meta({ id: 'FailedMail' }),
);
