import { Injectable } from '@nestjs/common';
import { DICTIONARY_COLUMNS, IS_NUMBER } from './search-index.sql.js';

const MAX_TSVECTOR_BYTES = 1_000_000;

// The statements that take arrays are not prepared: an import changes the tables' sizes by orders
// of magnitude, and with them the best plans.
@Injectable()
export class SearchIndexRepository {
  /** Also returns those of `numberPrefixes` with which an indexed number starts. */
  getIndexState(executor, numberPrefixes = []) {
    return executor.queryRow(
      `SELECT index_version, EXISTS (SELECT FROM search_index_queue) AS is_outdated, ARRAY(
         SELECT prefix FROM json_array_elements_text($1) AS prefix WHERE starts_with(
           (SELECT min(word) FROM search_words WHERE word >= prefix), prefix)
       ) AS known_prefixes
       FROM search_versions LIMIT 1`,
      [JSON.stringify(numberPrefixes)],
    );
  }

  getDictionarySource(executor) {
    return executor.queryRow(`SELECT ${DICTIONARY_COLUMNS}`);
  }

  /** Empties the queue, and returns its distinct `productIds` and `sparePartIds`. */
  dequeueIds(executor) {
    return executor.queryRow(
      `WITH queued AS (DELETE FROM search_index_queue RETURNING *)
       SELECT array_remove(ARRAY(SELECT DISTINCT product_id FROM queued ORDER BY 1), NULL) AS product_ids,
         array_remove(ARRAY(SELECT DISTINCT spare_part_id FROM queued), NULL) AS spare_part_ids`,
    );
  }

  /** Without statistics of the new rows, the planner scans all parts once for each part. */
  updateStatistics(executor) {
    return executor.sendQuery(
      'ANALYZE spare_parts (successor_id), product_spare_parts (product_id, spare_part_id)',
    );
  }

  /** A deleted product has no `name`, and a new one has no `ownWords`. */
  listProductsWithEntries(executor, productIds) {
    return executor.queryRowsUnprepared(
      `SELECT id, name, series, finish, category, material_number, ean, model_number,
         own_words, category_words, weight,
         (SELECT count(*) FROM product_spare_parts WHERE product_id = id) AS fit_count
       FROM unnest($1::integer[]) AS id
       LEFT JOIN products USING (id) LEFT JOIN product_search_entries USING (id) ORDER BY id`,
      [productIds],
    );
  }

  listSparePartsWithEntries(executor, sparePartIds) {
    return executor.queryRowsUnprepared(
      `SELECT id, name, part_number, own_words FROM unnest($1::integer[]) AS id
       LEFT JOIN spare_parts USING (id) LEFT JOIN spare_part_search_entries USING (id) ORDER BY id`,
      [sparePartIds],
    );
  }

  /** Returns `sparePartIds`, the parts of `productIds`, and every successor of both. */
  async listDependentPartIds(executor, sparePartIds, productIds) {
    const [{ ids }] = await executor.queryRowsUnprepared(
      `WITH RECURSIVE dependent_parts (id) AS (
         SELECT unnest($1::integer[])
         UNION
         SELECT spare_part_id FROM product_spare_parts WHERE product_id = ANY ($2)
         UNION
         SELECT successor_id FROM spare_parts JOIN dependent_parts USING (id)
         WHERE successor_id IS NOT NULL
       )
       SELECT ARRAY(SELECT id FROM dependent_parts ORDER BY id) AS ids`,
      [sparePartIds, productIds],
    );
    return ids;
  }

