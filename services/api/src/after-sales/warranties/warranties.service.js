import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { ConflictError, NotFoundError, requireFound } from '../../infrastructure/common/errors.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { assertNotSuspended, STATUS_BENEFITS } from '../../loyalty/status/status-benefits.js';
import { assertGrantableInstallDate } from './install-date.js';
import { WarrantiesRepository } from './warranties.repository.js';
import { WarrantyCertificatesService } from './warranty-certificates.service.js';

function requireSerial(serialRecord, serial) {
  if (!serialRecord) {
    throw new NotFoundError(`No product found for serial ${serial}`, 'SERIAL_NOT_FOUND');
  }
  return serialRecord;
}

function assertRemainingAllowance({ yearlyLimit, remainingCount }, company, grantCount) {
  assertNotSuspended(company);
  if (yearlyLimit === 0) {
    throw new ConflictError(
      'INSUFFICIENT_STATUS',
      `Company status ${company.status} does not include warranty extensions`,
    );
  }
  if (remainingCount < grantCount) {
    throw new ConflictError('YEARLY_LIMIT_REACHED', 'Yearly limit reached');
  }
}

@Injectable()
@Dependencies(
  Clock,
  Database,
  DomainEvents,
  IdempotencyService,
  CompaniesService,
  WarrantyCertificatesService,
  WarrantiesRepository,
)
export class WarrantiesService {
  constructor(
    clock,
    database,
    domainEvents,
    idempotencyService,
    companiesService,
    certificatesService,
    warrantiesRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.idempotencyService = idempotencyService;
    this.companiesService = companiesService;
    this.certificatesService = certificatesService;
    this.warrantiesRepository = warrantiesRepository;
  }

  async listWarranties(companyId, query) {
    const company = await this.companiesService.getCompany(companyId);
    const rows = await this.warrantiesRepository.listCompanyWarranties(
      this.database,
      companyId,
      query,
    );
    const warranties = rows.map((row) => this.certificatesService.addCertificateAccess(row));
    return {
      ...createPage(warranties, query.limit, ({ grantedAt, id }) => ({ at: grantedAt, id })),
      ...(await this.getAllowance(this.database, company)),
    };
  }

  async getWarranty(companyId, warrantyId) {
    return this.certificatesService.addCertificateAccess(
      await this.getCompanyWarranty(this.database, companyId, warrantyId),
    );
  }

  async lookUpSerial(serial) {
    return requireSerial(await this.warrantiesRepository.findSerial(this.database, serial), serial);
  }

  async grantWarranty(user, input, idempotencyKey) {
    const [warranty] = await this.grantWarranties(user, { input, idempotencyKey }, () => ({
      ...input,
      units: [input],
    }));
    return warranty;
  }

  /**
   * Extends all units of one consumer or none, and sends one mail. `loadGrant(transaction)` runs
   * under the company lock, and returns `{consumerName, consumerEmail, projectId?, units}`. Each
   * unit is `{serial, installDate}`.
   */
  grantWarranties(user, request, loadGrant) {
    return this.writeWarranties(user, request, async (transaction, company) => {
      const { units, ...consumer } = await loadGrant(transaction);
      const allowance = await this.getAllowance(transaction, company);
      assertRemainingAllowance(allowance, company, units.length);

      const warranties = [];
      for (const { serial, installDate } of units) {
        const input = { ...consumer, serial, installDate };
        warranties.push(await this.createWarranty(transaction, user, input, allowance));
      }
      await this.domainEvents.publishEvent(transaction, DomainEvent.SERIAL_INSTALLED, {
        companyId: company.id,
      });
      // Last, since a later rollback would orphan the files.
      await this.certificatesService.issueCertificates(transaction, warranties, company);
      return warranties.map((warranty) => warranty.id);
    });
  }

  async resendConfirmation(user, warrantyId, input, idempotencyKey) {
    const request = { input, idempotencyKey };
    const [warranty] = await this.writeWarranties(user, request, async (transaction, company) => {
      await this.certificatesService.resendCertificates(
        transaction,
        await this.getCompanyWarranty(transaction, company.id, warrantyId),
        company,
        input.consumerEmail,
      );
      return [warrantyId];
    });
    return warranty;
  }

  /** `callback` returns only IDs, so that no consumer data is stored with the idempotency key. */
  async writeWarranties(user, { input, idempotencyKey }, callback) {
    const result = await this.idempotencyService.runIdempotentTransaction(
      idempotencyKey,
      input,
      async (transaction) => {
        const company = await this.companiesService.getOwnedCompanyForUpdate(transaction, user);
        return callback(transaction, company);
      },
    );
    // A key that was stored before projects existed holds a single ID.
    const rows = await this.warrantiesRepository.listWarrantiesByIds(
      this.database,
      user.companyId,
      [result].flat(),
    );
    requireFound(rows[0], `warrantyId ${result}`);
    return rows.map((row) => this.certificatesService.addCertificateAccess(row));
  }

  async createWarranty(transaction, user, input, { extraYears, year }) {
    const { serial, installDate } = input;
    const { productionDate } = await this.lockSerial(transaction, serial);
    assertGrantableInstallDate(installDate, productionDate, this.clock.getCurrentDate());
    const insertedRow = await this.warrantiesRepository.insertWarranty(transaction, user, input, {
      extraYears,
      year,
      grantedAt: this.clock.getCurrentTime(),
    });
    if (!insertedRow) {
      throw new ConflictError(
        'SERIAL_ALREADY_EXTENDED',
        `A warranty extension exists for serial ${serial}`,
      );
    }
    return this.warrantiesRepository.findWarranty(transaction, insertedRow.id);
  }

  /** Returns `{serial, productId, productionDate}`, and keeps the back office from deleting it. */
  async lockSerial(transaction, serial) {
    return requireSerial(
      await this.warrantiesRepository.findSerialForKeyShare(transaction, serial),
      serial,
    );
  }

  async getAllowance(executor, company) {
    const { warrantyYearlyLimit, warrantyExtraYears } = company.isSuspended
      ? STATUS_BENEFITS.Bronze
      : STATUS_BENEFITS[company.status];
    const year = this.clock.getCurrentYear();
    const grantCount = await this.warrantiesRepository.countYearlyGrants(
      executor,
      company.id,
      year,
    );
    return {
      year,
      yearlyLimit: warrantyYearlyLimit,
      // A corrected status can have a limit below the number of grants already made.
      remainingCount: Math.max(warrantyYearlyLimit - grantCount, 0),
      extraYears: warrantyExtraYears,
    };
  }

  async getCompanyWarranty(executor, companyId, warrantyId) {
    return requireFound(
      await this.warrantiesRepository.findCompanyWarranty(executor, companyId, warrantyId),
      `warrantyId ${warrantyId}`,
    );
  }
}
