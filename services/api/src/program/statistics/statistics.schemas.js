import { z } from 'zod';
import { dateSchema, statusSchema } from '../../infrastructure/common/schemas.js';

export const statisticsSchema = z
  .object({
    scansPerDay: z.array(
      z.object({ date: dateSchema, matchedCount: z.int(), unmatchedCount: z.int() }),
    ),
    companiesPerStatus: z.array(z.object({ status: statusSchema, companyCount: z.int() })),
    unmatchedCodes: z.array(
      z.object({
        code: z.string(),
        scanCount: z.int(),
        userCount: z.int(),
        lastScannedOn: dateSchema,
      }),
    ),
  })
  .meta({ id: 'Statistics' });
