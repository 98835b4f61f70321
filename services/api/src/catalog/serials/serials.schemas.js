import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import { parseIdentifier, parseSerial } from '../products/cell-parsers.js';
import { parseDate } from '../../infrastructure/spreadsheets/dates.js';
import { createOptionalCellSchema, createRequiredCellSchema } from '../products/catalog-inputs.js';
import {
  identifierKeySchema,
  productNameFields,
  serialRecordSchema,
} from '../products/products.schemas.js';

export const serialInputSchema = z.object({
  serial: createRequiredCellSchema('serial', parseSerial),
  materialNumber: createRequiredCellSchema('materialNumber', parseIdentifier),
  productionDate: createOptionalCellSchema('productionDate', parseDate),
});

export const serialChangesSchema = serialInputSchema.omit({ serial: true }).partial();

export const serialListQuerySchema = createAdminListQuerySchema([
  'serial',
  'productionDate',
]).extend({
  materialNumber: identifierKeySchema.optional(),
});

export const adminSerialSchema = serialRecordSchema
  .extend({ id: z.string().meta({ description: 'The serial' }), ...productNameFields })
  .meta({ id: 'AdminSerial' });

export const adminSerialListSchema = createAdminListSchema(adminSerialSchema).meta({
  id: 'AdminSerialList',
});
