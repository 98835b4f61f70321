import { findWords } from '../search-rules/dictionary.js';
import { RANK_WEIGHTS } from '../search-rules/terms.js';
import { DETAILS_MARK, NUMBER_MARK } from '../search-rules/words.js';
import {
  MAX_LISTED_PRODUCTS,
  PRODUCT_SUMMARY_COLUMNS,
  SPARE_PART_COLUMNS,
} from '../spare-parts/spare-parts.sql.js';

// A search statement has 6 parameters, and 3 more for each term. Each tsquery is read through a
// subquery: given a frequent word, the planner would scan the table and decompress every vector.
const FIXED_PARAMETER_COUNT = 6;
const TERM_PARAMETER_COUNT = 3;
const FIRST_CURSOR = { rank: 2 ** 31 - 1, weight: 0, id: 0 };

/** Patterns and words hold no character that is special in a quoted lexeme or in LIKE. */
export function createTsquery(alternatives, vocabulary) {
  function expandPattern(pattern) {
    return pattern.includes(NUMBER_MARK)
      ? `'${pattern.trim()}':*`
      : `('${findWords(vocabulary, pattern).join("'|'")}')`;
  }

  return alternatives.map((patterns) => patterns.map(expandPattern).join('&')).join('|');
}

export function createSearchValues(search, { cursor = FIRST_CURSOR, limit }) {
  const { terms, tsqueries, wholeNumberPatterns } = search;
  return [
    `(${tsqueries.join(')&(')})`,
    createTsquery(wholeNumberPatterns.map((pattern) => [pattern])) || null,
    cursor.rank,
    cursor.weight,
    cursor.id,
    limit + 1,
    ...terms.flatMap((term) => [
      term.patterns.map((pattern) => `%${pattern}%`),
      term.wordEndPatterns.map((pattern) => `%${pattern}%${DETAILS_MARK}%`),
      `%${term.typedPattern}%`,
    ]),
  ];
}

function countParameters(termCount) {
  return FIXED_PARAMETER_COUNT + termCount * TERM_PARAMETER_COUNT;
}

/** Adds up the SQL expression that `createExpression` returns for the parameters of each term. */
function sumOverTerms(termCount, createExpression) {
  return Array.from({ length: termCount }, (value, index) => {
    const offset = countParameters(index);
    return createExpression({
      index,
      patterns: `$${offset + 1}::text[]`,
      wordEndPatterns: `$${offset + 2}::text[]`,
      typedPattern: `$${offset + 3}::text`,
    });
  }).join(' + ');
}

function selectMatchingIds(tableName, tsquery) {
  return `SELECT id FROM ${tableName} WHERE all_words @@ (SELECT ${tsquery}::tsquery)`;
}

function selectMatchPage(tableName, termCount, condition = 'true') {
  const termRanks = sumOverTerms(
    termCount,
    (term) => `CASE WHEN own_words LIKE ANY (${term.patterns}) THEN ${RANK_WEIGHTS.pattern}
      + ${RANK_WEIGHTS.wordEndPattern} * (own_words LIKE ANY (${term.wordEndPatterns}))::integer
      + ${RANK_WEIGHTS.typedPattern} * (own_words LIKE ${term.typedPattern})::integer ELSE 0 END`,
  );
  return `
    SELECT * FROM (
      SELECT id, weight, count(*) OVER () AS total_count, ${termRanks}
        + ${RANK_WEIGHTS.wholeNumber} * (id IN (${selectMatchingIds(tableName, '$2')}))::integer AS rank
      FROM ${tableName} AS entry WHERE all_words @@ (SELECT $1::tsquery) AND ${condition}
    ) AS ranked_entries
    WHERE (rank, weight, $5::integer) < ($3, $4, id)
    ORDER BY rank DESC, weight DESC, id LIMIT (SELECT $6::integer)`;
}

/** The two parameters after those of the terms are a category and a series, or NULL for any. */
export function createProductSearchSql(termCount) {
  const [category, series] = [1, 2].map((index) => `$${countParameters(termCount) + index}::text`);
  const condition = `(coalesce(${category}, ${series}) IS NULL OR (
    SELECT (${category} IS NULL OR category = ${category}) AND (${series} IS NULL OR series = ${series})
    FROM products WHERE id = entry.id
  ))`;
  return `
    SELECT matches.*, ${PRODUCT_SUMMARY_COLUMNS}
    FROM (${selectMatchPage('product_search_entries', termCount, condition)}) AS matches
    JOIN products USING (id) ORDER BY rank DESC, weight DESC, id`;
}

/**
 * The parameter after those of the terms holds their tsqueries. A part lists first the products
 * that match the most of the terms that its own words lack.
 */
export function createSparePartSearchSql(termCount) {
  const tsqueries = `$${countParameters(termCount) + 1}::text[]`;
  const matchCount = sumOverTerms(
    termCount,
    (term) => `((SELECT NOT entry.own_words LIKE ANY (${term.patterns}))
      AND product_id IN (${selectMatchingIds('product_search_entries', `(${tsqueries})[${term.index + 1}]`)}))::integer`,
  );
  return `
    SELECT matches.*, ${SPARE_PART_COLUMNS}, matches.weight AS fits_product_count,
      array_to_json(ARRAY(
        SELECT (
          SELECT to_json(product) FROM (
            SELECT material_number AS "materialNumber", name, series, finish
            FROM products WHERE id = product_id
          ) AS product
        ) FROM (
          SELECT product_id FROM (SELECT unnest(entry.product_ids) AS product_id) AS fits
          ORDER BY ${matchCount}
            + (product_id IN (${selectMatchingIds('product_search_entries', '$2')}))::integer DESC,
            product_id
          LIMIT ${MAX_LISTED_PRODUCTS}
        ) AS listed_fits
      )) AS fits_products
    FROM (${selectMatchPage('spare_part_search_entries', termCount)}) AS matches
    JOIN spare_parts USING (id) JOIN spare_part_search_entries AS entry USING (id)
    ORDER BY rank DESC, matches.weight DESC, id`;
}
