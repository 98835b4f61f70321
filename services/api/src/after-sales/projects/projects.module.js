import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { WarrantiesModule } from '../warranties/warranties.module.js';
import { AdminInstallationRecordsController } from './admin-installation-records.controller.js';
import { AdminInstallationRecordsService } from './admin-installation-records.service.js';
import { InstallationRecordsController } from './installation-records.controller.js';
import { InstallationRecordsRepository } from './installation-records.repository.js';
import { InstallationRecordsService } from './installation-records.service.js';
import { RecordErasureService } from './record-erasure.service.js';
import { WarrantyRemindersService } from './warranty-reminders.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule, WarrantiesModule],
  controllers: [InstallationRecordsController, AdminInstallationRecordsController],
  providers: [
    InstallationRecordsService,
    AdminInstallationRecordsService,
    RecordErasureService,
    WarrantyRemindersService,
    InstallationRecordsRepository,
  ],
})
export class ProjectsModule {}
