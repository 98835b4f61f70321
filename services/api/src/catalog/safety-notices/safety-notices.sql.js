import { SAFETY_NOTICE_JSON } from '../products/products.sql.js';

/** Whether `notice` covers the row of `serials`. It does if the production date is unknown. */
export const IS_SERIAL_AFFECTED = `serials.product_id = notice.product_id AND (
  serials.production_date <@ daterange(notice.produced_from, notice.produced_until, '[]')
) IS NOT FALSE`;

/**
 * The published notices that cover the unit in scope as `products` and `serials`, newest first.
 * For a unit without a serial, outer-join `serials`: every notice of its product then counts.
 */
export const SERIAL_SAFETY_NOTICES = `(
  SELECT coalesce(json_agg(${SAFETY_NOTICE_JSON} ORDER BY notice.published_at DESC, notice.id), '[]')
  FROM safety_notices notice WHERE notice.product_id = products.id AND notice.state = 'published'
    AND (${IS_SERIAL_AFFECTED}) IS NOT FALSE
)`;

/**
 * Each valid warranty extension and installation record that `notice` covers, in open companies.
 * A record without a serial has a `record_id`, and counts as a unit of unknown production date.
 */
export const AFFECTED_INSTALLATIONS = `LATERAL (
  SELECT sources.*, coalesce(serial, record_id::text) AS unit_key FROM (
    SELECT company_id, serial, NULL::uuid AS record_id FROM serials JOIN (
      SELECT company_id, serial FROM warranty_extensions WHERE voided_at IS NULL
      UNION ALL
      SELECT company_id, serial FROM installation_records
    ) AS installed_serials USING (serial)
    WHERE ${IS_SERIAL_AFFECTED}
    UNION ALL
    SELECT company_id, serial, id FROM installation_records WHERE product_id = notice.product_id
  ) AS sources
  JOIN companies ON companies.id = company_id AND closed_at IS NULL
) AS installations`;
