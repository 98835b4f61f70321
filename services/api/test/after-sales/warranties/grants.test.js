import { describe, expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createProduct, createSerial } from '../../factories/catalog.js';
import {
  createSilverOwner,
  createWarranty,
  createWarrantyInput,
  listWarranties,
  postWarranty,
  requestGrant,
  requestResend,
} from '../../factories/warranties.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer({ PROGRAM_TIME_ZONE: 'Europe/Berlin' });

describe('status', () => {
  it.each([
    ['Silver', 1000, { extraYears: 1, yearlyLimit: 10, remainingCount: 9 }],
    ['Gold', 3000, { extraYears: 2, yearlyLimit: 50, remainingCount: 49 }],
  ])('applies the extra years and the limit of %s', async (status, points, expected) => {
    const owner = await createUser({ company: { points } });

    await createWarranty(owner);

    expect(await listWarranties(owner)).toMatchObject({
      ...expected,
      items: [{ extraYears: expected.extraYears }],
    });
  });

  it('refuses a Bronze company', async () => {
    const response = await requestGrant(await createUser({ company: { points: 999 } }));

    expect(response).toMatchObject({ status: 409, body: { code: 'INSUFFICIENT_STATUS' } });
  });

  it('keeps earlier grants in the list of a company that is back at Bronze', async () => {
    const owner = await createSilverOwner();
    const { id } = await createWarranty(owner);
    await testServer.database.executeStatement(
      `UPDATE companies SET points = 0, highest_status = 'Bronze' WHERE id = $1`,
      [owner.companyId],
    );

    expect(await listWarranties(owner)).toMatchObject({ remainingCount: 0, items: [{ id }] });
  });
});

describe('yearly limit', () => {
  it('accepts exactly 10 of 15 concurrent grants of a Silver company', async () => {
    const owner = await createSilverOwner();
    const inputs = await Promise.all(Array.from({ length: 15 }, () => createWarrantyInput()));

    const responses = await Promise.all(inputs.map((input) => postWarranty(owner, input)));

    expect(countStatuses(responses)).toEqual({ 201: 10, 409: 5 });
    expect(responses.find(({ status }) => status === 409).body).toEqual({
      code: 'YEARLY_LIMIT_REACHED',
      message: 'Yearly limit reached',
    });
    expect((await listWarranties(owner)).items).toHaveLength(10);
  });

  it('is shared by two owners who grant concurrently', async () => {
    const owner = await createSilverOwner();
    const owners = [owner, await createUser({ companyId: owner.companyId })];
    const inputs = await Promise.all(Array.from({ length: 12 }, () => createWarrantyInput()));

    const responses = await Promise.all(
      inputs.map((input, index) => postWarranty(owners[index % 2], input)),
    );

    expect(countStatuses(responses)).toEqual({ 201: 10, 409: 2 });
  });

  it('restarts at midnight on 1 January in the time zone of the program', async () => {
    testServer.clock.setTime('2027-12-31T23:59:59+01:00');
    const owner = await createSilverOwner();
    await createWarranty(owner);
    expect(await listWarranties(owner)).toMatchObject({ year: 2027, remainingCount: 9 });

    testServer.clock.advanceTime({ seconds: 1 });

    expect(await listWarranties(owner)).toMatchObject({ year: 2028, remainingCount: 10 });
  });

  it('refuses the 11th grant until the last second of the year, and accepts it after', async () => {
    testServer.clock.setTime('2027-12-31T23:59:59+01:00');
    const owner = await createSilverOwner();
    await Promise.all(Array.from({ length: 10 }, () => createWarranty(owner)));
    expect((await requestGrant(owner)).body.code).toBe('YEARLY_LIMIT_REACHED');

    testServer.clock.advanceTime({ seconds: 1 });

    expect((await requestGrant(owner)).status).toBe(201);
  });

  it('counts a grant in the year of its grant date, not of its install date', async () => {
    testServer.clock.setTime('2028-01-01T00:00:00+01:00');
    const owner = await createSilverOwner();

    await createWarranty(owner, { installDate: '2027-12-15' });

    expect(await listWarranties(owner)).toMatchObject({ year: 2028, remainingCount: 9 });
  });
});

