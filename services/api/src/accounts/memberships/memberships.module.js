import { Module } from '@nestjs/common';
import { CompaniesModule } from '../companies/companies.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { UsersModule } from '../users/users.module.js';
import { AdminMembershipsController } from './admin-memberships.controller.js';
import { MembershipsController } from './memberships.controller.js';
import { MembershipsService } from './memberships.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule, UsersModule],
  controllers: [MembershipsController, AdminMembershipsController],
  providers: [MembershipsService],
  exports: [MembershipsService],
})
export class MembershipsModule {}
