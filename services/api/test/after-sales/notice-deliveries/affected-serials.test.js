import { beforeEach, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createProduct } from '../../factories/catalog.js';
import { createInstallationRecord } from '../../factories/installation-records.js';
import {
  AFFECTED_DATE,
  createDraftNotice,
  createPublishedNotice,
  extendAffectedSerial,
  installSerial,
  NOTICE_FIELDS,
  UNAFFECTED_DATE,
  updateNotice,
  withdrawNotice,
} from '../../factories/safety-notices.js';
import { createSilverOwner, createWarranty } from '../../factories/warranties.js';
import { createClient, runQueuedJobs, useTestServer } from '../../support/test-server.js';

useTestServer();

let owner;
let product;
let notice;

beforeEach(async () => {
  owner = await createSilverOwner();
  product = await createProduct();
  notice = await createPublishedNotice(product);
});

async function fetchPage(user, query = {}) {
  const path = `/safety-notices/${notice.id}/affected-serials`;
  return (await createClient(user).get(path).query(query).expect(200)).body;
}

it('returns the notice with the affected records and warranty extensions', async () => {
  const record = await installSerial(owner, product);
  const warranty = await extendAffectedSerial(owner, product);
  await installSerial(owner, product, UNAFFECTED_DATE);

  expect(await fetchPage(owner)).toMatchObject({
    notice: NOTICE_FIELDS,
    product: { materialNumber: product.materialNumber },
    totalCount: 2,
    items: [
      { serial: record.serial, consumerName: 'Eva Lang', installationRecordId: record.id },
      { serial: warranty.serial, productionDate: AFFECTED_DATE, warrantyId: warranty.id },
    ],
  });
});

it('lists a serial with both a record and a warranty extension once', async () => {
  const { id, serial } = await installSerial(owner, product);
  await createWarranty(owner, { serial });

  expect(await fetchPage(owner)).toMatchObject({
    totalCount: 1,
    items: [{ installationRecordId: id }],
  });
});

it('lists no serial of another company', async () => {
  await installSerial(owner, product);

  expect(await fetchPage(await createUser())).toMatchObject({ totalCount: 0, items: [] });
});

it("lists the company's records, and no warranty extension, for an employee", async () => {
  const employee = await createUser({ role: 'employee', companyId: owner.companyId });
  const { serial } = await installSerial(owner, product);
  await extendAffectedSerial(owner, product);

  expect(await fetchPage(employee)).toMatchObject({ totalCount: 1, items: [{ serial }] });
});

it('lists each consumer of a duplicate serial, across pages', async () => {
  const { serial } = await installSerial(owner, product);
  await createInstallationRecord(owner, { serial, project: { consumerName: 'Jan Roth' } });
  await createWarranty(owner, { serial, consumerName: 'Ute Vogel' });

  const firstPage = await fetchPage(owner, { limit: 1 });
  const lastPage = await fetchPage(owner, { cursor: firstPage.nextCursor });

  const names = [...firstPage.items, ...lastPage.items].map((item) => item.consumerName);
  expect(names.sort()).toEqual(['Eva Lang', 'Jan Roth', 'Ute Vogel']);
});

it('names a notified serial that a correction has excluded', async () => {
  const { serial } = await installSerial(owner, product);
  await runQueuedJobs();

  await updateNotice(notice, { producedUntil: '2025-03-02' });

  expect(await fetchPage(owner)).toMatchObject({ items: [], unaffectedSerials: [serial] });
});

it.each([
  [AFFECTED_DATE, 1],
  [UNAFFECTED_DATE, 0],
])('returns a record and a serial lookup made on %s with %i notices', async (date, count) => {
  const { serial, safetyNotices } = await installSerial(owner, product, date);

  const lookup = await createClient(owner)
    .get('/warranty-extensions/serial-lookup')
    .query({ serial });

  expect(safetyNotices).toHaveLength(count);
  expect(lookup.body.safetyNotices).toEqual(safetyNotices);
});

it('counts a record without a serial as affected by each notice of its product', async () => {
  const fields = { serial: null, materialNumber: product.materialNumber };

  const record = await createInstallationRecord(owner, fields);

  expect(record.safetyNotices).toMatchObject([{ id: notice.id }]);
  expect((await fetchPage(owner)).items).toMatchObject([
    { serial: null, installationRecordId: record.id },
  ]);
});

it('keeps the serial of an erased consumer, without the name', async () => {
  const { serial, consumerEmail } = await installSerial(owner, product);

  await createClient(await createAdministrator())
    .post('/admin/consumer-erasures')
    .send({ email: consumerEmail });

  expect((await fetchPage(owner)).items).toMatchObject([{ serial, consumerName: null }]);
});

it('returns a withdrawn notice with the reason', async () => {
  await withdrawNotice(notice, 'Wrong product');

  expect(await fetchPage(owner)).toMatchObject({ withdrawalReason: 'Wrong product' });
});

it('returns 404 for a draft', async () => {
  const { id } = await createDraftNotice(product);

  const response = await createClient(owner).get(`/safety-notices/${id}/affected-serials`);

  expect(response.status).toBe(404);
});
