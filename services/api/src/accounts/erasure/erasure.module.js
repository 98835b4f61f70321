import { Module } from '@nestjs/common';
import { AccessModule } from '../../infrastructure/access/access.module.js';
import { CompaniesModule } from '../companies/companies.module.js';
import { MembershipsModule } from '../memberships/memberships.module.js';
import { UsersModule } from '../users/users.module.js';
import { AdminErasureController } from './admin-erasure.controller.js';
import { ErasureController } from './erasure.controller.js';
import { ErasureRepository } from './erasure.repository.js';
import { ErasureService } from './erasure.service.js';

@Module({
  imports: [AccessModule, CompaniesModule, MembershipsModule, UsersModule],
  controllers: [ErasureController, AdminErasureController],
  providers: [ErasureService, ErasureRepository],
  exports: [ErasureService],
})
export class ErasureModule {}
