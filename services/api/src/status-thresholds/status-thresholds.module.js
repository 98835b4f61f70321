import { Module } from '@nestjs/common';
import { AdminStatusThresholdsController } from './admin-status-thresholds.controller.js';
import { CompanyStatusesRepository } from './company-statuses.repository.js';
import { StatusThresholdsRepository } from './status-thresholds.repository.js';
import { StatusThresholdsService } from './status-thresholds.service.js';

@Module({
  controllers: [AdminStatusThresholdsController],
  providers: [StatusThresholdsService, StatusThresholdsRepository, CompanyStatusesRepository],
})
export class StatusThresholdsModule {}
