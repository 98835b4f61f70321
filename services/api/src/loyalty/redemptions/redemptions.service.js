import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { ConflictError } from '../../infrastructure/common/errors.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { assertNotSuspended, isStatusAtLeast } from '../status/status-benefits.js';
import { PointsLedgerService } from '../points/points-ledger.service.js';
import { RewardsService } from '../rewards/rewards.service.js';
import { RedemptionsRepository } from './redemptions.repository.js';

function assertRedeemable(reward, company, { expectedCostPoints = reward.costPoints }) {
  assertNotSuspended(company);
  if (!isStatusAtLeast(company.status, reward.minStatus)) {
    throw new ConflictError(
      'INSUFFICIENT_STATUS',
      `Company status ${company.status} is below minStatus ${reward.minStatus}`,
    );
  }
  if (expectedCostPoints !== reward.costPoints) {
    throw new ConflictError(
      'REWARD_COST_CHANGED',
      `costPoints ${reward.costPoints} differs from expectedCostPoints ${expectedCostPoints}`,
    );
  }
}

@Injectable()
@Dependencies(
  Clock,
  Database,
  DomainEvents,
  IdempotencyService,
  CompaniesService,
  PointsLedgerService,
  RewardsService,
  RedemptionsRepository,
)
export class RedemptionsService {
  constructor(
    clock,
    database,
    domainEvents,
    idempotencyService,
    companiesService,
    pointsLedgerService,
    rewardsService,
    redemptionsRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.idempotencyService = idempotencyService;
    this.companiesService = companiesService;
    this.pointsLedgerService = pointsLedgerService;
    this.rewardsService = rewardsService;
    this.redemptionsRepository = redemptionsRepository;
  }

  onModuleInit() {
    this.domainEvents.subscribeToEvent(DomainEvent.USER_ERASING, (transaction, erasure) =>
      this.redemptionsRepository.clearNotes(transaction, erasure),
    );
  }

  async listRedemptions(companyId, query) {
    const redemptions = await this.redemptionsRepository.listCompanyRedemptions(
      this.database,
      companyId,
      query,
    );
    return createPage(redemptions, query.limit, ({ requestedAt, id }) => ({ at: requestedAt, id }));
  }

  async redeemReward(user, rewardId, input, idempotencyKey) {
    const { redemptionId, companyPoints, status } =
      await this.idempotencyService.runIdempotentTransaction(idempotencyKey, input, (transaction) =>
        this.createRedemption(transaction, user, rewardId, input),
      );
    const redemption = await this.redemptionsRepository.findRedemption(this.database, redemptionId);
    return { ...redemption, companyPoints, status };
  }

  async createRedemption(transaction, user, rewardId, input) {
    const company = await this.companiesService.getOwnedCompanyForUpdate(transaction, user);
    const currentTime = this.clock.getCurrentTime();
    const reward = await this.rewardsService.getPublishedRewardForKeyShare(transaction, rewardId);
    assertRedeemable(reward, company, input);

    const { companyPoints, status } = await this.pointsLedgerService.addPointsEntry(transaction, {
      companyId: company.id,
      userId: user.id,
      source: 'redemption',
      delta: -reward.costPoints,
      description: reward.title,
    });
    const { id } = await this.redemptionsRepository.insertRedemption(
      transaction,
      user,
      reward,
      currentTime,
    );
    return { redemptionId: id, companyPoints, status };
  }
}
