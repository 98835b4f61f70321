import { Module } from '@nestjs/common';
import { ProductsModule } from '../products/products.module.js';
import { AdminSafetyNoticesController } from './admin-safety-notices.controller.js';
import { AdminSafetyNoticesRepository } from './admin-safety-notices.repository.js';
import { AdminSafetyNoticesService } from './admin-safety-notices.service.js';

@Module({
  imports: [ProductsModule],
  controllers: [AdminSafetyNoticesController],
  providers: [AdminSafetyNoticesService, AdminSafetyNoticesRepository],
})
export class SafetyNoticesModule {}
