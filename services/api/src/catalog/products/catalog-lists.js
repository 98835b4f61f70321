import { createPrefixPattern, queryAdminList } from '../../infrastructure/common/admin-list.js';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';

/** The values $1 and $2 of `createSearchCondition`. */
export function createSearchConditionValues(searchText) {
  return [searchText, createPrefixPattern(normalizeIdentifier(searchText ?? ''))];
}

/** Matches the start of `keyColumn`, or every word anywhere in `search_text`. */
export function createSearchCondition(keyColumn) {
  const patterns = 'create_search_patterns(normalize_search_text($1))';
  // LIKE ALL cannot use an index, so the longest word is also a condition of its own.
  return `($1::text IS NULL OR ${keyColumn} LIKE $2
    OR (search_text LIKE (${patterns})[1] AND search_text LIKE ALL (${patterns})))`;
}

/**
 * Pages `list.sql`, which selects only `id`, and then reads those rows with `selectRows` (a SELECT
 * without WHERE). The rows that a late page skips then cost no joins or subqueries.
 */
export async function queryCatalogList(executor, { selectRows, idColumn, ...list }) {
  const { items, totalCount } = await queryAdminList(executor, list);
  const rows = await executor.queryRows(
    `${selectRows} WHERE ${idColumn} = ANY($1) ORDER BY array_position($1, ${idColumn})`,
    [items.map((item) => item.id)],
  );
  return { items: rows, totalCount };
}
