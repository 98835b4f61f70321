import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { STATUS_BENEFITS } from '../../loyalty/status/status-benefits.js';
import { NotificationsService } from '../../infrastructure/notifications/notifications.service.js';
import { createOfferMail } from './customer-requests.mails.js';
import { OffersRepository } from './offers.repository.js';

const ELIGIBILITY_EVENTS = [
  DomainEvent.COMPANY_STATUS_CHANGED,
  DomainEvent.COMPANY_VERIFIED,
  DomainEvent.COMPANY_REINSTATED,
];

/** Creates and removes offers as requests and companies change. */
@Injectable()
@Dependencies(Clock, DomainEvents, CompaniesService, NotificationsService, OffersRepository)
export class OfferDistributionService {
  constructor(clock, domainEvents, companiesService, notificationsService, offersRepository) {
    this.clock = clock;
    this.domainEvents = domainEvents;
    this.companiesService = companiesService;
    this.notificationsService = notificationsService;
    this.offersRepository = offersRepository;
  }

  onModuleInit() {
    for (const eventName of ELIGIBILITY_EVENTS) {
      this.domainEvents.subscribeToEvent(eventName, (transaction, { companyId }) =>
        this.createLateOffers(transaction, companyId),
      );
    }
    for (const eventName of [DomainEvent.COMPANY_CLOSED, DomainEvent.COMPANY_SUSPENDED]) {
      this.domainEvents.subscribeToEvent(eventName, (transaction, { companyId }) =>
        this.deletePendingOffers(transaction, companyId),
      );
    }
  }

  /**
   * A new request and a company that becomes eligible at the same moment cannot see each other's
   * uncommitted row. Under this lock the second transaction sees the first. Take it after every
   * company lock and before any request lock.
   */
  acquireDistributionLock(transaction) {
    return transaction.acquireAdvisoryLock('offerDistribution');
  }

  /** `location` is the `{country, postcode}` of the request or company that has changed. */
  async distributeOffers(transaction, location) {
    await this.acquireDistributionLock(transaction);
    const offers = await this.offersRepository.insertMissingOffers(
      transaction,
      location,
      this.clock.getCurrentTime(),
      this.clock.getCurrentYear(),
    );
    for (const { requestId, companyId, postcode, redactedDescription } of offers) {
      await this.notificationsService.notifyCompany(transaction, companyId, ['owner'], {
        type: 'customerRequestOffered',
        subjectId: requestId,
        params: { postcode },
        mail: createOfferMail(postcode, redactedDescription),
      });
    }
  }

  /** Replaces the offers of `request`, which `assignedCompanyId` had accepted before its reopening. */
  async redistributeOffers(transaction, request) {
    const { id, assignedCompanyId, postcode } = request;
    const revokedAt = this.clock.getCurrentTime();
    await this.offersRepository.resetRequestOffers(transaction, id, assignedCompanyId, revokedAt);
    await this.notificationsService.notifyCompany(transaction, assignedCompanyId, ['owner'], {
      type: 'customerRequestRevoked',
      subjectId: id,
      params: { postcode },
    });
    await this.distributeOffers(transaction, request);
  }

  async createLateOffers(transaction, companyId) {
    const company = await this.companiesService.getCompanyForUpdate(transaction, companyId);
    if (company.isVerified && STATUS_BENEFITS[company.status].receivesCustomerRequests) {
      await this.distributeOffers(transaction, company);
    }
  }

  /** A request that was offered to no other company becomes open again. */
  async deletePendingOffers(transaction, companyId) {
    await this.acquireDistributionLock(transaction);
    await this.offersRepository.deletePendingOffers(
      transaction,
      companyId,
      this.clock.getCurrentTime(),
    );
  }
}
