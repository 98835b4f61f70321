import { Controller, Dependencies, Get } from '@nestjs/common';
import { RequireStaffRole } from '../../infrastructure/access/access-policy.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { statisticsSchema } from './statistics.schemas.js';
import { StatisticsService } from './statistics.service.js';

@Controller('admin/statistics')
@Dependencies(StatisticsService)
export class AdminStatisticsController {
  constructor(statisticsService) {
    this.statisticsService = statisticsService;
  }

  @Get()
  @RequireStaffRole('editor', 'service')
  @ResponseSchema(200, statisticsSchema)
  getStatistics() {
    return this.statisticsService.getStatistics();
  }
}
