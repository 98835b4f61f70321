import { describe, expect, it } from 'vitest';
import { RedactionService } from '../../../src/after-sales/customer-requests/redaction.service.js';
import { createProduct, createSerial, createSparePart } from '../../factories/catalog.js';
import {
  acceptOffer,
  createCustomerRequest,
  createOfferedRequest,
  declineOffer,
  getAdminRequest,
  getOffer,
  listOffers,
  sendAdminRequest,
} from '../../factories/customer-requests.js';
import { listNotifications } from '../../factories/notifications.js';
import { findStoredText } from '../../support/stored-text.js';
import { runQueuedJobs, testServer, useTestServer } from '../../support/test-server.js';

const DESCRIPTION = 'The mixer drips. Call Eva Lindqvist on 030 23125777, Kastanienallee 77.';
const CONTACT_PATTERN = /lindqvist|23125777|kastanienallee/i;

useTestServer();

describe('contact details', () => {
  it('are hidden before accepting, also in the description', async () => {
    const { owner } = await createOfferedRequest({ description: DESCRIPTION });

    expect(await listOffers(owner)).toMatchObject([
      { consumerContact: null, description: 'The mixer drips. Call […] on […], […].' },
    ]);
  });

  it('are not returned to a company that declines', async () => {
    const { request, owner } = await createOfferedRequest({ description: DESCRIPTION });

    const response = await declineOffer(owner, request).expect(200);

    expect(response.text).not.toMatch(CONTACT_PATTERN);
  });

  it('are returned only to the assigned company after 10 concurrent accepts', async () => {
    const { request, owners } = await createOfferedRequest({
      companyCount: 10,
      description: DESCRIPTION,
    });

    const bodiesByOwner = await Promise.all(
      owners.map(async (owner) => [
        (await acceptOffer(owner, request)).body,
        (await getOffer(owner, request)).body,
        ...(await listOffers(owner)),
      ]),
    );

    expect(
      bodiesByOwner.filter((bodies) => CONTACT_PATTERN.test(JSON.stringify(bodies))),
    ).toMatchObject([Array(3).fill({ state: 'accepted', description: DESCRIPTION })]);
  });

  it('are in no notification, mail or log line', async () => {
    const { request, owners } = await createOfferedRequest({
      companyCount: 10,
      description: DESCRIPTION,
    });
    await Promise.all(owners.map((owner) => acceptOffer(owner, request)));
    await runQueuedJobs();

    const mails = owners.flatMap(({ email }) => testServer.inbox.listMails(email));
    const notifications = (await Promise.all(owners.map(listNotifications))).flat();
    const text = JSON.stringify([mails, notifications, testServer.logLines]);
    expect([mails.length, notifications.length]).toEqual([10, 10]);
    expect(text).not.toMatch(CONTACT_PATTERN);
  });
});

describe('the redacted description', () => {
  it("is in the offer's mail", async () => {
    const { owner } = await createOfferedRequest({ description: DESCRIPTION });

    await runQueuedJobs();

    expect(testServer.inbox.listMails(owner.email)[0].text).toContain(
      'The mixer drips. Call […] on […], […].',
    );
  });

  it('keeps the numbers of the catalog, and no other long number', async () => {
    await createProduct({ materialNumber: '458.103.00.1', ean: '4005176000003' });
    await createSparePart({ partNumber: '08565000' });
    await createSerial({ serial: 'AB123456' });
    const catalogNumbers = '458103001, EAN 4005176000003, part 08 565 000, serial ab123456';

    const request = await createCustomerRequest({ description: `${catalogNumbers}, or 08565001` });

    expect(request.redactedDescription).toBe(`${catalogNumbers}, or […]`);
  });

  it('is computed at start-up after a migration has cleared it', async () => {
    const { owner } = await createOfferedRequest({ description: 'Call 0171 2345678 9am to 5pm' });
    await testServer.database.sendQuery('UPDATE customer_requests SET redacted_description = NULL');

    await testServer.application.get(RedactionService).onApplicationBootstrap();

    expect(await listOffers(owner)).toMatchObject([{ description: 'Call […] 9am to 5pm' }]);
  });
});

describe('erasing a consumer', () => {
  it('deletes their open and accepted requests, with the description', async () => {
    const consumerContact = { name: 'Ole Brandvold', email: 'brandvold@home.example' };
    const fields = { consumerContact, description: 'Ring at Brandvold.' };
    await createCustomerRequest(fields);
    const { request, owner } = await createOfferedRequest(fields);
    await acceptOffer(owner, request).expect(200);

    await sendAdminRequest('post', '/consumer-erasures', { email: 'Brandvold@Home.example' });

    expect(await findStoredText('Brandvold')).toEqual([]);
    expect((await getOffer(owner, request)).status).toBe(404);
  });

  it("keeps another consumer's request", async () => {
    const request = await createCustomerRequest();

    await sendAdminRequest('post', '/consumer-erasures', { email: 'other@home.example' });

    expect(await getAdminRequest(request)).toEqual(request);
  });
});
