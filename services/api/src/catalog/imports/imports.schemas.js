import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { idSchema, timestampSchema } from '../../infrastructure/common/schemas.js';

function isSupportedEncoding(encoding) {
  try {
    return Boolean(new TextDecoder(encoding));
  } catch {
    return false;
  }
}

export const importKindSchema = z.enum(['products', 'spare-parts', 'serials']);

export const encodingSchema = z
  .string()
  .refine(isSupportedEncoding, 'Must name a text encoding, such as utf-8 or windows-1252')
  .default('utf-8');

export const importQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
  encoding: encodingSchema,
  mappingId: idSchema.optional(),
});

export const rowErrorSchema = z.object({
  lineNumber: z.int(),
  column: z.string().nullable(),
  message: z.string(),
});

const countsSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  errorCount: z.int(),
  drawingProductCount: z
    .int()
    .optional()
    .meta({ description: 'Products to which a spare parts file adds an exploded drawing' }),
});

export const importResultSchema = countsSchema
  .extend({
    id: idSchema,
    isDryRun: z.boolean(),
    errors: z.array(rowErrorSchema).meta({ description: 'The first 1,000' }),
    ignoredColumns: z.array(z.string()),
    warnings: z.array(z.string()),
  })
  .meta({ id: 'ImportResult' });

const runSummarySchema = countsSchema.extend({
  id: idSchema,
  kind: importKindSchema,
  fileName: z.string(),
  mappingName: z.string().nullable(),
  administratorName: z.string().nullable(),
  keyName: z.string().nullable(),
  startedAt: timestampSchema,
  failureMessage: z.string().nullable().meta({ description: 'Why nothing was imported' }),
});

export const importRunSchema = importResultSchema
  .extend(runSummarySchema.shape)
  .meta({ id: 'ImportRun' });

export const importRunListQuerySchema = createAdminListQuerySchema(['startedAt'], 'DESC').extend({
  kind: importKindSchema.optional(),
});

export const importRunListSchema = createAdminListSchema(runSummarySchema);
