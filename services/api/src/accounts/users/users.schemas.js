import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  languageSchema,
  roleSchema,
} from '../../infrastructure/common/schemas.js';

export const userNameSchema = createTextSchema(100);

export const profileChangesSchema = z
  .object({ name: userNameSchema, language: languageSchema })
  .partial()
  .meta({ id: 'ProfileChanges' });

export const userSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    role: roleSchema,
    name: z.string(),
    email: z.string(),
    language: languageSchema,
    active: z.boolean(),
  })
  .meta({ id: 'User' });
