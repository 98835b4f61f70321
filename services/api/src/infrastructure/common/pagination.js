import { z } from 'zod';
import { idSchema, timestampInputSchema } from './schemas.js';

export const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 25;

export const pageSizeSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .default(DEFAULT_PAGE_SIZE);

function decodeCursor(cursor) {
  const json = Buffer.from(cursor, 'base64url').toString();
  try {
    // PostgreSQL rejects NUL, and the validation pipe cannot see it inside base64.
    return json.includes('\\u0000') ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Query of an app list. `cursor` is decoded to the sort key that `sortKeySchema` describes. */
export function createPageQuerySchema(sortKeySchema) {
  const cursorSchema = z
    .string()
    .max(2000)
    .transform((cursor, context) => {
      const result = sortKeySchema.safeParse(decodeCursor(cursor));
      if (!result.success) {
        context.addIssue('Must be the nextCursor of a previous page');
      }
      return result.data;
    });
  return z.object({ limit: pageSizeSchema, cursor: cursorSchema.optional() });
}

/** Query of a list that is sorted by a timestamp and then by ID. */
export const timelinePageQuerySchema = createPageQuerySchema(
  z.object({ at: timestampInputSchema, id: idSchema }),
);

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from `rows`, which the caller selected with `LIMIT limit + 1`. */
export function createPage(rows, limit, getSortKey) {
  if (rows.length <= limit) {
    return { items: rows, nextCursor: null };
  }
  const items = rows.slice(0, limit);
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url');
  return { items, nextCursor };
}

/** Sorts before every row of a timeline in descending order, so the first page needs no own SQL. */
export const NEWEST_FIRST_CURSOR = { at: 'infinity', id: 'ffffffff-ffff-ffff-ffff-ffffffffffff' };
