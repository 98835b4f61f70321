import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../infrastructure/common/pagination.js';
import { idSchema, roleSchema } from '../../infrastructure/common/schemas.js';
import { userSchema } from '../users/users.schemas.js';

export const companyUserListQuerySchema = createPageQuerySchema(
  z.object({ name: z.string(), id: idSchema }),
);

export const roleChangeSchema = z.object({ role: roleSchema }).meta({ id: 'RoleChange' });

export const userPageSchema = createPageSchema(userSchema).meta({ id: 'UserPage' });
