import { SELECT_FILES, STAGED_FILES } from '../products/product-importer.sql.js';
import { LEADING_ZEROS_HINT } from '../products/staged-identifiers.js';

export const SELECT_CONFLICTING_SUCCESSORS = `
  SELECT line_number, format('Line %s gives this part another successor', first_line_number) AS message
  FROM (
    SELECT line_number, successor_key,
      first_value(successor_key) OVER part_rows AS first_successor_key,
      first_value(line_number) OVER part_rows AS first_line_number
    FROM staged WHERE successor_key IS NOT NULL
    WINDOW part_rows AS (PARTITION BY part_key ORDER BY line_number)
  ) AS compared
  WHERE successor_key <> first_successor_key`;

export const SELECT_UNKNOWN_SUCCESSORS = `
  SELECT line_number, format(
    'Successor %s is neither in the catalog nor in a valid row of the file', successor_part_number
  ) || coalesce('. ' || padded.part_number || ' exists: ${LEADING_ZEROS_HINT}', '') AS message
  FROM staged
  LEFT JOIN (
    SELECT part_key, part_number FROM spare_parts WHERE part_key LIKE '0%'
    UNION
    SELECT part_key, part_number FROM staged WHERE part_key LIKE '0%'
  ) AS padded ON ltrim(padded.part_key, '0') = ltrim(successor_key, '0')
  WHERE successor_key IS NOT NULL
    AND NOT EXISTS (SELECT FROM spare_parts WHERE part_key = staged.successor_key)
    AND NOT EXISTS (SELECT FROM staged other WHERE other.part_key = staged.successor_key)`;

export const SELECT_CYCLIC_SUCCESSORS = `
  WITH RECURSIVE staged_links AS (
    SELECT DISTINCT part_key, successor_key FROM staged WHERE successor_key IS NOT NULL
  ), links AS (
    SELECT * FROM staged_links
    UNION ALL
    SELECT part.part_key, successor.part_key
    FROM spare_parts part JOIN spare_parts successor ON successor.id = part.successor_id
    WHERE NOT EXISTS (SELECT FROM staged_links WHERE part_key = part.part_key)
  ), chains AS (
    SELECT * FROM staged_links
    UNION
    SELECT chains.part_key, links.successor_key
    FROM chains JOIN links ON links.part_key = chains.successor_key
  )
  SELECT line_number, format(
    'Successor %s leads back to %s, which makes a cycle', successor_part_number, part_number
  ) AS message
  FROM staged
  WHERE successor_key IS NOT NULL
    AND part_key IN (SELECT part_key FROM chains WHERE part_key = successor_key)`;

/** A part has one row per product, and the first one names it. */
const FIRST_PART_ROWS = `(
  SELECT DISTINCT ON (part_key) part_key, part_number, name FROM staged
  WHERE part_key IS NOT NULL ORDER BY part_key, line_number
) AS first_rows`;

export const UPDATE_CHANGED_NAMES = `
  UPDATE spare_parts SET name = first_rows.name FROM ${FIRST_PART_ROWS}
  WHERE spare_parts.part_key = first_rows.part_key AND spare_parts.name <> first_rows.name
  RETURNING id`;

export const INSERT_NEW_PARTS = `
  INSERT INTO spare_parts (part_key, part_number, name)
  SELECT part_key, part_number, name FROM ${FIRST_PART_ROWS}
  WHERE NOT EXISTS (SELECT FROM spare_parts WHERE part_key = first_rows.part_key)
  RETURNING id`;

export const UPDATE_CHANGED_SUCCESSORS = `
  UPDATE spare_parts SET successor_id = successor.id
  FROM staged JOIN spare_parts successor ON successor.part_key = staged.successor_key
  WHERE spare_parts.part_key = staged.part_key
    AND spare_parts.successor_id IS DISTINCT FROM successor.id
  RETURNING spare_parts.id`;

const IS_SAME_PAIR =
  'fit.product_id = imported.product_id AND fit.spare_part_id = imported.spare_part_id';

const IS_SAME_FIT = `${IS_SAME_PAIR}
  AND (fit.position, fit.valid_from, fit.valid_to)
    IS NOT DISTINCT FROM (imported.position, imported.valid_from, imported.valid_to)`;

/** Omits a stored pair whose rows give neither position nor period, so that it keeps its own. */
export const CREATE_STAGED_FITS = `
  CREATE TEMPORARY TABLE staged_fits ON COMMIT DROP AS
  SELECT DISTINCT product_id, spare_part_id, position, valid_from, valid_to
  FROM (
    SELECT products.id AS product_id, spare_parts.id AS spare_part_id, position, valid_from, valid_to,
      bool_and(num_nonnulls(position, valid_from, valid_to) = 0)
        OVER (PARTITION BY products.id, spare_parts.id) AS is_unspecified
    FROM staged JOIN products USING (material_key) JOIN spare_parts USING (part_key)
  ) AS imported
  WHERE NOT EXISTS (SELECT FROM product_spare_parts fit WHERE is_unspecified AND ${IS_SAME_PAIR})`;

export const DELETE_REPLACED_FITS = `
  DELETE FROM product_spare_parts fit
  WHERE EXISTS (SELECT FROM staged_fits imported WHERE ${IS_SAME_PAIR})
    AND NOT EXISTS (SELECT FROM staged_fits imported WHERE ${IS_SAME_FIT})
  RETURNING spare_part_id AS id`;

export const INSERT_NEW_FITS = `
  INSERT INTO product_spare_parts (product_id, spare_part_id, position, valid_from, valid_to)
  SELECT * FROM staged_fits imported
  WHERE NOT EXISTS (SELECT FROM product_spare_parts fit WHERE ${IS_SAME_FIT})
  ORDER BY product_id, spare_part_id
  RETURNING spare_part_id AS id`;

export const SELECT_IMAGES = `
  SELECT spare_parts.id AS spare_part_id, source,
    row_number() OVER (ORDER BY line_number, file_index) AS sort_index
  FROM staged JOIN spare_parts USING (part_key), ${STAGED_FILES}
  WHERE files IS NOT NULL AND field = 'image'`;

export const SELECT_DRAWINGS = `${SELECT_FILES} WHERE files IS NOT NULL AND field = 'explodedDrawing'`;

export const COUNT_PARTS = 'SELECT count(DISTINCT part_key) AS record_count FROM staged';
