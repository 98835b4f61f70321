import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ValidationError } from '../../infrastructure/common/errors.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { NotificationsService } from '../../infrastructure/notifications/notifications.service.js';
import { PointsLedgerRepository } from './points-ledger.repository.js';
import { PointsLedgerService } from './points-ledger.service.js';

// Leaves room for earned points below the limit of the integer column.
const MAX_ADJUSTED_BALANCE = 1_000_000_000;

@Injectable()
@Dependencies(IdempotencyService, NotificationsService, PointsLedgerService, PointsLedgerRepository)
export class PointsAdjustmentsService {
  constructor(
    idempotencyService,
    notificationsService,
    pointsLedgerService,
    pointsLedgerRepository,
  ) {
    this.idempotencyService = idempotencyService;
    this.notificationsService = notificationsService;
    this.pointsLedgerService = pointsLedgerService;
    this.pointsLedgerRepository = pointsLedgerRepository;
  }

  adjustPoints(companyId, adjustment, idempotencyKey) {
    return this.idempotencyService.runIdempotentTransaction(
      idempotencyKey,
      adjustment,
      (transaction) => this.addAdjustment(transaction, companyId, adjustment),
    );
  }

  async addAdjustment(transaction, companyId, { delta, reason }) {
    const entryId = randomUUID();
    const { companyPoints, status } = await this.pointsLedgerService.addPointsEntry(transaction, {
      id: entryId,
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
    const entry = await this.pointsLedgerRepository.findEntry(transaction, entryId);
    return { ...entry, companyPoints, status };
  }
}
