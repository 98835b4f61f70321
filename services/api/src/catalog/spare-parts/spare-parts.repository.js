import { Injectable } from '@nestjs/common';
import { PRODUCT_SUMMARY_COLUMNS, SPARE_PART_COLUMNS } from './spare-parts.sql.js';

const FITTING_PRODUCTS = 'list_fitting_product_ids($1) JOIN products ON products.id = product_id';

@Injectable()
export class SparePartsRepository {
  findSparePart(executor, partKey) {
    return executor.queryRow(
      `SELECT id, ${SPARE_PART_COLUMNS} FROM spare_parts WHERE part_key = $1`,
      [partKey],
    );
  }

  async listMaterialNumbers(executor, sparePartId) {
    const rows = await executor.queryRows(
      `SELECT material_number FROM ${FITTING_PRODUCTS} ORDER BY material_key`,
      [sparePartId],
    );
    return rows.map((row) => row.materialNumber);
  }

  listFittingProducts(executor, sparePartId, rowLimit, afterMaterialKey = '') {
    return executor.queryRows(
      `SELECT material_key, ${PRODUCT_SUMMARY_COLUMNS} FROM ${FITTING_PRODUCTS}
       WHERE material_key > $2 ORDER BY material_key LIMIT $3`,
      [sparePartId, afterMaterialKey, rowLimit],
    );
  }
}
