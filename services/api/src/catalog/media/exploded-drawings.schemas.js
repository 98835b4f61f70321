import { z } from 'zod';
import { createTextSchema, idSchema } from '../../infrastructure/common/schemas.js';
import {
  CATALOG_TEXT_LIMITS,
  drawingMarkerSchema,
  mediaAssetSchema,
} from '../products/products.schemas.js';

const MAX_MARKER_COUNT = 200;
const COORDINATE_DIGITS = 4;

const coordinateSchema = z
  .number()
  .min(0)
  .max(1)
  .transform((coordinate) => Number(coordinate.toFixed(COORDINATE_DIGITS)));

const markerInputSchema = z.object({
  position: createTextSchema(CATALOG_TEXT_LIMITS.position),
  x: coordinateSchema,
  y: coordinateSchema,
});

export const explodedDrawingInputSchema = z.object({
  mediaAssetId: idSchema,
  markers: z
    .array(markerInputSchema)
    .max(MAX_MARKER_COUNT)
    .meta({ description: 'A position may repeat' }),
  isExplodedDrawing: z
    .boolean()
    .default(true)
    .meta({ description: 'False makes it an ordinary drawing again, without markers' }),
});

export const adminExplodedDrawingSchema = z
  .object({
    mediaAssetId: idSchema.nullable().meta({ description: 'The first drawing that has markers' }),
    markers: z.array(drawingMarkerSchema),
    drawings: z
      .array(
        mediaAssetSchema.extend({
          isExplodedDrawing: z.boolean(),
          markers: z.array(drawingMarkerSchema),
        }),
      )
      .meta({ description: 'The files that can have markers' }),
    positions: z.array(z.object({ position: z.string(), partNames: z.array(z.string()) })),
  })
  .meta({ id: 'AdminExplodedDrawing' });