  /** Deletes each entry without `ownWords`. */
  saveProductEntries(executor, entries) {
    return executor.queryRowsUnprepared(
      `WITH entries AS (
         SELECT * FROM json_to_recordset($1)
           AS entry (id integer, weight integer, "ownWords" text, "categoryWords" text, words text[])
       ), deleted_entries AS (
         DELETE FROM product_search_entries
         WHERE id = ANY (ARRAY(SELECT id FROM entries WHERE "ownWords" IS NULL))
       )
       INSERT INTO product_search_entries (id, weight, own_words, category_words, all_words)
       SELECT id, weight, "ownWords", "categoryWords", array_to_tsvector(words)
       FROM entries WHERE "ownWords" IS NOT NULL
       ON CONFLICT (id) DO UPDATE SET weight = excluded.weight, own_words = excluded.own_words,
         category_words = excluded.category_words, all_words = excluded.all_words`,
      [JSON.stringify(entries)],
    );
  }

  /**
   * As `saveProductEntries`, and returns a row for each entry that it has written. It leaves out the
   * products' numbers if they overflow a tsvector.
   */
  saveSparePartEntries(executor, entries) {
    return executor.queryRowsUnprepared(
      `WITH entries AS (
         SELECT * FROM json_to_recordset($1) AS entry (id integer, "ownWords" text, words text[])
       ), deleted_entries AS (
         DELETE FROM spare_part_search_entries
         WHERE id = ANY (ARRAY(SELECT id FROM entries WHERE "ownWords" IS NULL))
       )
       INSERT INTO spare_part_search_entries AS stored (id, weight, own_words, product_ids, all_words)
       SELECT id, cardinality(fits.product_ids), "ownWords", fits.product_ids,
         array_to_tsvector(entries.words || context.words)
       FROM entries, LATERAL (
         SELECT coalesce(array_agg(product_id ORDER BY product_id), '{}') AS product_ids
         FROM list_fitting_product_ids(entries.id)
       ) AS fits, LATERAL (
         SELECT CASE WHEN sum(octet_length(word)) < ${MAX_TSVECTOR_BYTES} THEN array_agg(word)
           ELSE array_agg(word) FILTER (WHERE NOT ${IS_NUMBER}) END AS words
         FROM (
           SELECT DISTINCT unnest(tsvector_to_array(all_words)) COLLATE "C" AS word
           FROM product_search_entries WHERE id = ANY (fits.product_ids)
         ) AS product_words
       ) AS context
       WHERE "ownWords" IS NOT NULL
       ON CONFLICT (id) DO UPDATE SET weight = excluded.weight, own_words = excluded.own_words,
         product_ids = excluded.product_ids, all_words = excluded.all_words
       WHERE stored IS DISTINCT FROM excluded RETURNING id`,
      [JSON.stringify(entries)],
    );
  }

  /** A pending list speeds up writing, but each search reads it whole. Only an owner may merge it. */
  mergePendingLists(executor) {
    return executor.executeStatement(
      `SELECT gin_clean_pending_list(oid) FROM pg_class
       WHERE oid IN ('product_search_index'::regclass, 'spare_part_search_index'::regclass)
         AND pg_has_role(relowner, 'USAGE')`,
    );
  }

  insertWords(executor, words) {
    return executor.executeStatement(
      'INSERT INTO search_words SELECT unnest($1::text[]) ON CONFLICT DO NOTHING',
      [words],
    );
  }

  deleteUnusedWords(executor, words) {
    // With NOT EXISTS, the planner expects an early match and scans the tables.
    return executor.queryRowsUnprepared(
      `DELETE FROM search_words WHERE word = ANY ($1) AND 0 =
         (SELECT count(*) FROM product_search_entries WHERE all_words @@ quote_literal(word)::tsquery) +
         (SELECT count(*) FROM spare_part_search_entries WHERE all_words @@ quote_literal(word)::tsquery)`,
      [words],
    );
  }

  renewVersions(executor, hasIndexChanged) {
    return executor.executeStatement(
      `UPDATE search_versions SET catalog_version = gen_random_uuid(),
         index_version = CASE WHEN $1 THEN gen_random_uuid() ELSE index_version END`,
      [hasIndexChanged],
    );
  }
}
