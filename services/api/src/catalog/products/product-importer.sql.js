/** Only different names together with different EANs tell `7110` from `07110`. */
export const IS_SAME_PRODUCT =
  '(other.name = staged.name OR (other.ean <> staged.ean) IS NOT TRUE)';

export const SELECT_PRODUCTS_LEAVING_MODEL = `
  SELECT id FROM products JOIN staged USING (material_key)
  WHERE products.model_number <> staged.model_number`;

// A staged NULL keeps the stored value. An empty text, the result of a value map, removes it.
const MERGED_VALUES = `
  staged.name,
  coalesce(staged.ean, products.ean),
  nullif(coalesce(staged.category, products.category), ''),
  nullif(coalesce(staged.series, products.series), ''),
  nullif(coalesce(staged.finish, products.finish), ''),
  nullif(coalesce(staged.model_number, products.model_number), '')`;

const MERGED_SPECS = `
  CASE WHEN specs_json::text IN ('{}', products.specs::text) THEN json_strip_nulls(products.specs)
    ELSE merge_specs(products.specs, specs_json)
  END`;

export const UPDATE_CHANGED_PRODUCTS = `
  UPDATE products
  SET (name, ean, category, series, finish, model_number, specs) = (${MERGED_VALUES}, ${MERGED_SPECS})
  FROM staged
  WHERE products.material_key = staged.material_key
    AND (
      products.name, products.ean, products.category, products.series, products.finish,
      products.model_number, json_strip_nulls(products.specs)::text
    ) IS DISTINCT FROM (${MERGED_VALUES}, ${MERGED_SPECS}::text)
  RETURNING id`;

export const INSERT_NEW_PRODUCTS = `
  INSERT INTO products (
    material_number, material_key, name, ean, category, series, finish, model_number, specs, updated_at
  )
  SELECT material_number, material_key, name, ean, nullif(category, ''), nullif(series, ''),
    nullif(finish, ''), nullif(model_number, ''), specs_json, $1
  FROM staged
  WHERE NOT EXISTS (SELECT FROM products WHERE material_key = staged.material_key)
  ORDER BY line_number
  RETURNING id`;

/** Expands the `files` of the `staged` row in scope. */
export const STAGED_FILES = `
  ROWS FROM (json_to_recordset(staged.files) AS (field text, source text, title text))
    WITH ORDINALITY AS file (field, source, title, file_index)`;

export const SELECT_FILES = `
  SELECT products.id AS product_id, field, source, title,
    row_number() OVER (ORDER BY line_number, file_index) AS sort_index
  FROM staged JOIN products USING (material_key), ${STAGED_FILES}`;
