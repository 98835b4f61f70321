import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { createOptionalCellSchema, createTextParser } from '../products/catalog-inputs.js';
import { CATALOG_TEXT_LIMITS, identifierKeySchema } from '../products/products.schemas.js';

export const fitInputSchema = z.object({
  position: createOptionalCellSchema('position', createTextParser(CATALOG_TEXT_LIMITS.position)),
});

export const fitListQuerySchema = createAdminListQuerySchema(['position', 'materialNumber'])
  .omit({ q: true })
  .extend({
    materialNumber: identifierKeySchema.optional(),
    partNumber: identifierKeySchema.optional(),
  })
  .refine(({ materialNumber, partNumber }) => Boolean(materialNumber || partNumber), {
    path: ['materialNumber'],
    message: 'One of materialNumber and partNumber is required',
  });

export const fitSchema = z
  .object({
    id: z.string(),
    materialNumber: z.string(),
    productName: z.string(),
    partNumber: z.string(),
    partName: z.string(),
    successorPartNumber: z.string().nullable(),
    position: z.string().nullable(),
  })
  .meta({ id: 'SparePartFit' });

export const fitListSchema = createAdminListSchema(fitSchema).meta({ id: 'SparePartFitList' });
