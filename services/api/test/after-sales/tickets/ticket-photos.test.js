import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';
import http from 'node:http';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DomainEvent } from '../../../src/infrastructure/common/domain-events.js';
import { ServiceUnavailableError } from '../../../src/infrastructure/common/errors.js';
import { TicketMessagesRepository } from '../../../src/after-sales/tickets/ticket-messages.repository.js';
import { createUser } from '../../factories/accounts.js';
import {
  createPhoto,
  createTicket,
  postReply,
  postTicket,
  TICKET_FIELDS,
} from '../../factories/tickets.js';
import { countFiles, getStoragePath } from '../../support/stored-files.js';
import {
  countStatuses,
  createClient,
  publishDomainEvent,
  runQueuedJobs,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

const POLL_OPTIONS = { timeout: 10_000 };
const photo = await createPhoto().toBuffer();

useTestServer();

async function uploadPhoto(buffer) {
  const ticket = await createTicket(await createUser(), { photos: [buffer] });
  return ticket.messages[0].photoUrls[0];
}

async function getStoredMetadata(buffer) {
  const response = await createClient().get(await uploadPhoto(buffer));
  return sharp(response.body).metadata();
}

/** Sends a ticket with two photos up to the middle of the second, and returns the open request. */
async function startPartialUpload(user, idempotencyKey) {
  const formData = new FormData();
  Object.entries(TICKET_FIELDS).forEach(([name, value]) => formData.append(name, value));
  formData.append('photos', new Blob([photo]), 'first.jpg');
  formData.append('photos', new Blob([photo]), 'second.jpg');
  const encodedForm = new Response(formData);
  const body = Buffer.from(await encodedForm.arrayBuffer());

  const request = http.request(`${testServer.url}/tickets`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Idempotency-Key': idempotencyKey,
      'Content-Type': encodedForm.headers.get('Content-Type'),
      'Content-Length': body.length,
    },
  });
  request.on('error', () => {});
  request.write(body.subarray(0, body.length - Math.floor(photo.length / 2)));
  return request;
}

describe('a stored photo', () => {
  it('is upright and has no GPS data', async () => {
    const rotatedPhoto = await createPhoto({ width: 40, height: 30 })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' } })
      .toBuffer();

    const metadata = await getStoredMetadata(rotatedPhoto);

    expect([metadata.width, metadata.height, metadata.exif]).toEqual([30, 40, undefined]);
  });

  it.each(['jpeg', 'png', 'webp'])('is a JPEG of 2560 pixels for a larger %s', async (format) => {
    const largePhoto = await createPhoto({ width: 3200, height: 100 }).toFormat(format).toBuffer();

    expect(await getStoredMetadata(largePhoto)).toMatchObject({ format: 'jpeg', width: 2560 });
  });

  it("is refused with another photo's signature, and without one", async () => {
    const [filePath] = (await uploadPhoto(photo)).split('?');
    const [, otherQuery] = (await uploadPhoto(photo)).split('?');

    expect((await createClient().get(`${filePath}?${otherQuery}`)).status).toBe(404);
    expect((await createClient().get(filePath)).status).toBe(404);
  });

  it('is refused once its URL is an hour old', async () => {
    const url = await uploadPhoto(photo);
    testServer.clock.advanceTime({ hours: 1 });

    expect((await createClient().get(url)).status).toBe(404);
  });
});

it.each([
  ['a fourth photo', [photo, photo, photo], 400, 'at most 3'],
  ['an oversized photo', [Buffer.alloc(15 * 1024 * 1024 + 1)], 413, '15 MB'],
  ['a text file named .jpg', [Buffer.from('Plain text')], 400, 'photo-2.jpg is not'],
])('refuses %s and stores nothing', async (description, furtherPhotos, status, message) => {
  const user = await createUser();
  const fileCount = await countFiles('private-files');

  const response = await postTicket(user, { photos: [photo, ...furtherPhotos] }).expect(status);

  expect(response.body.message).toContain(message);
  expect((await createClient(user).get('/tickets')).body.items).toEqual([]);
  expect(await countFiles('private-files')).toBe(fileCount);
  await expect.poll(() => countFiles('uploads'), POLL_OPTIONS).toBe(0);
});

