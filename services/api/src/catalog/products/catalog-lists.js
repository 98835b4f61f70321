import { createPrefixPattern, queryAdminList } from '../../infrastructure/common/admin-list.js';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import {
  createNumberPrefix,
  createWordPattern,
  listNumberGroups,
  listWords,
} from '../search-rules/words.js';

/** The values $1 to $3 of `createSearchCondition`. */
export function createSearchConditionValues(searchText) {
  const words = listWords(searchText ?? '');
  const keyPattern = searchText && (createPrefixPattern(normalizeIdentifier(searchText)) ?? '');
  if (words.length === 0) {
    return [keyPattern, null, null];
  }
  return [
    keyPattern,
    `% ${createNumberPrefix(listNumberGroups(searchText))}%`,
    words.map((word) => `%${createWordPattern(word)}%`),
  ];
}

/**
 * Matches the start of a number, or every word in the row's joined search entry. Staff look for one
 * record, so neither synonyms nor similar spellings match.
 */
export function createSearchCondition(keyColumn, wordsSql = 'own_words') {
  return `($1::text IS NULL OR ${keyColumn} LIKE $1 OR own_words LIKE $2 OR ${wordsSql} LIKE ALL ($3))`;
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
