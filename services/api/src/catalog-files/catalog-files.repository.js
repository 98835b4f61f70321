import { Injectable } from '@nestjs/common';

@Injectable()
export class CatalogFilesRepository {
  insertMediaAsset(executor, productId, { kind, title, url, sizeBytes }) {
    return executor.queryRow(
      `INSERT INTO media_assets (product_id, kind, title, url, size_bytes)
       VALUES ($1, $2, $3, $4, $5) RETURNING id, kind, title, url, size_bytes`,
      [productId, kind, title, url, sizeBytes],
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
