import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { CompanyStatusesRepository } from './company-statuses.repository.js';

/** Writes the points balance and status of companies, and publishes each status change. */
@Injectable()
@Dependencies(Clock, DomainEvents, CompanyStatusesRepository)
export class CompanyStatusesService {
  constructor(clock, domainEvents, repository) {
    this.clock = clock;
    this.domainEvents = domainEvents;
    this.repository = repository;
  }

  /** `company` must be locked. Returns its new `{points, status}`. */
  async addPoints(transaction, company, delta) {
    const { points, status } = await this.repository.addPoints(
      transaction,
      company.id,
      delta,
      this.clock.getCurrentYear(),
    );
    await this.publishChanges(transaction, [
      { companyId: company.id, previousStatus: company.status, status },
    ]);
    return { points, status };
  }

  /** Replaces the status that the locked `company` holds this year. */
  async replaceStatus(transaction, company, status) {
    await this.repository.updateStatus(
      transaction,
      company.id,
      status,
      this.clock.getCurrentYear(),
    );
    await this.publishChanges(transaction, [
      { companyId: company.id, previousStatus: company.status, status },
    ]);
  }

  /**
   * Locks every company, so that a points entry sees either the old or the new thresholds. A status
   * that restarted on 1 January is stored now, because a higher threshold would lower it.
   */
  async prepareThresholdChange(transaction) {
    await this.repository.lockCompanies(transaction);
    await this.repository.storeCurrentStatuses(transaction, this.clock.getCurrentYear());
  }

  /** Raises each status to what the company's balance earns under the current thresholds. */
  async promoteCompanies(transaction) {
    const promotions = await this.repository.storeCurrentStatuses(
      transaction,
      this.clock.getCurrentYear(),
    );
    await this.publishChanges(transaction, promotions);
  }

  /** Lowers the statuses that only `thresholdChange` and later changes made possible. */
  async revokePromotions(transaction, thresholdChange) {
    const demotions = await this.repository.revokePromotions(
      transaction,
      thresholdChange,
      this.clock.getCurrentYear(),
    );
    await this.publishChanges(transaction, demotions);
  }

  async publishChanges(transaction, statusChanges) {
    for (const change of statusChanges) {
      if (change.status !== change.previousStatus) {
        await this.domainEvents.publishEvent(
          transaction,
          DomainEvent.COMPANY_STATUS_CHANGED,
          change,
        );
      }
    }
  }
}
