/** Whether `word` is an indexed number. `NUMBER_MARK` sorts before every digit and letter. */
export const IS_NUMBER = "(word < '0')";

/** The `vocabulary` and `synonyms` of a `Dictionary`. */
export const DICTIONARY_COLUMNS = `
  concat(' ', (SELECT string_agg(word, ' ' ORDER BY word) FROM search_words WHERE NOT ${IS_NUMBER}), ' ')
    AS vocabulary,
  array_to_json(ARRAY(SELECT to_json(words) FROM search_synonyms ORDER BY words, id)) AS synonyms`;
