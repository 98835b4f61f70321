import { z } from 'zod';
import { createAdminListQuerySchema, createAdminListSchema } from '../common/admin-list.js';
import { createOptionalTextSchema, idSchema, timestampSchema } from '../common/schemas.js';

const valueSchema = z.union([z.string(), z.number(), z.boolean()]).nullish();

export const auditEntryListQuerySchema = createAdminListQuerySchema(
  ['at', 'administratorName'],
  'DESC',
).extend({ administratorId: idSchema.optional(), resource: createOptionalTextSchema(100) });

export const auditEntryListSchema = createAdminListSchema(
  z
    .object({
      id: z.int(),
      administratorName: z.string(),
      action: z.string(),
      resource: z.string(),
      subjectName: z.string().nullable(),
      changes: z.array(z.object({ field: z.string(), from: valueSchema, to: valueSchema })),
      isConfirmed: z.boolean(),
      at: timestampSchema,
    })
    .meta({ id: 'AuditEntry' }),
);

export const auditResourceListSchema = z.object({ items: z.array(z.string()) });
