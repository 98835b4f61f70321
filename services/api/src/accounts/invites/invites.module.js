import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { CompaniesModule } from '../companies/companies.module.js';
import { InvitesController } from './invites.controller.js';
import { InvitesRepository } from './invites.repository.js';
import { InvitesService } from './invites.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule],
  controllers: [InvitesController],
  providers: [InvitesService, InvitesRepository],
  exports: [InvitesService],
})
export class InvitesModule {}
