import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createAdministrator } from '../../factories/accounts.js';
import {
  createSilverOwner,
  createWarranty,
  createWarrantyInput,
  listWarranties,
  postWarranty,
  requestGrant,
  requestResend,
  voidWarranty,
} from '../../factories/warranties.js';
import { findStoredText } from '../../support/stored-text.js';
import { createClient, runQueuedJobs, useTestServer } from '../../support/test-server.js';

let administrator;
let owner;
let warranty;

useTestServer();

beforeEach(async () => {
  administrator = await createAdministrator();
  owner = await createSilverOwner();
  const input = await createWarrantyInput({ consumerName: `Eva ${randomUUID()}` });
  warranty = (await postWarranty(owner, input).set('Idempotency-Key', 'grant').expect(201)).body;
});

function eraseConsumer() {
  return createClient(administrator)
    .post('/admin/consumer-erasures')
    .send({ email: warranty.consumerEmail })
    .expect(200);
}

async function findConsumerData() {
  return [
    ...(await findStoredText(warranty.consumerName)),
    ...(await findStoredText(warranty.consumerEmail)),
  ];
}

it('leaves neither name nor address in a table, a stored response or a queued mail', async () => {
  await requestResend(owner, warranty).set('Idempotency-Key', 'resend');
  expect(await findConsumerData()).toContain('public.outgoing_mails.content');

  await eraseConsumer();

  expect(await findConsumerData()).toEqual([]);
});

it('leaves no mail to an address that was corrected', async () => {
  warranty.consumerEmail = `corrected.${warranty.consumerEmail}`;
  await requestResend(owner, warranty).expect(200);

  await eraseConsumer();

  expect(await findConsumerData()).toEqual([]);
});

it('covers a voided extension and its reason', async () => {
  await voidWarranty(warranty, `${warranty.consumerName} has another unit`);

  await eraseConsumer();

  expect(await findConsumerData()).toEqual([]);
});

it('leaves nothing when resends run concurrently', async () => {
  const responses = await Promise.all([
    requestResend(owner, warranty),
    eraseConsumer(),
    requestResend(owner, warranty),
  ]);

  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await findConsumerData()).toEqual([]);
});

it('deletes the certificate file', async () => {
  await eraseConsumer();
  await runQueuedJobs();

  expect((await createClient().get(warranty.certificateUrl)).status).toBe(404);
});

it('keeps the serial extended and counted', async () => {
  const { serial } = warranty;

  await eraseConsumer();

  expect(await listWarranties(owner)).toMatchObject({
    remainingCount: 9,
    items: [{ serial, state: 'granted', consumerName: null, certificateUrl: null }],
  });
  expect((await requestGrant(owner, { serial })).body.code).toBe('SERIAL_ALREADY_EXTENDED');
});

it('refuses to resend afterwards', async () => {
  await eraseConsumer();

  expect((await requestResend(owner, warranty)).body.code).toBe('WARRANTY_CERTIFICATE_UNAVAILABLE');
});

it('keeps the data of other consumers', async () => {
  const { id, consumerEmail } = await createWarranty(owner);

  await eraseConsumer();

  const { body } = await createClient(owner).get(`/warranty-extensions/${id}`);
  expect(body).toMatchObject({ consumerEmail, confirmationState: 'queued' });
});
