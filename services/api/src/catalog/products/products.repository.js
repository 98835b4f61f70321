import { Injectable } from '@nestjs/common';
import { SELECT_LOOKUP_BODY, SELECT_PRODUCT_BODY } from './product-detail.sql.js';
import { SELECT_BEST_MATCHES } from './products.sql.js';

@Injectable()
export class ProductsRepository {
  findMatches(executor, matchKeys) {
    return executor.queryRows(SELECT_BEST_MATCHES, [
      matchKeys.map((keys) => keys.gtin),
      matchKeys.map((keys) => keys.serialKey),
      matchKeys.map((keys) => keys.codeKey),
    ]);
  }

  findLookupBody(executor, { gtin, serialKey, codeKey }) {
    return executor.queryRow(SELECT_LOOKUP_BODY, [gtin, serialKey, codeKey]);
  }

  findProductBody(executor, materialKey) {
    return executor.queryRow(SELECT_PRODUCT_BODY, [materialKey]);
  }

  findProductId(executor, materialKey) {
    return executor.queryRow('SELECT id FROM products WHERE material_key = $1', [materialKey]);
  }

  /** A product shows the parts that fit it, and their current successors. */
  async listProductIdsShowingParts(executor, sparePartIds) {
    const [{ productIds }] = await executor.queryRowsUnprepared(
      `WITH RECURSIVE shown_parts AS (
         SELECT unnest($1::integer[]) AS id
         UNION
         SELECT part.id FROM spare_parts part JOIN shown_parts ON part.successor_id = shown_parts.id
       )
       SELECT array_agg(DISTINCT product_id) AS product_ids
       FROM product_spare_parts JOIN shown_parts ON spare_part_id = shown_parts.id`,
      [sparePartIds],
    );
    return productIds ?? [];
  }

  /** Includes the other finishes of each product, whose details list it. */
  setUpdatedAt(executor, productIds, updatedAt) {
    return executor.queryRowsUnprepared(
      `UPDATE products SET updated_at = $2
       WHERE updated_at <> $2 AND id IN (
         SELECT unnest($1::integer[])
         UNION
         SELECT id FROM products
         WHERE model_number IN (SELECT model_number FROM products WHERE id = ANY($1))
       )`,
      [productIds, updatedAt],
    );
  }
}
