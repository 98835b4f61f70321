import { Injectable } from '@nestjs/common';
import { createContainsPattern, queryAdminList } from '../../infrastructure/common/admin-list.js';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { NEWEST_FIRST_CURSOR } from '../../infrastructure/common/pagination.js';
import { PRODUCT_SUMMARY_JSON } from '../../catalog/products/products.sql.js';
import { SERIAL_SAFETY_NOTICES } from '../../catalog/safety-notices/safety-notices.sql.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const STATE = `CASE WHEN voided_at IS NULL THEN 'granted' ELSE 'voided' END`;
const SELECT_WARRANTIES = `
  SELECT warranty.id, company_id, companies.name AS company_name, warranty.serial,
    serials.production_date, ${SERIAL_SAFETY_NOTICES} AS safety_notices,
    ${PRODUCT_SUMMARY_JSON} AS product, consumer_name, consumer_email, language, install_date,
    extra_years, granted_at, ${STATE} AS state, voided_at, void_reason, certificate_url,
    latest_mail_id, resend_count,
    CASE
      WHEN certificate_url IS NULL THEN NULL
      WHEN is_mail_delivered THEN 'sent'
      WHEN mail.id IS NULL THEN 'discarded'
      WHEN mail.failure_count > 0 THEN 'delayed'
      ELSE 'queued'
    END AS confirmation_state
  FROM warranty_extensions warranty
  LEFT JOIN companies ON companies.id = company_id
  LEFT JOIN serials ON serials.serial = warranty.serial
  LEFT JOIN products ON products.id = product_id
  LEFT JOIN outgoing_mails mail ON mail.id = latest_mail_id`;
const SORT_COLUMNS = {
  grantedAt: 'granted_at',
  serial: 'warranty.serial',
  consumerName: 'consumer_name',
  companyName: 'companies.name',
  installDate: 'install_date',
};

function createFilteredSelect({ q, state, companyId }) {
  return {
    sql: `${SELECT_WARRANTIES}
      WHERE ($1::text IS NULL OR consumer_name ~* $1 OR consumer_email ~* $1
          OR warranty.serial LIKE $2)
        AND ($3::text IS NULL OR ${STATE} = $3)
        AND ($4::uuid IS NULL OR company_id = $4)`,
    values: [
      createSearchPattern(q),
      createContainsPattern(q && normalizeIdentifier(q)),
      state,
      companyId,
    ],
  };
}

@Injectable()
export class WarrantiesRepository {
  findSerial(executor, serial) {
    return executor.queryRow(
      `SELECT serial, ${PRODUCT_SUMMARY_JSON} AS product, EXISTS (
         SELECT FROM warranty_extensions WHERE serial = $1 AND voided_at IS NULL
       ) AS is_extended, production_date, ${SERIAL_SAFETY_NOTICES} AS safety_notices
       FROM serials JOIN products ON products.id = product_id WHERE serial = $1`,
      [serial],
    );
  }

  findSerialForKeyShare(transaction, serial) {
    return transaction.queryRow(
      'SELECT serial, product_id, production_date FROM serials WHERE serial = $1 FOR KEY SHARE',
      [serial],
    );
  }

  async countYearlyGrants(executor, companyId, year) {
    const { grantCount } = await executor.queryRow(
      `SELECT count(*) AS grant_count FROM warranty_extensions
       WHERE company_id = $1 AND grant_year = $2 AND voided_at IS NULL`,
      [companyId, year],
    );
    return grantCount;
  }

  /** Returns null if the serial is extended. Waits for a concurrent grant of the same serial. */
  insertWarranty(transaction, user, input, { extraYears, year, grantedAt }) {
    return transaction.queryRow(
      `INSERT INTO warranty_extensions (company_id, language, serial, consumer_name,
         consumer_email, install_date, extra_years, grant_year, granted_at, project_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (serial) WHERE voided_at IS NULL DO NOTHING RETURNING id`,
      [
        user.companyId,
        user.language,
        input.serial,
        input.consumerName,
        input.consumerEmail,
        input.installDate,
        extraYears,
        year,
        grantedAt,
        input.projectId,
      ],
    );
  }

