import { Module } from '@nestjs/common';
import { AccessModule } from '../../infrastructure/access/access.module.js';
import { AdminAdministratorsController } from './admin-administrators.controller.js';
import { AdministratorsRepository } from './administrators.repository.js';
import { AdministratorsService } from './administrators.service.js';

@Module({
  imports: [AccessModule],
  controllers: [AdminAdministratorsController],
  providers: [AdministratorsService, AdministratorsRepository],
  exports: [AdministratorsService],
})
export class AdministratorsModule {}
