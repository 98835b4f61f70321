import { Injectable } from '@nestjs/common';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';
import { PRODUCT_SUMMARY_COLUMNS } from '../spare-parts/spare-parts.sql.js';
import {
  createProductSearchSql,
  createSearchValues,
  createSparePartSearchSql,
} from './catalog-search.sql.js';

const IS_IN_CATEGORY = '($1::text IS NULL OR category = $1)';

/** Selects the picture of the first product that has one and meets `condition`. */
function selectGroupImageUrl(condition) {
  return `
    SELECT get_thumbnail_url(url) FROM products JOIN product_images ON product_id = products.id
    WHERE ${condition} ORDER BY sort_name, material_key, sort_index LIMIT 1`;
}

@Injectable()
export class CatalogSearchRepository {
  searchSpareParts(executor, search, pageQuery) {
    return executor.queryRows(createSparePartSearchSql(search.terms.length), [
      ...createSearchValues(search, pageQuery),
      search.tsqueries,
    ]);
  }

  searchProducts(executor, search, pageQuery) {
    return executor.queryRows(createProductSearchSql(search.terms.length), [
      ...createSearchValues(search, pageQuery),
      pageQuery.category,
      pageQuery.series,
    ]);
  }

  listProducts(executor, { category, series, cursor, limit }) {
    return executor.queryRowsUnprepared(
      `SELECT sort_name, material_key, ${PRODUCT_SUMMARY_COLUMNS} FROM products
       WHERE ${IS_IN_CATEGORY} AND ($2::text IS NULL OR series = $2)
         AND (sort_name, material_key) > ($3, $4)
       ORDER BY sort_name, material_key LIMIT $5`,
      [category, series, cursor?.sortName ?? '', cursor?.materialKey ?? '', limit + 1],
    );
  }

  listCategories(executor, { cursor, limit }) {
    return executor.queryRows(
      `SELECT categories.*, (${selectGroupImageUrl('category = categories.name')}) AS image_url
       FROM product_categories AS categories WHERE name > $1 ORDER BY name LIMIT $2`,
      [cursor?.name ?? '', limit + 1],
    );
  }

  listSeries(executor, { category, q, cursor, limit }) {
    return executor.queryRowsUnprepared(
      `WITH counts AS MATERIALIZED (
         SELECT series AS name, count(*) AS product_count FROM products
         WHERE series IS NOT NULL AND ${IS_IN_CATEGORY} GROUP BY series
       )
       SELECT counts.*,
         (${selectGroupImageUrl(`series = counts.name AND ${IS_IN_CATEGORY}`)}) AS image_url
       FROM counts
       WHERE name ~* coalesce($2, '')
         AND (create_sort_name(name) COLLATE "C", name) > (create_sort_name($3), $3)
       ORDER BY create_sort_name(name) COLLATE "C", name LIMIT $4`,
      [category, createSearchPattern(q), cursor?.name ?? '', limit + 1],
    );
  }
}
