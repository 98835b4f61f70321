-- Up Migration

-- Triggers keep these counts, so that listing the categories does not read every product.
CREATE TABLE product_categories (
  name text PRIMARY KEY,
  product_count integer NOT NULL
);

CREATE FUNCTION add_category_counts(categories text[], delta integer) RETURNS void
LANGUAGE sql
BEGIN ATOMIC
  INSERT INTO product_categories AS stored (name, product_count)
  SELECT name, delta * count(*) FROM unnest(categories) AS name
  WHERE name IS NOT NULL GROUP BY name ORDER BY name
  ON CONFLICT (name) DO UPDATE SET product_count = stored.product_count + excluded.product_count;

  DELETE FROM product_categories WHERE product_count = 0;
END;

CREATE FUNCTION update_category_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM add_category_counts(ARRAY(SELECT category FROM new_rows), 1);
  ELSIF TG_OP = 'DELETE' THEN
    PERFORM add_category_counts(ARRAY(SELECT category FROM old_rows), -1);
  ELSE
    -- An update that changes no category takes no lock here.
    PERFORM add_category_counts(
      ARRAY(SELECT category FROM new_rows EXCEPT ALL SELECT category FROM old_rows), 1);
    PERFORM add_category_counts(
      ARRAY(SELECT category FROM old_rows EXCEPT ALL SELECT category FROM new_rows), -1);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER category_counts_after_insert AFTER INSERT ON products
  REFERENCING NEW TABLE new_rows EXECUTE FUNCTION update_category_counts();
CREATE TRIGGER category_counts_after_update AFTER UPDATE ON products
  REFERENCING OLD TABLE old_rows NEW TABLE new_rows EXECUTE FUNCTION update_category_counts();
CREATE TRIGGER category_counts_after_delete AFTER DELETE ON products
  REFERENCING OLD TABLE old_rows EXECUTE FUNCTION update_category_counts();
