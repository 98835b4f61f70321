import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { AdminDeliveriesController } from './admin-deliveries.controller.js';
import { AffectedSerialsController } from './affected-serials.controller.js';
import { AffectedSerialsRepository } from './affected-serials.repository.js';
import { AffectedSerialsService } from './affected-serials.service.js';
import { DeliveriesRepository } from './deliveries.repository.js';
import { DeliveriesService } from './deliveries.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule],
  controllers: [AffectedSerialsController, AdminDeliveriesController],
  providers: [
    AffectedSerialsService,
    AffectedSerialsRepository,
    DeliveriesService,
    DeliveriesRepository,
  ],
})
export class NoticeDeliveriesModule {}
