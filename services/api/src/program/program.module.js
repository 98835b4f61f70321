import { Module } from '@nestjs/common';
import { HomeModule } from './home/home.module.js';
import { NewsModule } from './news/news.module.js';
import { OverviewModule } from './overview/overview.module.js';
import { StatisticsModule } from './statistics/statistics.module.js';

@Module({
  imports: [HomeModule, NewsModule, OverviewModule, StatisticsModule],
})
export class ProgramModule {}
