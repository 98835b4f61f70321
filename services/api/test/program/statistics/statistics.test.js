import { beforeEach, expect, it } from 'vitest';
import { createAdministrator, createCompany, createUser } from '../../factories/accounts.js';
import { createProduct } from '../../factories/catalog.js';
import { buildScan, sendScans } from '../../factories/scans.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

useTestServer();
beforeEach(() => testServer.database.sendQuery('TRUNCATE companies, products CASCADE'));

async function getStatistics() {
  return (await createClient(await createAdministrator()).get('/admin/statistics')).body;
}

async function scanCodes(...codes) {
  await sendScans(
    await createUser(),
    codes.map((code) => buildScan(code)),
  );
}

it("counts scans on the day of the program's time zone", async () => {
  const product = await createProduct();
  testServer.clock.setTime('2027-03-09T23:30:00Z');
  await scanCodes(product.materialNumber, 'UNKNOWN1', 'UNKNOWN2');

  const { scansPerDay } = await getStatistics();

  expect(scansPerDay).toHaveLength(30);
  expect(scansPerDay.slice(-2)).toEqual([
    { date: '2027-03-09', matchedCount: 0, unmatchedCount: 0 },
    { date: '2027-03-10', matchedCount: 1, unmatchedCount: 2 },
  ]);
});

it('counts the companies of every status', async () => {
  await Promise.all([0, 999, 3000].map((points) => createCompany({ points })));

  expect((await getStatistics()).companiesPerStatus).toEqual([
    { status: 'Bronze', companyCount: 2 },
    { status: 'Silver', companyCount: 0 },
    { status: 'Gold', companyCount: 1 },
  ]);
});

it('lists the most often scanned unmatched code first', async () => {
  await scanCodes('RARE01', 'UNKNOWN1', 'UNKNOWN1');
  await scanCodes('UNKNOWN1');

  expect((await getStatistics()).unmatchedCodes).toMatchObject([
    { code: 'UNKNOWN1', scanCount: 3, userCount: 2 },
    { code: 'RARE01', scanCount: 1, userCount: 1 },
  ]);
});

it('lists the GS1 codes of one product under its EAN', async () => {
  const scans = ['A1', 'A2'].map((serial) =>
    buildScan(`(01)09520000000011(21)${serial}`, { gtin: '09520000000011', serial }),
  );
  await sendScans(await createUser(), scans);

  expect((await getStatistics()).unmatchedCodes).toMatchObject([
    { code: '9520000000011', scanCount: 2 },
  ]);
});

it('leaves out a code that has been added to the catalog', async () => {
  await scanCodes('NEW100');
  await createProduct({ materialNumber: 'NEW100' });

  expect((await getStatistics()).unmatchedCodes).toEqual([]);
});
