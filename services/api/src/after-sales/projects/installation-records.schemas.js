import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createPageQuerySchema, createPageSchema } from '../../infrastructure/common/pagination.js';
import {
  createOptionalTextSchema,
  dateInputSchema,
  dateSchema,
  emailInputSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import { productSummarySchema } from '../../catalog/products/products.schemas.js';
import { warrantyInputSchema } from '../warranties/warranties.schemas.js';

export const recordFieldsSchema = warrantyInputSchema.extend({
  consumerEmail: createOptionalTextSchema(254).pipe(emailInputSchema.nullish()),
  note: createOptionalTextSchema(1000),
});

export const recordInputSchema = recordFieldsSchema.extend({ id: idSchema });

export const recordPageQuerySchema = createPageQuerySchema(
  z.object({ installDate: dateInputSchema, createdAt: timestampInputSchema, id: idSchema }),
).extend({
  q: createOptionalTextSchema(100),
  filter: z
    .enum(['all', 'extendable'])
    .default('all')
    .describe('`all` starts with the latest installation, `extendable` with the earliest deadline'),
});

export const adminRecordListQuerySchema = createAdminListQuerySchema(
  ['installDate', 'serial', 'consumerName', 'companyName'],
  'DESC',
).extend({ companyId: idSchema.optional() });

export const recordSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    userId: idSchema.nullable().describe('The author; null once erased'),
    userName: z.string().nullable(),
    serial: z.string(),
    product: productSummarySchema,
    installDate: dateSchema,
    consumerName: z.string().nullable().describe('Null once the consumer has been erased'),
    consumerEmail: z.string().nullable(),
    note: z.string().nullable(),
    createdAt: timestampSchema,
    remainingGrantDays: z
      .int()
      .nullable()
      .describe('0 on the last day for a warranty extension, and null after it'),
    isExtended: z.boolean().describe('Whether any company has extended the warranty of the serial'),
    warrantyId: idSchema.nullable().describe('The extension, if this company granted it'),
  })
  .meta({ id: 'InstallationRecord' });

export const recordPageSchema = createPageSchema(recordSchema).meta({
  id: 'InstallationRecordPage',
});

export const adminRecordSchema = recordSchema
  .extend({ companyName: z.string() })
  .meta({ id: 'AdminInstallationRecord' });

export const adminRecordListSchema = createAdminListSchema(adminRecordSchema).meta({
  id: 'AdminInstallationRecordList',
});
