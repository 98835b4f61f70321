import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { parseIdentifier } from '../products/cell-parsers.js';
import {
  createOptionalCellSchema,
  createRequiredCellSchema,
  nameInputSchema,
} from '../products/catalog-inputs.js';
import { successorSchema } from '../products/products.schemas.js';

export const sparePartInputSchema = z.object({
  partNumber: createRequiredCellSchema('partNumber', parseIdentifier),
  name: nameInputSchema,
  successorPartNumber: createOptionalCellSchema('successorPartNumber', parseIdentifier),
});

export const sparePartChangesSchema = sparePartInputSchema.omit({ partNumber: true }).partial();

export const adminSparePartListQuerySchema = createAdminListQuerySchema([
  'partNumber',
  'name',
]).extend({ state: z.enum(['current', 'discontinued']).optional() });

export const adminSparePartSchema = z
  .object({
    id: z.string().meta({ description: 'The part number' }),
    ...successorSchema.shape,
    successorPartNumber: z.string().nullable().meta({ description: 'The direct successor' }),
    fitsProductCount: z.int(),
  })
  .meta({ id: 'AdminSparePart' });

export const adminSparePartListSchema = createAdminListSchema(adminSparePartSchema).meta({
  id: 'AdminSparePartList',
});
