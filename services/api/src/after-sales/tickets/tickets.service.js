import { hash } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { requireFound, ValidationError } from '../../infrastructure/common/errors.js';
import { normalizeIdentifier } from '../../infrastructure/common/identifiers.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { Database } from '../../infrastructure/database/database.js';
import { encodeImage } from '../../infrastructure/files/image-encoder.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { DailyQuotas } from '../../infrastructure/quotas/daily-quotas.js';
import { ProductsService } from '../../catalog/products/products.service.js';
import { ServiceAlertsService } from './service-alerts.service.js';
import { TicketMessagesService } from './ticket-messages.service.js';
import { TicketsRepository } from './tickets.repository.js';

const MAX_PHOTO_EDGE_PIXELS = 2560;
const TICKET_QUOTA = { name: 'tickets', limit: 100 };
const REPLY_QUOTA = { name: 'ticket replies', limit: 200 };

/** Encodes the photos sequentially, so that other users' photos wait for at most one. */
async function encodePhotos(uploads) {
  const photos = [];
  for (const upload of uploads) {
    photos.push(await encodeImage(upload, MAX_PHOTO_EDGE_PIXELS));
  }
  return photos;
}

@Injectable()
@Dependencies(
  Clock,
  DailyQuotas,
  Database,
  IdempotencyService,
  ProductsService,
  ServiceAlertsService,
  TicketMessagesService,
  TicketsRepository,
)
export class TicketsService {
  constructor(
    clock,
    dailyQuotas,
    database,
    idempotencyService,
    productsService,
    serviceAlertsService,
    ticketMessagesService,
    ticketsRepository,
  ) {
    this.clock = clock;
    this.dailyQuotas = dailyQuotas;
    this.database = database;
    this.idempotencyService = idempotencyService;
    this.productsService = productsService;
    this.serviceAlertsService = serviceAlertsService;
    this.ticketMessagesService = ticketMessagesService;
    this.ticketsRepository = ticketsRepository;
  }

  async listTickets(user, query) {
    const tickets = await this.ticketsRepository.listTickets(this.database, user, query);
    return createPage(tickets, query.limit, ({ updatedAt, id }) => ({ at: updatedAt, id }));
  }

  async getTicket(user, ticketId) {
    const ticket = await this.getTicketSummary(this.database, user, ticketId);
    const messages = await this.ticketMessagesService.listMessages(this.database, ticketId);
    return { ...ticket, messages };
  }

  async createTicket(user, { fields, uploads, idempotencyKey }) {
    // Refuses an unknown product before any photo is decoded.
    await this.resolveProductId(this.database, fields);
    return this.submitMessage(user, { fields, uploads, idempotencyKey }, async (transaction) => {
      const productId = await this.resolveProductId(transaction, fields);
      await this.dailyQuotas.consumeQuota(transaction, TICKET_QUOTA, user.id);
      return this.ticketsRepository.insertTicket(
        transaction,
        user,
        { ...fields, productId },
        this.clock.getCurrentTime(),
      );
    });
  }

  resolveProductId(executor, { materialNumber }) {
    return materialNumber
      ? this.productsService.getProductId(executor, normalizeIdentifier(materialNumber))
      : null;
  }

  async addReply(user, ticketId, { fields, uploads, idempotencyKey }) {
    if (!fields.text && uploads.length === 0) {
      throw new ValidationError({ text: 'Required for a message without photos' });
    }
    // Refuses an unknown ticket before any photo is decoded.
    await this.getTicketSummary(this.database, user, ticketId);
    return this.submitMessage(user, { fields, uploads, idempotencyKey }, async (transaction) => {
      await this.dailyQuotas.consumeQuota(transaction, REPLY_QUOTA, user.id);
      return this.getTicketSummary(transaction, user, ticketId);
    });
  }

  /** Adds the message to the ticket that `resolveTicket(transaction)` returns, once per key. */
  async submitMessage(user, { fields, uploads, idempotencyKey }, resolveTicket) {
    // Encoding can wait for other uploads, so it must not hold a database connection.
    const photos = await encodePhotos(uploads);
    const ticketId = await this.idempotencyService.runIdempotentTransaction(
      idempotencyKey,
      { ...fields, photoHashes: photos.map((photo) => hash('sha256', photo)) },
      async (transaction) => {
        const { id, number } = await resolveTicket(transaction);
        await this.serviceAlertsService.announceMessage(transaction, number);
        await this.ticketMessagesService.addMessage(transaction, id, { text: fields.text, photos });
        return id;
      },
    );
    return this.getTicket(user, ticketId);
  }

  async getTicketSummary(executor, user, ticketId) {
    const ticket = await this.ticketsRepository.findTicket(executor, user, ticketId);
    return requireFound(ticket, `ticketId ${ticketId}`);
  }
}
