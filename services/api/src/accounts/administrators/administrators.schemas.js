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

export const administratorInputSchema = z.object({
  name: createTextSchema(100),
  email: emailInputSchema,
});

export const administratorChangesSchema = z
  .object({ name: createTextSchema(100), active: z.boolean() })
  .partial();

export const administratorListQuerySchema = createAdminListQuerySchema([
  'name',
  'email',
  'active',
  'createdAt',
]).extend({ active: z.stringbool().optional() });

export const administratorSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    active: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Administrator' });

export const administratorListSchema = createAdminListSchema(administratorSchema).meta({
  id: 'AdministratorList',
});
