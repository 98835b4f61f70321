import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { AdminStatusController } from './admin-status.controller.js';
import { AdminStatusThresholdsController } from './admin-status-thresholds.controller.js';
import { StatusController } from './status.controller.js';
import { StatusRepository } from './status.repository.js';
import { StatusService } from './status.service.js';
import { StatusThresholdsRepository } from './status-thresholds.repository.js';
import { StatusThresholdsService } from './status-thresholds.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule],
  controllers: [StatusController, AdminStatusController, AdminStatusThresholdsController],
  providers: [StatusService, StatusRepository, StatusThresholdsService, StatusThresholdsRepository],
  exports: [StatusService],
})
export class StatusModule {}
