import { apiClient } from '../api/apiClient';
import { createIdempotencyOptions } from '../api/idempotency';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

// The timeout covers the whole upload, and a photo takes a minute on a weak signal.
const TIMEOUT_PER_PHOTO_MS = 60_000;

/** `onProgress` receives the uploaded fraction, between 0 and 1. */
function postMessage(path, { photoUris, ...fields }, { idempotencyKey, onProgress, signal }) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value ?? ''));
  photoUris.forEach((uri, index) =>
    formData.append('photos', { uri, name: `photo-${index + 1}.jpg`, type: 'image/jpeg' }),
  );
  return apiClient.post(path, formData, {
    ...createIdempotencyOptions(idempotencyKey),
    timeout: apiClient.defaults.timeout + photoUris.length * TIMEOUT_PER_PHOTO_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

/** @returns {Promise<Schemas['TicketPage']>} */
export function listTickets({ cursor, signal }) {
  return apiClient.get('/tickets', { params: { cursor }, signal });
}

/** @returns {Promise<Schemas['Ticket']>} */
export function getTicket(ticketId) {
  return apiClient.get(`/tickets/${ticketId}`);
}

/** @returns {Promise<Schemas['Ticket']>} */
export function createTicket(message, uploadOptions) {
  return postMessage('/tickets', message, uploadOptions);
}

/** @returns {Promise<Schemas['Ticket']>} */
export function addReply(ticketId, message, uploadOptions) {
  return postMessage(`/tickets/${ticketId}/messages`, message, uploadOptions);
}
