import { Module } from '@nestjs/common';
import { CustomerRequestsModule } from '../../after-sales/customer-requests/customer-requests.module.js';
import { ProjectsModule } from '../../after-sales/projects/projects.module.js';
import { EventsModule } from '../../learning/events/events.module.js';
import { StatusModule } from '../../loyalty/status/status.module.js';
import { NewsModule } from '../news/news.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { FirstStepsRepository } from './first-steps.repository.js';
import { FirstStepsService } from './first-steps.service.js';
import { HomeController } from './home.controller.js';
import { HomeService } from './home.service.js';
import { ToDoRepository } from './to-do.repository.js';
import { ToDoService } from './to-do.service.js';

@Module({
  imports: [
    CustomerRequestsModule,
    EventsModule,
    StatusModule,
    NewsModule,
    NotificationsModule,
    ProjectsModule,
  ],
  controllers: [HomeController],
  providers: [HomeService, FirstStepsService, FirstStepsRepository, ToDoService, ToDoRepository],
})
export class HomeModule {}
