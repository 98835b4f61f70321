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

/** Matches `mediaAssetSchema`, for the row of `media_assets` in scope. */
export const MEDIA_ASSET_JSON = `json_build_object(
  'id', id, 'kind', kind, 'title', title, 'url', url, 'sizeBytes', size_bytes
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

/** The published notices of the row of `products` in scope, newest first. */
export const PRODUCT_SAFETY_NOTICES = `(
  SELECT coalesce(json_agg(${SAFETY_NOTICE_JSON} ORDER BY notice.published_at DESC, notice.id), '[]')
  FROM safety_notices notice WHERE notice.product_id = products.id AND notice.state = 'published'
)`;

const MAX_OTHER_FINISH_COUNT = 50;

const OTHER_FINISHES = `(
  SELECT array_to_json(ARRAY(
    SELECT ${PRODUCT_SUMMARY_JSON} FROM products
    WHERE model_number = model.model_number AND id <> model.id
    ORDER BY material_key LIMIT ${MAX_OTHER_FINISH_COUNT}
  ))
  FROM (SELECT products.id, products.model_number) AS model
)`;

/** Matches `productSchema`, and needs `PRODUCT_DETAIL_JOINS`. */
export const PRODUCT_DETAIL_COLUMNS = `
  material_number, ean, name, series, finish, model_number, category, specs, updated_at,
  array_to_json(ARRAY(SELECT json_object_keys(specs))) AS spec_labels,
  ${OTHER_FINISHES} AS other_finishes,
  ${PRODUCT_SAFETY_NOTICES} AS safety_notices,
  coalesce(images.urls, '[]') AS image_urls, get_thumbnail_url(images.urls ->> 0) AS thumbnail_url,
  coalesce(images.size_bytes, 0) + coalesce(parts.size_bytes, 0) AS images_size_bytes,
  coalesce(media.items, '[]') AS media, coalesce(media.drawings, '[]') AS exploded_drawings,
  coalesce(parts.items, '[]') AS spare_parts`;

export const PRODUCT_DETAIL_JOINS = `
  CROSS JOIN LATERAL (
    SELECT json_agg(url ORDER BY sort_index) AS urls, sum(size_bytes) AS size_bytes
    FROM product_images WHERE product_id = products.id
  ) AS images
  CROSS JOIN LATERAL (
    SELECT json_agg(${MEDIA_ASSET_JSON} ORDER BY sort_index) AS items,
      json_agg(json_build_object(
        'id', id, 'title', title, 'url', url, 'markers', coalesce(markers, '[]')
      ) ORDER BY sort_index) FILTER (WHERE is_exploded_drawing) AS drawings
    FROM media_assets WHERE product_id = products.id
  ) AS media
  CROSS JOIN LATERAL (
    SELECT sum(part.image_size_bytes) AS size_bytes, json_agg(json_build_object(
      'partNumber', part.part_number, 'name', part.name, 'imageUrl', part.image_url,
      'thumbnailUrl', get_thumbnail_url(part.image_url), 'position', fit.position,
      'validFrom', fit.valid_from, 'validTo', fit.valid_to,
      'successor', get_current_successor(part.successor_id)
    ) ORDER BY part.part_key, fit.position, fit.valid_from NULLS FIRST) AS items
    FROM product_spare_parts fit JOIN spare_parts part ON part.id = fit.spare_part_id
    WHERE fit.product_id = products.id
  ) AS parts`;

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

const SELECT_BEST_MATCH = createBestMatchQuery('$1', '$2', '$3');

export const SELECT_BEST_MATCHES = `
  SELECT best_match.product_id, best_match.serial
  FROM unnest($1::text[], $2::text[], $3::text[]) WITH ORDINALITY
    AS keys (gtin_key, serial_key, code_key, key_index)
  LEFT JOIN LATERAL (${createBestMatchQuery('gtin_key', 'serial_key', 'code_key')}) AS best_match ON true
  ORDER BY key_index`;

export const SELECT_BEST_MATCH_WITH_DETAILS = `
  SELECT ${PRODUCT_DETAIL_COLUMNS}, best_match.serial, best_match.production_date, (
    SELECT coalesce(json_agg(${PRODUCT_SUMMARY_JSON} ORDER BY id), '[]') FROM products
    WHERE gtin = $1 AND id <> best_match.product_id AND best_match.serial IS NULL
  ) AS alternative_products
  FROM (${SELECT_BEST_MATCH}) AS best_match
  JOIN products ON products.id = best_match.product_id
  ${PRODUCT_DETAIL_JOINS}`;
