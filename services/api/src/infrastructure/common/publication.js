import { z } from 'zod';
import { timestampInputSchema, timestampSchema } from './schemas.js';

// Content is hidden from the app while its `publishedAt` is null or in the future.

export const publishedAtInputSchema = timestampInputSchema.nullish();

export const publicationStateSchema = z.enum(['draft', 'scheduled', 'published']);

/** The fields of a back-office response that `selectPublicationColumns` selects. */
export const publicationFields = {
  publishedAt: timestampSchema.nullable(),
  publicationState: publicationStateSchema,
};

/** Returns an SQL expression. `timeParameter` is the current time's placeholder, such as `$1`. */
export function selectPublicationState(timeParameter) {
  return `CASE WHEN published_at IS NULL THEN 'draft'
    WHEN published_at > ${timeParameter} THEN 'scheduled' ELSE 'published' END`;
}

export function selectPublicationColumns(timeParameter) {
  return `published_at, ${selectPublicationState(timeParameter)} AS publication_state`;
}
