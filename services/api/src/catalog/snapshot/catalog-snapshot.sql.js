import { SAFETY_NOTICE_JSON } from '../products/products.sql.js';
import { DICTIONARY_COLUMNS } from '../search/search-index.sql.js';

// Decoding the whole document as one value would block the event loop.
const CHUNK_BYTES = 256 * 1024;

// In both statements, $1 is the format version and $2 the manufacturer's name.

/** Changes with anything that the snapshot holds. Notices change outside the catalog's lock. */
export const SELECT_SOURCE_KEY = `
  SELECT md5(concat($1::integer, $2::text, catalog_version, index_version, ARRAY(
    SELECT ${SAFETY_NOTICE_JSON} FROM safety_notices notice WHERE state = 'published' ORDER BY id
  ))) AS source_key
  FROM search_versions`;

/** Selects a JSON object with one array for each of `columns`, ordered by `row_index`. */
function selectTable(rowsName, columns) {
  const fields = Object.entries(columns).map(
    ([name, sql]) => `'${name}', coalesce(to_json(array_agg(${sql} ORDER BY row_index)), '[]')`,
  );
  return `(SELECT json_build_object(${fields.join(', ')}) FROM ${rowsName})`;
}

const PRODUCT_TABLE = selectTable('product_rows', {
  id: 'id',
  materialNumber: 'material_number',
  ean: 'ean',
  name: 'name',
  series: 'series',
  finish: 'finish',
  modelNumber: 'model_number',
  category: 'category',
  specs: 'spec_pairs',
  updatedAt: 'format_iso_timestamp(updated_at)',
  imageCount: 'coalesce(image_count, 0)',
  videoCount: 'coalesce(video_count, 0)',
  documentCount: 'coalesce(document_count, 0)',
  fitIndexes: "coalesce(fit_indexes, '[]')",
  words: 'own_words',
  categoryWords: 'category_words',
});

const SPARE_PART_TABLE = selectTable('part_rows', {
  partNumber: 'part_number',
  name: 'name',
  successorIndex: 'successor_index',
  words: 'own_words',
});

const FIT_TABLE = selectTable('fit_rows', {
  sparePartIndex: 'part_index',
  position: 'position',
  validFrom: 'valid_from',
  validTo: 'valid_to',
});

/** One statement, so that the JSON document and `source_key` describe one state of the database. */
export const SELECT_SNAPSHOT = `
  WITH numbered_parts AS (
    SELECT spare_parts.*, own_words, row_number() OVER (ORDER BY id) - 1 AS row_index
    FROM spare_parts JOIN spare_part_search_entries USING (id)
  ), part_rows AS (
    SELECT part.*, successor.row_index AS successor_index
    FROM numbered_parts part LEFT JOIN numbered_parts successor ON successor.id = part.successor_id
  ), numbered_fits AS (
    SELECT product_id, part.row_index AS part_index, position, valid_from, valid_to,
      dense_rank() OVER (ORDER BY part_key, position, valid_from NULLS FIRST, valid_to) - 1 AS row_index
    FROM product_spare_parts JOIN numbered_parts part ON part.id = spare_part_id
  ), fit_rows AS (
    SELECT DISTINCT ON (row_index) * FROM numbered_fits
  ), product_rows AS (
    SELECT products.*, own_words, category_words, fit_indexes,
      image_count, video_count, document_count,
      to_json(ARRAY(SELECT to_json(ARRAY[key, value]) FROM json_each_text(specs))) AS spec_pairs,
      row_number() OVER (ORDER BY sort_name, material_key) - 1 AS row_index
    FROM products JOIN product_search_entries USING (id)
    LEFT JOIN (
      SELECT product_id AS id, to_json(array_agg(row_index ORDER BY row_index)) AS fit_indexes
      FROM numbered_fits GROUP BY product_id
    ) AS fits USING (id)
    LEFT JOIN (
      SELECT product_id AS id, count(*) AS image_count FROM product_images GROUP BY product_id
    ) AS images USING (id)
    LEFT JOIN (
      SELECT product_id AS id, count(*) FILTER (WHERE kind = 'video') AS video_count,
        count(*) FILTER (WHERE kind <> 'video') AS document_count
      FROM media_assets GROUP BY product_id
    ) AS media USING (id)
  ), snapshot AS (
    SELECT $1::integer AS "formatVersion", $2::text AS "manufacturerName", ${DICTIONARY_COLUMNS},
      ${PRODUCT_TABLE} AS products, ${SPARE_PART_TABLE} AS "spareParts", ${FIT_TABLE} AS fits,
      ARRAY(
        SELECT ${SAFETY_NOTICE_JSON}::jsonb || jsonb_build_object('productIndex', row_index)
        FROM safety_notices notice JOIN product_rows ON product_rows.id = notice.product_id
        WHERE notice.state = 'published' ORDER BY notice.published_at DESC, notice.id
      ) AS "safetyNotices"
  ), document AS MATERIALIZED (
    SELECT convert_to(to_json(snapshot)::text, 'UTF8') AS bytes FROM snapshot
  )
  SELECT substring(bytes FROM start FOR ${CHUNK_BYTES}) AS chunk, (${SELECT_SOURCE_KEY})
  FROM document, generate_series(1, length(bytes), ${CHUNK_BYTES}) AS start`;
