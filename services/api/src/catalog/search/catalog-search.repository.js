import { Injectable } from '@nestjs/common';
import { PRODUCT_SUMMARY_COLUMNS } from '../spare-parts/spare-parts.sql.js';
import {
  CORRECT_QUERY,
  createSearchValues,
  SEARCH_PRODUCTS,
  SEARCH_SPARE_PARTS,
} from './catalog-search.sql.js';

@Injectable()
export class CatalogSearchRepository {
  searchSpareParts(executor, search) {
    return executor.queryRows(SEARCH_SPARE_PARTS, createSearchValues(search));
  }

  searchProducts(executor, search, category) {
    return executor.queryRows(SEARCH_PRODUCTS, [...createSearchValues(search), category]);
  }

  async findCorrectedQuery(executor, tableNames, query) {
    const row = await executor.queryRow(CORRECT_QUERY, [tableNames, query]);
    return row?.correctedQuery;
  }

  listProducts(executor, { category, cursor, limit }) {
    return executor.queryRowsUnprepared(
      `SELECT 0 AS tier, search_text AS sort_key, id, ${PRODUCT_SUMMARY_COLUMNS} FROM products
       WHERE ($1::text IS NULL OR category = $1) AND (search_text, id) > ($2, $3)
       ORDER BY search_text, id LIMIT $4`,
      [category, cursor?.sortKey ?? '', cursor?.id ?? 0, limit + 1],
    );
  }

  listCategories(executor, { cursor, limit }) {
    return executor.queryRows(
      `SELECT categories.*, (
         SELECT url FROM products JOIN product_images ON product_id = products.id
         WHERE category = categories.name ORDER BY search_text, products.id, sort_index LIMIT 1
       ) AS image_url
       FROM product_categories AS categories WHERE name > $1 ORDER BY name LIMIT $2`,
      [cursor?.name ?? '', limit + 1],
    );
  }
}
