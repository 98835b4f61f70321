import { Injectable } from '@nestjs/common';
import {
  PRODUCT_DETAIL_COLUMNS,
  PRODUCT_DETAIL_JOINS,
  SELECT_BEST_MATCH,
  SELECT_BEST_MATCH_WITH_DETAILS,
} from './products.sql.js';

@Injectable()
export class ProductsRepository {
  findMatch(executor, { gtin, serialKey, codeKey }) {
    return executor.queryRow(SELECT_BEST_MATCH, [gtin, serialKey, codeKey]);
  }

  findMatchWithDetails(executor, { gtin, serialKey, codeKey }) {
    return executor.queryRow(SELECT_BEST_MATCH_WITH_DETAILS, [gtin, serialKey, codeKey]);
  }

  findProduct(executor, materialKey) {
    return executor.queryRow(
      `SELECT ${PRODUCT_DETAIL_COLUMNS} FROM products ${PRODUCT_DETAIL_JOINS}
       WHERE material_key = $1`,
      [materialKey],
    );
  }

  findProductId(executor, materialKey) {
    return executor.queryRow('SELECT id FROM products WHERE material_key = $1', [materialKey]);
  }
}
