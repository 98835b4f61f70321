import { describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createProduct } from '../../factories/catalog.js';
import {
  createPhoto,
  createTicket,
  postReply,
  postStaffReply,
  postTicket,
  TICKET_FIELDS,
} from '../../factories/tickets.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

describe('POST /tickets', () => {
  it('creates an open ticket with the product whose number was typed without dots', async () => {
    await createProduct({ materialNumber: '458.103.00.1', name: 'Basin mixer' });

    const ticket = await createTicket(await createUser({ role: 'employee' }), {
      materialNumber: '458103001',
    });

    expect(ticket).toMatchObject({
      status: 'open',
      materialNumber: '458.103.00.1',
      product: { name: 'Basin mixer' },
      messages: [{ text: TICKET_FIELDS.text, fromStaff: false, photoUrls: [] }],
    });
  });

  it('stores the scanned code, and treats a blank materialNumber as none', async () => {
    const fields = { scannedCode: '9529999999993', materialNumber: '' };

    const ticket = await createTicket(await createUser(), fields);

    expect(ticket).toMatchObject({ scannedCode: '9529999999993', product: null });
  });

  it('accepts a JSON body', async () => {
    const client = createClient(await createUser());

    expect((await client.post('/tickets').send(TICKET_FIELDS)).status).toBe(201);
  });

  it.each([
    ['10 characters', 'x'.repeat(10)],
    ['2000 characters with a CRLF line break', `${'ü'.repeat(1998)}\r\nx`],
  ])('accepts a text of %s', async (description, text) => {
    expect((await postTicket(await createUser(), { text })).status).toBe(201);
  });

  it.each([
    ['a padded text of 9 characters', { text: ` ${'x'.repeat(9)} ` }],
    ['a text of 2001 characters', { text: 'x'.repeat(2001) }],
    ['an unknown topic', { topic: 'invoice' }],
  ])('names the field for %s', async (description, fields) => {
    const response = await postTicket(await createUser(), fields).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(fields));
  });

  it('returns PRODUCT_NOT_FOUND for an unknown materialNumber', async () => {
    const response = await postTicket(await createUser(), { materialNumber: 'UNKNOWN' });

    expect([response.status, response.body.code]).toEqual([404, 'PRODUCT_NOT_FOUND']);
  });
});

it('pages tickets by their latest activity', async () => {
  const user = await createUser();
  const answeredTicket = await createTicket(user);
  const openTicket = await createTicket(user);
  testServer.clock.advanceTime({ minutes: 1 });
  await postStaffReply(await createAdministrator(), answeredTicket);

  const { body: firstPage } = await createClient(user).get('/tickets?limit=1');
  const { body: lastPage } = await createClient(user).get(
    `/tickets?cursor=${firstPage.nextCursor}`,
  );

  expect([...firstPage.items, ...lastPage.items]).toMatchObject([
    { id: answeredTicket.id, status: 'answered', excerpt: TICKET_FIELDS.text },
    { id: openTicket.id, status: 'open' },
  ]);
});

describe('POST /tickets/:id/messages', () => {
  it('opens an answered ticket again', async () => {
    const user = await createUser();
    const ticket = await createTicket(user);
    await postStaffReply(await createAdministrator(), ticket);

    const { body } = await postReply(user, ticket, { text: 'Thanks' });

    expect(body.status).toBe('open');
    expect(body.messages.map((message) => message.fromStaff)).toEqual([false, true, false]);
  });

  it('accepts a photo without text', async () => {
    const user = await createUser();
    const photos = [await createPhoto().toBuffer()];

    const { body } = await postReply(user, await createTicket(user), { photos });

    expect(body.messages[1]).toMatchObject({ text: '', photoUrls: [expect.any(String)] });
  });

  it('refuses a message with neither text nor photos', async () => {
    const user = await createUser();

    const response = await postReply(user, await createTicket(user), { text: ' ' }).expect(400);

    expect(response.body.fieldErrors).toHaveProperty('text');
  });

  it('adds one message for a repeated Idempotency-Key', async () => {
    const user = await createUser();
    const ticket = await createTicket(user);
    const fields = { text: 'It still drips.', idempotencyKey: 'reply-1' };
    await postReply(user, ticket, fields);

    const response = await postReply(user, ticket, fields);

    expect(response.body.messages).toHaveLength(2);
  });
});

it.each([
  ['the owner of the same company', (author) => ({ companyId: author.companyId })],
  ['another company', () => ({})],
])('hides a ticket from %s', async (description, getUserFields) => {
  const author = await createUser({ role: 'employee' });
  const ticket = await createTicket(author);
  const otherUser = await createUser(getUserFields(author));

  expect((await createClient(otherUser).get(`/tickets/${ticket.id}`)).status).toBe(404);
  expect((await postReply(otherUser, ticket)).status).toBe(404);
  expect((await createClient(otherUser).get('/tickets')).body.items).toEqual([]);
});
