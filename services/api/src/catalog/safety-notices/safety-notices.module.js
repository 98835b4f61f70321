import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { ProductsModule } from '../products/products.module.js';
import { AdminDeliveriesController } from '../../after-sales/notice-deliveries/admin-deliveries.controller.js';
import { AdminSafetyNoticesController } from './admin-safety-notices.controller.js';
import { AdminSafetyNoticesRepository } from './admin-safety-notices.repository.js';
import { AdminSafetyNoticesService } from './admin-safety-notices.service.js';
import { DeliveriesRepository } from '../../after-sales/notice-deliveries/deliveries.repository.js';
import { DeliveriesService } from '../../after-sales/notice-deliveries/deliveries.service.js';
import { SafetyNoticesController } from '../../after-sales/notice-deliveries/affected-serials.controller.js';
import { SafetyNoticesRepository } from '../../after-sales/notice-deliveries/affected-serials.repository.js';
import { SafetyNoticesService } from '../../after-sales/notice-deliveries/affected-serials.service.js';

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