  findWarranty(executor, warrantyId) {
    return executor.queryRow(`${SELECT_WARRANTIES} WHERE warranty.id = $1`, [warrantyId]);
  }

  findCompanyWarranty(executor, companyId, warrantyId) {
    return executor.queryRow(`${SELECT_WARRANTIES} WHERE company_id = $1 AND warranty.id = $2`, [
      companyId,
      warrantyId,
    ]);
  }

  listWarrantiesByIds(executor, companyId, warrantyIds) {
    return executor.queryRows(
      `${SELECT_WARRANTIES} WHERE company_id = $1 AND warranty.id = ANY($2)
       ORDER BY array_position($2, warranty.id)`,
      [companyId, warrantyIds],
    );
  }

  /** Returns the extensions that share the mail `mailId`, and still have their certificate. */
  listMailWarrantiesForUpdate(transaction, mailId) {
    return transaction.queryRows(
      `${SELECT_WARRANTIES} WHERE latest_mail_id = $1 AND certificate_url IS NOT NULL
       ORDER BY warranty.id FOR NO KEY UPDATE OF warranty`,
      [mailId],
    );
  }

  listCompanyWarranties(executor, companyId, { limit, cursor = NEWEST_FIRST_CURSOR }) {
    return executor.queryRows(
      `${SELECT_WARRANTIES}
       WHERE company_id = $1 AND (granted_at, warranty.id) < ($2, $3)
       ORDER BY granted_at DESC, warranty.id DESC LIMIT $4`,
      [companyId, cursor.at, cursor.id, limit + 1],
    );
  }

  listWarranties(executor, query) {
    return queryAdminList(executor, {
      ...createFilteredSelect(query),
      orderColumns: [SORT_COLUMNS[query.sort], 'warranty.id'],
      query,
    });
  }

  listAllWarranties(executor, filter) {
    const { sql, values } = createFilteredSelect(filter);
    return executor.queryRowsUnprepared(`${sql} ORDER BY granted_at DESC, warranty.id`, values);
  }

  setCertificateUrl(transaction, warrantyId, certificateUrl) {
    return transaction.executeStatement(
      'UPDATE warranty_extensions SET certificate_url = $2 WHERE id = $1',
      [warrantyId, certificateUrl],
    );
  }

  setLatestMailId(transaction, warrantyIds, mailId) {
    return transaction.executeStatement(
      `UPDATE warranty_extensions SET latest_mail_id = $2, is_mail_delivered = false
       WHERE id = ANY($1)`,
      [warrantyIds, mailId],
    );
  }

  markMailDelivered(transaction, mailId) {
    return transaction.executeStatement(
      'UPDATE warranty_extensions SET is_mail_delivered = true WHERE latest_mail_id = $1',
      [mailId],
    );
  }

  recordResend(transaction, warrantyIds, consumerEmail) {
    return transaction.executeStatement(
      `UPDATE warranty_extensions SET consumer_email = $2, resend_count = resend_count + 1
       WHERE id = ANY($1)`,
      [warrantyIds, consumerEmail],
    );
  }

  voidWarranty(transaction, warrantyId, reason, voidedAt) {
    return transaction.executeStatement(
      `UPDATE warranty_extensions SET voided_at = $2, void_reason = $3, certificate_url = NULL
       WHERE id = $1`,
      [warrantyId, voidedAt, reason],
    );
  }

  listConsumerWarrantiesForUpdate(transaction, consumerEmail) {
    return transaction.queryRows(
      `SELECT id, company_id, project_id, serial, consumer_name, certificate_url, latest_mail_id
       FROM warranty_extensions WHERE consumer_email = $1 ORDER BY id FOR NO KEY UPDATE`,
      [consumerEmail],
    );
  }

  /** Also clears `void_reason`, which is free text and can name the consumer. */
  clearConsumer(transaction, warrantyId) {
    return transaction.executeStatement(
      `UPDATE warranty_extensions
       SET consumer_name = NULL, consumer_email = NULL, certificate_url = NULL, void_reason = NULL
       WHERE id = $1`,
      [warrantyId],
    );
  }
}
