import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  CurrentAdministrator,
  RequireStaffRole,
} from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import { AdminTicketsService } from './admin-tickets.service.js';
import {
  adminTicketListQuerySchema,
  adminTicketListSchema,
  adminTicketSchema,
  staffReplyInputSchema,
  ticketChangesSchema,
} from './tickets.schemas.js';

const TICKET_SUBJECT = {
  resource: 'tickets',
  tableName: 'tickets',
  nameSql: "'Ticket #' || number",
  hasPersonalData: true,
};

@Controller('admin/tickets')
@Dependencies(AdminTicketsService)
export class AdminTicketsController {
  constructor(adminTicketsService) {
    this.adminTicketsService = adminTicketsService;
  }

  @Get()
  @RequireStaffRole('service')
  @ResponseSchema(200, adminTicketListSchema)
  @Bind(CurrentAdministrator(), Query({ schema: adminTicketListQuerySchema }))
  listTickets(administrator, query) {
    return this.adminTicketsService.listTickets(administrator.id, query);
  }

  @Get(':id')
  @RequireStaffRole('service')
  @ResponseSchema(200, adminTicketSchema)
  @Bind(Param('id', { schema: idSchema }))
  getTicket(ticketId) {
    return this.adminTicketsService.getTicket(ticketId);
  }

  @Patch(':id')
  @RequireStaffRole('service')
  @Audit('updateTicket', TICKET_SUBJECT)
  @ResponseSchema(200, adminTicketSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: ticketChangesSchema }))
  updateTicket(ticketId, changes) {
    return this.adminTicketsService.updateTicket(ticketId, changes);
  }

  @Post(':id/messages')
  @RequireStaffRole('service')
  @Audit('addReply', TICKET_SUBJECT)
  @ResponseSchema(201, adminTicketSchema)
  @Bind(
    CurrentAdministrator(),
    Param('id', { schema: idSchema }),
    Body({ schema: staffReplyInputSchema }),
    IdempotencyKey(),
  )
  addReply(administrator, ticketId, body, idempotencyKey) {
    return this.adminTicketsService.addReply(administrator.id, ticketId, body.text, idempotencyKey);
  }
}
