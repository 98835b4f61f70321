import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/schemas.js';
import { mediaKindSchema } from '../products/products.schemas.js';

export const mediaInputSchema = z.object({ kind: mediaKindSchema, title: createTextSchema(200) });

export const productImageSchema = z
  .object({ id: idSchema, url: z.string(), sizeBytes: z.int() })
  .meta({ id: 'ProductImage' });

export const sparePartImageSchema = z
  .object({ partNumber: z.string(), imageUrl: z.string() })
  .meta({ id: 'SparePartImage' });
