import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../infrastructure/common/pagination.js';
import { createOptionalTextSchema, createTextSchema } from '../../infrastructure/common/schemas.js';
import { CATALOG_TEXT_LIMITS, productSummarySchema } from '../products/products.schemas.js';
import { sparePartSummarySchema } from '../spare-parts/spare-parts.schemas.js';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;

const matchCursorSchema = z.object({ rank: z.int32(), weight: z.int32(), id: z.int32() });
const listCursorSchema = z.object({ sortName: z.string(), materialKey: z.string() });
const categorySchema = createOptionalTextSchema(CATALOG_TEXT_LIMITS.category);

export const sparePartSearchQuerySchema = createPageQuerySchema(matchCursorSchema).extend({
  q: createTextSchema(MAX_QUERY_LENGTH, MIN_QUERY_LENGTH),
});

export const productSearchQuerySchema = createPageQuerySchema(
  z.union([matchCursorSchema, listCursorSchema]),
)
  .extend({
    q: createOptionalTextSchema(MAX_QUERY_LENGTH).refine(
      (query) => !query || query.length >= MIN_QUERY_LENGTH,
      `Must be empty or have at least ${MIN_QUERY_LENGTH} characters`,
    ),
    category: categorySchema,
    series: createOptionalTextSchema(CATALOG_TEXT_LIMITS.series),
  })
  .refine(({ q, cursor }) => !cursor || Boolean(q) === 'rank' in cursor, {
    path: ['cursor'],
    message: 'Must be the nextCursor of a page with the same q',
  });

export const categoryPageQuerySchema = createPageQuerySchema(z.object({ name: z.string() }));

export const seriesPageQuerySchema = categoryPageQuerySchema.extend({
  q: createOptionalTextSchema(MAX_QUERY_LENGTH),
  category: categorySchema,
});

function createSearchPageSchema(itemSchema, id) {
  return createPageSchema(itemSchema)
    .extend({
      matchCount: z.int().nullable().meta({ description: 'Of all pages; null without q' }),
      isSpellingCorrected: z
        .boolean()
        .meta({ description: 'True if the items match a similar spelling of a word of q' }),
      ignoredWords: z
        .array(z.string())
        .meta({ description: 'The words of q that match nothing, and were left out' }),
      indexVersion: z
        .string()
        .nullable()
        .meta({ description: 'Changes when a search can have other results; null without q' }),
    })
    .meta({ id });
}

export const sparePartSearchPageSchema = createSearchPageSchema(
  sparePartSummarySchema,
  'SparePartSearchPage',
);

export const productSearchPageSchema = createSearchPageSchema(
  productSummarySchema,
  'ProductSearchPage',
);

const productGroupSchema = z.object({
  name: z.string(),
  productCount: z.int(),
  imageUrl: z.string().nullable(),
});

export const categoryPageSchema = createPageSchema(productGroupSchema).meta({
  id: 'ProductCategoryPage',
});

export const seriesPageSchema = createPageSchema(productGroupSchema).meta({
  id: 'ProductSeriesPage',
});
