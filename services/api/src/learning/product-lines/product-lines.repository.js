import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const COLUMNS = `id, name, description,
  (SELECT count(*) FROM questionnaires WHERE product_line_id = product_lines.id) AS quiz_count`;
const SORT_COLUMNS = { name: 'name', quizCount: 'quiz_count' };

@Injectable()
export class ProductLinesRepository {
  listProductLines(executor, query) {
    return queryAdminList(executor, {
      sql: `SELECT ${COLUMNS} FROM product_lines WHERE $1::text IS NULL OR name ~* $1`,
      values: [createSearchPattern(query.q)],
      orderColumns: [SORT_COLUMNS[query.sort], 'id'],
      query,
    });
  }

  findProductLine(executor, productLineId) {
    return executor.queryRow(`SELECT ${COLUMNS} FROM product_lines WHERE id = $1`, [productLineId]);
  }

  findProductLineByName(executor, name) {
    return executor.queryRow(
      'SELECT id, name FROM product_lines WHERE lower(name) = lower($1) FOR KEY SHARE',
      [name],
    );
  }

  insertProductLine(executor, { name, description }) {
    return executor.queryRow(
      `INSERT INTO product_lines (name, description) VALUES ($1, $2) RETURNING ${COLUMNS}`,
      [name, description],
    );
  }

  updateProductLine(executor, productLineId, { name, description }) {
    return executor.queryRow(
      `UPDATE product_lines
       SET name = coalesce($2, name), description = CASE WHEN $3 THEN $4 ELSE description END
       WHERE id = $1 RETURNING ${COLUMNS}`,
      [productLineId, name, description !== undefined, description],
    );
  }

  deleteProductLine(executor, productLineId) {
    return executor.queryRow('DELETE FROM product_lines WHERE id = $1 RETURNING id', [
      productLineId,
    ]);
  }
}
