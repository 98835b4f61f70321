import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';
import { TICKET_SUMMARY_COLUMNS } from './tickets.sql.js';

const SELECT_TICKETS = `
  SELECT ${TICKET_SUMMARY_COLUMNS}, waiting_since, assignee_id,
    administrators.name AS assignee_name, users.name AS user_name, users.email AS user_email,
    users.language AS user_language,
    users.active AND users.company_id = tickets.company_id AS is_user_active,
    tickets.company_id, companies.name AS company_name, companies.phone AS company_phone
  FROM tickets
  LEFT JOIN users ON users.id = tickets.user_id
  LEFT JOIN companies ON companies.id = tickets.company_id
  LEFT JOIN administrators ON administrators.id = assignee_id`;

const SORT_COLUMNS = {
  waitingSince: 'waiting_since',
  updatedAt: 'tickets.updated_at',
  createdAt: 'tickets.created_at',
  number: 'number',
  topic: 'topic',
  status: 'status',
  companyName: 'companies.name',
  assigneeName: 'administrators.name',
};

@Injectable()
export class AdminTicketsRepository {
  listTickets(executor, administratorId, query) {
    const { q, status, topic, companyId, assignment } = query;
    return queryAdminList(executor, {
      sql: `${SELECT_TICKETS}
            WHERE ($1::text IS NULL OR '#' || number ~* $1 OR companies.name ~* $1
                   OR users.name ~* $1 OR users.email ~* $1)
              AND ($2::text IS NULL OR status = $2)
              AND ($3::text IS NULL OR topic = $3)
              AND ($4::uuid IS NULL OR tickets.company_id = $4)
              AND CASE $5::text
                WHEN 'mine' THEN assignee_id = $6
                WHEN 'unassigned' THEN assignee_id IS NULL
                ELSE true
              END`,
      values: [createSearchPattern(q), status, topic, companyId, assignment, administratorId],
      orderColumns: [SORT_COLUMNS[query.sort], 'number'],
      query,
    });
  }

  findTicket(executor, ticketId) {
    return executor.queryRow(`${SELECT_TICKETS} WHERE tickets.id = $1`, [ticketId]);
  }

  findTicketForUpdate(transaction, ticketId) {
    return transaction.queryRow(
      `SELECT id, number, user_id, status, assignee_id,
         company_id = (SELECT company_id FROM users WHERE id = user_id) AS is_visible_to_author
       FROM tickets WHERE id = $1 FOR NO KEY UPDATE`,
      [ticketId],
    );
  }

  updateAssignee(executor, ticketId, assigneeId) {
    return executor.executeStatement('UPDATE tickets SET assignee_id = $2 WHERE id = $1', [
      ticketId,
      assigneeId,
    ]);
  }
}
