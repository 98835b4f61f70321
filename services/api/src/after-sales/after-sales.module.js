import { Module } from '@nestjs/common';
import { CustomerRequestsModule } from './customer-requests/customer-requests.module.js';
import { NoticeDeliveriesModule } from './notice-deliveries/notice-deliveries.module.js';
import { ProjectsModule } from './projects/projects.module.js';
import { TicketsModule } from './tickets/tickets.module.js';
import { WarrantiesModule } from './warranties/warranties.module.js';

@Module({
  imports: [
    CustomerRequestsModule,
    NoticeDeliveriesModule,
    ProjectsModule,
    TicketsModule,
    WarrantiesModule,
  ],
})
export class AfterSalesModule {}
