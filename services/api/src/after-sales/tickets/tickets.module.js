import { Module } from '@nestjs/common';
import { AdministratorsModule } from '../../accounts/administrators/administrators.module.js';
import { NotificationsModule } from '../../infrastructure/notifications/notifications.module.js';
import { ProductsModule } from '../../catalog/products/products.module.js';
import { ProgramSettingsModule } from '../../infrastructure/settings/program-settings.module.js';
import { AdminTicketsController } from './admin-tickets.controller.js';
import { AdminTicketsRepository } from './admin-tickets.repository.js';
import { AdminTicketsService } from './admin-tickets.service.js';
import { ServiceAlertsService } from './service-alerts.service.js';
import { TicketMessagesRepository } from './ticket-messages.repository.js';
import { TicketMessagesService } from './ticket-messages.service.js';
import { TicketsController } from './tickets.controller.js';
import { TicketsRepository } from './tickets.repository.js';
import { TicketsService } from './tickets.service.js';

@Module({
  imports: [AdministratorsModule, NotificationsModule, ProductsModule, ProgramSettingsModule],
  controllers: [TicketsController, AdminTicketsController],
  providers: [
    TicketsService,
    TicketsRepository,
    TicketMessagesService,
    TicketMessagesRepository,
    ServiceAlertsService,
    AdminTicketsService,
    AdminTicketsRepository,
  ],
})
export class TicketsModule {}
