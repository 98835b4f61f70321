import { z } from 'zod';
import { bookingSchema } from '../../learning/events/bookings.schemas.js';
import { statusSummarySchema } from '../../loyalty/status/status.schemas.js';
import { newsPreviewSchema } from '../news/news.schemas.js';

const firstStepSchema = z
  .object({ type: z.enum(['invite', 'scan', 'quiz']), isDone: z.boolean() })
  .meta({ id: 'FirstStep' });

export const homeSchema = z
  .object({
    level: statusSummarySchema,
    upcomingBookings: z.array(bookingSchema).describe("The user's own next bookings"),
    news: z.array(newsPreviewSchema),
    unreadNotificationCount: z.int(),
    firstSteps: z
      .array(firstStepSchema)
      .describe('Empty once all are done, or the company is no longer new'),
  })
  .meta({ id: 'Home' });
