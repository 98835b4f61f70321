import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createPageSchema } from '../../infrastructure/common/pagination.js';
import {
  createOptionalTextSchema,
  idSchema,
  languageSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import {
  productSummarySchema,
  scannedCodeSchema,
} from '../../catalog/products/products.schemas.js';

const MAX_TEXT_LENGTH = 2000;

const topicSchema = z.enum([
  'product',
  'sparePart',
  'installation',
  'warranty',
  'program',
  'other',
]);
const ticketStatusSchema = z.enum(['open', 'answered', 'closed']);

/** Multipart encoders send a line break as CRLF, which must count as one character. */
function createMessageTextSchema(minLength) {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\r\n', '\n'))
    .trim()
    .max(MAX_TEXT_LENGTH, { abort: true })
    .normalize()
    .min(minLength);
}

export const ticketInputSchema = z.object({
  topic: topicSchema,
  text: createMessageTextSchema(10),
  materialNumber: createOptionalTextSchema(100),
  scannedCode: scannedCodeSchema.shape.code,
  serial: createOptionalTextSchema(100),
  partNumber: createOptionalTextSchema(100),
});

export const replyInputSchema = z.object({
  text: createMessageTextSchema(0).default('').meta({ description: 'Required without photos' }),
});

export const staffReplyInputSchema = z.object({ text: createMessageTextSchema(1) });

export const ticketChangesSchema = z
  .object({ status: ticketStatusSchema.exclude(['answered']), assigneeId: idSchema.nullable() })
  .partial();

export const adminTicketListQuerySchema = createAdminListQuerySchema([
  'waitingSince',
  'updatedAt',
  'createdAt',
  'number',
  'topic',
  'status',
  'companyName',
  'assigneeName',
]).extend({
  status: ticketStatusSchema.optional(),
  topic: topicSchema.optional(),
  assignment: z.enum(['mine', 'unassigned']).optional(),
  companyId: idSchema.optional(),
});

const messageSchema = z
  .object({
    id: idSchema,
    fromStaff: z.boolean(),
    text: z.string(),
    photoUrls: z.array(z.string()).meta({ description: 'Signed, and valid for an hour' }),
    at: timestampSchema,
  })
  .meta({ id: 'TicketMessage' });

const ticketSummarySchema = z
  .object({
    id: idSchema,
    number: z.int(),
    userId: idSchema,
    topic: topicSchema,
    status: ticketStatusSchema,
    excerpt: z.string().meta({ description: 'The start of the first message' }),
    materialNumber: z.string().nullable(),
    product: productSummarySchema.nullable(),
    scannedCode: z.string().nullable(),
    serial: z.string().nullable(),
    partNumber: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'TicketSummary' });

export const ticketSchema = ticketSummarySchema
  .extend({ messages: z.array(messageSchema) })
  .meta({ id: 'Ticket' });

export const ticketPageSchema = createPageSchema(ticketSummarySchema).meta({ id: 'TicketPage' });

const adminTicketSummarySchema = ticketSummarySchema
  .extend({
    waitingSince: timestampSchema.nullable(),
    assigneeId: idSchema.nullable(),
    assigneeName: z.string().nullable(),
    userName: z.string(),
    userEmail: z.string(),
    userLanguage: languageSchema,
    isUserActive: z.boolean(),
    companyId: idSchema,
    companyName: z.string(),
  })
  .meta({ id: 'AdminTicketSummary' });

export const adminTicketSchema = adminTicketSummarySchema
  .extend({
    companyPhone: z.string(),
    messages: z.array(messageSchema.extend({ administratorName: z.string().nullable() })),
  })
  .meta({ id: 'AdminTicket' });

export const adminTicketListSchema = createAdminListSchema(adminTicketSummarySchema).meta({
  id: 'AdminTicketList',
});
