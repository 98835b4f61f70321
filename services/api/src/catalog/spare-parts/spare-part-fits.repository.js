import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { POSITION_SORT_KEY } from './spare-parts.sql.js';

const SORT_COLUMNS = {
  position: [POSITION_SORT_KEY, 'position', 'part.part_key'],
  materialNumber: ['material_key'],
};

/** One row for each pair. $1 is a material key and $2 a part key, or NULL for all. */
const SELECT_FITS = `
  SELECT product_id || '-' || spare_part_id AS id, position, placements,
    material_number, products.name AS product_name, series, finish,
    part.part_number, part.name AS part_name, successor.part_number AS successor_part_number
  FROM (
    SELECT product_id, spare_part_id,
      (array_agg(position ORDER BY ${POSITION_SORT_KEY}, position))[1] AS position,
      json_agg(
        json_build_object('position', position, 'validFrom', valid_from, 'validTo', valid_to)
        ORDER BY ${POSITION_SORT_KEY}, position, valid_from NULLS FIRST
      ) AS placements
    FROM product_spare_parts
    WHERE ($1::text IS NULL OR product_id = (SELECT id FROM products WHERE material_key = $1))
      AND ($2::text IS NULL OR spare_part_id = (SELECT id FROM spare_parts WHERE part_key = $2))
    GROUP BY product_id, spare_part_id
  ) AS fits
  JOIN products ON products.id = product_id
  JOIN spare_parts part ON part.id = spare_part_id
  LEFT JOIN spare_parts successor ON successor.id = part.successor_id`;

@Injectable()
export class SparePartFitsRepository {
  listFits(executor, query) {
    return queryAdminList(executor, {
      sql: SELECT_FITS,
      values: [query.materialNumber, query.partNumber],
      orderColumns: [...SORT_COLUMNS[query.sort], 'product_id', 'spare_part_id'],
      query,
    });
  }

  async findFit(executor, materialKey, partKey) {
    const [fit = null] = await executor.queryRowsUnprepared(SELECT_FITS, [materialKey, partKey]);
    return fit;
  }

  /** Stores a repeated placement once. */
  async replacePlacements(executor, productId, sparePartId, placements) {
    await this.deleteFit(executor, productId, sparePartId);
    await executor.executeStatement(
      `INSERT INTO product_spare_parts (product_id, spare_part_id, position, valid_from, valid_to)
       SELECT $1, $2, placement.*
       FROM json_to_recordset($3) AS placement (position text, "validFrom" date, "validTo" date)
       ON CONFLICT DO NOTHING`,
      [productId, sparePartId, JSON.stringify(placements)],
    );
  }

  /** Returns the number of deleted placements. */
  deleteFit(executor, productId, sparePartId) {
    return executor.executeStatement(
      'DELETE FROM product_spare_parts WHERE product_id = $1 AND spare_part_id = $2',
      [productId, sparePartId],
    );
  }
}
