import { Injectable } from '@nestjs/common';
import { MAX_MEDIA_TITLE_LENGTH } from './catalog-files.schemas.js';
import { DEFAULT_TITLES } from './file-descriptions.js';
import { IMAGE_URL_PATTERNS } from './file-formats.js';

// The statements are unprepared, since they handle one row after a download and 150,000 in an import.

/** Adds the key of `imported_files` to the rows of `selectSql`, which have `source` and `field`. */
function addFileKey(selectSql) {
  return `(
    SELECT *, get_file_source_key(source) AS source_key,
      CASE field WHEN 'image' THEN 'picture' WHEN 'video' THEN 'video' ELSE 'document' END AS format
    FROM (${selectSql}) AS input
  ) AS input`;
}

/** A file name without a word, such as 1408687.pdf, follows the title of its column or field. */
const MEDIA_TITLE = `left(CASE WHEN file_title ~ '[[:alpha:]]{4}' THEN file_title
  ELSE concat_ws(' ', coalesce(title, $2::jsonb ->> field), nullif(file_title, ''))
END, ${MAX_MEDIA_TITLE_LENGTH})`;

const RESOLVE_REFERENCES = `
  WITH resolved AS (
    DELETE FROM file_references reference USING imported_files file
    WHERE file.id = file_id AND url IS NOT NULL AND ($1::uuid IS NULL OR file_id = $1)
    RETURNING reference.*, url, size_bytes, file.title AS file_title,
      field = 'explodedDrawing' AND url LIKE ANY ($3) AS is_exploded_drawing
  ), added_images AS (
    INSERT INTO product_images (product_id, url, size_bytes, sort_index)
    SELECT product_id, url, size_bytes, sort_index FROM resolved
    WHERE field = 'image' AND product_id IS NOT NULL AND NOT EXISTS (
      SELECT FROM product_images WHERE url = resolved.url AND product_id = resolved.product_id
    )
  ), added_media AS (
    INSERT INTO media_assets (product_id, url, size_bytes, sort_index, is_exploded_drawing, kind, title)
    SELECT product_id, url, size_bytes, sort_index, is_exploded_drawing,
      replace(field, 'explodedDrawing', 'drawing'), ${MEDIA_TITLE}
    FROM resolved
    WHERE field <> 'image' AND NOT EXISTS (
      SELECT FROM media_assets WHERE url = resolved.url AND product_id = resolved.product_id
    )
  ), updated_drawings AS (
    UPDATE media_assets asset SET is_exploded_drawing = true FROM resolved
    WHERE resolved.is_exploded_drawing
      AND asset.url = resolved.url AND asset.product_id = resolved.product_id
  )
  SELECT
    ARRAY(SELECT DISTINCT product_id FROM resolved WHERE product_id IS NOT NULL) AS product_ids,
    array_to_json(ARRAY(
      SELECT json_build_object('sparePartId', spare_part_id, 'url', url, 'sizeBytes', size_bytes)
      FROM resolved WHERE spare_part_id IS NOT NULL
    )) AS spare_part_images`;

@Injectable()
export class FileReferencesRepository {
  /** Adds the files that `selectSql` names, and resets the failed ones. Returns those to download. */
  upsertFiles(executor, selectSql, updatedAt) {
    return executor.queryRowsUnprepared(
      `WITH named AS (
         SELECT source_key, format, min(source) AS source FROM ${addFileKey(selectSql)}
         GROUP BY source_key, format
       ), written AS (
         INSERT INTO imported_files (source_key, format, source, updated_at)
         SELECT *, $1 FROM named
         WHERE NOT EXISTS (
           SELECT FROM imported_files
           WHERE source_key = named.source_key AND format = named.format AND state <> 'failed'
         )
         ON CONFLICT (source_key, format) DO UPDATE SET error_message = NULL, updated_at = $1
         RETURNING id, source, is_download
       )
       SELECT id, source FROM written WHERE is_download`,
      [updatedAt],
    );
  }

  /** Skips the files that a product has. Returns the IDs of the products with a new reference. */
  async insertProductReferences(executor, selectSql) {
    const [{ ids }] = await executor.queryRowsUnprepared(
      `WITH named AS (
         SELECT DISTINCT ON (product_id, file.id)
           product_id, file.id AS file_id, url, field, input.title, sort_index
         FROM ${addFileKey(selectSql)} JOIN imported_files file USING (source_key, format)
         ORDER BY product_id, file.id, field <> 'explodedDrawing', sort_index
       ), inserted AS (
         INSERT INTO file_references AS stored (product_id, file_id, field, title, sort_index)
         SELECT product_id, file_id, field, title, CASE field
           WHEN 'image' THEN nextval('product_images_sort_index_seq')
           ELSE nextval('media_assets_sort_index_seq')
         END
         FROM named
         WHERE NOT EXISTS (
           SELECT FROM product_images WHERE url = named.url AND product_id = named.product_id
         ) AND NOT EXISTS (
           SELECT FROM media_assets WHERE url = named.url AND product_id = named.product_id
             AND (is_exploded_drawing OR field <> 'explodedDrawing' OR NOT url LIKE ANY ($1))
         )
         ORDER BY product_id, named.sort_index
         ON CONFLICT (product_id, file_id) DO UPDATE SET field = excluded.field
         WHERE excluded.field = 'explodedDrawing' AND stored.field <> excluded.field
         RETURNING product_id
       )
       SELECT ARRAY(SELECT DISTINCT product_id FROM inserted) AS ids`,
      [IMAGE_URL_PATTERNS],
    );
    return ids;
  }

  /** A part's first row counts. Returns the IDs of the parts with a new reference. */
  async upsertSparePartReferences(executor, selectSql) {
    const [{ ids }] = await executor.queryRowsUnprepared(
      `WITH named AS (
         SELECT DISTINCT ON (spare_part_id)
           spare_part_id, file.id AS file_id, (url = image_url) IS TRUE AS is_attached
         FROM ${addFileKey(selectSql)}
         JOIN imported_files file USING (source_key, format)
         JOIN spare_parts ON spare_parts.id = spare_part_id
         ORDER BY spare_part_id, sort_index
       ), deleted AS (
         DELETE FROM file_references
         WHERE spare_part_id IN (SELECT spare_part_id FROM named WHERE is_attached)
       ), written AS (
         INSERT INTO file_references AS stored (spare_part_id, file_id, field)
         SELECT spare_part_id, file_id, 'image' FROM named WHERE NOT is_attached
         ON CONFLICT (spare_part_id) DO UPDATE SET file_id = excluded.file_id
         WHERE stored.file_id <> excluded.file_id
         RETURNING spare_part_id
       )
       SELECT ARRAY(SELECT spare_part_id FROM written) AS ids`,
    );
    return ids;
  }

  /**
   * Adds each stored file, or only that of `fileId`, to the products that wait for it. Returns
   * `{productIds, sparePartImages}`, whose pictures the caller must still set.
   */
  async resolveReferences(executor, fileId = null) {
    const [result] = await executor.queryRowsUnprepared(RESOLVE_REFERENCES, [
      fileId,
      DEFAULT_TITLES,
      IMAGE_URL_PATTERNS,
    ]);
    return result;
  }
}