it('refuses a reply to an unknown ticket before it decodes a photo', async () => {
  const photos = [Buffer.from('Not an image')];

  const response = await postReply(await createUser(), { id: randomUUID() }, { photos });

  expect(response.status).toBe(404);
});

it('names a text field above the size limit, even one that the route ignores', async () => {
  const response = await postTicket(await createUser(), { note: 'x'.repeat(17 * 1024) });

  expect(response.body.fieldErrors).toEqual({ note: 'Exceeds the limit of 16 kB per text field' });
});

it.each(['uploads', 'private-files'])(
  'answers 503 and stores nothing while %s cannot be written',
  async (directoryName) => {
    const user = await createUser();
    const directory = getStoragePath(directoryName);
    await rename(directory, `${directory}-unmounted`);
    onTestFinished(() => rename(`${directory}-unmounted`, directory));

    const response = await postTicket(user, { photos: [photo] });

    expect([response.status, response.body.code]).toEqual([503, 'SERVICE_UNAVAILABLE']);
    expect((await createClient(user).get('/tickets')).body.items).toEqual([]);
  },
);

it('deletes the photos of a message that cannot be stored', async () => {
  const fileCount = await countFiles('private-files');
  const repository = testServer.application.get(TicketMessagesRepository);
  vi.spyOn(repository, 'insertMessage').mockRejectedValueOnce(
    new ServiceUnavailableError('Database connection failed'),
  );

  await postTicket(await createUser(), { photos: [photo] }).expect(503);

  expect(await countFiles('private-files')).toBe(fileCount);
});

describe('a retry', () => {
  it('after a disconnect in the second photo gives one ticket and no orphaned file', async () => {
    const user = await createUser();
    const fileCount = await countFiles('private-files');
    const request = await startPartialUpload(user, 'draft-1');
    await expect.poll(() => countFiles('uploads'), POLL_OPTIONS).toBe(2);
    request.destroy();

    const ticket = await createTicket(user, { photos: [photo, photo], idempotencyKey: 'draft-1' });

    expect(ticket.messages[0].photoUrls).toHaveLength(2);
    expect((await createClient(user).get('/tickets')).body.items).toHaveLength(1);
    expect(await countFiles('private-files')).toBe(fileCount + 2);
    await expect.poll(() => countFiles('uploads'), POLL_OPTIONS).toBe(0);
    expect(testServer.logLines.join()).not.toContain('Internal server error');
  });

  it('that is concurrent stores the ticket and its photo once', async () => {
    const user = await createUser();
    const fileCount = await countFiles('private-files');

    const responses = await sendConcurrentRequests(5, () =>
      postTicket(user, { photos: [photo], idempotencyKey: 'draft-1' }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 5 });
    expect(new Set(responses.map((response) => response.body.id)).size).toBe(1);
    expect(await countFiles('private-files')).toBe(fileCount + 1);
  });

  it('with another photo returns IDEMPOTENCY_KEY_REUSED', async () => {
    const user = await createUser();
    await createTicket(user, { photos: [photo], idempotencyKey: 'draft-1' });
    const otherPhoto = await createPhoto({ background: 'navy' }).toBuffer();

    const response = await postTicket(user, { photos: [otherPhoto], idempotencyKey: 'draft-1' });

    expect(response.body.code).toBe('IDEMPOTENCY_KEY_REUSED');
  });
});

it("deletes the photos of an erased user, and keeps other users' photos", async () => {
  const otherUserUrl = await uploadPhoto(photo);
  const fileCount = await countFiles('private-files');
  const user = await createUser();
  const ticket = await createTicket(user, { photos: [photo, photo] });
  await postReply(user, ticket, { photos: [photo] }).expect(201);

  await publishDomainEvent(DomainEvent.USER_ERASING, { userId: user.id, email: user.email });
  await runQueuedJobs();

  expect(await countFiles('private-files')).toBe(fileCount);
  expect((await createClient().get(otherUserUrl)).status).toBe(200);
});
