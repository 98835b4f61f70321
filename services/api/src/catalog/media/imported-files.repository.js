import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';
import { PRODUCT_SUMMARY_JSON } from '../products/products.sql.js';

const SORT_COLUMNS = { updatedAt: 'updated_at', source: 'source' };

/** The products and spare parts that have the row of `imported_files` in scope, or wait for it. */
const FILE_USES = `
  SELECT product_id, spare_part_id FROM file_references WHERE file_id = imported_files.id
  UNION ALL SELECT product_id, NULL FROM product_images WHERE url = imported_files.url
  UNION ALL SELECT product_id, NULL FROM media_assets WHERE url = imported_files.url
  UNION ALL SELECT NULL, id FROM spare_parts WHERE image_url = imported_files.url`;

@Injectable()
export class ImportedFilesRepository {
  /** With `materialNumber`, lists the files that this product waits for. */
  async listFiles(executor, query) {
    const { items, totalCount } = await queryAdminList(executor, {
      sql: `SELECT id FROM imported_files
            WHERE ($1::text IS NULL OR state = $1)
              AND ($2::text IS NULL OR source ~* $2 OR error_message ~* $2)
              AND ($3::text IS NULL OR id = ANY (ARRAY(
                SELECT file_id FROM file_references JOIN products ON products.id = product_id
                WHERE material_key = $3
              )))`,
      values: [query.state, createSearchPattern(query.q), query.materialNumber],
      orderColumns: [SORT_COLUMNS[query.sort], 'id'],
      query,
    });
    return { items: await this.listFileDetails(executor, items), totalCount };
  }

  listFileDetails(executor, files) {
    return executor.queryRows(
      `SELECT id, source, is_download, format, state, error_message, url, size_bytes, updated_at,
         product_count, spare_part_count,
         (SELECT ${PRODUCT_SUMMARY_JSON} FROM products WHERE id = first_product_id) AS first_product,
         (SELECT json_build_object('partNumber', part_number, 'name', name)
          FROM spare_parts WHERE id = first_spare_part_id) AS first_spare_part
       FROM imported_files CROSS JOIN LATERAL (
         SELECT count(product_id) AS product_count, count(spare_part_id) AS spare_part_count,
           min(product_id) AS first_product_id, min(spare_part_id) AS first_spare_part_id
         FROM (${FILE_USES}) AS uses
       ) AS totals
       WHERE id = ANY($1) ORDER BY array_position($1, id)`,
      [files.map((file) => file.id)],
    );
  }

  countFilesByState(executor) {
    return executor.queryRow(
      `SELECT count(*) FILTER (WHERE state = 'waiting' AND is_download) AS waiting_download_count,
         count(*) FILTER (WHERE state = 'waiting' AND NOT is_download) AS waiting_upload_count,
         count(*) FILTER (WHERE state = 'done') AS done_count,
         count(*) FILTER (WHERE state = 'failed') AS failed_count
       FROM imported_files`,
    );
  }

  findFile(executor, fileId) {
    return executor.queryRow(
      'SELECT id, source, is_download, format, state FROM imported_files WHERE id = $1',
      [fileId],
    );
  }

  /** Returns the files that have one of `fileNames`, each with that `fileName`. */
  listFilesByName(executor, fileNames) {
    return executor.queryRows(
      `SELECT file_name, id, source, format, state,
         (SELECT count(*) FROM file_references WHERE file_id = id) AS reference_count
       FROM unnest($1::text[]) AS file_name
       JOIN imported_files ON source_key = get_file_source_key(file_name) AND NOT is_download`,
      [[...new Set(fileNames)]],
    );
  }

  /** Returns null unless such a file exists without content. */
  updateContent(executor, { source, format }, { url, sizeBytes, title, updatedAt }) {
    return executor.queryRow(
      `UPDATE imported_files
       SET url = $3, size_bytes = $4, title = $5, updated_at = $6, error_message = NULL
       WHERE source_key = get_file_source_key($1) AND format = $2 AND url IS NULL
       RETURNING id, url`,
      [source, format, url, sizeBytes, title, updatedAt],
    );
  }

  /** Each failure is `{id, errorMessage}`. */
  updateErrors(executor, failures, updatedAt) {
    return executor.queryRowsUnprepared(
      `UPDATE imported_files SET error_message = failure.message, updated_at = $3
       FROM unnest($1::uuid[], $2::text[]) AS failure (file_id, message)
       WHERE id = file_id AND url IS NULL`,
      [failures.map(({ id }) => id), failures.map(({ errorMessage }) => errorMessage), updatedAt],
    );
  }

  /** Resets the unfinished download `fileId`, or all failed ones without it, and returns them. */
  resetDownloads(executor, fileId, updatedAt) {
    return executor.queryRowsUnprepared(
      `UPDATE imported_files SET error_message = NULL, updated_at = $2
       WHERE is_download AND url IS NULL AND (id = $1 OR ($1 IS NULL AND state = 'failed'))
       RETURNING id, source`,
      [fileId, updatedAt],
    );
  }

  deleteFile(executor, fileId) {
    return executor.executeStatement('DELETE FROM imported_files WHERE id = $1', [fileId]);
  }

  /** Deletes the files stored at `unusedUrls`, and the unfinished ones that nothing waits for. */
  async deleteUnusedFiles(executor, unusedUrls) {
    await executor.executeStatement('DELETE FROM imported_files WHERE url = ANY($1)', [unusedUrls]);
    await executor.queryRowsUnprepared(
      `DELETE FROM imported_files
       WHERE url IS NULL AND NOT EXISTS (SELECT FROM file_references WHERE file_id = id)`,
    );
  }
}
