import { Module } from '@nestjs/common';
import { CompaniesModule } from '../companies/companies.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { AdminLevelsController } from './admin-levels.controller.js';
import { LevelsController } from './levels.controller.js';
import { LevelsRepository } from './levels.repository.js';
import { LevelsService } from './levels.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule],
  controllers: [LevelsController, AdminLevelsController],
  providers: [LevelsService, LevelsRepository],
  exports: [LevelsService],
})
export class LevelsModule {}
