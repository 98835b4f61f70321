import { Injectable } from '@nestjs/common';

@Injectable()
export class RedactionRepository {
  /** Returns those of the normalized `keys` that are a material number, EAN, part number or serial. */
  async filterCatalogKeys(executor, keys) {
    const rows = await executor.queryRows(
      `SELECT key FROM unnest($1::text[]) AS key
       WHERE EXISTS (
         SELECT FROM products WHERE material_key = key
         UNION ALL SELECT FROM products WHERE gtin = lpad(key, 14, '0') AND length(key) <= 14
         UNION ALL SELECT FROM spare_parts WHERE part_key = key
         UNION ALL SELECT FROM serials WHERE serial = key
       )`,
      [keys],
    );
    return rows.map((row) => row.key);
  }

  listUnredactedRequestsForUpdate(transaction, limit) {
    return transaction.queryRows(
      `SELECT id, description, consumer_contact FROM customer_requests
       WHERE redacted_description IS NULL ORDER BY id LIMIT $1 FOR NO KEY UPDATE`,
      [limit],
    );
  }

  updateRedactedDescription(transaction, { id, redactedDescription }) {
    return transaction.executeStatement(
      'UPDATE customer_requests SET redacted_description = $2 WHERE id = $1',
      [id, redactedDescription],
    );
  }
}
