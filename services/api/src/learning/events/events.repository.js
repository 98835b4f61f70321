import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import {
  selectPublicationColumns,
  selectPublicationState,
} from '../../infrastructure/common/publication.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

// In both fragments, $1 is the current time.
const STATE = `CASE
  WHEN cancelled_at IS NOT NULL THEN 'cancelled'
  WHEN ends_at > $1 THEN 'upcoming'
  WHEN EXISTS (SELECT FROM bookings WHERE event_id = events.id AND state = 'booked')
    THEN 'attendanceMissing'
  ELSE 'completed' END`;

const COLUMNS = `id, title, description, mode, starts_at, ends_at, location, joining_url, capacity,
  seats_taken, capacity - seats_taken AS seats_left, points, calendar_sequence, cancelled_at,
  cancellation_reason, starts_at <= $1 AS has_started, ${STATE} AS state,
  ${selectPublicationColumns('$1')}`;

// $2 is the user's ID.
const IS_BOOKED = `EXISTS (
  SELECT FROM bookings WHERE event_id = events.id AND user_id = $2 AND state <> 'cancelled'
)`;

const SORT_COLUMNS = {
  startsAt: 'starts_at',
  title: 'lower(title)',
  mode: 'mode',
  seatsTaken: 'seats_taken',
  points: 'points',
};

function getEditableValues(event) {
  return [
    event.title,
    event.description,
    event.mode,
    event.startsAt,
    event.endsAt,
    event.location,
    event.joiningUrl,
    event.capacity,
    event.points,
    event.publishedAt,
  ];
}

@Injectable()
export class EventsRepository {
  findEvent(executor, eventId, currentTime) {
    return executor.queryRow(`SELECT ${COLUMNS} FROM events WHERE id = $2`, [currentTime, eventId]);
  }

  findEventForUpdate(transaction, eventId, currentTime) {
    return transaction.queryRow(`SELECT ${COLUMNS} FROM events WHERE id = $2 FOR NO KEY UPDATE`, [
      currentTime,
      eventId,
    ]);
  }

  /** Locks, in the order of their IDs, the future events in which one of `userIds` has a seat. */
  listBookedEventsForUpdate(transaction, userIds, currentTime) {
    return transaction.queryRows(
      `SELECT ${COLUMNS} FROM events
       WHERE starts_at > $1
         AND id IN (SELECT event_id FROM bookings WHERE user_id = ANY($2) AND state = 'booked')
       ORDER BY id FOR NO KEY UPDATE`,
      [currentTime, userIds],
    );
  }

  listUpcomingEvents(executor, userId, query, currentTime) {
    const { mode, endsAfter, startsBefore, cursor, limit } = query;
    return executor.queryRowsUnprepared(
      `SELECT ${COLUMNS}, ${IS_BOOKED} AS is_booked FROM events
       WHERE published_at <= $1 AND cancelled_at IS NULL AND ends_at > greatest($1, $4::timestamptz)
         AND ($3::text IS NULL OR mode = $3)
         AND ($5::timestamptz IS NULL OR starts_at < $5)
         AND ($6::timestamptz IS NULL OR (starts_at, id) > ($6, $7))
       ORDER BY starts_at, id LIMIT $8`,
      [currentTime, userId, mode, endsAfter, startsBefore, cursor?.at, cursor?.id, limit + 1],
    );
  }

  findNextBookableEvent(executor, userId, currentTime) {
    return executor.queryRow(
      `SELECT ${COLUMNS}, false AS is_booked FROM events
       WHERE published_at <= $1 AND cancelled_at IS NULL AND starts_at > $1
         AND seats_taken < capacity AND NOT ${IS_BOOKED}
       ORDER BY starts_at, id LIMIT 1`,
      [currentTime, userId],
    );
  }

  listEventsForAdministrator(executor, query, currentTime) {
    const { q, mode, state, publicationState } = query;
    return queryAdminList(executor, {
      sql: `SELECT ${COLUMNS} FROM events
        WHERE ($2::text IS NULL OR title ~* $2 OR location ~* $2)
          AND ($3::text IS NULL OR mode = $3)
          AND ($4::text IS NULL OR ${STATE} = $4)
          AND ($5::text IS NULL OR ${selectPublicationState('$1')} = $5)`,
      values: [currentTime, createSearchPattern(q), mode, state, publicationState],
      orderColumns: [SORT_COLUMNS[query.sort], 'id'],
      query,
    });
  }

  insertEvent(executor, event) {
    return executor.queryRow(
      `INSERT INTO events (title, description, mode, starts_at, ends_at, location, joining_url,
         capacity, points, published_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING id`,
      getEditableValues(event),
    );
  }

  updateEvent(transaction, event) {
    return transaction.executeStatement(
      `UPDATE events SET title = $1, description = $2, mode = $3, starts_at = $4, ends_at = $5,
         location = $6, joining_url = $7, capacity = $8, points = $9, published_at = $10,
         calendar_sequence = $11
       WHERE id = $12`,
      [...getEditableValues(event), event.calendarSequence, event.id],
    );
  }

  changeSeatsTaken(transaction, eventId, delta) {
    return transaction.executeStatement(
      'UPDATE events SET seats_taken = seats_taken + $2 WHERE id = $1',
      [eventId, delta],
    );
  }

  markEventCancelled(transaction, eventId, reason, cancelledAt) {
    return transaction.executeStatement(
      'UPDATE events SET cancellation_reason = $2, cancelled_at = $3 WHERE id = $1',
      [eventId, reason, cancelledAt],
    );
  }

  deleteEvent(transaction, eventId) {
    return transaction.executeStatement('DELETE FROM events WHERE id = $1', [eventId]);
  }
}
