import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { idSchema, timestampSchema } from '../../infrastructure/common/schemas.js';
import { identifierKeySchema, productSummarySchema } from '../products/products.schemas.js';

const stateSchema = z.enum(['waiting', 'done', 'failed']);

export const importedFileListQuerySchema = createAdminListQuerySchema(
  ['updatedAt', 'source'],
  'DESC',
).extend({
  state: stateSchema.optional(),
  materialNumber: identifierKeySchema
    .optional()
    .meta({ description: 'Lists the waiting and failed files of this product' }),
});

const importedFileSchema = z
  .object({
    id: idSchema,
    source: z.string().meta({ description: 'The URL or file name in the import' }),
    isDownload: z.boolean().meta({ description: 'False for a file name, which needs an upload' }),
    format: z.enum(['picture', 'video', 'document']),
    state: stateSchema,
    errorMessage: z.string().nullable(),
    url: z.string().nullable().meta({ description: 'The stored file' }),
    sizeBytes: z.int().nullable(),
    productCount: z.int(),
    sparePartCount: z.int(),
    firstProduct: productSummarySchema.nullable(),
    firstSparePart: z.object({ partNumber: z.string(), name: z.string() }).nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'ImportedFile' });

export const importedFileListSchema = createAdminListSchema(importedFileSchema).meta({
  id: 'ImportedFileList',
});

export const importedFileCountsSchema = z
  .object({
    waitingDownloadCount: z.int(),
    waitingUploadCount: z.int(),
    doneCount: z.int(),
    failedCount: z.int(),
  })
  .meta({ id: 'ImportedFileCounts' });

export const retryResultSchema = z
  .object({
    queuedCount: z.int(),
    refusedCount: z.int().meta({ description: 'Files whose URL is invalid or not allowed' }),
  })
  .meta({ id: 'DownloadRetryResult' });
