import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { AdminPointsLedgerController } from './admin-points-ledger.controller.js';
import { PointsAdjustmentsService } from './points-adjustments.service.js';
import { PointsHistoryService } from './points-history.service.js';
import { PointsLedgerController } from './points-ledger.controller.js';
import { PointsLedgerRepository } from './points-ledger.repository.js';
import { PointsLedgerService } from './points-ledger.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule],
  controllers: [PointsLedgerController, AdminPointsLedgerController],
  providers: [
    PointsLedgerService,
    PointsAdjustmentsService,
    PointsHistoryService,
    PointsLedgerRepository,
  ],
  exports: [PointsLedgerService],
})
export class PointsModule {}
