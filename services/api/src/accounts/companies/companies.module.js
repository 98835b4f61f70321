import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { AdminCompaniesController } from './admin-companies.controller.js';
import { AdminCompaniesRepository } from './admin-companies.repository.js';
import { AdminCompaniesService } from './admin-companies.service.js';
import { CompaniesController } from './companies.controller.js';
import { CompaniesRepository } from './companies.repository.js';
import { CompaniesService } from './companies.service.js';
import { CompanyStatusesRepository } from './company-statuses.repository.js';
import { CompanyStatusesService } from './company-statuses.service.js';
import { CompanyVerificationService } from './company-verification.service.js';

@Module({
  imports: [UsersModule],
  controllers: [CompaniesController, AdminCompaniesController],
  providers: [
    CompaniesService,
    CompaniesRepository,
    CompanyStatusesService,
    CompanyStatusesRepository,
    CompanyVerificationService,
    AdminCompaniesService,
    AdminCompaniesRepository,
  ],
  exports: [CompaniesService, CompanyStatusesService, CompanyVerificationService],
})
export class CompaniesModule {}
