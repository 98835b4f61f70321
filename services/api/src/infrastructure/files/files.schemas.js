import { z } from 'zod';

export const fileNameSchema = z.string().regex(/^[\w-]+(\.[a-z0-9]+)?$/);

export const signatureQuerySchema = z.object({
  expires: z.string().optional(),
  signature: z.string().optional(),
});
