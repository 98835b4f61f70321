import { Injectable } from '@nestjs/common';

const TABLE_NAMES = { images: 'product_images', media: 'media_assets' };

@Injectable()
export class CatalogFilesRepository {
  insertMediaAsset(executor, productId, { kind, title, url, sizeBytes }) {
    return executor.queryRow(
      `INSERT INTO media_assets (product_id, kind, title, url, size_bytes)
       VALUES ($1, $2, $3, $4, $5) RETURNING id, kind, title, url, size_bytes`,
      [productId, kind, title, url, sizeBytes],
    );
  }

  updateMediaAsset(executor, productId, assetId, { kind, title }) {
    return executor.queryRow(
      `UPDATE media_assets SET kind = coalesce($3, kind), title = coalesce($4, title)
       WHERE product_id = $1 AND id = $2 RETURNING id, kind, title, url, size_bytes`,
      [productId, assetId, kind, title],
    );
  }

  deleteMediaAsset(executor, productId, assetId) {
    return executor.queryRow(
      'DELETE FROM media_assets WHERE product_id = $1 AND id = $2 RETURNING url',
      [productId, assetId],
    );
  }

  insertProductImage(executor, productId, url, sizeBytes) {
    return executor.queryRow(
      `INSERT INTO product_images (product_id, url, size_bytes) VALUES ($1, $2, $3)
       RETURNING id, url, size_bytes`,
      [productId, url, sizeBytes],
    );
  }

  deleteProductImage(executor, productId, imageId) {
    return executor.queryRow(
      'DELETE FROM product_images WHERE product_id = $1 AND id = $2 RETURNING url',
      [productId, imageId],
    );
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

  findSparePart(executor, partKey) {
    return executor.queryRow('SELECT id, image_url FROM spare_parts WHERE part_key = $1', [
      partKey,
    ]);
  }

  updateSparePartImage(executor, sparePartId, url, sizeBytes) {
    return executor.queryRow(
      `UPDATE spare_parts SET image_url = $2, image_size_bytes = $3 WHERE id = $1
       RETURNING part_number, image_url`,
      [sparePartId, url, sizeBytes],
    );
  }
}
