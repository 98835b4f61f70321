import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import {
  createPageSchema,
  timelinePageQuerySchema,
} from '../../infrastructure/common/pagination.js';
import {
  publicationFields,
  publicationStateSchema,
  publishedAtInputSchema,
} from '../../infrastructure/common/publication.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import { bookingSchema, eventModeSchema, scheduleFields } from './bookings.schemas.js';

const MAX_CAPACITY = 100_000;
const MAX_POINTS = 100_000;

const eventStateSchema = z.enum(['upcoming', 'attendanceMissing', 'completed', 'cancelled']);

const joiningUrlSchema = createOptionalTextSchema(2000)
  .pipe(
    z.url({ protocol: /^https?$/, error: 'Must be a link that starts with https://' }).nullish(),
  )
  .optional();

export const eventInputSchema = z.object({
  title: createTextSchema(200),
  description: createOptionalTextSchema(5000),
  mode: eventModeSchema,
  startsAt: timestampInputSchema,
  endsAt: timestampInputSchema,
  location: createOptionalTextSchema(300),
  joiningUrl: joiningUrlSchema,
  capacity: z.int().min(1).max(MAX_CAPACITY),
  points: z.int().min(0).max(MAX_POINTS),
  publishedAt: publishedAtInputSchema,
});

export const eventChangesSchema = eventInputSchema.partial();

export const eventCancellationSchema = z
  .object({ reason: createOptionalTextSchema(500) })
  .default({});

export const eventListQuerySchema = timelinePageQuerySchema.extend({
  mode: eventModeSchema.optional(),
  endsAfter: timestampInputSchema.optional(),
  startsBefore: timestampInputSchema.optional(),
});

export const adminEventListQuerySchema = createAdminListQuerySchema(
  ['startsAt', 'title', 'mode', 'seatsTaken', 'points'],
  'DESC',
).extend({
  mode: eventModeSchema.optional(),
  state: eventStateSchema.optional(),
  publicationState: publicationStateSchema.optional(),
});

const eventFields = {
  id: idSchema,
  title: z.string(),
  ...scheduleFields,
  capacity: z.int(),
  seatsTaken: z.int(),
  seatsLeft: z.int(),
  points: z.int(),
  hasStarted: z.boolean(),
};

const detailFields = {
  description: z.string().nullable(),
  joiningUrl: z.string().nullable(),
  cancelledAt: timestampSchema.nullable(),
  cancellationReason: z.string().nullable(),
};

export const eventSchema = z
  .object({ ...eventFields, isBooked: z.boolean() })
  .meta({ id: 'Event' });

export const eventPageSchema = createPageSchema(eventSchema).meta({ id: 'EventPage' });

export const eventDetailSchema = eventSchema
  .extend({
    ...detailFields,
    bookings: z
      .array(bookingSchema)
      .meta({ description: "The user's seat, and for an owner all seats of the company" }),
  })
  .meta({ id: 'EventDetail' });

export const adminEventSchema = z
  .object({ ...eventFields, ...detailFields, ...publicationFields, state: eventStateSchema })
  .meta({ id: 'AdminEvent' });

export const adminEventListSchema = createAdminListSchema(adminEventSchema).meta({
  id: 'AdminEventList',
});
