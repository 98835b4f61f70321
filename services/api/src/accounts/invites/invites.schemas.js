import { z } from 'zod';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { createPageQuerySchema, createPageSchema } from '../../infrastructure/common/pagination.js';
import {
  createTextSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';

export const inviteCodeSchema = createTextSchema(40).transform(normalizeIdentifier);

export const inviteListQuerySchema = createPageQuerySchema(
  z.object({ expiresAt: timestampInputSchema, code: z.string() }),
);

export const inviteSchema = z
  .object({ code: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'Invite' });

export const invitePageSchema = createPageSchema(inviteSchema).meta({ id: 'InvitePage' });
