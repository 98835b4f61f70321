import { Module } from '@nestjs/common';
import { CompaniesModule } from '../companies/companies.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ProductsModule } from '../products/products.module.js';
import { AdminDeliveriesController } from './admin-deliveries.controller.js';
import { AdminSafetyNoticesController } from './admin-safety-notices.controller.js';
import { AdminSafetyNoticesRepository } from './admin-safety-notices.repository.js';
import { AdminSafetyNoticesService } from './admin-safety-notices.service.js';
import { DeliveriesRepository } from './deliveries.repository.js';
import { DeliveriesService } from './deliveries.service.js';
import { SafetyNoticesController } from './safety-notices.controller.js';
import { SafetyNoticesRepository } from './safety-notices.repository.js';
import { SafetyNoticesService } from './safety-notices.service.js';

@Module({
  imports: [CompaniesModule, NotificationsModule, ProductsModule],
  controllers: [SafetyNoticesController, AdminSafetyNoticesController, AdminDeliveriesController],
  providers: [
    SafetyNoticesService,
    SafetyNoticesRepository,
    AdminSafetyNoticesService,
    AdminSafetyNoticesRepository,
    DeliveriesService,
    DeliveriesRepository,
  ],
})
export class SafetyNoticesModule {}
