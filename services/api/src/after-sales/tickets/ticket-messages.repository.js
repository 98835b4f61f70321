import { Injectable } from '@nestjs/common';

@Injectable()
export class TicketMessagesRepository {
  listMessages(executor, ticketId) {
    return executor.queryRows(
      `SELECT ticket_messages.id, from_staff, text, photo_urls, at,
         administrators.name AS administrator_name
       FROM ticket_messages LEFT JOIN administrators ON administrators.id = administrator_id
       WHERE ticket_id = $1 ORDER BY sort_index`,
      [ticketId],
    );
  }

  insertMessage(executor, { ticketId, administratorId, text, photoUrls, at }) {
    return executor.executeStatement(
      `INSERT INTO ticket_messages (ticket_id, from_staff, administrator_id, text, photo_urls, at)
       VALUES ($1, $2::uuid IS NOT NULL, $2, $3, $4, $5)`,
      [ticketId, administratorId, text, photoUrls, at],
    );
  }

  async listUserPhotoUrls(executor, userId) {
    const photos = await executor.queryRows(
      `SELECT unnest(photo_urls) AS url
       FROM ticket_messages JOIN tickets ON tickets.id = ticket_id WHERE user_id = $1`,
      [userId],
    );
    return photos.map((photo) => photo.url);
  }
}
