import { Module } from '@nestjs/common';
import { ProductsModule } from '../../catalog/products/products.module.js';
import { AdminStatisticsController } from './admin-statistics.controller.js';
import { StatisticsRepository } from './statistics.repository.js';
import { StatisticsService } from './statistics.service.js';

@Module({
  imports: [ProductsModule],
  controllers: [AdminStatisticsController],
  providers: [StatisticsService, StatisticsRepository],
})
export class StatisticsModule {}
