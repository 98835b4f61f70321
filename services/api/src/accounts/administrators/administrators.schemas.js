import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import {
  createTextSchema,
  emailInputSchema,
  idSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';

const staffRoleSchema = z.enum(['administrator', 'service', 'editor']);

export const administratorInputSchema = z.object({
  name: createTextSchema(100),
  email: emailInputSchema,
  role: staffRoleSchema.default('administrator'),
});

export const administratorChangesSchema = z
  .object({ name: createTextSchema(100), active: z.boolean(), role: staffRoleSchema })
  .partial();

export const administratorListQuerySchema = createAdminListQuerySchema([
  'name',
  'email',
  'role',
  'active',
  'createdAt',
]).extend({ active: z.stringbool().optional() });

export const administratorSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    role: staffRoleSchema,
    active: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Administrator' });

export const administratorListSchema = createAdminListSchema(administratorSchema).meta({
  id: 'AdministratorList',
});
