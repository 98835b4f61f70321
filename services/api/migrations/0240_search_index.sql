-- Up Migration

DROP FUNCTION update_search_words CASCADE;
DROP FUNCTION correct_search_word, list_search_words;
DROP TABLE search_words;
ALTER TABLE products DROP search_text;
ALTER TABLE spare_parts DROP search_text;
DROP FUNCTION create_search_patterns, normalize_search_text;

-- Sorts 'Überlauf' with U in every locale. A RETURN body binds its names on creation, which lets
-- pg_restore compute the columns below with an empty search_path.
CREATE FUNCTION create_sort_name(name text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN lower(unaccent('unaccent', left(name, 100)));

ALTER TABLE products ADD sort_name text COLLATE "C" NOT NULL
  GENERATED ALWAYS AS (create_sort_name(coalesce(series || ' ', '') || name)) STORED;
ALTER TABLE spare_parts ADD sort_name text COLLATE "C" NOT NULL
  GENERATED ALWAYS AS (create_sort_name(name)) STORED;
CREATE INDEX ON products (sort_name, material_key);
CREATE INDEX ON products (category, sort_name, material_key);
CREATE INDEX ON products (series, category) WHERE series IS NOT NULL;
CREATE INDEX ON spare_parts (sort_name, id);

-- One entry for each product, with its ID. all_words holds own_words and category_words. Among
-- equal matches, the higher weight is listed first. No foreign key: the indexer reads a deleted
-- row's entry to clean up search_words.
CREATE TABLE product_search_entries (
  id integer PRIMARY KEY,
  weight integer NOT NULL,
  own_words text COLLATE "C" NOT NULL,
  category_words text COLLATE "C" NOT NULL,
  all_words tsvector NOT NULL
);

-- The same for parts. all_words holds own_words and the all_words of each of product_ids.
CREATE TABLE spare_part_search_entries (
  id integer PRIMARY KEY,
  weight integer NOT NULL,
  own_words text COLLATE "C" NOT NULL,
  product_ids integer[] NOT NULL,
  all_words tsvector NOT NULL
);

CREATE INDEX product_search_index ON product_search_entries USING gin (all_words);
CREATE INDEX spare_part_search_index ON spare_part_search_entries USING gin (all_words);

-- Every word and number of the entries.
CREATE TABLE search_words (word text COLLATE "C" PRIMARY KEY);

-- One row. catalog_version changes with any catalog row, and index_version with an entry or a synonym.
CREATE TABLE search_versions (
  catalog_version uuid NOT NULL DEFAULT gen_random_uuid(),
  index_version uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO search_versions DEFAULT VALUES;

-- The rows whose entries may be outdated. The indexer empties it in the writing transaction.
CREATE TABLE search_index_queue (product_id integer, spare_part_id integer);
INSERT INTO search_index_queue (product_id) SELECT id FROM products;
INSERT INTO search_index_queue (spare_part_id) SELECT id FROM spare_parts;

CREATE FUNCTION enqueue_search_entries() RETURNS trigger
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'products' THEN
      INSERT INTO search_index_queue (product_id) SELECT id FROM changed_rows;
    WHEN 'spare_parts' THEN
      INSERT INTO search_index_queue (spare_part_id)
      SELECT id FROM changed_rows UNION SELECT successor_id FROM changed_rows;
    WHEN 'product_spare_parts' THEN
      INSERT INTO search_index_queue (product_id) SELECT DISTINCT product_id FROM changed_rows;
      INSERT INTO search_index_queue (spare_part_id) SELECT DISTINCT spare_part_id FROM changed_rows;
  END CASE;
  RETURN NULL;
END $$;

CREATE TRIGGER enqueue_inserted AFTER INSERT ON products
  REFERENCING NEW TABLE changed_rows EXECUTE FUNCTION enqueue_search_entries();
CREATE TRIGGER enqueue_updated AFTER UPDATE ON products
  REFERENCING OLD TABLE changed_rows EXECUTE FUNCTION enqueue_search_entries();
CREATE TRIGGER enqueue_deleted AFTER DELETE ON products
  REFERENCING OLD TABLE changed_rows EXECUTE FUNCTION enqueue_search_entries();

CREATE TRIGGER enqueue_inserted AFTER INSERT ON spare_parts
  REFERENCING NEW TABLE changed_rows EXECUTE FUNCTION enqueue_search_entries();
CREATE TRIGGER enqueue_updated AFTER UPDATE ON spare_parts
  REFERENCING OLD TABLE changed_rows EXECUTE FUNCTION enqueue_search_entries();
CREATE TRIGGER enqueue_deleted AFTER DELETE ON spare_parts
  REFERENCING OLD TABLE changed_rows EXECUTE FUNCTION enqueue_search_entries();

CREATE TRIGGER enqueue_inserted AFTER INSERT ON product_spare_parts
  REFERENCING NEW TABLE changed_rows EXECUTE FUNCTION enqueue_search_entries();
CREATE TRIGGER enqueue_updated AFTER UPDATE ON product_spare_parts
  REFERENCING OLD TABLE changed_rows EXECUTE FUNCTION enqueue_search_entries();
CREATE TRIGGER enqueue_deleted AFTER DELETE ON product_spare_parts
  REFERENCING OLD TABLE changed_rows EXECUTE FUNCTION enqueue_search_entries();

-- The latest snapshot, compressed with gzip. source_key identifies the data that it was built from.
CREATE TABLE catalog_snapshots (source_key text PRIMARY KEY, content bytea NOT NULL);
