// SQL fragments that describe the row of `products` in scope.

/** The thumbnail of the first picture. */
export const PRODUCT_IMAGE_URL = `(
  SELECT get_thumbnail_url(url) FROM product_images
  WHERE product_id = products.id ORDER BY sort_index LIMIT 1
)`;

/** Matches `productSummarySchema`. */
export const PRODUCT_SUMMARY_JSON = `json_build_object(
  'materialNumber', products.material_number, 'name', products.name,
  'series', products.series, 'finish', products.finish,
  'category', products.category, 'imageUrl', ${PRODUCT_IMAGE_URL}
)`;

/** Matches `safetyNoticeSchema`, for the row of `safety_notices` that is in scope as `notice`. */
export const SAFETY_NOTICE_JSON = `json_build_object(
  'id', notice.id, 'title', notice.title, 'description', notice.description,
  'instructions', notice.instructions,
  'producedFrom', notice.produced_from, 'producedUntil', notice.produced_until,
  'issuedAt', to_char(
    coalesce(notice.corrected_at, notice.published_at) AT TIME ZONE 'UTC',
    'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
  )
)`;

/** The best match by GTIN (narrowed by serial), then serial, then material key. Takes SQL terms. */
function createBestMatchQuery(gtin, serialKey, codeKey) {
  return `
    SELECT * FROM (
      SELECT 1 AS priority, products.id AS product_id, serial, production_date
      FROM products LEFT JOIN serials ON serial = ${serialKey} AND serials.product_id = products.id
      WHERE gtin = ${gtin}
      UNION ALL
      SELECT 2, product_id, serial, production_date FROM serials WHERE serial = ${codeKey}
      UNION ALL
      SELECT 3, id, NULL, NULL FROM products WHERE material_key = ${codeKey}
    ) AS matches
    ORDER BY priority, serial NULLS LAST, product_id LIMIT 1`;
}

/** $1 is a GTIN, $2 a serial key, and $3 the key of the whole code. */
export const SELECT_BEST_MATCH = createBestMatchQuery('$1', '$2', '$3');

export const SELECT_BEST_MATCHES = `
  SELECT best_match.product_id, best_match.serial
  FROM unnest($1::text[], $2::text[], $3::text[]) WITH ORDINALITY
    AS keys (gtin_key, serial_key, code_key, key_index)
  LEFT JOIN LATERAL (${createBestMatchQuery('gtin_key', 'serial_key', 'code_key')}) AS best_match ON true
  ORDER BY key_index`;
