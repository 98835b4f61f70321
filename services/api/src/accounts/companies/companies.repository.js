import { Injectable } from '@nestjs/common';

const SELECT_COMPANY = `
  SELECT id, name, vat_id, street, postcode, city, country, phone, points, created_at, closed_at,
    get_company_status(companies, $2) AS status, verified_at IS NOT NULL AS is_verified,
    suspended_at IS NOT NULL AS is_suspended
  FROM companies WHERE id = $1`;

@Injectable()
export class CompaniesRepository {
  insertCompany(executor, company, createdAt, statusYear) {
    const { name, vatId, street, postcode, city, country, phone } = company;
    return executor.queryRow(
      `INSERT INTO companies
         (name, vat_id, street, postcode, city, country, phone, created_at, status_year)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id`,
      [name, vatId, street, postcode, city, country, phone, createdAt, statusYear],
    );
  }

  findCompany(executor, companyId, currentYear) {
    return executor.queryRow(SELECT_COMPANY, [companyId, currentYear]);
  }

  findCompanyForUpdate(transaction, companyId, currentYear) {
    return transaction.queryRow(`${SELECT_COMPANY} FOR NO KEY UPDATE`, [companyId, currentYear]);
  }

  updateCompany(transaction, companyId, { name, vatId, street, postcode, city, country, phone }) {
    return transaction.executeStatement(
      `UPDATE companies
       SET name = $2, vat_id = $3, street = $4, postcode = $5, city = $6, country = $7, phone = $8
       WHERE id = $1`,
      [companyId, name, vatId, street, postcode, city, country, phone],
    );
  }

  updateVerifiedAt(transaction, companyId, verifiedAt) {
    return transaction.executeStatement('UPDATE companies SET verified_at = $2 WHERE id = $1', [
      companyId,
      verifiedAt,
    ]);
  }

  updateSuspendedAt(transaction, companyId, suspendedAt) {
    return transaction.executeStatement('UPDATE companies SET suspended_at = $2 WHERE id = $1', [
      companyId,
      suspendedAt,
    ]);
  }

  updateClosedAt(transaction, companyId, closedAt) {
    return transaction.executeStatement('UPDATE companies SET closed_at = $2 WHERE id = $1', [
      companyId,
      closedAt,
    ]);
  }
}
