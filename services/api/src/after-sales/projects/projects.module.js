import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { WarrantiesModule } from '../warranties/warranties.module.js';
import { AdminInstallationRecordsController } from './admin-installation-records.controller.js';
import { AdminProjectsController } from './admin-projects.controller.js';
import { AdminProjectsService } from './admin-projects.service.js';
import { InstallationRecordsController } from './installation-records.controller.js';
import { InstallationRecordsRepository } from './installation-records.repository.js';
import { InstallationRecordsService } from './installation-records.service.js';
import { ProjectErasureRepository } from './project-erasure.repository.js';
import { ProjectErasureService } from './project-erasure.service.js';
import { ProjectWarrantiesService } from './project-warranties.service.js';
import { ProjectsController } from './projects.controller.js';
import { ProjectsRepository } from './projects.repository.js';
import { ProjectsService } from './projects.service.js';
import { WarrantyRemindersService } from './warranty-reminders.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule, WarrantiesModule],
  controllers: [
    ProjectsController,
    InstallationRecordsController,
    AdminProjectsController,
    AdminInstallationRecordsController,
  ],
  providers: [
    ProjectsService,
    InstallationRecordsService,
    ProjectWarrantiesService,
    AdminProjectsService,
    ProjectErasureService,
    WarrantyRemindersService,
    ProjectsRepository,
    InstallationRecordsRepository,
    ProjectErasureRepository,
  ],
  exports: [ProjectWarrantiesService],
})
export class ProjectsModule {}
