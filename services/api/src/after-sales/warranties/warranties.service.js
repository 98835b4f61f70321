import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { ConflictError, NotFoundError, requireFound } from '../../infrastructure/common/errors.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { STATUS_BENEFITS } from '../../loyalty/status/status-benefits.js';
import { assertGrantableInstallDate } from './install-date.js';
import { WarrantiesRepository } from './warranties.repository.js';
import { WarrantyCertificatesService } from './warranty-certificates.service.js';

function requireSerial(serialRecord, serial) {
  if (!serialRecord) {
    throw new NotFoundError(`No product found for serial ${serial}`, 'SERIAL_NOT_FOUND');
  }
  return serialRecord;
}

function assertRemainingAllowance({ yearlyLimit, remainingCount }, { status }) {
  if (yearlyLimit === 0) {
    throw new ConflictError(
      'INSUFFICIENT_STATUS',
      `Company status ${status} does not include warranty extensions`,
    );
  }
  if (remainingCount === 0) {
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

  grantWarranty(user, input, idempotencyKey) {
    return this.writeWarranty(user, idempotencyKey, input, async (transaction, company) => {
      const allowance = await this.getAllowance(transaction, company);
      assertRemainingAllowance(allowance, company);
      assertGrantableInstallDate(input.installDate, this.clock.getCurrentDate());

      const warranty = await this.createWarranty(transaction, user, input, allowance);
      await this.domainEvents.publishEvent(transaction, DomainEvent.SERIAL_INSTALLED, {
        companyId: company.id,
      });
      // Last, since a later rollback would orphan the file.
      await this.certificatesService.issueCertificate(transaction, warranty, company);
      return warranty.id;
    });
  }

  resendConfirmation(user, warrantyId, input, idempotencyKey) {
    return this.writeWarranty(user, idempotencyKey, input, async (transaction, company) => {
      const warranty = await this.getCompanyWarranty(transaction, company.id, warrantyId);
      await this.certificatesService.resendCertificate(
        transaction,
        warranty,
        company,
        input.consumerEmail,
      );
      return warrantyId;
    });
  }

  /** `callback` returns only the ID, so that no consumer data is stored with the idempotency key. */
  async writeWarranty(user, idempotencyKey, input, callback) {
    const warrantyId = await this.idempotencyService.runIdempotentTransaction(
      idempotencyKey,
      input,
      async (transaction) => {
        const company = await this.companiesService.getOwnedCompanyForUpdate(transaction, user);
        return callback(transaction, company);
      },
    );
    return this.getWarranty(user.companyId, warrantyId);
  }

  async createWarranty(transaction, user, input, { extraYears, year }) {
    const { serial } = input;
    await this.lockSerial(transaction, serial);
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

  /** Requires `serial` to exist, and keeps the back office from deleting it meanwhile. */
  async lockSerial(transaction, serial) {
    requireSerial(
      await this.warrantiesRepository.findSerialForKeyShare(transaction, serial),
      serial,
    );
  }

  async getAllowance(executor, company) {
    const { warrantyYearlyLimit, warrantyExtraYears } = STATUS_BENEFITS[company.status];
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
