import { Injectable } from '@nestjs/common';
import { NEWEST_FIRST_CURSOR } from '../../infrastructure/common/pagination.js';
import { TICKET_SUMMARY_COLUMNS } from './tickets.sql.js';

@Injectable()
export class TicketsRepository {
  listTickets(executor, user, { limit, cursor = NEWEST_FIRST_CURSOR }) {
    return executor.queryRows(
      `SELECT ${TICKET_SUMMARY_COLUMNS} FROM tickets
       WHERE user_id = $1 AND company_id = $2 AND (updated_at, id) < ($3, $4)
       ORDER BY updated_at DESC, id DESC LIMIT $5`,
      [user.id, user.companyId, cursor.at, cursor.id, limit + 1],
    );
  }

  findTicket(executor, user, ticketId) {
    return executor.queryRow(
      `SELECT ${TICKET_SUMMARY_COLUMNS} FROM tickets
       WHERE user_id = $1 AND company_id = $2 AND id = $3`,
      [user.id, user.companyId, ticketId],
    );
  }

  insertTicket(executor, user, { topic, productId, scannedCode, serial, partNumber }, createdAt) {
    return executor.queryRow(
      `INSERT INTO tickets (user_id, company_id, topic, product_id, scanned_code, serial,
         part_number, created_at, updated_at, waiting_since)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8, $8) RETURNING id, number`,
      [user.id, user.companyId, topic, productId, scannedCode, serial, partNumber, createdAt],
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
