import { z } from 'zod';
import { createTextSchema, idSchema } from '../../infrastructure/common/schemas.js';
import {
  mediaAssetSchema,
  mediaKindSchema,
  productImageSchema,
} from '../products/products.schemas.js';

export const MAX_MEDIA_TITLE_LENGTH = 200;
export const VIDEO_EXTENSIONS = ['.mp4', '.m4v', '.mov', '.webm'];

export const mediaInputSchema = z.object({
  kind: mediaKindSchema,
  title: createTextSchema(MAX_MEDIA_TITLE_LENGTH),
});

export const mediaChangesSchema = mediaInputSchema.partial();

export const orderInputSchema = z.object({ ids: z.array(idSchema) });

export const productImageListSchema = z
  .object({ items: z.array(productImageSchema) })
  .meta({ id: 'ProductImageList' });

export const mediaAssetListSchema = z
  .object({ items: z.array(mediaAssetSchema) })
  .meta({ id: 'MediaAssetList' });

export const sparePartImageSchema = z
  .object({ partNumber: z.string(), imageUrl: z.string().nullable() })
  .meta({ id: 'SparePartImage' });
