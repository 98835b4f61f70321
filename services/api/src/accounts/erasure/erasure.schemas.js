import { z } from 'zod';
import { emailInputSchema } from '../../infrastructure/common/schemas.js';

// Closing a company ends its owner's session, so the last owner does both in one request.
export const userErasureQuerySchema = z.object({ closeCompany: z.stringbool().optional() });

export const consumerErasureSchema = z
  .object({ email: emailInputSchema })
  .meta({ id: 'ConsumerErasure' });

export const consumerErasureResultSchema = z
  .object({
    customerRequestCount: z.int(),
    warrantyCount: z.int(),
    projectCount: z.int(),
    recordCount: z.int(),
    mailCount: z.int(),
  })
  .meta({ id: 'ConsumerErasureResult', description: 'Every count is 0 if nothing was found' });
