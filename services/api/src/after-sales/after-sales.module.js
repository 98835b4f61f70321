import { Module } from '@nestjs/common';
import { CustomerRequestsModule } from './customer-requests/customer-requests.module.js';
import { ProjectsModule } from './projects/projects.module.js';
import { TicketsModule } from './tickets/tickets.module.js';
import { WarrantiesModule } from './warranties/warranties.module.js';

@Module({
  imports: [CustomerRequestsModule, ProjectsModule, TicketsModule, WarrantiesModule],
})
export class AfterSalesModule {}
