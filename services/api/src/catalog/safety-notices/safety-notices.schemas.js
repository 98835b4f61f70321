import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createPageQuerySchema, createPageSchema } from '../../infrastructure/common/pagination.js';
import {
  createTextSchema,
  dateInputSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import {
  identifierKeySchema,
  productSummarySchema,
  safetyNoticeSchema,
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

export const affectedSerialListQuerySchema = createPageQuerySchema(
  z.object({ serial: z.string() }),
);

export const adminNoticeListQuerySchema = createAdminListQuerySchema(
  ['createdAt', 'title', 'productName', 'state', 'publishedAt'],
  'DESC',
).extend({ state: noticeStateSchema.optional() });

export const deliveryListQuerySchema = createAdminListQuerySchema([
  'companyName',
  'serial',
  'notifiedAt',
]).extend({ noticeId: idSchema });

const affectedSerialSchema = z
  .object({
    serial: z.string(),
    productionDate: dateSchema.nullable(),
    installDate: dateSchema,
    consumerName: z.string().nullable().meta({ description: 'Null after erasure' }),
    warrantyId: idSchema.nullable(),
    installationRecordId: idSchema.nullable(),
  })
  .meta({ id: 'AffectedSerial' });

export const affectedSerialPageSchema = createPageSchema(affectedSerialSchema)
  .extend({
    totalCount: z.int(),
    notice: safetyNoticeSchema,
    product: productSummarySchema,
    withdrawnAt: timestampSchema.nullable(),
    withdrawalReason: z.string().nullable(),
  })
  .meta({ id: 'AffectedSerialPage' });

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
    productName: z.string(),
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

export const deliveryListSchema = createAdminListSchema(
  z.object({
    id: z.string(),
    companyId: idSchema,
    companyName: z.string(),
    serial: z.string(),
    productionDate: dateSchema.nullable(),
    notifiedAt: timestampSchema,
  }),
).meta({ id: 'SafetyNoticeDeliveryList' });
