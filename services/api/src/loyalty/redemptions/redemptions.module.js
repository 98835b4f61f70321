import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { PointsModule } from '../points/points.module.js';
import { RewardsModule } from '../rewards/rewards.module.js';
import { AdminRedemptionsController } from './admin-redemptions.controller.js';
import { FulfillmentService } from './fulfillment.service.js';
import { RedemptionsController } from './redemptions.controller.js';
import { RedemptionsRepository } from './redemptions.repository.js';
import { RedemptionsService } from './redemptions.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule, PointsModule, RewardsModule],
  controllers: [RedemptionsController, AdminRedemptionsController],
  providers: [RedemptionsService, FulfillmentService, RedemptionsRepository],
})
export class RedemptionsModule {}
