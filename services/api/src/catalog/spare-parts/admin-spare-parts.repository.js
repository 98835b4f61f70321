import { Injectable } from '@nestjs/common';
import {
  createSearchCondition,
  createSearchConditionValues,
  queryCatalogList,
} from '../products/catalog-lists.js';

// Each is the column list of an index.
const SORT_COLUMNS = { partNumber: ['part_key'], name: ['sort_name', 'id'] };

const SELECT_SPARE_PARTS = `
  SELECT part_number AS id, id AS spare_part_id, part_number, name, image_url, successor_id,
    get_thumbnail_url(image_url) AS thumbnail_url,
    (SELECT part_number FROM spare_parts WHERE id = part.successor_id) AS successor_part_number,
    (SELECT count(DISTINCT product_id) FROM product_spare_parts WHERE spare_part_id = part.id)
      AS fits_product_count
  FROM spare_parts part`;

@Injectable()
export class AdminSparePartsRepository {
  listSpareParts(executor, query) {
    return queryCatalogList(executor, {
      sql: `SELECT id FROM spare_parts LEFT JOIN spare_part_search_entries USING (id)
            WHERE ${createSearchCondition('part_key')}
              AND ($4::text IS NULL OR (successor_id IS NOT NULL) = ($4 = 'discontinued'))`,
      values: [...createSearchConditionValues(query.q), query.state],
      orderColumns: SORT_COLUMNS[query.sort],
      query,
      selectRows: SELECT_SPARE_PARTS,
      idColumn: 'part.id',
    });
  }

  findSparePart(executor, partKey) {
    return executor.queryRow(`${SELECT_SPARE_PARTS} WHERE part_key = $1`, [partKey]);
  }

  /** Returns the ID of the part and of each part in its chain of successors. */
  async listSuccessorChainIds(executor, sparePartId) {
    const rows = await executor.queryRows(
      `WITH RECURSIVE chain AS (
         SELECT $1::integer AS id
         UNION
         SELECT successor_id FROM spare_parts JOIN chain USING (id) WHERE successor_id IS NOT NULL
       )
       SELECT id FROM chain`,
      [sparePartId],
    );
    return rows.map((row) => row.id);
  }

  /** Returns null if a part has this part number. */
  insertSparePart(executor, { partNumber, name }, successorId) {
    return executor.queryRow(
      `INSERT INTO spare_parts (part_number, part_key, name, successor_id) VALUES ($1, $2, $3, $4)
       ON CONFLICT (part_key) DO NOTHING RETURNING id`,
      [partNumber.text, partNumber.key, name, successorId],
    );
  }

  updateSparePart(executor, sparePartId, name, successorId) {
    return executor.executeStatement(
      'UPDATE spare_parts SET name = $2, successor_id = $3 WHERE id = $1',
      [sparePartId, name, successorId],
    );
  }

  /** Returns the URLs of the replaced pictures. */
  async updateImages(executor, images) {
    const rows = await executor.queryRowsUnprepared(
      `UPDATE spare_parts SET image_url = image.url, image_size_bytes = image."sizeBytes"
       FROM json_to_recordset($1) AS image ("sparePartId" integer, url text, "sizeBytes" integer)
       JOIN spare_parts previous ON previous.id = image."sparePartId"
       WHERE spare_parts.id = previous.id RETURNING previous.image_url`,
      [JSON.stringify(images)],
    );
    return rows.map((row) => row.imageUrl).filter(Boolean);
  }

  deleteSparePart(executor, sparePartId) {
    return executor.executeStatement('DELETE FROM spare_parts WHERE id = $1', [sparePartId]);
  }
}
