import { z } from 'zod';
import { offerSchema } from '../../after-sales/customer-requests/customer-requests.schemas.js';
import { lapsingProjectSchema } from '../../after-sales/projects/projects.schemas.js';
import { productSummarySchema } from '../../catalog/products/products.schemas.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { bookingSchema } from '../../learning/events/bookings.schemas.js';
import { statusSummarySchema } from '../../loyalty/status/status.schemas.js';
import { newsPreviewSchema } from '../news/news.schemas.js';

const firstStepSchema = z
  .object({ type: z.enum(['invite', 'scan', 'quiz']), isDone: z.boolean() })
  .meta({ id: 'FirstStep' });

const toDoSchema = z
  .object({
    safetyNotices: z.array(
      z.object({ id: idSchema, title: z.string(), product: productSummarySchema }),
    ),
    customerRequests: z.array(offerSchema),
    lapsingWarranties: z.array(lapsingProjectSchema),
    ticketReplies: z.array(z.object({ id: idSchema, number: z.int(), replyExcerpt: z.string() })),
  })
  .meta({ id: 'ToDo' });

export const homeSchema = z
  .object({
    level: statusSummarySchema,
    toDo: toDoSchema,
    upcomingBookings: z
      .array(bookingSchema)
      .describe("The user's next bookings, and for an owner the team's"),
    news: z.array(newsPreviewSchema),
    unreadNotificationCount: z.int(),
    firstSteps: z
      .array(firstStepSchema)
      .describe('Empty once all are done, or the company is no longer new'),
  })
  .meta({ id: 'Home' });
