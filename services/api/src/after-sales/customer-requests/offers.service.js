import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { ConflictError, requireFound } from '../../infrastructure/common/errors.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { isSamePostcodeArea } from '../../accounts/companies/postcode-area.js';
import { Database } from '../../infrastructure/database/database.js';
import { assertNotSuspended, STATUS_BENEFITS } from '../../loyalty/status/status-benefits.js';
import { CustomerRequestsRepository } from './customer-requests.repository.js';
import { addFormattedPhone } from './formatted-phone.js';
import { OffersRepository } from './offers.repository.js';

function assertOfferPending({ id, state }) {
  if (state === 'taken' || state === 'accepted') {
    throw new ConflictError('REQUEST_ALREADY_ASSIGNED', 'Already taken');
  }
  if (state !== 'offered' && state !== 'ineligible') {
    throw new ConflictError('OFFER_EXPIRED', `The offer for requestId ${id} has state ${state}`);
  }
}

function assertCompanyEligible(offer, company) {
  if (!STATUS_BENEFITS[company.status].receivesCustomerRequests) {
    throw new ConflictError(
      'INSUFFICIENT_STATUS',
      `Company status ${company.status} does not receive customer requests`,
    );
  }
  if (!isSamePostcodeArea(company, offer)) {
    throw new ConflictError(
      'OUTSIDE_REQUEST_AREA',
      `Company postcode ${company.country}-${company.postcode} is outside the area of requestId ${offer.id}`,
    );
  }
  if (!company.isVerified) {
    throw new ConflictError('COMPANY_NOT_VERIFIED', `companyId ${company.id} is not verified`);
  }
}

/** A company's side of customer requests. */
@Injectable()
@Dependencies(Clock, Database, CompaniesService, CustomerRequestsRepository, OffersRepository)
export class OffersService {
  constructor(clock, database, companiesService, requestsRepository, offersRepository) {
    this.clock = clock;
    this.database = database;
    this.companiesService = companiesService;
    this.requestsRepository = requestsRepository;
    this.offersRepository = offersRepository;
  }

  async listOffers(companyId, query) {
    const offers = await this.offersRepository.listCompanyOffers(
      this.database,
      companyId,
      query,
      this.clock.getCurrentTime(),
      this.clock.getCurrentYear(),
    );
    return createPage(offers.map(addFormattedPhone), query.limit, ({ sortTime, id }) => ({
      at: sortTime,
      id,
    }));
  }

  async getOffer(companyId, requestId, executor = this.database) {
    const offer = await this.offersRepository.findCompanyOffer(
      executor,
      companyId,
      requestId,
      this.clock.getCurrentTime(),
      this.clock.getCurrentYear(),
    );
    return addFormattedPhone(requireFound(offer, `requestId ${requestId}`));
  }

  acceptOffer(owner, requestId) {
    return this.companiesService.runOwnerTransaction(owner, async (transaction, company) => {
      assertNotSuspended(company);
      const offer = await this.getOfferForUpdate(transaction, company.id, requestId);
      if (offer.state === 'accepted') {
        return offer;
      }
      assertOfferPending(offer);
      assertCompanyEligible(offer, company);

      const acceptedAt = this.clock.getCurrentTime();
      await this.requestsRepository.assignCompany(transaction, requestId, company.id, acceptedAt);
      return this.getOffer(company.id, requestId, transaction);
    });
  }

  declineOffer(owner, requestId) {
    return this.companiesService.runOwnerTransaction(owner, async (transaction, company) => {
      const offer = await this.getOfferForUpdate(transaction, company.id, requestId);
      if (offer.state === 'declined') {
        return offer;
      }
      assertOfferPending(offer);

      const declinedAt = this.clock.getCurrentTime();
      await this.offersRepository.markOfferDeclined(transaction, requestId, company.id, declinedAt);
      return this.getOffer(company.id, requestId, transaction);
    });
  }

  async getOfferForUpdate(transaction, companyId, requestId) {
    await this.requestsRepository.lockRequest(transaction, requestId);
    return this.getOffer(companyId, requestId, transaction);
  }
}
