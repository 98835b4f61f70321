import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';
import {
  createSearchCondition,
  createSearchConditionValues,
  queryCatalogList,
} from './catalog-lists.js';
import { PRODUCT_IMAGE_URL } from './products.sql.js';

// Each is the column list of an index.
const SORT_COLUMNS = {
  materialNumber: ['material_key'],
  name: ['sort_name', 'material_key'],
  category: ['category', 'sort_name', 'material_key'],
};

const SEARCH_CONDITION = createSearchCondition('material_key', 'own_words || category_words');

const SUMMARY_COLUMNS = `
  material_number AS id, material_number, name, series, finish, model_number, ean, category,
  updated_at,  ${PRODUCT_IMAGE_URL} AS image_url,
  (SELECT count(*) FROM media_assets WHERE product_id = products.id) AS media_count,
  (SELECT count(DISTINCT spare_part_id) FROM product_spare_parts WHERE product_id = products.id)
    AS spare_part_count`;

const EDITABLE_COLUMNS = 'name, series, finish, model_number, ean, category';

function listEditableValues({ name, series, finish, modelNumber, ean, category }) {
  return [name, series, finish, modelNumber, ean, category];
}

/** Orders `specs`, which are entries, by `specLabels`. An object would sort numeric keys first. */
function serializeSpecs({ specs = [], specLabels = [] }) {
  const labels = [...specLabels, ...specs.map(([label]) => label)];
  const members = specs
    .toSorted(([first], [second]) => labels.indexOf(first) - labels.indexOf(second))
    .map(([label, value]) => `${JSON.stringify(label)}:${JSON.stringify(value)}`);
  return `{${members.join(',')}}`;
}

@Injectable()
export class AdminProductsRepository {
  listProducts(executor, query) {
    return queryCatalogList(executor, {
      sql: `SELECT id FROM products LEFT JOIN product_search_entries USING (id)
            WHERE ${SEARCH_CONDITION}
              AND ($4::text IS NULL OR category = $4)`,
      values: [...createSearchConditionValues(query.q), query.category],
      orderColumns: SORT_COLUMNS[query.sort],
      query,
      selectRows: `SELECT ${SUMMARY_COLUMNS} FROM products`,
      idColumn: 'products.id',
    });
  }

  listCategories(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT name AS id, name FROM product_categories WHERE name ~* coalesce($1, '')`,
      values: [createSearchPattern(query.q)],
      orderColumns: ['name'],
      query,
    });
  }

  findProduct(executor, productId) {
    return executor.queryRow(
      `SELECT ${SUMMARY_COLUMNS}, specs, ARRAY(SELECT json_object_keys(specs)) AS spec_labels,
         (SELECT count(*) FROM serials WHERE product_id = products.id) AS serial_count,
         array_to_json(ARRAY(
           SELECT json_build_object(
             'id', id, 'url', url, 'thumbnailUrl', get_thumbnail_url(url), 'sizeBytes', size_bytes
           )
           FROM product_images WHERE product_id = products.id ORDER BY sort_index
         )) AS images,
         array_to_json(ARRAY(
           SELECT json_build_object(
             'id', id, 'kind', kind, 'title', title, 'url', url, 'sizeBytes', size_bytes,
             'isExplodedDrawing', is_exploded_drawing,
             'markerCount', coalesce(json_array_length(markers), 0)
           )
           FROM media_assets WHERE product_id = products.id ORDER BY sort_index
         )) AS media
       FROM products WHERE id = $1`,
      [productId],
    );
  }

  /** Returns null if a product has this material number. */
  insertProduct(executor, { materialNumber, ...fields }, updatedAt) {
    return executor.queryRow(
      `INSERT INTO products (${EDITABLE_COLUMNS}, specs, material_number, material_key, updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (material_key) DO NOTHING RETURNING id`,
      [
        ...listEditableValues(fields),
        serializeSpecs(fields),
        materialNumber.text,
        materialNumber.key,
        updatedAt,
      ],
    );
  }

  /** Keeps the stored specifications if `fields.specs` is undefined. */
  updateProduct(executor, productId, fields) {
    return executor.executeStatement(
      `UPDATE products SET (${EDITABLE_COLUMNS}) = ($1, $2, $3, $4, $5, $6), specs = coalesce($7, specs)
       WHERE id = $8`,
      [...listEditableValues(fields), fields.specs && serializeSpecs(fields), productId],
    );
  }

  deleteProduct(executor, productId) {
    return executor.executeStatement('DELETE FROM products WHERE id = $1', [productId]);
  }
}
