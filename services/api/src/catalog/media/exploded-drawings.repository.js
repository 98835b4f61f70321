import { Injectable } from '@nestjs/common';

@Injectable()
export class ExplodedDrawingsRepository {
  /** A file with markers stays listed after a change of its `kind`. */
  listDrawingImages(executor, productId) {
    return executor.queryRows(
      `SELECT id, kind, title, url, size_bytes, markers FROM media_assets
       WHERE product_id = $1
         AND (markers IS NOT NULL OR (kind = 'drawing' AND url ~ '[.](png|jpe?g|webp)$'))
       ORDER BY sort_index`,
      [productId],
    );
  }

  /** Position 2 precedes position 10, and a current part precedes a discontinued one. */
  listPositions(executor, productId) {
    return executor.queryRows(
      `SELECT position, array_agg(name ORDER BY successor_id IS NOT NULL, part_key) AS part_names
       FROM product_spare_parts JOIN spare_parts ON spare_parts.id = spare_part_id
       WHERE product_id = $1 AND position IS NOT NULL
       GROUP BY position ORDER BY substring(position FROM '^[0-9]+')::numeric, position`,
      [productId],
    );
  }

  deleteMarkers(executor, productId) {
    return executor.executeStatement(
      'UPDATE media_assets SET markers = NULL WHERE product_id = $1 AND markers IS NOT NULL',
      [productId],
    );
  }

  updateMarkers(executor, mediaAssetId, markers) {
    return executor.executeStatement(
      'UPDATE media_assets SET markers = $2, is_exploded_drawing = true WHERE id = $1',
      [mediaAssetId, JSON.stringify(markers)],
    );
  }
}
