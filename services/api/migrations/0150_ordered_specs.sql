-- Up Migration

-- Unlike jsonb, json keeps the order of its keys, which is the order that the app shows.
ALTER TABLE products ALTER specs TYPE json, ALTER specs SET DEFAULT '{}';

-- Applies an import's specifications to the stored ones. Labels match without case, spaces and
-- underscores, and keep their stored spelling. A label that the import lacks keeps its index, and
-- the imported labels fill the other indexes in their own order. json_strip_nulls removes white
-- space, so that results can be compared as text.
CREATE FUNCTION merge_specs(stored_specs json, imported_specs json) RETURNS json
LANGUAGE sql STABLE STRICT PARALLEL SAFE
RETURN (
  WITH entries AS (
    SELECT coalesce(stored.label, imported.label) AS label,
      coalesce(imported.value, stored.value) AS value,
      imported_index,
      row_number() OVER (ORDER BY stored_index, imported_index) AS entry_index
    FROM json_each_text(stored_specs) WITH ORDINALITY AS stored (label, value, stored_index)
    FULL JOIN json_each_text(imported_specs) WITH ORDINALITY AS imported (label, value, imported_index)
      ON lower(translate(stored.label, ' _', '')) = lower(translate(imported.label, ' _', ''))
  )
  SELECT coalesce(json_strip_nulls(json_object_agg(label, value ORDER BY coalesce(
    (ARRAY(SELECT entry_index FROM entries WHERE imported_index IS NOT NULL ORDER BY 1))[imported_index],
    entry_index
  ))), '{}')
  FROM entries
);
