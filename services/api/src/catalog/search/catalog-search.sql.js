import { findWords } from '../search-rules/dictionary.js';
import { RANK_WEIGHTS } from '../search-rules/ranking.js';
import { DETAILS_MARK, NUMBER_MARK } from '../search-rules/words.js';

/** Collects the values of a statement whose number of parameters depends on the number of terms. */
export class Parameters {
  values = [];

  addValue(value) {
    return `$${this.values.push(value)}`;
  }
}

/** Patterns and words hold no character that is special in a quoted lexeme or in LIKE. */
export function createTsquery(alternatives, vocabulary) {
  function expandPattern(pattern) {
    return pattern.includes(NUMBER_MARK)
      ? `'${pattern.trim()}':*`
      : `('${findWords(vocabulary, pattern).join("'|'")}')`;
  }

  return alternatives.map((patterns) => patterns.map(expandPattern).join('&')).join('|') || null;
}

/**
 * With one condition a term, the index skips the rows that the rarest term lacks. The subquery hides
 * the value: given a frequent word, the planner would scan the table and decompress every vector.
 */
export function matchTerms(parameters, terms) {
  return terms
    .map((term) => `all_words @@ (SELECT ${parameters.addValue(term.tsquery)}::tsquery)`)
    .join(' AND ');
}

/** The SQL for `getTermRank`. */
function rankTerm(parameters, { patterns, wordEndPatterns, typedPattern }) {
  function containAny(substrings, suffix = '') {
    const likePatterns = substrings.map((substring) => `%${substring}%${suffix}`);
    return `(own_words LIKE ANY (${parameters.addValue(likePatterns)}))`;
  }

  return `CASE WHEN ${containAny(patterns)} THEN ${RANK_WEIGHTS.pattern}
    + ${RANK_WEIGHTS.wordEndPattern} * ${containAny(wordEndPatterns, `${DETAILS_MARK}%`)}::integer
    + ${RANK_WEIGHTS.typedPattern} * ${containAny([typedPattern])}::integer ELSE 0 END`;
}

/** Selects one page of the entries of `tableName` that match every term and all `conditions`. */
export function selectMatches(parameters, { tableName, search, pageQuery, conditions = [] }) {
  const { cursor = { rank: 2 ** 31 - 1, weight: 0, id: 0 }, limit } = pageQuery;
  const [rank, weight, id, rowLimit] = [cursor.rank, cursor.weight, cursor.id, limit + 1].map(
    (value) => `${parameters.addValue(value)}::integer`,
  );
  return `
    SELECT * FROM (
      SELECT id, weight, count(*) OVER () AS total_count,
        ${search.terms.map((term) => rankTerm(parameters, term)).join(' + ')}
        + ${RANK_WEIGHTS.wholeNumber} * (id IN (
          SELECT id FROM ${tableName} WHERE ${matchTerms(parameters, [search.wholeNumberTerm])}
        ))::integer AS rank
      FROM ${tableName} AS entry
      WHERE ${[matchTerms(parameters, search.terms), ...conditions].join(' AND ')}
    ) AS ranked_entries
    WHERE (rank, weight, ${id}) < (${rank}, ${weight}, id)
    ORDER BY rank DESC, weight DESC, id LIMIT (SELECT ${rowLimit})`;
}
