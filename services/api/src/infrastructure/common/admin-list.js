import { z } from 'zod';
import { pageSizeSchema } from './pagination.js';
import { createOptionalTextSchema } from './schemas.js';

const MAX_PAGE_NUMBER = 10_000_000;

/** Query of a back-office list, with the search text `q`. The first sort field is the default. */
export function createAdminListQuerySchema(sortFields, defaultOrder = 'ASC') {
  return z.object({
    page: z.coerce.number().int().min(1).max(MAX_PAGE_NUMBER).default(1),
    perPage: pageSizeSchema,
    sort: z.enum(sortFields).default(sortFields[0]),
    order: z.enum(['ASC', 'DESC', 'asc', 'desc']).default(defaultOrder),
    q: createOptionalTextSchema(100),
  });
}

export function createAdminListSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), totalCount: z.int() });
}

/** Returns a LIKE pattern in which `%` and `_` of `text` are literal, or null without text. */
export function createPrefixPattern(text) {
  return text ? `${text.replace(/[\\%_]/g, '\\$&')}%` : null;
}

/** As `createPrefixPattern`, for `text` at any position. */
export function createContainsPattern(text) {
  return text ? `%${createPrefixPattern(text)}` : null;
}

/**
 * Selects one page of `sql` and counts all of its rows.
 * `orderColumns` are SQL expressions from the repository, never input; the last must be unique.
 * Use LEFT JOIN for looked-up names: PostgreSQL then omits the join from the count.
 */
export async function queryAdminList(executor, { sql, values, orderColumns, query }) {
  const orderBy = orderColumns.map((column) => `${column} ${query.order}`).join(', ');
  const items = await executor.queryRowsUnprepared(
    `${sql} ORDER BY ${orderBy} LIMIT $${values.length + 1} OFFSET $${values.length + 2}`,
    [...values, query.perPage, (query.page - 1) * query.perPage],
  );
  const [{ totalCount }] = await executor.queryRowsUnprepared(
    `SELECT count(*) AS total_count FROM (${sql}) AS matches`,
    values,
  );
  return { items, totalCount };
}
