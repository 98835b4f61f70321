import { PRODUCT_SUMMARY_JSON } from '../../catalog/products/products.sql.js';

/** Matches `ticketSummarySchema`, for the row of `tickets` in scope. */
export const TICKET_SUMMARY_COLUMNS = `
  tickets.id, tickets.number, tickets.user_id, tickets.topic, tickets.status,
  tickets.scanned_code, tickets.serial, tickets.part_number, tickets.created_at, tickets.updated_at,
  (SELECT material_number FROM products WHERE id = tickets.product_id) AS material_number,
  (SELECT ${PRODUCT_SUMMARY_JSON} FROM products WHERE id = tickets.product_id) AS product,
  (
    SELECT left(text, 200) FROM ticket_messages WHERE ticket_id = tickets.id
    ORDER BY sort_index LIMIT 1
  ) AS excerpt`;
