import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createPageSchema } from '../../infrastructure/common/pagination.js';
import {
  createTextSchema,
  dateInputSchema,
  dateSchema,
  emailInputSchema,
  idSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import {
  identifierKeySchema,
  productSummarySchema,
  safetyNoticeSchema,
} from '../../catalog/products/products.schemas.js';

const warrantyStateSchema = z.enum(['granted', 'voided']);

export const warrantyInputSchema = z.object({
  consumerName: createTextSchema(120),
  consumerEmail: emailInputSchema,
  serial: identifierKeySchema,
  installDate: dateInputSchema,
});

export const serialLookupQuerySchema = warrantyInputSchema.pick({ serial: true });

export const resendInputSchema = warrantyInputSchema.pick({ consumerEmail: true });

export const voidInputSchema = z.object({ reason: createTextSchema(500) });

export const adminWarrantyListQuerySchema = createAdminListQuerySchema(
  ['grantedAt', 'serial', 'consumerName', 'companyName', 'installDate'],
  'DESC',
).extend({ state: warrantyStateSchema.optional(), companyId: idSchema.optional() });

export const warrantyFilterSchema = adminWarrantyListQuerySchema.pick({
  q: true,
  state: true,
  companyId: true,
});

const unitSchema = z.object({
  serial: z.string(),
  productionDate: dateSchema.nullable(),
  product: productSummarySchema,
  safetyNotices: z
    .array(safetyNoticeSchema)
    .describe('The published notices that cover the serial'),
});

export const serialLookupSchema = unitSchema
  .extend({ isExtended: z.boolean() })
  .meta({ id: 'WarrantySerialLookup' });

export const warrantySchema = unitSchema
  .extend({
    id: idSchema,
    companyId: idSchema,
    consumerName: z.string().nullable().describe('Null once the consumer has been erased'),
    consumerEmail: z.string().nullable(),
    installDate: dateSchema,
    extraYears: z.int(),
    grantedAt: timestampSchema,
    state: warrantyStateSchema,
    voidedAt: timestampSchema.nullable(),
    voidReason: z.string().nullable(),
    certificateUrl: z.string().nullable().describe('Signed; null after voiding or erasure'),
    confirmationState: z.enum(['queued', 'delayed', 'sent', 'discarded']).nullable(),
    remainingResendCount: z.int(),
  })
  .meta({ id: 'WarrantyExtension' });

export const warrantyPageSchema = createPageSchema(warrantySchema)
  .extend({
    year: z.int(),
    yearlyLimit: z.int(),
    remainingCount: z.int(),
    extraYears: z.int().describe('What a grant adds at the current status'),
  })
  .meta({ id: 'WarrantyExtensionPage' });

export const adminWarrantySchema = warrantySchema
  .extend({ companyName: z.string() })
  .meta({ id: 'AdminWarrantyExtension' });

export const adminWarrantyListSchema = createAdminListSchema(adminWarrantySchema).meta({
  id: 'AdminWarrantyExtensionList',
});
