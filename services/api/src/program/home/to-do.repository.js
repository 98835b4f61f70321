import { Injectable } from '@nestjs/common';
import { PRODUCT_SUMMARY_JSON } from '../../catalog/products/products.sql.js';

@Injectable()
export class ToDoRepository {
  /** Returns the published notices that reached the user after `cutoffTime`, or are still unread. */
  listSafetyNotices(executor, userId, cutoffTime) {
    return executor.queryRows(
      `SELECT notice.id, notice.title, ${PRODUCT_SUMMARY_JSON} AS product
       FROM safety_notices notice JOIN products ON products.id = notice.product_id
       WHERE notice.state = 'published' AND notice.id::text IN (
         SELECT subject_id FROM notifications
         WHERE user_id = $1 AND type IN ('safetyNoticePublished', 'safetyNoticeCorrected')
           AND (created_at > $2 OR read_at IS NULL)
       )
       ORDER BY notice.published_at DESC, notice.id`,
      [userId, cutoffTime],
    );
  }

  listTicketsWithUnreadReply(executor, userId) {
    return executor.queryRows(
      `SELECT id, number, (
         SELECT left(text, 200) FROM ticket_messages WHERE ticket_id = tickets.id AND from_staff
         ORDER BY sort_index DESC LIMIT 1
       ) AS reply_excerpt
       FROM tickets
       WHERE user_id = $1 AND id::text IN (
         SELECT subject_id FROM notifications
         WHERE user_id = $1 AND type = 'ticketAnswered' AND read_at IS NULL
       )
       ORDER BY updated_at DESC, id`,
      [userId],
    );
  }
}
