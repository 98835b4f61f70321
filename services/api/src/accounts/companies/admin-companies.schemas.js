import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import {
  createTextSchema,
  statusSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import { companySchema } from './companies.schemas.js';

const verificationStateSchema = z
  .enum(['unverified', 'pending', 'verified', 'suspended'])
  .describe('An open Gold company that is not verified is pending');

export const verificationInputSchema = z
  .object({ country: createTextSchema(2), postcode: createTextSchema(20) })
  .partial()
  .describe('The location that staff have checked. The company must still be in its area.')
  .nullish();

export const adminCompanyListQuerySchema = createAdminListQuerySchema([
  'name',
  'postcode',
  'city',
  'status',
  'points',
  'userCount',
  'isClosed',
  'createdAt',
]).extend({
  status: statusSchema.optional(),
  isClosed: z.stringbool().optional(),
  verificationState: verificationStateSchema.optional(),
});

export const companyFilterSchema = adminCompanyListQuerySchema.pick({
  q: true,
  status: true,
  isClosed: true,
  verificationState: true,
});

export const adminCompanySchema = companySchema
  .omit({ formattedPhone: true })
  .extend({
    userCount: z.int(),
    isClosed: z.boolean(),
    closedAt: timestampSchema.nullable(),
    verificationState: verificationStateSchema,
    verifiedAt: timestampSchema.nullable(),
    suspendedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'AdminCompany' });

export const adminCompanyListSchema = createAdminListSchema(adminCompanySchema).meta({
  id: 'AdminCompanyList',
});

export const pendingCompanyListQuerySchema = createAdminListQuerySchema(['createdAt']);

export const pendingCompanyListSchema = createAdminListSchema(
  adminCompanySchema.extend({
    pointsBySource: z.array(z.object({ source: z.string(), points: z.int() })),
    formerUserPoints: z.int().describe('Points earned by users who have left or were erased'),
  }),
).meta({ id: 'PendingCompanyList' });
