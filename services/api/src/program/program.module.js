import { Module } from '@nestjs/common';
import { HomeModule } from './home/home.module.js';
import { NewsModule } from './news/news.module.js';
import { StatisticsModule } from './statistics/statistics.module.js';

@Module({
  imports: [HomeModule, NewsModule, StatisticsModule],
})
export class ProgramModule {}
