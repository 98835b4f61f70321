import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';

const SORT_COLUMNS = {
  // Position 2 precedes position 10.
  position: ["substring(position FROM '^[0-9]+')::numeric", 'position', 'part.part_key'],
  materialNumber: ['material_key'],
};

const SELECT_FITS = `
  SELECT product_id || '-' || spare_part_id AS id, position,
    material_number, products.name AS product_name, part.part_number, part.name AS part_name,
    successor.part_number AS successor_part_number
  FROM product_spare_parts
  JOIN products ON products.id = product_id
  JOIN spare_parts part ON part.id = spare_part_id
  LEFT JOIN spare_parts successor ON successor.id = part.successor_id`;

@Injectable()
export class SparePartFitsRepository {
  listFits(executor, query) {
    return queryAdminList(executor, {
      sql: `${SELECT_FITS}
            WHERE ($1::text IS NULL OR material_key = $1) AND ($2::text IS NULL OR part.part_key = $2)`,
      values: [query.materialNumber, query.partNumber],
      orderColumns: [...SORT_COLUMNS[query.sort], 'product_id', 'spare_part_id'],
      query,
    });
  }

  async upsertFit(executor, productId, sparePartId, position) {
    await this.deleteFit(executor, productId, sparePartId);
    await executor.executeStatement(
      'INSERT INTO product_spare_parts (product_id, spare_part_id, position) VALUES ($1, $2, $3)',
      [productId, sparePartId, position],
    );
    return executor.queryRow(`${SELECT_FITS} WHERE product_id = $1 AND spare_part_id = $2`, [
      productId,
      sparePartId,
    ]);
  }

  deleteFit(executor, productId, sparePartId) {
    return executor.queryRow(
      'DELETE FROM product_spare_parts WHERE product_id = $1 AND spare_part_id = $2 RETURNING position',
      [productId, sparePartId],
    );
  }
}
