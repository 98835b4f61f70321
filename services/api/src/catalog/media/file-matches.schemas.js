import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../../infrastructure/common/pagination.js';
import { createTextSchema } from '../../infrastructure/common/schemas.js';
import { mediaKindSchema, productSummarySchema } from '../products/products.schemas.js';

const MAX_FILE_NAME_LENGTH = 255;

export const fileNamesInputSchema = z.object({
  fileNames: z.array(createTextSchema(MAX_FILE_NAME_LENGTH)).max(MAX_PAGE_SIZE),
});

const productsSchema = z.array(productSummarySchema.omit({ category: true, imageUrl: true }));

const fileMatchSchema = z.object({
  products: productsSchema.meta({
    description: 'Empty for an unmatched name, and several for an ambiguous one',
  }),
  unconfirmedProducts: productsSchema.meta({
    description: 'Their number can as well be a counter or a year, as in IMG_2024.jpg',
  }),
  waitingCount: z
    .int()
    .meta({ description: 'Products and spare parts that wait for this name since an import' }),
  kind: z.enum(['image', ...mediaKindSchema.options]).nullable(),
  title: z.string(),
});

export const fileMatchListSchema = z
  .object({ items: z.array(fileMatchSchema).meta({ description: 'In the order of fileNames' }) })
  .meta({ id: 'FileMatchList' });
