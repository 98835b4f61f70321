import {
  MAX_LISTED_PRODUCTS,
  PRODUCT_SUMMARY_COLUMNS,
  SPARE_PART_COLUMNS,
} from '../spare-parts/spare-parts.sql.js';

const MAX_PRODUCTS_PER_PREFIX = 50;
const MAX_PRODUCTS_PER_NAME = 200;
const SEQUENTIAL_WINDOW_SIZE = 2000;
const PRODUCT_NAME_TIER = 5;

// Read through subqueries, so that the plan does not depend on the values and is made only once.
const KEY = '(SELECT key FROM input)';
const TEXT = '(SELECT text FROM input)';
const ROW_LIMIT = '(SELECT row_limit FROM input)';
const CURSOR_TIER = '(SELECT tier FROM input)';

const HAS_ALL_WORDS = 'search_text LIKE ALL ((SELECT patterns FROM input)::text[])';
// LIKE ALL cannot use the trigram index, so the longest words are also conditions of their own.
const HAS_LONGEST_WORDS = [1, 2, 3]
  .map((index) => `search_text LIKE (SELECT coalesce(patterns[${index}], patterns[1]) FROM input)`)
  .join(' AND ');

const INPUT = `
  input AS MATERIALIZED (
    SELECT nullif($1, '') AS key, text, create_search_patterns(text) AS patterns,
      $3::integer AS tier, $4::text AS sort_key, $5::integer AS id, $6::integer AS row_limit
    FROM (SELECT nullif(normalize_search_text($2), ' ') AS text OFFSET 0) AS normalized
  )`;

/** The values $1 to $6 of a search statement. `key` is the identifier key of `query`. */
export function createSearchValues({ key, query, cursor, limit }) {
  return [key, query, cursor?.tier ?? 0, cursor?.sortKey ?? '', cursor?.id ?? 0, limit + 1];
}

function getPrefixEnd(prefix) {
  return `${prefix} || U&'\\+10FFFF'`;
}

function getCursorId(tier) {
  return `(SELECT CASE tier WHEN ${tier} THEN id ELSE 0 END::bigint FROM input)`;
}

function selectByPrefix({ tier, table, column, prefix, filter }) {
  const startKey = `(SELECT CASE tier WHEN ${tier} THEN sort_key ELSE ${prefix} END FROM input)`;
  return `
    SELECT ${tier} AS tier, ${column} AS sort_key, id FROM ${table}
    WHERE ${CURSOR_TIER} <= ${tier} AND (${column}, id) > (${startKey}, ${getCursorId(tier)})
      AND ${column} < ${getPrefixEnd(prefix)} AND ${filter}
    ORDER BY ${column}, id LIMIT ${ROW_LIMIT}`;
}

/** `indexCondition` alone selects the candidates: OFFSET 0 keeps the planner from other indexes. */
function selectInIdOrder({ tier, table, indexCondition, filter }) {
  return `
    SELECT ${tier} AS tier, '' AS sort_key, id
    FROM (SELECT * FROM ${table} WHERE ${indexCondition} OFFSET 0) AS candidates
    WHERE ${CURSOR_TIER} <= ${tier} AND id > ${getCursorId(tier)} AND ${filter}
    ORDER BY id LIMIT ${ROW_LIMIT}`;
}

/**
 * A frequent word fills the page from the rows right after the cursor. Only for a rarer one does
 * the trigram index collect and sort all remaining matches.
 */
function selectByWords({ tier, table, filter }) {
  const windowEnd = `${getCursorId(tier)} + ${SEQUENTIAL_WINDOW_SIZE}`;
  const wordFilter = `${HAS_ALL_WORDS} AND ${filter}`;

  return [
    selectInIdOrder({
      tier,
      table,
      indexCondition: `id > ${getCursorId(tier)} AND id <= ${windowEnd} ORDER BY id`,
      filter: wordFilter,
    }),
    selectInIdOrder({
      tier,
      table,
      indexCondition: HAS_LONGEST_WORDS,
      filter: `id > ${windowEnd} AND ${wordFilter}`,
    }),
  ];
}

/**
 * One page of matches from these tiers: number prefix, `relatedCondition`, name prefix, every word
 * anywhere in the name, and the optional `productNameCondition`. A tier excludes the earlier ones,
 * and runs only if they leave room.
 */
function selectMatches({
  table,
  keyColumn,
  relatedCondition,
  productNameCondition,
  filter = 'true',
}) {
  const afterNumber = `${filter} AND NOT starts_with(${keyColumn}, ${KEY})`;
  const afterRelated = `${afterNumber} AND (${relatedCondition}) IS NOT TRUE`;
  const afterName = `${afterRelated} AND NOT starts_with(search_text, ${TEXT})`;
  const tiers = [
    selectByPrefix({ tier: 1, table, column: keyColumn, prefix: KEY, filter }),
    selectInIdOrder({ tier: 2, table, indexCondition: relatedCondition, filter: afterNumber }),
    selectByPrefix({ tier: 3, table, column: 'search_text', prefix: TEXT, filter: afterRelated }),
    ...selectByWords({ tier: 4, table, filter: afterName }),
  ];
  if (productNameCondition) {
    tiers.push(
      selectInIdOrder({
        tier: PRODUCT_NAME_TIER,
        table,
        indexCondition: productNameCondition,
        filter: `${afterName} AND NOT ${HAS_ALL_WORDS}`,
      }),
    );
  }
  return `(${tiers.join(') UNION ALL (')}) LIMIT ${ROW_LIMIT}`;
}

