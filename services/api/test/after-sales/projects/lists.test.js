import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createProduct, createSerial } from '../../factories/catalog.js';
import {
  addRecord,
  createInstallationRecord,
  createProject,
  fetchRecordPage,
  getPastDate,
  listProjects,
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

describe('GET /projects', () => {
  it("shows an employee the owner's project with its records", async () => {
    const { id, projectId } = await createInstallationRecord(owner);
    const employee = await createUser({ role: 'employee', companyId: owner.companyId });

    expect(await listProjects(employee)).toMatchObject([{ id: projectId, records: [{ id }] }]);
  });

  it('finds a project by words of its consumer, address, products and serials', async () => {
    const project = await createProject(owner, {
      consumerName: 'Jan Müller',
      address: 'Goethestraße 12',
    });
    const product = await createProduct({ name: 'Spülkasten', materialNumber: '771.205' });
    const { serial } = await createSerial({ serial: 'QX998877' });
    await addRecord(owner, project, { serial: null, materialNumber: product.materialNumber });
    await addRecord(owner, project, { serial });
    await createInstallationRecord(owner);
    const queries = [
      'Muller',
      'mueller jan',
      'goethestrasse',
      'spulkasten',
      '771205',
      'qx-9988',
      'Müller Spülkasten',
    ];

    const results = await Promise.all(queries.map((q) => listProjects(owner, { q })));

    expect(results).toMatchObject(queries.map(() => [{ id: project.id }]));
  });

  it.each(['Lang Meier', '%', '.*', '('])('finds no project for %j', async (q) => {
    await createInstallationRecord(owner);

    expect(await listProjects(owner, { q })).toEqual([]);
  });

  it('lists as extendable only projects with an unextended serial in its grant period', async () => {
    const { projectId, materialNumber } = await createRecordOfAge(90);
    await createRecordOfAge(91);
    await createInstallationRecord(owner, { serial: null, materialNumber });

    expect(await listProjects(owner, { filter: 'extendable' })).toMatchObject([{ id: projectId }]);
  });

  it('pages from the latest change', async () => {
    const changedProject = await createProject(owner);
    testServer.clock.advanceTime({ minutes: 1 });
    const newerProject = await createProject(owner);
    testServer.clock.advanceTime({ minutes: 1 });
    await addRecord(owner, changedProject);

    const { body: firstPage } = await createClient(owner).get('/projects?limit=1');
    const lastItems = await listProjects(owner, { limit: 1, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastItems]).toMatchObject([
      { id: changedProject.id },
      { id: newerProject.id },
    ]);
  });
});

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
    const record = await createInstallationRecord(owner, {
      project: { consumerName: 'Aylin Demir' },
    });
    await createInstallationRecord(owner);
    await createInstallationRecord(await createUser(), { serial: record.serial });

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
    ['projectId', 'projectId'],
  ])('finds a record when %s is its %s', async (parameterName, fieldName) => {
    const companyName = `Company ${randomUUID()}`;
    const author = await createUser({ company: { name: companyName } });
    const record = await createInstallationRecord(author, {
      project: { consumerName: randomUUID() },
    });
    const expectedRecord = { ...record, companyName };
    await createInstallationRecord(owner);

    const response = await createClient(await createAdministrator())
      .get('/admin/installation-records')
      .query({ [parameterName]: expectedRecord[fieldName] });

    expect(response.body).toEqual({ items: [expectedRecord], totalCount: 1 });
  });
});

it('finds a project by its address in the back office', async () => {
  const address = randomUUID();
  const { projectId } = await createInstallationRecord(owner, { project: { address } });

  const client = createClient(await createAdministrator());
  const response = await client.get('/admin/projects').query({ q: address });

  expect(response.body).toMatchObject({
    items: [{ id: projectId, recordCount: 1 }],
    totalCount: 1,
  });
});
