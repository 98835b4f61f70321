import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import {
  createPageSchema,
  timelinePageQuerySchema,
} from '../../infrastructure/common/pagination.js';
import { idSchema, timestampSchema } from '../../infrastructure/common/schemas.js';

const MAX_PARTICIPANT_COUNT = 200;

const bookingStateSchema = z.enum(['booked', 'cancelled', 'attended', 'noShow']);

export const eventModeSchema = z.enum(['online', 'onsite']);

/** The fields of an event that each of its bookings repeats. */
export const scheduleFields = {
  mode: eventModeSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  location: z.string().nullable(),
};

export const bookingInputSchema = z.object({
  userIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_PARTICIPANT_COUNT)
    .transform((userIds) => [...new Set(userIds)].sort()),
});

export const bookingChangesSchema = z.object({ state: bookingStateSchema });

export const bookingListQuerySchema = timelinePageQuerySchema.extend({
  scope: z
    .enum(['own', 'company'])
    .optional()
    .meta({ description: 'Defaults to company for an owner, and to own for an employee' }),
  period: z
    .enum(['upcoming', 'past'])
    .optional()
    .meta({ description: 'A cancelled booking counts as past' }),
});

export const bookingExportQuerySchema = z.object({ eventId: idSchema });

export const adminBookingListQuerySchema = createAdminListQuerySchema([
  'userName',
  'companyName',
  'state',
  'bookedAt',
]).extend({ eventId: idSchema.optional(), state: bookingStateSchema.optional() });

export const bookingSchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    eventTitle: z.string(),
    ...scheduleFields,
    userId: idSchema.nullable(),
    userName: z.string().nullable(),
    bookedBy: idSchema.nullable(),
    bookedAt: timestampSchema,
    state: bookingStateSchema,
    pointsAwarded: z.int().nullable(),
    cancellationDeadline: timestampSchema,
  })
  .meta({ id: 'Booking' });

export const createdBookingsSchema = z
  .object({ items: z.array(bookingSchema) })
  .meta({ id: 'CreatedBookings' });

export const bookingPageSchema = createPageSchema(bookingSchema).meta({ id: 'BookingPage' });

export const adminBookingSchema = bookingSchema
  .extend({ userEmail: z.string().nullable(), companyId: idSchema, companyName: z.string() })
  .meta({ id: 'AdminBooking' });

export const adminBookingListSchema = createAdminListSchema(adminBookingSchema).meta({
  id: 'AdminBookingList',
});