describe('install date', () => {
  // The 90 days from 15 January include the change to daylight-saving time.
  it.each([
    ['2027-01-14T23:59:59+01:00', 400],
    ['2027-01-15T00:00:00+01:00', 201],
    ['2027-04-15T23:59:59+02:00', 201],
    ['2027-04-16T00:00:00+02:00', 400],
  ])('at %s, answers %i for 15 January', async (time, expectedStatus) => {
    testServer.clock.setTime(time);

    const response = await requestGrant(await createSilverOwner(), { installDate: '2027-01-15' });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('serial', () => {
  it('is extended once when two companies grant it concurrently', async () => {
    const owners = [await createSilverOwner(), await createSilverOwner()];
    const input = await createWarrantyInput();

    const responses = await Promise.all(owners.map((owner) => postWarranty(owner, input)));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 1 });
    expect(responses.map(({ body }) => body.code)).toContain('SERIAL_ALREADY_EXTENDED');
    const pages = await Promise.all(owners.map((owner) => listWarranties(owner)));
    expect(pages.flatMap(({ items }) => items)).toHaveLength(1);
  });

  it('ignores case, spaces and hyphens', async () => {
    await createSerial({ serial: 'AB123456' });

    const warranty = await createWarranty(await createSilverOwner(), { serial: 'ab-123 456' });

    expect(warranty.serial).toBe('AB123456');
  });

  it('must exist', async () => {
    const response = await requestGrant(await createSilverOwner(), { serial: 'UNKNOWN1' });

    expect(response).toMatchObject({ status: 404, body: { code: 'SERIAL_NOT_FOUND' } });
  });

  it('is looked up with its product, and without the data of its extension', async () => {
    const { serial } = await createSerial({ product: await createProduct({ name: 'Shower' }) });
    await createWarranty(await createSilverOwner(), { serial });

    const { body } = await createClient(await createSilverOwner())
      .get('/warranty-extensions/serial-lookup')
      .query({ serial });

    expect(body).toEqual({
      serial,
      productionDate: '2026-05-04',
      safetyNotices: [],
      product: expect.objectContaining({ name: 'Shower' }),
      isExtended: true,
    });
  });
});

describe('Idempotency-Key', () => {
  it('gives concurrent repeats the same extension', async () => {
    const owner = await createSilverOwner();
    const input = await createWarrantyInput();

    const responses = await sendConcurrentRequests(5, () =>
      postWarranty(owner, input).set('Idempotency-Key', 'grant'),
    );

    expect(countStatuses(responses)).toEqual({ 201: 5 });
    expect((await listWarranties(owner)).items).toHaveLength(1);
  });

  it('returns the first success after the 90 days have passed', async () => {
    testServer.clock.setTime('2027-04-15T23:59:59+02:00');
    const owner = await createSilverOwner();
    const input = await createWarrantyInput({ installDate: '2027-01-15' });
    const { body } = await postWarranty(owner, input).set('Idempotency-Key', 'grant').expect(201);
    testServer.clock.advanceTime({ days: 1 });

    const response = await postWarranty(owner, input).set('Idempotency-Key', 'grant');

    expect(response.body.id).toBe(body.id);
  });
});

it.each([
  ['consumerName', ' '],
  ['consumerEmail', 'eva.lang'],
  ['consumerEmail', 'eva@home.example, max@home.example'],
  ['installDate', '2027-02-30'],
  ['installDate', '2020-01-01'],
  ['installDate', '2999-01-01'],
])('names %s when it is "%s"', async (fieldName, value) => {
  const response = await requestGrant(await createSilverOwner(), { [fieldName]: value });

  expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
});

it('returns "Owner only" when an employee lists or grants', async () => {
  const employee = await createSilverOwner({ role: 'employee' });
  const expected = { status: 403, body: { code: 'OWNER_ONLY', message: 'Owner only' } };

  expect(await createClient(employee).get('/warranty-extensions')).toMatchObject(expected);
  expect(await requestGrant(employee)).toMatchObject(expected);
});

it('hides an extension from another company', async () => {
  const warranty = await createWarranty(await createSilverOwner());
  const otherOwner = await createSilverOwner();

  const response = await createClient(otherOwner).get(`/warranty-extensions/${warranty.id}`);

  expect(response.status).toBe(404);
  expect((await requestResend(otherOwner, warranty)).status).toBe(404);
  expect((await listWarranties(otherOwner)).items).toEqual([]);
});

it('pages through extensions, newest first', async () => {
  const owner = await createSilverOwner();
  const older = await createWarranty(owner);
  testServer.clock.advanceTime({ seconds: 1 });
  const newer = await createWarranty(owner);

  const firstPage = await listWarranties(owner, { limit: 1 });
  const secondPage = await listWarranties(owner, { limit: 1, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ id: newer.id }]);
  expect(secondPage).toMatchObject({ items: [{ id: older.id }], nextCursor: null });
});

it("refuses an installation before the unit's production date", async () => {
  testServer.clock.setTime('2026-06-15T10:00:00Z');
  const { serial } = await createSerial({ productionDate: '2026-06-02' });

  const response = await requestGrant(await createSilverOwner(), {
    serial,
    installDate: '2026-06-01',
  });

  expect(response.body.fieldErrors.installDate).toContain('production date 2026-06-02');
});
