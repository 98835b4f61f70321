-- Up Migration

-- The words of each table's search_text, for spelling correction. A duplicate is harmless, whereas
-- a unique key would make an edit wait for a running import that adds the same word.
CREATE TABLE search_words (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  table_name text NOT NULL,
  word text COLLATE "C" NOT NULL
);
CREATE INDEX ON search_words (word);
CREATE INDEX ON search_words USING gin (word gin_trgm_ops) WITH (fastupdate = off);

CREATE FUNCTION list_search_words(search_texts text[]) RETURNS SETOF text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT DISTINCT word
  FROM unnest(search_texts) AS search_text, string_to_table(search_text, ' ') AS word
  WHERE length(word) >= 3 AND word !~ '[0-9%_]';
END;

CREATE FUNCTION update_search_words() RETURNS trigger
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
DECLARE
  added_texts text[];
  removed_texts text[];
BEGIN
  CASE TG_OP
    WHEN 'INSERT' THEN
      added_texts := ARRAY(SELECT DISTINCT search_text FROM new_rows);
    WHEN 'DELETE' THEN
      removed_texts := ARRAY(SELECT DISTINCT search_text FROM old_rows);
    WHEN 'UPDATE' THEN
      added_texts := ARRAY(SELECT search_text FROM new_rows EXCEPT SELECT search_text FROM old_rows);
      removed_texts := ARRAY(SELECT search_text FROM old_rows EXCEPT SELECT search_text FROM new_rows);
  END CASE;

  IF cardinality(added_texts) > 0 THEN
    INSERT INTO search_words (table_name, word)
    SELECT TG_TABLE_NAME, added_word FROM list_search_words(added_texts) AS added_word
    WHERE NOT EXISTS (SELECT FROM search_words WHERE table_name = TG_TABLE_NAME AND word = added_word);
  END IF;
  IF cardinality(removed_texts) > 0 THEN
    EXECUTE format($sql$
      DELETE FROM search_words WHERE table_name = $1 AND word = ANY (ARRAY(
        SELECT removed_word
        FROM (SELECT list_search_words($2) EXCEPT SELECT list_search_words($3)) AS words (removed_word)
        WHERE NOT EXISTS (SELECT FROM %I WHERE search_text LIKE '%%' || removed_word || '%%')
      ))$sql$, TG_TABLE_NAME) USING TG_TABLE_NAME, removed_texts, added_texts;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER search_words_after_insert AFTER INSERT ON spare_parts
  REFERENCING NEW TABLE new_rows EXECUTE FUNCTION update_search_words();
CREATE TRIGGER search_words_after_update AFTER UPDATE ON spare_parts
  REFERENCING OLD TABLE old_rows NEW TABLE new_rows EXECUTE FUNCTION update_search_words();
CREATE TRIGGER search_words_after_delete AFTER DELETE ON spare_parts
  REFERENCING OLD TABLE old_rows EXECUTE FUNCTION update_search_words();

CREATE TRIGGER search_words_after_insert AFTER INSERT ON products
  REFERENCING NEW TABLE new_rows EXECUTE FUNCTION update_search_words();
CREATE TRIGGER search_words_after_update AFTER UPDATE ON products
  REFERENCING OLD TABLE old_rows NEW TABLE new_rows EXECUTE FUNCTION update_search_words();
CREATE TRIGGER search_words_after_delete AFTER DELETE ON products
  REFERENCING OLD TABLE old_rows EXECUTE FUNCTION update_search_words();

-- Returns the known word, or part of a compound, that is one edit away from typed_word, or
-- typed_word itself if it is known or has no such neighbor.
CREATE FUNCTION correct_search_word(searched_tables text[], typed_word text) RETURNS text
LANGUAGE plpgsql STABLE STRICT SET search_path FROM CURRENT AS $$
BEGIN
  IF length(typed_word) NOT BETWEEN 3 AND 40 OR typed_word ~ '[0-9%_]' THEN
    RETURN typed_word;
  END IF;
  -- With EXISTS, the planner expects an early match and scans the table instead of the index.
  IF (
    SELECT count(*) > 0 FROM search_words
    WHERE table_name = ANY (searched_tables) AND word LIKE '%' || typed_word || '%'
  ) THEN
    RETURN typed_word;
  END IF;

  RETURN coalesce((
    -- One edit leaves either the letters before the middle one or those after it intact.
    WITH candidates AS MATERIALIZED (
      SELECT word FROM search_words
      WHERE table_name = ANY (searched_tables) AND (
        word LIKE '%' || left(typed_word, length(typed_word) / 2) || '%'
        OR word LIKE '%' || right(typed_word, (length(typed_word) - 1) / 2) || '%'
      )
    ), edits AS MATERIALIZED (
      SELECT left(typed_word, letter_index - 1) || edited_tail AS pattern
      FROM generate_series(1, length(typed_word)) AS letter_index,
        substr(typed_word, letter_index) AS tail,
        unnest(ARRAY[
          '_' || tail,
          '_' || substr(tail, 2),
          substr(tail, 2),
          reverse(left(tail, 2)) || substr(tail, 3)
        ]) AS edited_tail
    )
    SELECT substring(word FROM replace(pattern, '_', '.')) FROM (
      SELECT word, pattern FROM candidates JOIN edits
        -- Inside compounds, an edit of a short word would match almost anything.
        ON word LIKE CASE WHEN length(pattern) < 5 THEN pattern ELSE '%' || pattern || '%' END
      ORDER BY word LIKE pattern DESC, length(pattern) DESC, word, pattern LIMIT 1
    ) AS best_match
  ), typed_word);
END $$;
