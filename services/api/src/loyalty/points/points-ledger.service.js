import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { ConflictError } from '../../infrastructure/common/errors.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { PointsLedgerRepository } from './points-ledger.repository.js';

@Injectable()
@Dependencies(Clock, DomainEvents, CompaniesService, PointsLedgerRepository)
export class PointsLedgerService {
  constructor(clock, domainEvents, companiesService, pointsLedgerRepository) {
    this.clock = clock;
    this.domainEvents = domainEvents;
    this.companiesService = companiesService;
    this.pointsLedgerRepository = pointsLedgerRepository;
  }

  /**
   * Locks the company, appends `{id?, companyId, userId, source, delta, description}` and recomputes
   * the status. A `delta` of 0 writes nothing. Returns `{companyPoints, status, previousStatus}`.
   */
  async addPointsEntry(transaction, entry) {
    const { companyId, delta } = entry;
    const company = await this.companiesService.getCompanyForUpdate(transaction, companyId);
    const previousStatus = company.status;
    if (delta === 0) {
      return { companyPoints: company.points, status: previousStatus, previousStatus };
    }
    if (company.points + delta < 0) {
      throw new ConflictError(
        'INSUFFICIENT_POINTS',
        `The balance of ${company.points} points does not cover a deduction of ${-delta}`,
      );
    }

    const { points, status } = await this.pointsLedgerRepository.insertEntry(
      transaction,
      entry,
      this.clock.getCurrentTime(),
      this.clock.getCurrentYear(),
    );
    if (status !== previousStatus) {
      await this.domainEvents.publishEvent(transaction, DomainEvent.COMPANY_STATUS_CHANGED, {
        companyId,
        previousStatus,
        status,
      });
    }
    return { companyPoints: points, status, previousStatus };
  }
}
