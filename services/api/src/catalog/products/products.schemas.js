import { z } from 'zod';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';

export const MAX_CODE_LENGTH = 1000;

export const CATALOG_TEXT_LIMITS = {
  identifier: 60,
  name: 300,
  category: 200,
  series: 200,
  finish: 200,
  specValue: 2000,
  position: 20,
};

export const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;

/** A serial, material number or part number as typed, parsed to its comparison key. */
export const identifierKeySchema = createTextSchema(100).transform(normalizeIdentifier);

export const mediaKindSchema = z.enum(['video', 'bim', 'drawing', 'pdf']);

/** The scanned or typed `code`, with the `gtin` and `serial` that the app parsed from it. */
export const scannedCodeSchema = z.object({
  code: createOptionalTextSchema(MAX_CODE_LENGTH),
  gtin: createOptionalTextSchema(14).refine(
    (gtin) => !gtin || GTIN_PATTERN.test(gtin),
    'Must be 8, 12, 13 or 14 digits',
  ),
  serial: createOptionalTextSchema(100),
});

export const lookupQuerySchema = scannedCodeSchema.refine(
  ({ code, gtin, serial }) => Boolean(code || gtin || serial),
  { path: ['code'], message: 'One of code, gtin and serial is required' },
);

const sparePartReferenceSchema = z.object({
  partNumber: z.string(),
  name: z.string(),
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
});

/** Where a part is in a product, and the production dates of the units that have it there. */
export const placementSchema = z.object({
  position: z.string().nullable(),
  validFrom: dateSchema.nullable().meta({ description: 'Inclusive; null is unbounded' }),
  validTo: dateSchema.nullable().meta({ description: 'Exclusive; null is unbounded' }),
});

export const successorSchema = sparePartReferenceSchema.meta({ id: 'SparePartSuccessor' });

const productSparePartSchema = sparePartReferenceSchema
  .extend({ ...placementSchema.shape, successor: successorSchema.nullable() })
  .meta({ id: 'ProductSparePart' });

export const productImageSchema = z
  .object({ id: idSchema, url: z.string(), sizeBytes: z.int() })
  .meta({ id: 'ProductImage' });

export const mediaAssetSchema = z
  .object({
    id: idSchema,
    kind: mediaKindSchema,
    title: z.string(),
    url: z.string(),
    sizeBytes: z.int(),
  })
  .meta({ id: 'MediaAsset' });

export const safetyNoticeSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    description: z.string(),
    instructions: z.string(),
    producedFrom: dateSchema.nullable().meta({ description: 'Inclusive; null is unbounded' }),
    producedUntil: dateSchema.nullable().meta({ description: 'Inclusive; null is unbounded' }),
    issuedAt: timestampSchema.meta({ description: 'Time of publication or latest correction' }),
  })
  .meta({ id: 'SafetyNotice' });

export const drawingMarkerSchema = z
  .object({ position: z.string(), x: z.number(), y: z.number() })
  .meta({ id: 'DrawingMarker', description: "x and y are fractions of the drawing's size" });

const explodedDrawingSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    url: z.string(),
    markers: z.array(drawingMarkerSchema),
  })
  .meta({ id: 'ExplodedDrawing', description: "url is that of one of the product's media" });

export const productSummarySchema = z
  .object({
    materialNumber: z.string(),
    name: z.string(),
    series: z.string().nullable(),
    finish: z.string().nullable(),
    category: z.string().nullable(),
    imageUrl: z.string().nullable().meta({ description: 'The thumbnail of the first picture' }),
  })
  .meta({ id: 'ProductSummary' });

/** Names the product of another record in the back office. */
export const productNameFields = {
  productName: z.string(),
  series: z.string().nullable(),
  finish: z.string().nullable(),
};

export const specFields = {
  specs: z.record(z.string(), z.string()),
  specLabels: z
    .array(z.string())
    .meta({ description: 'The keys of specs in order, since JavaScript sorts numeric keys first' }),
};

export const productSchema = z
  .object({
    materialNumber: z.string(),
    ean: z.string().nullable(),
    name: z.string(),
    series: z.string().nullable(),
    finish: z.string().nullable(),
    modelNumber: z.string().nullable(),
    otherFinishes: z
      .array(productSummarySchema)
      .meta({ description: 'The other products with this modelNumber' }),
    category: z.string().nullable(),
    ...specFields,
    safetyNotices: z
      .array(safetyNoticeSchema)
      .meta({ description: 'Every published notice, whichever serial was looked up' }),
    imageUrls: z.array(z.string()),
    thumbnailUrl: z.string().nullable(),
    imagesSizeBytes: z
      .int()
      .meta({ description: 'Size of all images of the product and its parts' }),
    updatedAt: timestampSchema,
    media: z.array(mediaAssetSchema),
    explodedDrawings: z.array(explodedDrawingSchema),
    explodedDrawing: explodedDrawingSchema
      .pick({ url: true, markers: true })
      .nullable()
      .meta({ deprecated: true, description: 'The first of explodedDrawings that has markers' }),
    spareParts: z
      .array(productSparePartSchema)
      .meta({ description: 'A part has one item for each of its positions and periods' }),
  })
  .meta({ id: 'Product' });

export const serialRecordSchema = z
  .object({ serial: z.string(), materialNumber: z.string(), productionDate: dateSchema.nullable() })
  .meta({ id: 'SerialRecord' });

export const lookupResultSchema = z
  .object({
    product: productSchema,
    serialRecord: serialRecordSchema.nullable(),
    alternativeProducts: z.array(productSummarySchema),
  })
  .meta({ id: 'LookupResult' });
