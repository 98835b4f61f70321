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

/** The serial of each valid warranty extension and installation record of an open company. */
export const INSTALLATIONS = `(
  SELECT sources.* FROM (
    SELECT company_id, serial FROM warranty_extensions WHERE voided_at IS NULL
    UNION ALL
    SELECT company_id, serial FROM installation_records
  ) AS sources
  JOIN companies ON companies.id = company_id AND closed_at IS NULL
) AS installations`;
