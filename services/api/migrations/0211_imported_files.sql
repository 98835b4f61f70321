-- Up Migration

CREATE FUNCTION is_file_url(source text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN position('://' IN source) > 0;

-- Identifies a URL by its text, and a file name without its directory and case, as an upload has it.
CREATE FUNCTION get_file_source_key(source text) RETURNS bytea
LANGUAGE sql STABLE PARALLEL SAFE
RETURN sha256(convert_to(
  CASE WHEN is_file_url(source) THEN source
    ELSE lower(normalize(regexp_replace(source, '^.*[/\\]', ''))) END,
  'UTF8'
));

-- One row for each URL or file name of an import, however many products or spare parts name it.
CREATE TABLE imported_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  source text NOT NULL,
  source_key bytea NOT NULL,
  is_download boolean NOT NULL GENERATED ALWAYS AS (is_file_url(source)) STORED,
  format text NOT NULL CHECK (format IN ('picture', 'video', 'document')),
  -- The stored file. Rows of product_images, media_assets and spare_parts share it by this URL.
  url text,
  size_bytes integer,
  title text,
  error_message text CHECK (error_message IS NULL OR url IS NULL),
  state text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN url IS NOT NULL THEN 'done'
      WHEN error_message IS NOT NULL THEN 'failed' ELSE 'waiting' END
  ) STORED,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (source_key, format)
);
CREATE INDEX ON imported_files (url) WHERE url IS NOT NULL;

-- Where a file goes once it is stored. The row is deleted then.
CREATE TABLE file_references (
  file_id uuid NOT NULL REFERENCES imported_files ON DELETE CASCADE,
  product_id integer REFERENCES products ON DELETE CASCADE,
  spare_part_id integer UNIQUE REFERENCES spare_parts ON DELETE CASCADE,
  field text NOT NULL CHECK (field IN ('image', 'video', 'drawing', 'bim', 'pdf', 'explodedDrawing')),
  title text,
  -- Reserved from the target table's sequence, since files arrive in any order.
  sort_index integer,
  CHECK (num_nonnulls(product_id, spare_part_id) = 1),
  UNIQUE (product_id, file_id)
);
CREATE INDEX ON file_references (file_id);

CREATE INDEX ON product_images (url, product_id);
CREATE INDEX ON media_assets (url, product_id);
CREATE INDEX ON spare_parts (image_url) WHERE image_url IS NOT NULL;
