import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { ConflictError } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { AdminCompaniesService } from './admin-companies.service.js';
import { CompaniesRepository } from './companies.repository.js';
import { CompaniesService } from './companies.service.js';
import { isSamePostcodeArea } from './postcode-area.js';

function assertVerifiable(company, checkedLocation) {
  if (company.closedAt) {
    throw new ConflictError('COMPANY_CLOSED', 'A closed company cannot be verified');
  }
  if (company.isSuspended) {
    throw new ConflictError('COMPANY_SUSPENDED', 'This company is suspended. Reinstate it first.');
  }
  if (!isSamePostcodeArea(company, { ...company, ...checkedLocation })) {
    throw new ConflictError(
      'COMPANY_RELOCATED',
      `This company has just moved to ${company.country} ${company.postcode}. Check the new address first.`,
    );
  }
}

/** The staff decisions that a company's benefits depend on. Repeating one has no effect. */
@Injectable()
@Dependencies(
  Clock,
  Database,
  DomainEvents,
  AdminCompaniesService,
  CompaniesService,
  CompaniesRepository,
)
export class CompanyVerificationService {
  constructor(
    clock,
    database,
    domainEvents,
    adminCompaniesService,
    companiesService,
    companiesRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.adminCompaniesService = adminCompaniesService;
    this.companiesService = companiesService;
    this.companiesRepository = companiesRepository;
  }

  verifyCompany(companyId, checkedLocation) {
    return this.updateLockedCompany(companyId, (transaction, company) => {
      assertVerifiable(company, checkedLocation);
      return this.markCompanyVerified(transaction, company);
    });
  }

  suspendCompany(companyId) {
    return this.updateLockedCompany(companyId, async (transaction, { isSuspended }) => {
      if (!isSuspended) {
        const suspendedAt = this.clock.getCurrentTime();
        await this.companiesRepository.updateSuspendedAt(transaction, companyId, suspendedAt);
        await this.domainEvents.publishEvent(transaction, DomainEvent.COMPANY_SUSPENDED, {
          companyId,
        });
      }
    });
  }

  reinstateCompany(companyId) {
    return this.updateLockedCompany(companyId, async (transaction, { isSuspended }) => {
      if (isSuspended) {
        await this.companiesRepository.updateSuspendedAt(transaction, companyId, null);
        await this.domainEvents.publishEvent(transaction, DomainEvent.COMPANY_REINSTATED, {
          companyId,
        });
      }
    });
  }

  /** The company must be locked. A suspension stays in effect. */
  async markCompanyVerified(transaction, { id: companyId, isVerified }) {
    if (!isVerified) {
      const verifiedAt = this.clock.getCurrentTime();
      await this.companiesRepository.updateVerifiedAt(transaction, companyId, verifiedAt);
      await this.domainEvents.publishEvent(transaction, DomainEvent.COMPANY_VERIFIED, {
        companyId,
      });
    }
  }

  /** `company` must be locked. */
  revokeVerification(transaction, company) {
    return this.companiesRepository.updateVerifiedAt(transaction, company.id, null);
  }

  async updateLockedCompany(companyId, callback) {
    await this.database.runInTransaction(async (transaction) =>
      callback(
        transaction,
        await this.companiesService.getCompanyForUpdate(transaction, companyId),
      ),
    );
    return this.adminCompaniesService.getCompany(companyId);
  }
}
