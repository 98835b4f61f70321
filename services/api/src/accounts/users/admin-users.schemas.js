import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { idSchema, timestampSchema } from '../../infrastructure/common/schemas.js';
import { userSchema } from './users.schemas.js';

const userStateSchema = z.enum(['active', 'removed', 'erasing']);

export const adminUserListQuerySchema = createAdminListQuerySchema([
  'name',
  'email',
  'companyName',
  'role',
  'state',
  'createdAt',
]).extend({ companyId: idSchema.optional(), state: userStateSchema.optional() });

export const adminUserListSchema = createAdminListSchema(
  userSchema.extend({
    companyName: z.string(),
    state: userStateSchema,
    isLastOwner: z.boolean(),
    createdAt: timestampSchema,
  }),
).meta({ id: 'AdminUserList' });
