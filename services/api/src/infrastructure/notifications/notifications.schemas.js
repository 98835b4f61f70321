import { z } from 'zod';
import { createPageSchema } from '../common/pagination.js';
import { createOptionalTextSchema, idSchema, timestampSchema } from '../common/schemas.js';

export const readAllQuerySchema = z.object({ subjectId: createOptionalTextSchema(100) });

export const notificationSchema = z
  .object({
    id: idSchema,
    type: z.string().meta({ description: 'An open set: a client must accept unknown types' }),
    subjectId: z.string().nullable(),
    params: z.record(z.string(), z.unknown()),
    createdAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createPageSchema(notificationSchema)
  .extend({ unreadCount: z.int() })
  .meta({ id: 'NotificationPage' });
