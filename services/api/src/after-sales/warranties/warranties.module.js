import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { ProgramSettingsModule } from '../../infrastructure/settings/program-settings.module.js';
import { AdminWarrantiesController } from './admin-warranties.controller.js';
import { AdminWarrantiesService } from './admin-warranties.service.js';
import { WarrantiesController } from './warranties.controller.js';
import { WarrantiesRepository } from './warranties.repository.js';
import { WarrantiesService } from './warranties.service.js';
import { WarrantyCertificatesService } from './warranty-certificates.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule, ProgramSettingsModule],
  controllers: [WarrantiesController, AdminWarrantiesController],
  providers: [
    WarrantiesService,
    AdminWarrantiesService,
    WarrantyCertificatesService,
    WarrantiesRepository,
  ],
  exports: [WarrantiesService],
})
export class WarrantiesModule {}
