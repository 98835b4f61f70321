import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.js';
import { LevelsModule } from '../levels/levels.module.js';
import { NewsModule } from '../news/news.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { FirstStepsRepository } from './first-steps.repository.js';
import { FirstStepsService } from './first-steps.service.js';
import { HomeController } from './home.controller.js';
import { HomeService } from './home.service.js';

@Module({
  imports: [EventsModule, LevelsModule, NewsModule, NotificationsModule],
  controllers: [HomeController],
  providers: [HomeService, FirstStepsService, FirstStepsRepository],
})
export class HomeModule {}
