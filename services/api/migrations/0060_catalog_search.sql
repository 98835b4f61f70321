-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Turns 'Füllventil DN15' and 'fuellventil, dn 15' into ' fullventil dn 15'. Every word follows a
-- space, so a LIKE pattern can address its start. A RETURN body binds its names on creation, which
-- lets pg_restore compute the columns below with an empty search_path.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ' ' || array_to_string(ARRAY(
  SELECT regexp_matches(
    replace(replace(replace(lower(unaccent('unaccent', value)), 'ae', 'a'), 'oe', 'o'), 'ue', 'u'),
    '[a-z\u0370-\u1fff]+|[0-9]+(?:/[0-9]+)?|[%_]+',
    'g'
  )
), ' ');

-- Returns one LIKE pattern per word of search_text, longest first.
CREATE FUNCTION create_search_patterns(search_text text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
BEGIN
  RETURN ARRAY(
    SELECT '%' || replace(replace(
      CASE
        -- A short word has a trigram only as the start of a word.
        WHEN length(word) < 3 THEN ' ' || word
        -- Folding 'ue' takes the first letter of 'element' out of 'Einbauelement'.
        WHEN length(word) > 5 AND word LIKE 'e%' THEN substr(word, 2)
        ELSE word
      END, '%', '\%'), '_', '\_') || '%'
    FROM string_to_table(ltrim(search_text), ' ') AS word
    ORDER BY length(word) DESC
  );
END $$;

ALTER TABLE spare_parts ADD search_text text COLLATE "C" NOT NULL
  GENERATED ALWAYS AS (normalize_search_text(name)) STORED;
ALTER TABLE products ADD search_text text COLLATE "C" NOT NULL
  GENERATED ALWAYS AS (normalize_search_text(name || ' ' || coalesce(category, ''))) STORED;

CREATE INDEX ON spare_parts (search_text, id);
CREATE INDEX ON products (search_text, id);
CREATE INDEX ON products (category, search_text, id);
-- Each search reads the whole pending list, whose default limit is 4096 kB.
CREATE INDEX ON spare_parts USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 512);
CREATE INDEX ON products USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 512);
