import { z } from 'zod';
import { createBatchSchema } from '../../infrastructure/common/batch.js';
import { createPageSchema } from '../../infrastructure/common/pagination.js';
import {
  createTextSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import {
  identifierKeySchema,
  MAX_CODE_LENGTH,
  productSummarySchema,
  scannedCodeSchema,
  serialRecordSchema,
} from '../../catalog/products/products.schemas.js';

const scanInputSchema = scannedCodeSchema.extend({
  id: idSchema,
  code: createTextSchema(MAX_CODE_LENGTH),
  at: timestampInputSchema,
  materialNumber: identifierKeySchema
    .nullish()
    .meta({ description: 'The product that the user chose among those that share the GTIN' }),
});

export const scanBatchSchema = createBatchSchema(scanInputSchema);

const scanSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    code: z.string(),
    gtin: z.string().nullable(),
    serial: z.string().nullable().meta({ description: 'As scanned beside the GTIN, known or not' }),
    materialNumber: z.string().nullable(),
    at: timestampSchema,
    pendingSync: z.boolean(),
    pointsAwarded: z.int(),
    product: productSummarySchema.nullable(),
    serialRecord: serialRecordSchema.nullable(),
    alternativeProducts: z.array(productSummarySchema).meta({
      description:
        'The other products with the GTIN, until a serial or a repeat with materialNumber decides',
    }),
  })
  .meta({ id: 'Scan' });

export const scanPageSchema = createPageSchema(scanSchema).meta({ id: 'ScanPage' });

const scanResultSchema = z.object({
  id: z.string().nullable(),
  materialNumber: z.string().nullable(),
  pointsAwarded: z.int(),
  errorCode: z.string().optional(),
  scan: scanSchema.optional().meta({ description: 'The history entry, unless it was deleted' }),
});

export const scanBatchResultSchema = z
  .object({ items: z.array(scanResultSchema) })
  .meta({ id: 'ScanBatchResult' });
