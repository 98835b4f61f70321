import { apiClient } from '../api/apiClient';
import { createIdempotencyOptions } from '../api/idempotency';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['EventPage']>} */
export function listEvents({ signal, ...params }) {
  return apiClient.get('/events', { params, signal });
}

/** @returns {Promise<Schemas['EventDetail']>} */
export function getEvent(eventId) {
  return apiClient.get(`/events/${eventId}`);
}

/** @returns {Promise<Schemas['CreatedBookings']>} */
export function bookEvent(eventId, userIds, idempotencyKey) {
  return apiClient.post(
    `/events/${eventId}/bookings`,
    { userIds },
    createIdempotencyOptions(idempotencyKey),
  );
}

/** @returns {Promise<Schemas['BookingPage']>} */
export function listBookings({ signal, ...params }) {
  return apiClient.get('/bookings', { params, signal });
}

/** @returns {Promise<Schemas['Booking']>} */
export function cancelBooking(bookingId) {
  return apiClient.post(`/bookings/${bookingId}/cancel`);
}