const SPARE_PART_MATCHES = selectMatches({
  table: 'spare_parts',
  keyColumn: 'part_key',
  relatedCondition: 'id = ANY (ARRAY(SELECT spare_part_id FROM matched_fits))',
  productNameCondition: 'id = ANY (ARRAY(SELECT spare_part_id FROM named_fits))',
});

/**
 * An incomplete material number, or a product name with 3 or more consecutive letters, counts once
 * it narrows the catalog down to a product family.
 */
export const SEARCH_SPARE_PARTS = `
  WITH ${INPUT}, prefix_products AS (
    SELECT id, material_key FROM products
    WHERE material_key >= ${KEY} AND material_key < ${getPrefixEnd(KEY)}
    ORDER BY material_key LIMIT ${MAX_PRODUCTS_PER_PREFIX + 1}
  ), matched_fits AS (
    SELECT spare_part_id, min(product_id) AS product_id FROM product_spare_parts
    WHERE product_id = ANY (ARRAY(
      SELECT id FROM prefix_products
      WHERE material_key = ${KEY}
        OR (SELECT count(*) FROM prefix_products) <= ${MAX_PRODUCTS_PER_PREFIX}
    ))
    GROUP BY spare_part_id
  ), named_products AS (
    SELECT id FROM (SELECT * FROM products WHERE ${HAS_LONGEST_WORDS} OFFSET 0) AS candidates
    WHERE ${TEXT} ~ '[^0-9 ]{3}' AND ${HAS_ALL_WORDS} LIMIT ${MAX_PRODUCTS_PER_NAME + 1}
  ), named_fits AS (
    SELECT spare_part_id, min(product_id) AS product_id FROM product_spare_parts
    WHERE product_id = ANY (ARRAY(SELECT id FROM named_products))
      AND (SELECT count(*) FROM named_products) <= ${MAX_PRODUCTS_PER_NAME}
    GROUP BY spare_part_id
  )
  SELECT matches.*, part.*,
    (SELECT count(*) FROM product_spare_parts WHERE spare_part_id = matches.id)
      AS fits_product_count,
    array_to_json(ARRAY(
      SELECT (
        SELECT json_build_object('materialNumber', material_number, 'name', name)
        FROM products WHERE id = listed_fits.product_id
      ) FROM (
        SELECT searched.product_id WHERE searched.product_id IS NOT NULL
        UNION ALL (
          SELECT product_id FROM product_spare_parts
          WHERE spare_part_id = matches.id AND product_id IS DISTINCT FROM searched.product_id
          ORDER BY product_id LIMIT ${MAX_LISTED_PRODUCTS}
        )
        LIMIT ${MAX_LISTED_PRODUCTS}
      ) AS listed_fits
    )) AS fits_products
  FROM (${SPARE_PART_MATCHES}) AS matches
  CROSS JOIN LATERAL (
    SELECT CASE tier
      WHEN ${PRODUCT_NAME_TIER} THEN (SELECT product_id FROM named_fits WHERE spare_part_id = matches.id)
      ELSE (SELECT product_id FROM matched_fits WHERE spare_part_id = matches.id)
    END AS product_id OFFSET 0
  ) AS searched
  CROSS JOIN LATERAL (
    SELECT ${SPARE_PART_COLUMNS} FROM spare_parts WHERE id = matches.id LIMIT 1
  ) AS part
  ORDER BY tier, sort_key, id`;

const PRODUCT_MATCHES = selectMatches({
  table: 'products',
  keyColumn: 'material_key',
  relatedCondition: `gtin = (SELECT lpad(key, 14, '0') FROM input WHERE length(key) <= 14)`,
  filter: '((SELECT $7::text) IS NULL OR category = (SELECT $7))',
});

/** $7 is a category, or NULL for all. */
export const SEARCH_PRODUCTS = `
  WITH ${INPUT}
  SELECT matches.*, product.* FROM (${PRODUCT_MATCHES}) AS matches
  CROSS JOIN LATERAL (
    SELECT ${PRODUCT_SUMMARY_COLUMNS} FROM products WHERE id = matches.id LIMIT 1
  ) AS product
  ORDER BY tier, sort_key, id`;

/** The query $2 spelled with the words of the tables $1. Returns no row if nothing changes. */
export const CORRECT_QUERY = `
  SELECT string_agg(corrected_word, ' ' ORDER BY word_index) AS corrected_query
  FROM string_to_table(ltrim(normalize_search_text($2)), ' ')
      WITH ORDINALITY AS typed (word, word_index),
    correct_search_word($1, word) AS corrected_word
  HAVING bool_or(corrected_word <> word)`;
