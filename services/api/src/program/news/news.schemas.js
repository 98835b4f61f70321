import { z } from 'zod';
import {
  createAdminListQuerySchema,
  createAdminListSchema,
} from '../../infrastructure/common/admin-list.js';
import {
  createPageSchema,
  timelinePageQuerySchema,
} from '../../infrastructure/common/pagination.js';
import {
  publicationFields,
  publicationStateSchema,
  publishedAtInputSchema,
} from '../../infrastructure/common/publication.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../infrastructure/common/schemas.js';
import { hasOnlyUploadedPictures, hasText, sanitizeNewsBody } from './news-body.js';

const MAX_TAG_LENGTH = 40;

export const newsInputSchema = z.object({
  title: createTextSchema(200),
  summary: createOptionalTextSchema(300),
  body: createTextSchema(100_000)
    .overwrite(sanitizeNewsBody)
    .refine(hasText, 'Must contain text')
    .refine(
      hasOnlyUploadedPictures,
      'A picture from another host cannot be used. Remove it, and upload it with “Add picture”.',
    ),
  tags: z
    .array(createTextSchema(MAX_TAG_LENGTH))
    .max(10)
    .overwrite((tags) => [...new Set(tags)])
    .optional(),
  publishedAt: publishedAtInputSchema,
});

export const newsChangesSchema = newsInputSchema.partial();

export const newsFeedQuerySchema = timelinePageQuerySchema.extend({
  tag: createOptionalTextSchema(MAX_TAG_LENGTH),
});

export const adminNewsListQuerySchema = createAdminListQuerySchema(
  ['publishedAt', 'title'],
  'DESC',
).extend({
  tag: createOptionalTextSchema(MAX_TAG_LENGTH),
  publicationState: publicationStateSchema.optional(),
});

export const newsPreviewSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    summary: z.string().nullable(),
    tags: z.array(z.string()),
    imageUrl: z.string().nullable(),
    publishedAt: timestampSchema,
  })
  .meta({ id: 'NewsPreview' });

export const newsPageSchema = createPageSchema(newsPreviewSchema).meta({ id: 'NewsPage' });

export const newsItemSchema = newsPreviewSchema
  .extend({ body: z.string().describe('Sanitized HTML') })
  .meta({ id: 'NewsItem' });

export const newsPictureSchema = z.object({ url: z.string() }).meta({ id: 'NewsPicture' });

export const newsTagListSchema = z
  .object({ items: z.array(z.string()).describe('Most frequent first') })
  .meta({ id: 'NewsTagList' });

export const adminNewsItemSchema = newsItemSchema
  .extend(publicationFields)
  .meta({ id: 'AdminNewsItem' });

export const adminNewsListSchema = createAdminListSchema(adminNewsItemSchema).meta({
  id: 'AdminNewsList',
});
