import { PRODUCT_IMAGE_URL } from '../products/products.sql.js';

/** The length limit of `fitsProducts`. */
export const MAX_LISTED_PRODUCTS = 5;

export const SPARE_PART_COLUMNS = `
  part_number, name, image_url, get_thumbnail_url(image_url) AS thumbnail_url,
  get_current_successor(successor_id) AS successor`;

/** Matches `productSummarySchema`. */
export const PRODUCT_SUMMARY_COLUMNS = `
  material_number, name, series, finish, category, ${PRODUCT_IMAGE_URL} AS image_url`;

/** Sorts `position` by its numbers: 2 precedes 10, and 7.2 precedes 7.10. NULL without a number. */
export const POSITION_SORT_KEY = `nullif(
  ARRAY(SELECT (regexp_matches(position, '[0-9]+', 'g'))[1]::numeric), '{}'
)`;
