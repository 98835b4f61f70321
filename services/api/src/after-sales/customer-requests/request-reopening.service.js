import { Dependencies, Injectable } from '@nestjs/common';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { ConflictError } from '../../infrastructure/common/errors.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { CustomerRequestsRepository } from './customer-requests.repository.js';
import { CustomerRequestsService } from './customer-requests.service.js';
import { OfferDistributionService } from './offer-distribution.service.js';

function createNotAcceptedError() {
  return new ConflictError('REQUEST_NOT_ACCEPTED', 'Only an accepted request can be reopened');
}

/** Unassigns an accepted request, and offers it to the other companies of its area. */
@Injectable()
@Dependencies(
  Clock,
  DomainEvents,
  IdempotencyService,
  CompaniesService,
  CustomerRequestsService,
  OfferDistributionService,
  CustomerRequestsRepository,
)
export class RequestReopeningService {
  constructor(
    clock,
    domainEvents,
    idempotencyService,
    companiesService,
    requestsService,
    distributionService,
    requestsRepository,
  ) {
    this.clock = clock;
    this.domainEvents = domainEvents;
    this.idempotencyService = idempotencyService;
    this.companiesService = companiesService;
    this.requestsService = requestsService;
    this.distributionService = distributionService;
    this.requestsRepository = requestsRepository;
  }

  /** `idempotencyKey` keeps a retry from unassigning the next company that has accepted. */
  async reopenRequest(requestId, idempotencyKey) {
    await this.idempotencyService.runIdempotentTransaction(idempotencyKey, {}, (transaction) =>
      this.unassignRequest(transaction, requestId),
    );
    return this.requestsService.getRequest(requestId);
  }

  async unassignRequest(transaction, requestId) {
    const request = await this.getAcceptedRequestForUpdate(transaction, requestId);
    const reopenedAt = this.clock.getCurrentTime();
    await this.requestsRepository.markRequestReopened(transaction, requestId, reopenedAt);
    await this.domainEvents.publishEvent(transaction, DomainEvent.CUSTOMER_REQUEST_REOPENED, {
      requestId,
      companyId: request.assignedCompanyId,
    });
    await this.distributionService.redistributeOffers(transaction, request);
  }

  /** Locks the assigned company, the distribution and the request, in this order. */
  async getAcceptedRequestForUpdate(transaction, requestId) {
    const { assignedCompanyId } = await this.requestsService.getRequest(requestId, transaction);
    if (!assignedCompanyId) {
      throw createNotAcceptedError();
    }
    await this.companiesService.getCompanyForUpdate(transaction, assignedCompanyId);
    await this.distributionService.acquireDistributionLock(transaction);
    const request = await this.requestsService.getRequestForUpdate(transaction, requestId);
    if (request.assignedCompanyId !== assignedCompanyId) {
      throw createNotAcceptedError();
    }
    return request;
  }
}
