import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createPageQuerySchema, createPageSchema } from '../../infrastructure/common/pagination.js';
import { dateSchema, idSchema, timestampSchema } from '../../infrastructure/common/schemas.js';
import {
  productSummarySchema,
  safetyNoticeSchema,
} from '../../catalog/products/products.schemas.js';

export const affectedSerialListQuerySchema = createPageQuerySchema(
  z.object({ serial: z.string(), id: idSchema }),
);

export const deliveryListQuerySchema = createAdminListQuerySchema([
  'companyName',
  'serial',
  'notifiedAt',
]).extend({ noticeId: idSchema });

const affectedSerialSchema = z
  .object({
    serial: z.string().nullable(),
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
    unaffectedSerials: z
      .array(z.string())
      .meta({ description: 'Notified earlier, and no longer covered after a correction' }),
    notice: safetyNoticeSchema,
    product: productSummarySchema,
    withdrawnAt: timestampSchema.nullable(),
    withdrawalReason: z.string().nullable(),
  })
  .meta({ id: 'AffectedSerialPage' });

export const deliveryListSchema = createAdminListSchema(
  z.object({
    id: z.string(),
    companyId: idSchema,
    companyName: z.string(),
    serial: z.string().nullable(),
    productionDate: dateSchema.nullable(),
    notifiedAt: timestampSchema,
  }),
).meta({ id: 'SafetyNoticeDeliveryList' });
