import { randomUUID } from 'node:crypto';
import { createClient, testServer } from '../support/test-server.js';

export function buildScan(code, fields) {
  return { id: randomUUID(), code, at: testServer.clock.getCurrentTime().toISOString(), ...fields };
}

/** Sends `items` as one batch, and returns their results. */
export async function sendScans(user, items) {
  const response = await createClient(user).post('/scans').send({ items }).expect(200);
  return response.body.items;
}
