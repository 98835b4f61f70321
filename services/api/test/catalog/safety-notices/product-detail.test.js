import { beforeEach, expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createProduct, createSerial } from '../../factories/catalog.js';
import {
  createDraftNotice,
  createPublishedNotice,
  NOTICE_FIELDS,
  publishNotice,
  UNAFFECTED_DATE,
  updateNotice,
  withdrawNotice,
} from '../../factories/safety-notices.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

let client;
let product;

beforeEach(async () => {
  client = createClient(await createUser({ role: 'employee' }));
  product = await createProduct();
});

async function fetchProduct() {
  return (await client.get(`/products/${product.materialNumber}`).expect(200)).body;
}

function correctTitle(notice) {
  return updateNotice(notice, { title: 'Risk of severe scalding' });
}

it('includes a published notice', async () => {
  const { id, publishedAt } = await createPublishedNotice(product);

  const { safetyNotices } = await fetchProduct();

  expect(safetyNotices).toEqual([{ ...NOTICE_FIELDS, id, issuedAt: publishedAt }]);
});

it('omits drafts, withdrawn notices and those of other products', async () => {
  await createDraftNotice(product);
  await withdrawNotice(await createPublishedNotice(product));
  await createPublishedNotice();

  expect((await fetchProduct()).safetyNotices).toEqual([]);
});

it('dates a corrected notice by its correction', async () => {
  const { body: notice } = await correctTitle(await createPublishedNotice(product));

  const { safetyNotices } = await fetchProduct();

  expect(safetyNotices).toMatchObject([{ title: notice.title, issuedAt: notice.correctedAt }]);
});

it('keeps the notice in the lookup of an unaffected serial, whose product can be saved', async () => {
  const { id } = await createPublishedNotice(product);
  const { serial } = await createSerial({ product, productionDate: UNAFFECTED_DATE });

  const response = await client.get('/products/lookup').query({ code: serial });

  expect(response.body.product.safetyNotices).toMatchObject([{ id }]);
});

it.each([
  ['publication', true, createDraftNotice, publishNotice],
  ['correction', true, createPublishedNotice, correctTitle],
  ['withdrawal', true, createPublishedNotice, withdrawNotice],
  ['change of a draft', false, createDraftNotice, correctTitle],
])('advances updatedAt on a %s: %s', async (description, isAdvanced, createNotice, sendRequest) => {
  const notice = await createNotice(product);
  const { updatedAt } = await fetchProduct();
  testServer.clock.advanceTime({ minutes: 1 });

  await sendRequest(notice);

  expect((await fetchProduct()).updatedAt > updatedAt).toBe(isAdvanced);
});
