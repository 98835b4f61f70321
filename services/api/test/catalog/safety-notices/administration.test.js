import { describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createProduct, createSerial } from '../../factories/catalog.js';
import {
  AFFECTED_DATE,
  createDraftNotice,
  createPublishedNotice,
  installSerial,
  NOTICE_FIELDS,
  publishNotice,
  sendNoticeRequest,
  UNAFFECTED_DATE,
  updateNotice,
  withdrawNotice,
} from '../../factories/safety-notices.js';
import { createSilverOwner, createWarranty } from '../../factories/warranties.js';
import { createClient, runQueuedJobs, useTestServer } from '../../support/test-server.js';

useTestServer();

async function createWithdrawnNotice() {
  return (await withdrawNotice(await createPublishedNotice())).body;
}

function deleteNotice({ id }) {
  return sendNoticeRequest('delete', `/${id}`);
}

describe('a draft', () => {
  it.each([
    ['materialNumber', 'UNKNOWN1'],
    ['producedUntil', '2025-02-28'],
    ['instructions', ' '],
  ])('is refused with %s %j', async (field, value) => {
    const { materialNumber } = await createProduct();
    const fields = { ...NOTICE_FIELDS, materialNumber, [field]: value };

    const response = await sendNoticeRequest('post', '', fields);

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('can move to another product', async () => {
    const { materialNumber } = await createProduct();

    const response = await updateNotice(await createDraftNotice(), { materialNumber });

    expect(response.body).toMatchObject({ ...NOTICE_FIELDS, materialNumber, correctedAt: null });
  });

  it('checks a changed bound against the stored one', async () => {
    const response = await updateNotice(await createDraftNotice(), { producedFrom: '2025-04-01' });

    expect(response.body.fieldErrors).toHaveProperty('producedUntil');
  });

  it('can be deleted', async () => {
    const notice = await createDraftNotice();

    await deleteNotice(notice);

    expect((await sendNoticeRequest('get', `/${notice.id}`)).status).toBe(404);
  });
});

it.each([
  ['withdraw a draft', createDraftNotice, withdrawNotice],
  ['delete a published notice', createPublishedNotice, deleteNotice],
  ['delete a withdrawn notice', createWithdrawnNotice, deleteNotice],
  ['publish a withdrawn notice', createWithdrawnNotice, publishNotice],
  ['change a withdrawn notice', createWithdrawnNotice, (notice) => updateNotice(notice, {})],
])('refuses to %s', async (description, createNotice, sendRequest) => {
  const response = await sendRequest(await createNotice());

  expect(response.status).toBe(409);
  expect(response.body.code).toBe('INVALID_NOTICE_STATE');
});

it.each([
  ['publication', createPublishedNotice, publishNotice],
  ['withdrawal', createWithdrawnNotice, withdrawNotice],
])('leaves a notice unchanged by a repeated %s', async (description, createNotice, sendRequest) => {
  const notice = await createNotice();

  expect((await sendRequest(notice)).body).toEqual(notice);
});

it('keeps the product of a published notice', async () => {
  const { materialNumber } = await createProduct();

  const response = await updateNotice(await createPublishedNotice(), { materialNumber });

  expect(response.body.fieldErrors).toHaveProperty('materialNumber');
});

it('refuses to delete a product that has a notice', async () => {
  const { materialNumber } = await createPublishedNotice();
  const client = createClient(await createAdministrator());

  const response = await client.delete(`/admin/products/${materialNumber}`).expect(409);

  expect(response.body.message).toContain('safety notices');
});

it('filters the list by state and by a material number as typed', async () => {
  const product = await createProduct({ materialNumber: '458.103.00.1' });
  const { id } = await createPublishedNotice(product);
  await createDraftNotice(product);
  await createPublishedNotice();

  const response = await sendNoticeRequest('get', '?state=published&q=458-103');

  expect(response.body).toMatchObject({ items: [{ id }], totalCount: 1 });
});

it('counts the affected serials and companies before a notice exists', async () => {
  const product = await createProduct();
  const owner = await createSilverOwner();
  const { serial } = await installSerial(owner, product);
  await createWarranty(owner, { serial });
  await installSerial(owner, product);
  await installSerial(await createUser(), product, null);
  await installSerial(await createUser(), product, UNAFFECTED_DATE);
  await createSerial({ product, productionDate: AFFECTED_DATE });

  const response = await sendNoticeRequest(
    'get',
    `/impact?materialNumber=${product.materialNumber}&producedUntil=2025-03-31`,
  );

  expect(response.body).toEqual({
    serialCount: 4,
    undatedSerialCount: 1,
    installedSerialCount: 3,
    companyCount: 2,
  });
});

it('lists which company was notified of which serial', async () => {
  const product = await createProduct();
  const owner = await createUser();
  const { serial } = await installSerial(owner, product);
  const notice = await createPublishedNotice(product);
  await createPublishedNotice(product);
  await runQueuedJobs();

  const response = await createClient(await createAdministrator())
    .get('/admin/safety-notice-deliveries')
    .query({ noticeId: notice.id });

  expect(response.body.items).toMatchObject([
    { companyId: owner.companyId, serial, productionDate: AFFECTED_DATE },
  ]);
});
