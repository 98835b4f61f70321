import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { CompanyVerificationService } from '../../accounts/companies/company-verification.service.js';
import { ValidationError } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { NotificationsService } from '../../infrastructure/notifications/notifications.service.js';
import { PointsLedgerRepository } from './points-ledger.repository.js';
import { PointsLedgerService } from './points-ledger.service.js';

// Leaves room for earned points below the limit of the integer column.
const MAX_ADJUSTED_BALANCE = 1_000_000_000;

@Injectable()
@Dependencies(
  Database,
  IdempotencyService,
  NotificationsService,
  CompaniesService,
  CompanyVerificationService,
  PointsLedgerService,
  PointsLedgerRepository,
)
export class PointsAdjustmentsService {
  constructor(
    database,
    idempotencyService,
    notificationsService,
    companiesService,
    verificationService,
    pointsLedgerService,
    pointsLedgerRepository,
  ) {
    this.database = database;
    this.idempotencyService = idempotencyService;
    this.notificationsService = notificationsService;
    this.companiesService = companiesService;
    this.verificationService = verificationService;
    this.pointsLedgerService = pointsLedgerService;
    this.pointsLedgerRepository = pointsLedgerRepository;
  }

  /** The reason can name a user, so it is not stored with the idempotency key. */
  async adjustPoints(companyId, adjustment, idempotencyKey) {
    const { id, companyPoints, status } = await this.idempotencyService.runIdempotentTransaction(
      idempotencyKey,
      adjustment,
      (transaction) => this.addAdjustment(transaction, companyId, adjustment),
    );
    const entry = await this.pointsLedgerRepository.findEntry(this.database, id);
    return { ...entry, companyPoints, status };
  }

  async addAdjustment(transaction, companyId, { delta, reason, verifyCompany }) {
    const company = await this.companiesService.getCompanyForUpdate(transaction, companyId);
    const grantedStatus = await this.pointsLedgerRepository.getStatusForPoints(transaction, delta);
    if (verifyCompany || grantedStatus === 'Gold') {
      await this.verificationService.markCompanyVerified(transaction, company);
    }

    const id = randomUUID();
    const { companyPoints, status } = await this.pointsLedgerService.addPointsEntry(transaction, {
      id,
      companyId,
      source: 'adjustment',
      delta,
      description: reason,
    });
    if (delta > 0 && companyPoints > MAX_ADJUSTED_BALANCE) {
      throw new ValidationError({
        delta: `The balance must not exceed ${MAX_ADJUSTED_BALANCE} points`,
      });
    }

    await this.notificationsService.notifyCompany(transaction, companyId, ['owner'], {
      type: delta > 0 ? 'pointsCredited' : 'pointsDeducted',
      params: { points: Math.abs(delta) },
    });
    return { id, companyPoints, status };
  }
}
