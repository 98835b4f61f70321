import { PRODUCT_SUMMARY_JSON } from '../../catalog/products/products.sql.js';
import { SERIAL_SAFETY_NOTICES } from '../../catalog/safety-notices/safety-notices.sql.js';
import { GRANT_PERIOD_DAYS } from '../warranties/install-date.js';

// These fragments use the aliases `record` and `project`, and $1 is the current date.

const REMINDER_DAY = 75;
const IS_IN_GRANT_PERIOD = `record.install_date >= $1::date - ${GRANT_PERIOD_DAYS}`;
// Used in subqueries: PostgreSQL cannot omit a join on a partial unique index from a list's count.
const FROM_WARRANTY = `FROM warranty_extensions warranty
  WHERE warranty.serial = record.serial AND voided_at IS NULL`;

export const LAST_GRANT_DATE = `record.install_date + ${GRANT_PERIOD_DAYS}`;

export const IS_EXTENDABLE = `${IS_IN_GRANT_PERIOD} AND record.serial IS NOT NULL
  AND project.consumer_name IS NOT NULL AND NOT EXISTS (SELECT ${FROM_WARRANTY})`;

export const IS_LAPSING = `${IS_EXTENDABLE} AND record.install_date <= $1::date - ${REMINDER_DAY}`;

export const FROM_RECORDS = `
  FROM installation_records record LEFT JOIN projects project ON project.id = record.project_id`;

export const JOIN_PRODUCT = `
  LEFT JOIN serials ON serials.serial = record.serial
  LEFT JOIN products ON products.id = coalesce(serials.product_id, record.product_id)`;

export const SELECT_RECORDS = `
  SELECT record.id, record.project_id, record.company_id, companies.name AS company_name,
    record.user_id, users.name AS user_name, record.serial, serials.production_date,
    products.material_number, ${PRODUCT_SUMMARY_JSON} AS product,
    ${SERIAL_SAFETY_NOTICES} AS safety_notices, record.install_date, record.created_at,
    project.consumer_name, project.consumer_email, project.address, project.note,
    ${LAST_GRANT_DATE} AS last_grant_date,
    CASE WHEN ${IS_IN_GRANT_PERIOD} THEN ${LAST_GRANT_DATE} - $1::date END AS remaining_grant_days,
    (SELECT warranty.id ${FROM_WARRANTY}) IS NOT NULL AS is_extended,
    (SELECT warranty.id ${FROM_WARRANTY} AND warranty.company_id = record.company_id) AS warranty_id
  ${FROM_RECORDS} ${JOIN_PRODUCT}
  LEFT JOIN companies ON companies.id = record.company_id
  LEFT JOIN users ON users.id = record.user_id`;
