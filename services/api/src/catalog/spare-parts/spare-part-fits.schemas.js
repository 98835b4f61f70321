import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { dateInputSchema } from '../../infrastructure/common/schemas.js';
import { createOptionalCellSchema, createTextParser } from '../products/catalog-inputs.js';
import {
  CATALOG_TEXT_LIMITS,
  identifierKeySchema,
  placementSchema,
  productNameFields,
} from '../products/products.schemas.js';

const MAX_PLACEMENT_COUNT = 200;

export const PERIOD_MESSAGE = 'Must be later than the start of the period';
const PERIOD_ISSUE = { path: ['validTo'], message: PERIOD_MESSAGE };

export function hasValidPeriod({ validFrom, validTo }) {
  return !validFrom || !validTo || validFrom < validTo;
}

const placementFields = {
  position: createOptionalCellSchema('position', createTextParser(CATALOG_TEXT_LIMITS.position)),
  validFrom: dateInputSchema.nullish(),
  validTo: dateInputSchema.nullish(),
};

export const placementInputSchema = z.object(placementFields).refine(hasValidPeriod, PERIOD_ISSUE);

export const fitInputSchema = z.object({
  ...placementFields,
  placements: z.array(placementInputSchema).max(MAX_PLACEMENT_COUNT).optional().meta({
    description: 'Replaces all placements. Without it, the other fields change each one.',
  }),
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
    ...productNameFields,
    partNumber: z.string(),
    partName: z.string(),
    successorPartNumber: z.string().nullable(),
    position: z.string().nullable().meta({ description: 'That of the first placement' }),
    placements: z.array(placementSchema),
  })
  .meta({ id: 'SparePartFit' });

export const changedFitSchema = fitSchema
  .extend({ isChanged: z.boolean().meta({ description: 'False if the fit was stored like this' }) })
  .meta({ id: 'ChangedSparePartFit' });

export const fitListSchema = createAdminListSchema(fitSchema).meta({ id: 'SparePartFitList' });
