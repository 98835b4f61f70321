import { Injectable } from '@nestjs/common';
import { createPrefixPattern } from '../../infrastructure/common/admin-list.js';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { queryCatalogList } from '../products/catalog-lists.js';

const SORT_COLUMNS = {
  serial: ['serial'],
  // A serial without a date counts as the oldest.
  productionDate: ["coalesce(production_date, '-infinity')", 'serial'],
};

const SELECT_SERIALS = `
  SELECT serial AS id, serial, production_date, product_id, material_number,
    name AS product_name, series, finish
  FROM serials JOIN products ON products.id = product_id`;

@Injectable()
export class SerialsRepository {
  listSerials(executor, query) {
    return queryCatalogList(executor, {
      sql: `SELECT serial AS id FROM serials
            WHERE ($1::text IS NULL OR serial LIKE $2)
              AND ($3::text IS NULL OR product_id = (SELECT id FROM products WHERE material_key = $3))`,
      values: [
        query.q,
        createPrefixPattern(normalizeIdentifier(query.q ?? '')),
        query.materialNumber,
      ],
      orderColumns: SORT_COLUMNS[query.sort],
      query,
      selectRows: SELECT_SERIALS,
      idColumn: 'serial',
    });
  }

  findSerial(executor, serial) {
    return executor.queryRow(`${SELECT_SERIALS} WHERE serial = $1`, [serial]);
  }

  /** Returns null if the serial exists. */
  insertSerial(executor, { serial, productId, productionDate }) {
    return executor.queryRow(
      `INSERT INTO serials (serial, product_id, production_date) VALUES ($1, $2, $3)
       ON CONFLICT (serial) DO NOTHING RETURNING serial`,
      [serial, productId, productionDate],
    );
  }

  updateSerial(executor, { serial, productId, productionDate }) {
    return executor.executeStatement(
      'UPDATE serials SET product_id = $2, production_date = $3 WHERE serial = $1',
      [serial, productId, productionDate],
    );
  }

  deleteSerial(executor, serial) {
    return executor.queryRow('DELETE FROM serials WHERE serial = $1 RETURNING serial', [serial]);
  }
}
