import { Injectable } from '@nestjs/common';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';
import {
  MAX_LISTED_PRODUCTS,
  PRODUCT_SUMMARY_COLUMNS,
  SPARE_PART_COLUMNS,
} from '../spare-parts/spare-parts.sql.js';
import { matchTerms, Parameters, selectMatches } from './catalog-search.sql.js';

/** An item of `fitsProducts`, for the `product_id` in scope. */
const FITTING_PRODUCT_JSON = `(
  SELECT to_json(product) FROM (
    SELECT material_number AS "materialNumber", name, series, finish FROM products WHERE id = product_id
  ) AS product
)`;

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
    const parameters = new Parameters();
    const tableName = 'spare_part_search_entries';
    return executor.queryRows(
      `SELECT matches.*, own_words, ${SPARE_PART_COLUMNS}, matches.weight AS fits_product_count,
         array_to_json(ARRAY(
           SELECT ${FITTING_PRODUCT_JSON} FROM unnest(product_ids[:${MAX_LISTED_PRODUCTS}]) AS product_id
         )) AS fits_products
       FROM (${selectMatches(parameters, { tableName, search, pageQuery })}) AS matches
       JOIN spare_parts USING (id) JOIN ${tableName} USING (id)
       ORDER BY rank DESC, matches.weight DESC, id`,
      parameters.values,
    );
  }

  /** Returns for each of `sparePartIds` its first product that matches all `terms`, or null. */
  async findMatchingProducts(executor, sparePartIds, terms) {
    const parameters = new Parameters();
    const rows = await executor.queryRows(
      `SELECT id, (
         SELECT ${FITTING_PRODUCT_JSON} FROM (SELECT unnest(product_ids) AS product_id) AS fits
         -- IS TRUE prevents a join, which would repeat the subquery for each part.
         WHERE (product_id IN (
           SELECT id FROM product_search_entries WHERE ${matchTerms(parameters, terms)}
         )) IS TRUE LIMIT 1
       ) AS product
       FROM spare_part_search_entries WHERE id = ANY ((SELECT ${parameters.addValue(sparePartIds)}::integer[])::integer[])`,
      parameters.values,
    );
    return sparePartIds.map((id) => rows.find((row) => row.id === id)?.product ?? null);
  }

  searchProducts(executor, search, pageQuery) {
    const parameters = new Parameters();
    const tableName = 'product_search_entries';
    const conditions = ['category', 'series']
      .filter((column) => pageQuery[column])
      .map(
        (column) =>
          `(SELECT ${column} FROM products WHERE id = entry.id) = ${parameters.addValue(pageQuery[column])}`,
      );
    return executor.queryRows(
      `SELECT matches.*, ${PRODUCT_SUMMARY_COLUMNS}
       FROM (${selectMatches(parameters, { tableName, search, pageQuery, conditions })}) AS matches
       JOIN products USING (id) ORDER BY rank DESC, weight DESC, id`,
      parameters.values,
    );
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
