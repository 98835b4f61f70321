import { Injectable } from '@nestjs/common';

const TABLE_NAMES = { images: 'product_images', media: 'media_assets' };

@Injectable()
export class CatalogFilesRepository {
  /** Returns the first product's asset. */
  insertMediaAssets(executor, productIds, { kind, title, url, sizeBytes }) {
    return executor.queryRow(
      `INSERT INTO media_assets (product_id, kind, title, url, size_bytes)
       SELECT unnest($1::integer[]), $2, $3, $4, $5 RETURNING id, kind, title, url, size_bytes`,
      [productIds, kind, title, url, sizeBytes],
    );
  }

  updateMediaAsset(executor, productId, assetId, { kind, title }) {
    return executor.queryRow(
      `UPDATE media_assets SET kind = coalesce($3, kind), title = coalesce($4, title)
       WHERE product_id = $1 AND id = $2 RETURNING id, kind, title, url, size_bytes`,
      [productId, assetId, kind, title],
    );
  }

  /** Returns the first product's image. */
  insertProductImages(executor, productIds, { url, sizeBytes }) {
    return executor.queryRow(
      `INSERT INTO product_images (product_id, url, size_bytes)
       SELECT unnest($1::integer[]), $2, $3 RETURNING id, url, size_bytes`,
      [productIds, url, sizeBytes],
    );
  }

  deleteFile(executor, collection, productId, fileId) {
    return executor.queryRow(
      `DELETE FROM ${TABLE_NAMES[collection]} WHERE product_id = $1 AND id = $2 RETURNING url`,
      [productId, fileId],
    );
  }

  async filterUnusedUrls(executor, urls) {
    const rows = await executor.queryRows(
      `SELECT DISTINCT file_url FROM unnest($1::text[]) AS file_url
       WHERE NOT EXISTS (SELECT FROM product_images WHERE url = file_url)
         AND NOT EXISTS (SELECT FROM media_assets WHERE url = file_url)
         AND NOT EXISTS (SELECT FROM spare_parts WHERE image_url = file_url)`,
      [urls],
    );
    return rows.map((row) => row.fileUrl);
  }

  findImage(executor, url) {
    return executor.queryRow(
      `SELECT url FROM product_images WHERE url = $1
       UNION ALL SELECT image_url FROM spare_parts WHERE image_url = $1 LIMIT 1`,
      [url],
    );
  }

  listFiles(executor, collection, productId) {
    return executor.queryRowsUnprepared(
      `SELECT * FROM ${TABLE_NAMES[collection]} WHERE product_id = $1 ORDER BY sort_index`,
      [productId],
    );
  }

  /** A later upload still comes last: its generated `sort_index` exceeds the number of rows. */
  updateFileOrder(executor, collection, productId, ids) {
    return executor.executeStatement(
      `UPDATE ${TABLE_NAMES[collection]} SET sort_index = array_position($2::uuid[], id)
       WHERE product_id = $1`,
      [productId, ids],
    );
  }
}
