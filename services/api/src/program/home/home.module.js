import { Module } from '@nestjs/common';
import { EventsModule } from '../../learning/events/events.module.js';
import { StatusModule } from '../../loyalty/status/status.module.js';
import { NewsModule } from '../news/news.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { FirstStepsRepository } from './first-steps.repository.js';
import { FirstStepsService } from './first-steps.service.js';
import { HomeController } from './home.controller.js';
import { HomeService } from './home.service.js';

@Module({
  imports: [EventsModule, StatusModule, NewsModule, NotificationsModule],
  controllers: [HomeController],
  providers: [HomeService, FirstStepsService, FirstStepsRepository],
})
export class HomeModule {}
