import sharp from 'sharp';
import { createClient } from '../support/test-server.js';

export const TICKET_FIELDS = { topic: 'product', text: 'The mixer drips at the spout.' };

/** Returns a sharp pipeline, so that a test can choose the format and the metadata. */
export function createPhoto({ width = 40, height = 30, background = 'silver' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

function postMessage(user, path, { photos = [], idempotencyKey, ...fields }) {
  const request = createClient(user).post(path).field(fields);
  photos.forEach((photo, index) => request.attach('photos', photo, `photo-${index + 1}.jpg`));
  return idempotencyKey ? request.set('Idempotency-Key', idempotencyKey) : request;
}

/** `fields` can also hold `photos`, which are buffers, and `idempotencyKey`. */
export function postTicket(user, fields) {
  return postMessage(user, '/tickets', { ...TICKET_FIELDS, ...fields });
}

export function postReply(user, ticket, fields = { text: 'It still drips.' }) {
  return postMessage(user, `/tickets/${ticket.id}/messages`, fields);
}

export function postStaffReply(administrator, ticket, text = 'Please replace the cartridge.') {
  return createClient(administrator).post(`/admin/tickets/${ticket.id}/messages`).send({ text });
}

export async function createTicket(user, fields) {
  return (await postTicket(user, fields).expect(201)).body;
}
