import { Module } from '@nestjs/common';
import { CompaniesModule } from '../../accounts/companies/companies.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { AdminCustomerRequestsController } from './admin-customer-requests.controller.js';
import { CustomerRequestsController } from './customer-requests.controller.js';
import { CustomerRequestsRepository } from './customer-requests.repository.js';
import { CustomerRequestsService } from './customer-requests.service.js';
import { OfferDistributionService } from './offer-distribution.service.js';
import { OffersRepository } from './offers.repository.js';
import { OffersService } from './offers.service.js';
import { RedactionRepository } from './redaction.repository.js';
import { RedactionService } from './redaction.service.js';
import { RequestReopeningService } from './request-reopening.service.js';
import { WebsiteCustomerRequestsController } from './website-customer-requests.controller.js';

@Module({
  imports: [CompaniesModule, NotificationsModule],
  controllers: [
    CustomerRequestsController,
    AdminCustomerRequestsController,
    WebsiteCustomerRequestsController,
  ],
  providers: [
    CustomerRequestsService,
    CustomerRequestsRepository,
    OfferDistributionService,
    OffersService,
    OffersRepository,
    RedactionService,
    RedactionRepository,
    RequestReopeningService,
  ],
  exports: [OffersService],
})
export class CustomerRequestsModule {}
