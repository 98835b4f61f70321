import { Dependencies, Injectable } from '@nestjs/common';
import { CompanyStatusesService } from '../../accounts/companies/company-statuses.service.js';
import { Clock } from '../../infrastructure/common/clock.js';
import { ConflictError } from '../../infrastructure/common/errors.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { PointsLedgerRepository } from './points-ledger.repository.js';

@Injectable()
@Dependencies(Clock, CompaniesService, CompanyStatusesService, PointsLedgerRepository)
export class PointsLedgerService {
  constructor(clock, companiesService, statusesService, pointsLedgerRepository) {
    this.clock = clock;
    this.companiesService = companiesService;
    this.statusesService = statusesService;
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

    await this.pointsLedgerRepository.insertEntry(transaction, entry, this.clock.getCurrentTime());
    const { points, status } = await this.statusesService.addPoints(transaction, company, delta);
    return { companyPoints: points, status, previousStatus };
  }
}
