import { z } from 'zod';
import { dateSchema, timestampSchema } from '../../infrastructure/common/schemas.js';
import { safetyNoticeSchema } from '../products/products.schemas.js';

/** Changes when an installed app could no longer read or search the snapshot. */
export const SNAPSHOT_FORMAT_VERSION = 1;

const optionalTextSchema = z.string().nullable();

/** A table has one array for each field, which is smaller and parses faster than one object a row. */
function createTableSchema(fieldSchemas) {
  const columns = Object.entries(fieldSchemas).map(([name, schema]) => [name, z.array(schema)]);
  return z.object(Object.fromEntries(columns));
}

const productTableSchema = createTableSchema({
  id: z.int().meta({ description: 'Orders products that are otherwise equal' }),
  materialNumber: z.string(),
  ean: optionalTextSchema,
  name: z.string(),
  series: optionalTextSchema,
  finish: optionalTextSchema,
  modelNumber: optionalTextSchema,
  category: optionalTextSchema,
  specs: z.array(z.array(z.string()).length(2)).meta({ description: 'Pairs of label and value' }),
  updatedAt: timestampSchema,
  imageCount: z.int(),
  videoCount: z.int(),
  documentCount: z.int(),
  fitIndexes: z.array(z.int()),
  words: z.string(),
  categoryWords: z.string(),
});

export const catalogSnapshotSchema = z
  .object({
    formatVersion: z.int(),
    manufacturerName: z.string(),
    vocabulary: z.string(),
    synonyms: z.array(z.array(z.string())),
    products: productTableSchema.meta({ description: 'In the order of GET /products' }),
    spareParts: createTableSchema({
      partNumber: z.string(),
      name: z.string(),
      successorIndex: z.int().nullable().meta({ description: 'The direct successor' }),
      words: z.string(),
    }),
    fits: createTableSchema({
      sparePartIndex: z.int(),
      position: optionalTextSchema,
      validFrom: dateSchema.nullable(),
      validTo: dateSchema.nullable(),
    }),
    safetyNotices: z.array(safetyNoticeSchema.extend({ productIndex: z.int() })),
  })
  .meta({ id: 'CatalogSnapshot' });
