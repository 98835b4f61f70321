import { Injectable } from '@nestjs/common';
import { POSITION_SORT_KEY } from '../spare-parts/spare-parts.sql.js';
import { IMAGE_URL_PATTERNS } from './file-formats.js';

@Injectable()
export class ExplodedDrawingsRepository {
  /** An exploded drawing stays listed after a change of its `kind`. */
  listDrawingImages(executor, productId) {
    return executor.queryRows(
      `SELECT id, kind, title, url, size_bytes, is_exploded_drawing,
         coalesce(markers, '[]') AS markers
       FROM media_assets
       WHERE product_id = $1 AND (is_exploded_drawing OR (kind = 'drawing' AND url LIKE ANY ($2)))
       ORDER BY sort_index`,
      [productId, IMAGE_URL_PATTERNS],
    );
  }

  /** Position 2 precedes position 10, and a current part precedes a discontinued one. */
  listPositions(executor, productId) {
    return executor.queryRows(
      `SELECT position, array_agg(name ORDER BY successor_id IS NOT NULL, part_key) AS part_names
       FROM (
         SELECT DISTINCT position, spare_part_id FROM product_spare_parts
         WHERE product_id = $1 AND position IS NOT NULL
       ) AS fits
       JOIN spare_parts ON spare_parts.id = spare_part_id
       GROUP BY position ORDER BY ${POSITION_SORT_KEY}, position`,
      [productId],
    );
  }

  updateDrawing(executor, { mediaAssetId, isExplodedDrawing, markers }) {
    const hasMarkers = isExplodedDrawing && markers.length > 0;
    return executor.executeStatement(
      'UPDATE media_assets SET is_exploded_drawing = $2, markers = $3 WHERE id = $1',
      [mediaAssetId, isExplodedDrawing, hasMarkers ? JSON.stringify(markers) : null],
    );
  }
}
