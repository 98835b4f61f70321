import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import {
  createTextSchema,
  dateInputSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import {
  identifierKeySchema,
  safetyNoticeSchema,
  productNameFields,
} from '../products/products.schemas.js';

const noticeStateSchema = z.enum(['draft', 'published', 'withdrawn']);

export const impactQuerySchema = z.object({
  materialNumber: identifierKeySchema,
  producedFrom: dateInputSchema.nullish(),
  producedUntil: dateInputSchema.nullish(),
});

export const noticeInputSchema = impactQuerySchema.extend({
  title: createTextSchema(120),
  description: createTextSchema(1000),
  instructions: createTextSchema(1000),
});

export const noticeChangesSchema = noticeInputSchema.partial().extend({
  announcesCorrection: z
    .boolean()
    .optional()
    .meta({ description: 'Whether the companies notified earlier are told about this change' }),
});

export const withdrawalInputSchema = z.object({ reason: createTextSchema(500) });

export const adminNoticeListQuerySchema = createAdminListQuerySchema(
  ['createdAt', 'title', 'productName', 'state', 'publishedAt'],
  'DESC',
).extend({ state: noticeStateSchema.optional() });

export const impactSchema = z
  .object({
    serialCount: z.int().meta({ description: 'Affected serials in the catalog' }),
    undatedSerialCount: z.int().meta({ description: 'Those without a production date' }),
    installedSerialCount: z
      .int()
      .meta({ description: 'Those with a warranty extension or an installation record' }),
    companyCount: z.int(),
  })
  .meta({ id: 'SafetyNoticeImpact' });

export const adminNoticeSchema = safetyNoticeSchema
  .omit({ issuedAt: true })
  .extend({
    materialNumber: z.string(),
    ...productNameFields,
    state: noticeStateSchema,
    createdAt: timestampSchema,
    publishedAt: timestampSchema.nullable(),
    correctedAt: timestampSchema.nullable(),
    withdrawnAt: timestampSchema.nullable(),
    withdrawalReason: z.string().nullable(),
    notifiedCompanyCount: z.int(),
  })
  .meta({ id: 'AdminSafetyNotice' });

export const adminNoticeListSchema = createAdminListSchema(adminNoticeSchema).meta({
  id: 'AdminSafetyNoticeList',
});
