import { PRODUCT_SUMMARY_JSON, SAFETY_NOTICE_JSON, SELECT_BEST_MATCH } from './products.sql.js';

// These statements return a response's finished JSON text as `body`, which saves the server
// parsing and serializing it on each scan.

const MAX_OTHER_FINISH_COUNT = 50;

const SAFETY_NOTICES = `array_to_json(ARRAY(
  SELECT ${SAFETY_NOTICE_JSON} FROM safety_notices notice
  WHERE notice.product_id = product.id AND notice.state = 'published'
  ORDER BY notice.published_at DESC, notice.id
))`;

const OTHER_FINISHES = `array_to_json(ARRAY(
  SELECT ${PRODUCT_SUMMARY_JSON} FROM products
  WHERE model_number = product.model_number AND id <> product.id
  ORDER BY material_key LIMIT ${MAX_OTHER_FINISH_COUNT}
))`;

const SELECT_IMAGES = `
  SELECT array_agg(url ORDER BY sort_index) AS urls, sum(size_bytes) AS size_bytes
  FROM product_images WHERE product_id = product.id`;

const SELECT_MEDIA = `
  SELECT json_agg(item ORDER BY sort_index) AS items,
    json_agg(drawing ORDER BY sort_index) FILTER (WHERE is_exploded_drawing) AS drawings,
    array_agg(json_build_object('url', asset.url, 'markers', asset.markers) ORDER BY sort_index)
      FILTER (WHERE asset.markers IS NOT NULL) AS marked_drawings
  FROM media_assets asset,
    LATERAL (SELECT id, kind, title, url, size_bytes AS "sizeBytes") AS item,
    LATERAL (SELECT asset.id, asset.title, asset.url, coalesce(markers, '[]') AS markers) AS drawing
  WHERE product_id = product.id`;

const SELECT_SPARE_PARTS = `
  SELECT json_agg(item) AS items, sum(image_size_bytes) FILTER (WHERE placement_number = 1) AS size_bytes
  FROM (
    SELECT item, image_size_bytes, row_number() OVER (
      PARTITION BY part_key ORDER BY fit.position, valid_from NULLS FIRST
    ) AS placement_number
    FROM product_spare_parts fit JOIN spare_parts part ON part.id = fit.spare_part_id, LATERAL (
      SELECT part_number AS "partNumber", part.name, image_url AS "imageUrl",
        get_thumbnail_url(image_url) AS "thumbnailUrl", position, valid_from AS "validFrom",
        valid_to AS "validTo", get_current_successor(successor_id) AS successor
    ) AS item
    WHERE fit.product_id = product.id
    ORDER BY part_key, fit.position, valid_from NULLS FIRST
  ) AS placements`;

/** Matches `productSchema`, for the row of `products` that is in scope as `product`. */
const SELECT_DETAIL = `
  SELECT material_number AS "materialNumber", ean, name, series, finish, category, specs,
    model_number AS "modelNumber", ${OTHER_FINISHES} AS "otherFinishes",
    ARRAY(SELECT json_object_keys(specs)) AS "specLabels",
    ${SAFETY_NOTICES} AS "safetyNotices",
    coalesce(images.urls, '{}') AS "imageUrls", get_thumbnail_url(images.urls[1]) AS "thumbnailUrl",
    coalesce(images.size_bytes, 0) + coalesce(parts.size_bytes, 0) AS "imagesSizeBytes",
    format_iso_timestamp(updated_at) AS "updatedAt", coalesce(media.items, '[]') AS media,
    coalesce(media.drawings, '[]') AS "explodedDrawings", marked_drawings[1] AS "explodedDrawing",
    coalesce(parts.items, '[]') AS "spareParts"
  FROM (${SELECT_IMAGES}) AS images, (${SELECT_MEDIA}) AS media, (${SELECT_SPARE_PARTS}) AS parts`;

/** $1 is the material key. */
export const SELECT_PRODUCT_BODY = `
  SELECT row_to_json(detail)::text AS body
  FROM products product, LATERAL (${SELECT_DETAIL}) AS detail WHERE material_key = $1`;

/** Matches `lookupResultSchema`, and has the parameters of `SELECT_BEST_MATCH`. */
export const SELECT_LOOKUP_BODY = `
  SELECT json_build_object(
    'product', detail,
    'serialRecord', CASE WHEN serial IS NOT NULL THEN json_build_object(
      'serial', serial, 'materialNumber', material_number, 'productionDate', production_date
    ) END,
    'alternativeProducts', ARRAY(
      SELECT ${PRODUCT_SUMMARY_JSON} FROM products
      WHERE gtin = $1 AND id <> product.id AND serial IS NULL ORDER BY id
    )
  )::text AS body
  FROM (${SELECT_BEST_MATCH}) AS best_match
  JOIN products product ON product.id = best_match.product_id, LATERAL (${SELECT_DETAIL}) AS detail`;
