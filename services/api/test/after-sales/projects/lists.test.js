import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import {
  createInstallationRecord,
  fetchRecordPage,
  getPastDate,
  listRecords,
} from '../../factories/installation-records.js';
import { createSilverOwner, createWarranty, voidWarranty } from '../../factories/warranties.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

let owner;

useTestServer();

beforeEach(async () => {
  testServer.clock.setTime('2026-06-15T10:00:00Z');
  owner = await createSilverOwner();
});

function createRecordOfAge(dayCount) {
  return createInstallationRecord(owner, { installDate: getPastDate(dayCount) });
}

describe('GET /installation-records', () => {
  it.each([
    [75, 15],
    [90, 0],
    [91, null],
  ])('counts the days left on day %i as %j', async (dayCount, remainingGrantDays) => {
    await createRecordOfAge(dayCount);

    expect(await listRecords(owner)).toMatchObject([{ remainingGrantDays }]);
  });

  it("names the company's own warranty extension", async () => {
    const { serial } = await createInstallationRecord(owner);
    const warranty = await createWarranty(owner, { serial });

    expect(await listRecords(owner)).toMatchObject([{ isExtended: true, warrantyId: warranty.id }]);
  });

  it("withholds the ID of another company's extension", async () => {
    const { serial } = await createInstallationRecord(owner);
    await createWarranty(await createSilverOwner(), { serial });

    expect(await listRecords(owner)).toMatchObject([{ isExtended: true, warrantyId: null }]);
  });

  it('ignores a voided extension', async () => {
    const record = await createInstallationRecord(owner);
    await voidWarranty(await createWarranty(owner, { serial: record.serial }));

    expect(await listRecords(owner, { filter: 'extendable' })).toEqual([record]);
  });

  it('leaves extended and expired records out of the extendable ones', async () => {
    const extendableRecord = await createRecordOfAge(90);
    await createRecordOfAge(91);
    await createWarranty(owner, { serial: (await createRecordOfAge(1)).serial });

    expect(await listRecords(owner, { filter: 'extendable' })).toEqual([extendableRecord]);
  });

  it.each([
    ['all', [90, 60, 60, 10]],
    ['extendable', [10, 60, 60, 90]],
  ])('pages through %s records in order', async (filter, expectedDays) => {
    await Promise.all([30, 0, 80, 30].map(createRecordOfAge));

    const firstPage = await fetchRecordPage(owner, { filter, limit: 2 });
    const lastPage = await fetchRecordPage(owner, {
      filter,
      limit: 2,
      cursor: firstPage.nextCursor,
    });

    const records = [...firstPage.items, ...lastPage.items];
    expect(records.map((record) => record.remainingGrantDays)).toEqual(expectedDays);
    expect(new Set(records.map((record) => record.id)).size).toBe(4);
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each(['serial', 'consumerName', 'consumerEmail'])('searches by %s', async (fieldName) => {
    const record = await createInstallationRecord(owner, { consumerName: 'Aylin Demir' });
    await createInstallationRecord(owner);
    await createInstallationRecord(await createUser(), { ...record, id: randomUUID() });

    expect(await listRecords(owner, { q: record[fieldName].toLowerCase() })).toEqual([record]);
  });
});

describe('GET /admin/installation-records', () => {
  it.each([
    ['q', 'serial'],
    ['q', 'consumerName'],
    ['q', 'consumerEmail'],
    ['q', 'companyName'],
    ['companyId', 'companyId'],
  ])('finds a record when %s is its %s', async (parameterName, fieldName) => {
    const companyName = `Company ${randomUUID()}`;
    const author = await createUser({ company: { name: companyName } });
    const record = await createInstallationRecord(author, { consumerName: randomUUID() });
    const expectedRecord = { ...record, companyName };
    await createInstallationRecord(owner);

    const response = await createClient(await createAdministrator())
      .get('/admin/installation-records')
      .query({ [parameterName]: expectedRecord[fieldName] });

    expect(response.body).toEqual({ items: [expectedRecord], totalCount: 1 });
  });
});
