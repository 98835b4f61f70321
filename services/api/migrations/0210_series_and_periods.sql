-- Up Migration

-- Products with the same model_number are finishes of one model.
ALTER TABLE products ADD series text, ADD finish text, ADD model_number text;
CREATE INDEX ON products (model_number, material_key) WHERE model_number IS NOT NULL;

-- A part has one row for each of its positions and production periods in a product. valid_from is
-- inclusive and valid_to exclusive. NULL leaves that end open.
ALTER TABLE product_spare_parts
  DROP CONSTRAINT product_spare_parts_pkey,
  ADD valid_from date,
  ADD valid_to date,
  ADD CHECK (valid_from <= valid_to),
  ADD UNIQUE NULLS NOT DISTINCT (product_id, spare_part_id, position, valid_from, valid_to);

-- A product can have several exploded drawings, each with or without markers.
ALTER TABLE media_assets ADD is_exploded_drawing boolean NOT NULL DEFAULT false;
UPDATE media_assets SET is_exploded_drawing = true WHERE markers IS NOT NULL;
ALTER TABLE media_assets ADD CHECK (is_exploded_drawing OR markers IS NULL);
DROP INDEX media_assets_product_id_idx;

CREATE FUNCTION get_thumbnail_url(image_url text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(image_url, '/files/', '/thumbnails/');

-- Follows a chain of successors to its current part. Returns NULL for a NULL argument. Unlike an
-- SQL function, a PL/pgSQL function keeps its plans between statements.
CREATE OR REPLACE FUNCTION get_current_successor(first_successor_id integer) RETURNS json
LANGUAGE plpgsql STABLE STRICT PARALLEL SAFE AS $$
BEGIN
  RETURN (
    WITH RECURSIVE chain AS (
      SELECT id, successor_id FROM spare_parts WHERE id = first_successor_id
      UNION
      SELECT part.id, part.successor_id FROM spare_parts part JOIN chain ON part.id = chain.successor_id
    )
    SELECT json_build_object(
      'partNumber', part_number, 'name', name,
      'imageUrl', image_url, 'thumbnailUrl', get_thumbnail_url(image_url)
    )
    FROM spare_parts
    WHERE id = (SELECT id FROM chain WHERE successor_id IS NULL)
  );
END $$;

-- Returns each product that a part fits once. A successor also fits its predecessors' products.
CREATE FUNCTION list_fitting_product_ids(part_id integer) RETURNS TABLE (product_id integer)
LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT DISTINCT fit.product_id FROM product_spare_parts fit
  WHERE fit.spare_part_id = ANY (ARRAY(
    WITH RECURSIVE lineage (id) AS (
      SELECT part_id
      UNION
      SELECT part.id FROM spare_parts part JOIN lineage ON part.successor_id = lineage.id
    )
    SELECT id FROM lineage
  ));
END;
