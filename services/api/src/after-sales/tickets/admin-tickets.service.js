import { Dependencies, Injectable } from '@nestjs/common';
import { AdministratorsService } from '../../accounts/administrators/administrators.service.js';
import { Clock } from '../../infrastructure/common/clock.js';
import { requireFound, ValidationError } from '../../infrastructure/common/errors.js';
import { formatPhoneNumber } from '../../infrastructure/contact-details/phone-number.js';
import { Database } from '../../infrastructure/database/database.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { NotificationsService } from '../../infrastructure/notifications/notifications.service.js';
import { AdminTicketsRepository } from './admin-tickets.repository.js';
import { TicketMessagesService } from './ticket-messages.service.js';
import { createReplyMail } from './tickets.mails.js';
import { TicketsRepository } from './tickets.repository.js';

@Injectable()
@Dependencies(
  Clock,
  Database,
  IdempotencyService,
  NotificationsService,
  TicketMessagesService,
  AdministratorsService,
  AdminTicketsRepository,
  TicketsRepository,
)
export class AdminTicketsService {
  constructor(
    clock,
    database,
    idempotencyService,
    notificationsService,
    ticketMessagesService,
    administratorsService,
    adminTicketsRepository,
    ticketsRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.idempotencyService = idempotencyService;
    this.notificationsService = notificationsService;
    this.ticketMessagesService = ticketMessagesService;
    this.administratorsService = administratorsService;
    this.adminTicketsRepository = adminTicketsRepository;
    this.ticketsRepository = ticketsRepository;
  }

  listTickets(administratorId, query) {
    return this.adminTicketsRepository.listTickets(this.database, administratorId, query);
  }

  async getTicket(ticketId) {
    const ticket = await this.adminTicketsRepository.findTicket(this.database, ticketId);
    return {
      ...requireFound(ticket, `ticketId ${ticketId}`),
      companyPhone: formatPhoneNumber(ticket.companyPhone),
      messages: await this.ticketMessagesService.listMessages(this.database, ticketId),
    };
  }

  /** Also assigns an unassigned ticket to the replying administrator. */
  async addReply(administratorId, ticketId, text, idempotencyKey) {
    await this.idempotencyService.runIdempotentTransaction(
      idempotencyKey,
      text,
      async (transaction) => {
        const ticket = await this.getTicketForUpdate(transaction, ticketId);
        if (!ticket.assigneeId) {
          await this.adminTicketsRepository.updateAssignee(transaction, ticketId, administratorId);
        }
        const message = { administratorId, text };
        await this.ticketMessagesService.addMessage(transaction, ticketId, message);
        const mail = createReplyMail(ticket.number, text);
        await this.notifyAuthor(transaction, ticket, { type: 'ticketAnswered', mail });
        return ticketId;
      },
    );
    return this.getTicket(ticketId);
  }

  async updateTicket(ticketId, { status, assigneeId }) {
    await this.database.runInTransaction(async (transaction) => {
      const ticket = await this.getTicketForUpdate(transaction, ticketId);
      if (assigneeId !== undefined) {
        await this.changeAssignee(transaction, ticket, assigneeId);
      }
      if (status && status !== ticket.status) {
        await this.changeStatus(transaction, ticket, status);
      }
    });
    return this.getTicket(ticketId);
  }

  async changeAssignee(transaction, ticket, assigneeId) {
    if (assigneeId) {
      const assignee = await this.administratorsService.findAdministrator(transaction, assigneeId);
      if (!assignee?.active) {
        throw new ValidationError({ assigneeId: 'Must be an active administrator' });
      }
    }
    await this.adminTicketsRepository.updateAssignee(transaction, ticket.id, assigneeId);
  }

  async changeStatus(transaction, ticket, status) {
    const currentTime = this.clock.getCurrentTime();
    await this.ticketsRepository.updateStatus(transaction, ticket.id, status, currentTime);
    if (status === 'closed') {
      await this.notifyAuthor(transaction, ticket, { type: 'ticketClosed' });
    }
  }

  async getTicketForUpdate(transaction, ticketId) {
    const ticket = await this.adminTicketsRepository.findTicketForUpdate(transaction, ticketId);
    return requireFound(ticket, `ticketId ${ticketId}`);
  }

  async notifyAuthor(transaction, { id, number, userId, isVisibleToAuthor }, notification) {
    if (isVisibleToAuthor) {
      await this.notificationsService.notifyUsers(transaction, [userId], {
        ...notification,
        subjectId: id,
        params: { number },
      });
    }
  }
}
