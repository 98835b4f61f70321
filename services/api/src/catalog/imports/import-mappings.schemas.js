import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import { MAX_COLUMN_COUNT } from '../../infrastructure/spreadsheets/limits.js';
import { encodingSchema, importKindSchema, rowErrorSchema } from './imports.schemas.js';

const MAX_IDENTIFIER_LENGTH = 40;
const MAX_PREVIEW_ROW_COUNT = 20;

const columnInputSchema = z.object({
  header: createTextSchema(1000),
  field: createOptionalTextSchema(200).meta({ description: 'Null ignores the column' }),
  valueMap: z
    .record(z.string().max(1000), z.string().max(1000).nullable())
    .nullish()
    .meta({ description: 'Replaces a value by its label, or by nothing. Other values stay.' }),
  title: createOptionalTextSchema(200).meta({ description: "The title of the column's files" }),
});

export const mappingInputSchema = z.object({
  name: createTextSchema(100),
  kind: importKindSchema,
  columns: z.array(columnInputSchema).min(1).max(MAX_COLUMN_COUNT),
  identifierLength: z
    .int()
    .min(1)
    .max(MAX_IDENTIFIER_LENGTH)
    .nullish()
    .meta({ description: 'Shorter material and part numbers get leading zeros' }),
});

export const mappingChangesSchema = mappingInputSchema.omit({ kind: true }).partial();

const columnSchema = z
  .object({
    header: z.string(),
    field: z.string().nullish(),
    valueMap: z.record(z.string(), z.string().nullable()).nullish(),
    title: z.string().nullish(),
  })
  .meta({ id: 'ImportColumn' });

export const mappingSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    kind: importKindSchema,
    columns: z.array(columnSchema),
    identifierLength: z.int().nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'ImportMapping' });

export const mappingListQuerySchema = createAdminListQuerySchema(['name', 'updatedAt']).extend({
  kind: importKindSchema.optional(),
});

export const mappingListSchema = createAdminListSchema(mappingSchema);

const sampleRowSchema = z.object({
  lineNumber: z.int(),
  cells: z.array(z.string()).max(MAX_COLUMN_COUNT),
  isDelimited: z.boolean().optional(),
  decimalIndexes: z.array(z.int()).max(MAX_COLUMN_COUNT).optional(),
  errorMessage: z.string().optional(),
});

export const sampleQuerySchema = z.object({
  kind: importKindSchema.optional().meta({ description: 'Without it, no fields are suggested' }),
  encoding: encodingSchema,
});

export const sampleSchema = z
  .object({
    columns: z.array(columnSchema).meta({ description: 'One per header, with a suggested field' }),
    mapping: mappingSchema.nullable().meta({ description: 'The saved one for these headers' }),
    needsMapping: z.boolean().meta({ description: 'False if the headers name their fields' }),
    rows: z.array(sampleRowSchema),
    hasMoreRows: z.boolean(),
  })
  .meta({ id: 'ImportSample' });

export const previewInputSchema = mappingInputSchema.omit({ name: true }).extend({
  headers: z.array(z.string()).max(MAX_COLUMN_COUNT),
  rows: z.array(sampleRowSchema).max(MAX_PREVIEW_ROW_COUNT),
});

export const previewSchema = z
  .object({
    rows: z.array(
      z.object({
        lineNumber: z.int(),
        values: z
          .record(z.string(), z.array(z.string()))
          .meta({ description: 'By field. Only a file field has more than one.' }),
        error: rowErrorSchema.nullable(),
      }),
    ),
  })
  .meta({ id: 'ImportPreview' });
