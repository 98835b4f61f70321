import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { AdminLevelsController } from './admin-levels.controller.js';
import { AdminStatusThresholdsController } from './admin-status-thresholds.controller.js';
import { CompanyStatusesRepository } from '../../accounts/companies/company-statuses.repository.js';
import { LevelsController } from './levels.controller.js';
import { LevelsRepository } from './levels.repository.js';
import { LevelsService } from './levels.service.js';
import { StatusThresholdsRepository } from './status-thresholds.repository.js';
import { StatusThresholdsService } from './status-thresholds.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule],
  controllers: [LevelsController, AdminLevelsController, AdminStatusThresholdsController],
  providers: [
    LevelsService,
    LevelsRepository,
    StatusThresholdsService,
    StatusThresholdsRepository,
    CompanyStatusesRepository,
  ],
  exports: [LevelsService],
})
export class StatusModule {}
