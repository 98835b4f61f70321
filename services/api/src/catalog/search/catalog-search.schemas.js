import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../infrastructure/common/pagination.js';
import { createOptionalTextSchema, createTextSchema } from '../../infrastructure/common/schemas.js';
import { CATALOG_TEXT_LIMITS, productSummarySchema } from '../products/products.schemas.js';
import { sparePartSummarySchema } from '../spare-parts/spare-parts.schemas.js';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;

const searchPageQuerySchema = createPageQuerySchema(
  z.object({
    tier: z.int32(),
    sortKey: z.string(),
    id: z.int32(),
    correctedQuery: z.string().optional(),
  }),
);

export const sparePartSearchQuerySchema = searchPageQuerySchema.extend({
  q: createTextSchema(MAX_QUERY_LENGTH, MIN_QUERY_LENGTH),
});

export const productSearchQuerySchema = searchPageQuerySchema.extend({
  q: createOptionalTextSchema(MAX_QUERY_LENGTH).refine(
    (query) => !query || query.length >= MIN_QUERY_LENGTH,
    `Must be empty or have at least ${MIN_QUERY_LENGTH} characters`,
  ),
  category: createOptionalTextSchema(CATALOG_TEXT_LIMITS.category),
});

export const categoryPageQuerySchema = createPageQuerySchema(z.object({ name: z.string() }));

function createSearchPageSchema(itemSchema, id) {
  const isSpellingCorrected = z
    .boolean()
    .meta({ description: 'True if q matches nothing, and the items match a similar spelling' });
  return createPageSchema(itemSchema).extend({ isSpellingCorrected }).meta({ id });
}

export const sparePartSearchPageSchema = createSearchPageSchema(
  sparePartSummarySchema,
  'SparePartSearchPage',
);

export const productSearchPageSchema = createSearchPageSchema(
  productSummarySchema,
  'ProductSearchPage',
);

export const categoryPageSchema = createPageSchema(
  z.object({ name: z.string(), productCount: z.int(), imageUrl: z.string().nullable() }),
).meta({ id: 'ProductCategoryPage' });
