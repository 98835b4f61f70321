import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../../infrastructure/common/pagination.js';
import { createTextSchema } from '../../infrastructure/common/schemas.js';
import { mediaKindSchema } from '../products/products.schemas.js';

const MAX_FILE_NAME_LENGTH = 255;

export const fileNamesInputSchema = z.object({
  fileNames: z.array(createTextSchema(MAX_FILE_NAME_LENGTH)).max(MAX_PAGE_SIZE),
});

const fileMatchSchema = z.object({
  products: z
    .array(z.object({ materialNumber: z.string(), name: z.string() }))
    .meta({ description: 'Empty for an unmatched name, and several for an ambiguous one' }),
  kind: z.enum(['image', ...mediaKindSchema.options]).nullable(),
  title: z.string(),
});

export const fileMatchListSchema = z
  .object({ items: z.array(fileMatchSchema).meta({ description: 'In the order of fileNames' }) })
  .meta({ id: 'FileMatchList' });
