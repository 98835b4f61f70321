import { Injectable } from '@nestjs/common';
import { NEWEST_FIRST_CURSOR } from '../../infrastructure/common/pagination.js';
import { TICKET_SUMMARY_COLUMNS } from './tickets.sql.js';

@Injectable()
export class TicketsRepository {
  listTickets(executor, userId, { limit, cursor = NEWEST_FIRST_CURSOR }) {
    return executor.queryRows(
      `SELECT ${TICKET_SUMMARY_COLUMNS} FROM tickets
       WHERE user_id = $1 AND (updated_at, id) < ($2, $3)
       ORDER BY updated_at DESC, id DESC LIMIT $4`,
      [userId, cursor.at, cursor.id, limit + 1],
    );
  }

  findTicket(executor, userId, ticketId) {
    return executor.queryRow(
      `SELECT ${TICKET_SUMMARY_COLUMNS} FROM tickets WHERE user_id = $1 AND id = $2`,
      [userId, ticketId],
    );
  }

  insertTicket(executor, { userId, topic, productId, scannedCode }, createdAt) {
    return executor.queryRow(
      `INSERT INTO tickets (user_id, topic, product_id, scanned_code, created_at, updated_at,
         waiting_since)
       VALUES ($1, $2, $3, $4, $5, $5, $5) RETURNING id`,
      [userId, topic, productId, scannedCode, createdAt],
    );
  }

  updateStatus(executor, ticketId, status, updatedAt) {
    return executor.executeStatement(
      `UPDATE tickets SET status = $2, updated_at = $3,
         waiting_since = CASE WHEN $2 = 'open' THEN coalesce(waiting_since, $3) END
       WHERE id = $1`,
      [ticketId, status, updatedAt],
    );
  }
}
