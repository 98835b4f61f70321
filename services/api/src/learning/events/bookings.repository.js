import { Injectable } from '@nestjs/common';
import { queryAdminList } from '../../infrastructure/common/admin-list.js';
import { createSearchPattern } from '../../infrastructure/common/search-pattern.js';

const CANCELLATION_PERIOD = "interval '24 hours'";

// After staff move an event, a participant has the same period to cancel, at most until its start.
const CANCELLATION_DEADLINE = `least(
  starts_at, greatest(starts_at - ${CANCELLATION_PERIOD}, rescheduled_at + ${CANCELLATION_PERIOD})
)`;

const SELECT_BOOKINGS = `
  SELECT bookings.id, event_id, title AS event_title, mode, starts_at, ends_at, location,
    ${CANCELLATION_DEADLINE} AS cancellation_deadline,
    user_id, users.name AS user_name, users.email AS user_email, users.language AS user_language,
    users.active AND users.company_id = bookings.company_id AS is_user_active,
    bookings.company_id, companies.name AS company_name,
    closed_at IS NOT NULL AS is_company_closed, booked_by, booked_at, state, points_awarded,
    booker.active AND booker.company_id = bookings.company_id AS is_booker_active
  FROM bookings
    JOIN events ON events.id = event_id
    LEFT JOIN companies ON companies.id = bookings.company_id
    LEFT JOIN users ON users.id = user_id
    LEFT JOIN users AS booker ON booker.id = booked_by`;

const SORT_COLUMNS = {
  userName: 'lower(users.name)',
  companyName: 'lower(companies.name)',
  state: 'state',
  bookedAt: 'booked_at',
};

@Injectable()
export class BookingsRepository {
  findBooking(executor, bookingId) {
    return executor.queryRow(`${SELECT_BOOKINGS} WHERE bookings.id = $1`, [bookingId]);
  }

  listBookingsById(executor, bookingIds) {
    return executor.queryRows(
      `${SELECT_BOOKINGS} WHERE bookings.id = ANY($1) ORDER BY users.name, bookings.id`,
      [bookingIds],
    );
  }

  /** Returns the bookings that are neither cancelled nor have a recorded attendance. */
  listOpenBookings(executor, eventId) {
    return executor.queryRows(`${SELECT_BOOKINGS} WHERE event_id = $1 AND state = 'booked'`, [
      eventId,
    ]);
  }

  /** Returns the bookings that hold a seat, of all companies unless `companyId` is given. */
  listParticipants(executor, eventId, companyId) {
    return executor.queryRowsUnprepared(
      `${SELECT_BOOKINGS}
       WHERE event_id = $1 AND state <> 'cancelled' AND ($2::uuid IS NULL OR bookings.company_id = $2)
       ORDER BY users.name, bookings.id`,
      [eventId, companyId],
    );
  }

  /** Past bookings come newest first, and all others in the order of their start. */
  listCompanyBookings(executor, companyId, { userId, period, cursor, limit }, currentTime) {
    const [comparison, order] = period === 'past' ? ['<', 'DESC'] : ['>', 'ASC'];
    // Without MATERIALIZED, the planner compares each event in turn with all of the company's bookings.
    return executor.queryRows(
      `WITH matches AS MATERIALIZED (
         SELECT bookings.id, starts_at FROM bookings JOIN events ON events.id = event_id
         WHERE company_id = $1 AND ($2::uuid IS NULL OR user_id = $2)
           AND ($3::text IS NULL OR ($3 = 'upcoming')
             = (state IN ('booked', 'attended') AND cancelled_at IS NULL AND ends_at > $4))
           AND ($5::timestamptz IS NULL OR (starts_at, bookings.id) ${comparison} ($5, $6))
       ), page AS (SELECT id FROM matches ORDER BY starts_at ${order}, id ${order} LIMIT $7)
       ${SELECT_BOOKINGS}
       WHERE bookings.id = ANY(ARRAY(TABLE page))
       ORDER BY starts_at ${order}, bookings.id ${order}`,
      [companyId, userId, period, currentTime, cursor?.at, cursor?.id, limit + 1],
    );
  }

  listBookingsForAdministrator(executor, query) {
    return queryAdminList(executor, {
      sql: `${SELECT_BOOKINGS}
        WHERE ($1::uuid IS NULL OR event_id = $1) AND ($2::text IS NULL OR state = $2)
          AND ($3::text IS NULL OR users.name ~* $3 OR companies.name ~* $3)`,
      values: [query.eventId, query.state, createSearchPattern(query.q)],
      orderColumns: [SORT_COLUMNS[query.sort], 'bookings.id'],
      query,
    });
  }

  /** Returns `{id, isBooked}` for those of `userIds` who are active in the company. */
  listActiveMembers(executor, { eventId, companyId, userIds }) {
    return executor.queryRows(
      `SELECT id, EXISTS (
         SELECT FROM bookings WHERE event_id = $1 AND user_id = users.id AND state <> 'cancelled'
       ) AS is_booked
       FROM users WHERE company_id = $2 AND id = ANY($3) AND active`,
      [eventId, companyId, userIds],
    );
  }

  /** Returns the new bookings' IDs. */
  async insertBookings(transaction, { eventId, companyId, userIds, bookedBy, bookedAt }) {
    const rows = await transaction.queryRows(
      `INSERT INTO bookings (event_id, company_id, user_id, booked_by, booked_at)
       SELECT $1, $2, unnest($3::uuid[]), $4, $5 RETURNING id`,
      [eventId, companyId, userIds, bookedBy, bookedAt],
    );
    return rows.map((row) => row.id);
  }

  /** Returns the IDs of the users who have earned the event's points, with whichever booking. */
  async listRewardedUserIds(executor, eventId) {
    const rows = await executor.queryRows(
      'SELECT user_id FROM bookings WHERE event_id = $1 AND points_awarded > 0 AND user_id IS NOT NULL',
      [eventId],
    );
    return rows.map((row) => row.userId);
  }

  markRescheduled(transaction, eventId, rescheduledAt) {
    return transaction.executeStatement(
      'UPDATE bookings SET rescheduled_at = $2 WHERE event_id = $1',
      [eventId, rescheduledAt],
    );
  }

  /** Stores `pointsAwarded` only for a booking that has none yet. */
  updateStates(transaction, bookings, state, pointsAwarded) {
    return transaction.executeStatement(
      `UPDATE bookings SET state = $2, points_awarded = coalesce(points_awarded, $3)
       WHERE id = ANY($1)`,
      [bookings.map((booking) => booking.id), state, pointsAwarded],
    );
  }
}
