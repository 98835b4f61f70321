import sharp from 'sharp';
import { DomainEvent } from '../../src/infrastructure/common/domain-events.js';
import { createAdministrator } from '../factories/accounts.js';
import { createClient, publishDomainEvent, testServer } from '../support/test-server.js';

export async function sendRequest(method, path, body) {
  const client = createClient(await createAdministrator());
  return client[method](`/admin/${path}`).send(body);
}

export async function listIds(path, query) {
  // Indexes the rows that factories have inserted.
  await publishDomainEvent(DomainEvent.CATALOG_CHANGED);
  const response = await sendRequest('get', `${path}?${new URLSearchParams(query)}`);
  return response.body.items.map((item) => item.id);
}

/** Uploads a PNG file, and returns the response body. */
export async function uploadPng(method, path, fields = {}) {
  const image = sharp({ create: { width: 4, height: 4, channels: 3, background: 'blue' } });
  const client = createClient(await createAdministrator());
  const response = await client[method](`/admin/${path}`)
    .field(fields)
    .attach('file', await image.png().toBuffer(), 'file.png');
  return response.body;
}

export function uploadDrawing({ materialNumber }, title = 'Dimensions') {
  return uploadPng('post', `products/${materialNumber}/media`, { kind: 'drawing', title });
}

export async function getFileStatus(url) {
  return (await createClient().get(url)).status;
}

/** Returns the `updatedAt` that the next change must set. */
export function advanceClock() {
  testServer.clock.advanceTime({ minutes: 1 });
  return testServer.clock.getCurrentTime().toISOString();
}
