import { describe, expect, it } from 'vitest';
import { createAdministrator, createEmailAddress } from '../../factories/accounts.js';
import { createProduct, createSerial } from '../../factories/catalog.js';
import {
  createSilverOwner,
  createWarranty,
  listWarranties,
  requestResend,
} from '../../factories/warranties.js';
import { extractPdfText } from '../../support/pdf-text.js';
import {
  countStatuses,
  createClient,
  runQueuedJobs,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

async function receiveMails({ consumerEmail }) {
  await runQueuedJobs();
  return testServer.inbox.listMails(consumerEmail);
}

async function getConfirmationState(owner) {
  return (await listWarranties(owner)).items[0].confirmationState;
}

it('keeps a name with markup and Polish letters as text in the mail and the PDF', async () => {
  const consumerName = "Łukasz <b>O'Neil</b>";
  const warranty = await createWarranty(await createSilverOwner(), { consumerName });

  const [mail] = await receiveMails(warranty);

  expect(mail.text).toContain(consumerName);
  expect(mail.html).toContain('Łukasz &lt;b&gt;O&#39;Neil&lt;/b&gt;');
  expect(await extractPdfText(mail.attachments[0].content)).toContain(consumerName);
});

it.each([
  ['en', 1000, ['extended by 1 year.', 'Installed on 1 March 2027', 'Issued on 2 March 2027']],
  ['de', 3000, ['um 2 Jahre', 'Eingebaut am 1. März 2027', 'Ausgestellt am 2. März 2027']],
])('writes the certificate in the language %s of the owner', async (language, points, texts) => {
  testServer.clock.setTime('2027-03-02T00:30:00+01:00');
  const owner = await createSilverOwner({ language, company: { points } });
  const warranty = await createWarranty(owner, { installDate: '2027-03-01' });

  const [mail] = await receiveMails(warranty);

  const pdfText = await extractPdfText(mail.attachments[0].content);
  for (const expected of [...texts, warranty.serial, 'Basin mixer', 'Berger Haustechnik']) {
    expect(pdfText).toContain(expected);
  }
});

it('prints the series, the finish, the guarantor and the terms on the certificate', async () => {
  await createClient(await createAdministrator())
    .patch('/admin/program-settings')
    .send({ guarantorAddress: 'Werkstraße 1\n34117 Kassel', warrantyTerms: 'Wear is excluded.' })
    .expect(200);
  const product = await createProduct({ name: 'Basin mixer', series: 'Lumera', finish: 'Chrome' });
  const { serial } = await createSerial({ product });

  const [mail] = await receiveMails(await createWarranty(await createSilverOwner(), { serial }));

  expect(await extractPdfText(mail.attachments[0].content)).toMatch(
    /Lumera Basin mixer, Chrome.*Guarantor.*Werkstraße 1, 34117 Kassel.*Warranty terms Wear is excluded/,
  );
});

it('reports a confirmation that staff have discarded as discarded', async () => {
  const owner = await createSilverOwner();
  const client = createClient(await createAdministrator());
  testServer.inbox.isAvailable = false;
  const warranty = await createWarranty(owner);
  await runQueuedJobs();
  const { body } = await client.get('/admin/failed-mails').query({ q: warranty.consumerEmail });

  await client.delete(`/admin/failed-mails/${body.items[0].id}`).expect(204);

  expect(await getConfirmationState(owner)).toBe('discarded');
});

it('grants while SMTP is down, and delivers the confirmation once it is back', async () => {
  testServer.inbox.isAvailable = false;
  const warranty = await createWarranty(await createSilverOwner());
  expect(await receiveMails(warranty)).toEqual([]);

  testServer.inbox.isAvailable = true;

  expect(await receiveMails(warranty)).toMatchObject([
    { attachments: [{ contentType: 'application/pdf' }] },
  ]);
});

it('reports a confirmation as queued, delayed and sent', async () => {
  const owner = await createSilverOwner();
  await createWarranty(owner);
  const states = [await getConfirmationState(owner)];

  for (const isAvailable of [false, true]) {
    testServer.inbox.isAvailable = isAvailable;
    await runQueuedJobs();
    states.push(await getConfirmationState(owner));
  }

  expect(states).toEqual(['queued', 'delayed', 'sent']);
});

it('serves the attached certificate at a signed URL for an hour', async () => {
  const warranty = await createWarranty(await createSilverOwner());
  const [mail] = await receiveMails(warranty);

  const response = await createClient().get(warranty.certificateUrl).responseType('blob');
  testServer.clock.advanceTime({ hours: 1 });

  expect(response.body.equals(mail.attachments[0].content)).toBe(true);
  expect((await createClient().get(warranty.certificateUrl)).status).toBe(404);
});

describe('resending', () => {
  it('sends a queued confirmation to the corrected address only', async () => {
    const owner = await createSilverOwner();
    const warranty = await createWarranty(owner);
    const correction = { id: warranty.id, consumerEmail: createEmailAddress() };

    const { body } = await requestResend(owner, correction);

    expect(body).toMatchObject({ ...correction, remainingResendCount: 2 });
    expect((await receiveMails(correction))[0].attachments).toHaveLength(1);
    expect(await receiveMails(warranty)).toEqual([]);
  });

  it('accepts exactly 3 of 6 concurrent requests', async () => {
    const owner = await createSilverOwner();
    const warranty = await createWarranty(owner);

    const responses = await sendConcurrentRequests(6, () => requestResend(owner, warranty));

    expect(countStatuses(responses)).toEqual({ 200: 3, 409: 3 });
    expect(responses.map(({ body }) => body.code)).toContain('RESEND_LIMIT_REACHED');
    expect((await listWarranties(owner)).items).toMatchObject([{ remainingResendCount: 0 }]);
  });

  it('counts a repeated Idempotency-Key once', async () => {
    const owner = await createSilverOwner();
    const warranty = await createWarranty(owner);
    await requestResend(owner, warranty).set('Idempotency-Key', 'resend');

    const { body } = await requestResend(owner, warranty).set('Idempotency-Key', 'resend');

    expect(body.remainingResendCount).toBe(2);
  });
});
