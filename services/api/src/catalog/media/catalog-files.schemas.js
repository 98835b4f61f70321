import { z } from 'zod';
import { createTextSchema, idSchema } from '../../infrastructure/common/schemas.js';
import {
  identifierKeySchema,
  mediaAssetSchema,
  mediaKindSchema,
  productImageSchema,
} from '../products/products.schemas.js';

export const MAX_MEDIA_TITLE_LENGTH = 200;
const MAX_SHARING_PRODUCT_COUNT = 500;

const mediaFieldsSchema = z.object({
  kind: mediaKindSchema,
  title: createTextSchema(MAX_MEDIA_TITLE_LENGTH),
});

export const imageInputSchema = z.object({
  sharedWith: z
    .string()
    .meta({ description: 'The material numbers of further products that get the file, one a line' })
    .transform((text) => text.split('\n').filter((line) => line.trim()))
    .pipe(z.array(identifierKeySchema).max(MAX_SHARING_PRODUCT_COUNT))
    .prefault(''),
});

export const mediaInputSchema = mediaFieldsSchema.extend(imageInputSchema.shape);

export const mediaChangesSchema = mediaFieldsSchema.partial();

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
