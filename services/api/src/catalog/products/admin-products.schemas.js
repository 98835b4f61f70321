import { z } from 'zod';
import { cleanCell } from '../../infrastructure/spreadsheets/cells.js';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createOptionalTextSchema, timestampSchema } from '../../infrastructure/common/schemas.js';
import { parseEan, parseIdentifier } from './cell-parsers.js';
import {
  createOptionalCellSchema,
  createRequiredCellSchema,
  createTextParser,
  nameInputSchema,
} from './catalog-inputs.js';
import {
  CATALOG_TEXT_LIMITS,
  mediaAssetSchema,
  productImageSchema,
  productSummarySchema,
  specFields,
} from './products.schemas.js';

/** Returns `[label, value]` entries, and refuses labels that `merge_specs` cannot tell apart. */
function cleanSpecLabels(specs, context) {
  const labelKeys = new Set();
  return Object.entries(specs).map(([input, value]) => {
    const label = cleanCell(input);
    const labelKey = label.replace(/[ _]/g, '').toLowerCase();
    if (!labelKey || labelKeys.has(labelKey)) {
      const message = labelKey ? `Label ${label} is used twice` : 'A label is required';
      context.addIssue({ code: 'custom', path: [input], message });
    }
    labelKeys.add(labelKey);
    return [label, value];
  });
}

const specValueSchema = createRequiredCellSchema(
  'value',
  createTextParser(CATALOG_TEXT_LIMITS.specValue),
);

export const productInputSchema = z.object({
  materialNumber: createRequiredCellSchema('materialNumber', parseIdentifier),
  name: nameInputSchema,
  series: createOptionalCellSchema('series', createTextParser(CATALOG_TEXT_LIMITS.series)),
  finish: createOptionalCellSchema('finish', createTextParser(CATALOG_TEXT_LIMITS.finish)),
  modelNumber: createOptionalCellSchema(
    'modelNumber',
    createTextParser(CATALOG_TEXT_LIMITS.identifier),
  ),
  ean: createOptionalCellSchema('ean', parseEan),
  category: createOptionalCellSchema('category', createTextParser(CATALOG_TEXT_LIMITS.category)),
  specs: z.record(z.string(), specValueSchema).transform(cleanSpecLabels).optional(),
  specLabels: specFields.specLabels
    .transform((labels) => labels.map((label) => cleanCell(label)))
    .optional(),
});

/** The material number cannot change, since phones store products under it. */
export const productChangesSchema = productInputSchema.omit({ materialNumber: true }).partial();

export const adminProductListQuerySchema = createAdminListQuerySchema([
  'materialNumber',
  'name',
  'category',
]).extend({ category: createOptionalTextSchema(CATALOG_TEXT_LIMITS.category) });

export const adminCategoryListQuerySchema = createAdminListQuerySchema(['name']);

const adminProductSummarySchema = productSummarySchema
  .extend({
    id: z.string().meta({ description: 'The material number' }),
    ean: z.string().nullable(),
    modelNumber: z.string().nullable(),
    mediaCount: z.int(),
    sparePartCount: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'AdminProductSummary' });

export const adminProductSchema = adminProductSummarySchema
  .extend({
    ...specFields,
    images: z.array(productImageSchema.extend({ thumbnailUrl: z.string() })),
    media: z.array(
      mediaAssetSchema.extend({ isExplodedDrawing: z.boolean(), markerCount: z.int() }),
    ),
    serialCount: z.int(),
  })
  .meta({ id: 'AdminProduct' });

export const adminProductListSchema = createAdminListSchema(adminProductSummarySchema).meta({
  id: 'AdminProductList',
});

export const adminCategoryListSchema = createAdminListSchema(
  z.object({ id: z.string().meta({ description: 'The name' }), name: z.string() }),
).meta({ id: 'AdminCategoryList' });
