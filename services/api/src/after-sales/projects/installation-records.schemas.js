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
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import {
  identifierKeySchema,
  productSummarySchema,
  safetyNoticeSchema,
} from '../../catalog/products/products.schemas.js';

const recordFieldsSchema = z.object({
  installDate: dateInputSchema,
  serial: identifierKeySchema.nullish(),
  materialNumber: identifierKeySchema.nullish().describe('Required for a unit without a serial'),
  rejectsDuplicate: z
    .boolean()
    .optional()
    .describe('Answers SERIAL_ALREADY_RECORDED if the company has another record of the serial'),
});

export const recordInputSchema = recordFieldsSchema.extend({ id: idSchema, projectId: idSchema });

export const recordChangesSchema = recordFieldsSchema.partial();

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
).extend({ companyId: idSchema.optional(), projectId: idSchema.optional() });

/** The fields of a project that its records repeat. */
export const consumerSchema = z.object({
  consumerName: z.string().nullable().describe('Null once the consumer has been cleared'),
  consumerEmail: z.string().nullable(),
  address: z.string().nullable(),
  note: z.string().nullable(),
});

export const projectRecordSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    userId: idSchema.nullable().describe('The author; null once erased'),
    userName: z.string().nullable(),
    serial: z.string().nullable(),
    productionDate: dateSchema.nullable(),
    materialNumber: z.string(),
    product: productSummarySchema,
    safetyNotices: z
      .array(safetyNoticeSchema)
      .describe('The published notices that apply. Without a production date, all of the product'),
    installDate: dateSchema,
    createdAt: timestampSchema,
    remainingGrantDays: z
      .int()
      .nullable()
      .describe('0 on the last day for a warranty extension, and null after it'),
    isExtended: z.boolean().describe('Whether any company has extended the warranty of the serial'),
    warrantyId: idSchema.nullable().describe('The extension, if this company granted it'),
  })
  .meta({ id: 'ProjectRecord' });

export const recordSchema = projectRecordSchema
  .extend({ companyId: idSchema, ...consumerSchema.shape })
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
