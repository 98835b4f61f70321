import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { statusSchema, timestampSchema } from '../../infrastructure/common/schemas.js';
import { companySchema } from './companies.schemas.js';

export const adminCompanyListQuerySchema = createAdminListQuerySchema([
  'name',
  'postcode',
  'city',
  'status',
  'points',
  'userCount',
  'isClosed',
  'createdAt',
]).extend({ status: statusSchema.optional(), isClosed: z.stringbool().optional() });

export const companyFilterSchema = adminCompanyListQuerySchema.pick({
  q: true,
  status: true,
  isClosed: true,
});

export const adminCompanySchema = companySchema
  .omit({ formattedPhone: true })
  .extend({ userCount: z.int(), isClosed: z.boolean(), closedAt: timestampSchema.nullable() })
  .meta({ id: 'AdminCompany' });

export const adminCompanyListSchema = createAdminListSchema(adminCompanySchema).meta({
  id: 'AdminCompanyList',
});
