import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../infrastructure/common/pagination.js';
import { productSummarySchema, successorSchema } from '../products/products.schemas.js';
import { MAX_LISTED_PRODUCTS } from './spare-parts.sql.js';

const sparePartFields = {
  ...successorSchema.shape,
  successor: successorSchema.nullable(),
  fitsProductCount: z.int(),
};

export const sparePartSummarySchema = z
  .object({
    ...sparePartFields,
    fitsMaterialNumbers: z.array(z.string()).max(MAX_LISTED_PRODUCTS),
    fitsProducts: z
      .array(productSummarySchema.omit({ category: true, imageUrl: true }))
      .max(MAX_LISTED_PRODUCTS),
  })
  .meta({ id: 'SparePartSummary' });

export const sparePartSchema = z
  .object({
    ...sparePartFields,
    fitsMaterialNumbers: z.array(z.string()),
    fitsProducts: z.array(productSummarySchema).max(MAX_LISTED_PRODUCTS),
  })
  .meta({ id: 'SparePart' });

export const fittingProductPageQuerySchema = createPageQuerySchema(
  z.object({ materialKey: z.string() }),
);

export const fittingProductPageSchema = createPageSchema(productSummarySchema).meta({
  id: 'FittingProductPage',
});
