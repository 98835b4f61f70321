-- Up Migration

-- The media asset with markers is the product's exploded drawing. They are a json column, so that
-- the product lookup reads no further row and passes the stored text through.
ALTER TABLE media_assets ADD COLUMN markers json CHECK (json_array_length(markers) > 0);
CREATE UNIQUE INDEX ON media_assets (product_id) WHERE markers IS NOT NULL;
