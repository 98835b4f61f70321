import { beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import {
  createInstallationRecord,
  createRecordInput,
  deleteRecord,
  getPastDate,
  getRecord,
  listRecords,
  postRecord,
  putRecord,
} from '../../factories/installation-records.js';
import { createTeam } from '../../factories/memberships.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

let owner;
let employee;
let input;

useTestServer();

beforeEach(async () => {
  // 16 June in the program's time zone.
  testServer.clock.setTime('2026-06-15T22:30:00Z');
  ({ owner, colleague: employee } = await createTeam());
  input = await createRecordInput();
});

describe('POST /installation-records', () => {
  it('stores the record with its product and author', async () => {
    const response = await postRecord(employee, input).expect(201);

    expect(response.body).toMatchObject({
      ...input,
      installDate: '2026-06-16',
      companyId: employee.companyId,
      userName: employee.name,
      product: { name: expect.any(String) },
      remainingGrantDays: 90,
      isExtended: false,
    });
  });

  it.each([undefined, null, ' '])('stores %j as no e-mail address and no note', async (value) => {
    const { body } = await postRecord(employee, { ...input, consumerEmail: value, note: value });

    expect(body).toMatchObject({ consumerEmail: null, note: null });
  });

  it('normalizes a typed serial and e-mail address', async () => {
    const serial = [...input.serial.toLowerCase()].join('-');

    const { body } = await postRecord(employee, {
      ...input,
      serial,
      consumerEmail: ' Eva@Home.example',
    });

    expect(body).toMatchObject({ serial: input.serial, consumerEmail: 'eva@home.example' });
  });

  it('stores one record for concurrent requests with one ID', async () => {
    const responses = await sendConcurrentRequests(10, () => postRecord(employee, input));

    expect(countStatuses(responses)).toEqual({ 201: 10 });
    expect(await listRecords(owner)).toEqual([responses[0].body]);
  });

  it('keeps a correction when the creation is repeated', async () => {
    await postRecord(employee, input);
    await putRecord(owner, { ...input, consumerName: 'Eva Lange' });

    const response = await postRecord(employee, input).expect(201);

    expect(response.body.consumerName).toBe('Eva Lange');
  });

  it('gives an ID that two companies send concurrently to one of them', async () => {
    const users = [owner, await createUser()];

    const responses = await Promise.all(users.map((user) => postRecord(user, input)));

    expect(countStatuses(responses)).toEqual({ 201: 1, 404: 1 });
  });

  it('keeps the back office from deleting the serial', async () => {
    await postRecord(employee, input);

    const client = createClient(await createAdministrator());
    const response = await client.delete(`/admin/serials/${input.serial}`);

    expect(response.body.code).toBe('RECORD_IN_USE');
  });
});

describe('PUT /installation-records/:id', () => {
  it('replaces every field and keeps the author', async () => {
    await postRecord(employee, input);
    const correction = await createRecordInput({
      id: input.id,
      installDate: getPastDate(10),
      consumerName: 'Eva Lange',
      note: null,
    });

    const response = await putRecord(owner, correction).expect(200);

    expect(response.body).toMatchObject({
      ...correction,
      userId: employee.id,
      remainingGrantDays: 80,
    });
  });

  it('creates a record whose first version never arrived', async () => {
    await putRecord(employee, input).expect(200);

    expect(await listRecords(employee)).toMatchObject([input]);
  });

  it.each([{ serial: 'UNKNOWN1' }, { installDate: '2026-06-17' }])(
    'keeps the stored record when %j is refused',
    async (fields) => {
      await postRecord(employee, input);

      const response = await putRecord(employee, { ...input, ...fields });

      expect(response.clientError).toBe(true);
      expect(await listRecords(employee)).toMatchObject([input]);
    },
  );
});

describe.each([
  ['POST', postRecord],
  ['PUT', putRecord],
])('%s of a record', (method, sendRecord) => {
  it('returns SERIAL_NOT_FOUND for an unknown serial', async () => {
    const response = await sendRecord(employee, { ...input, serial: 'UNKNOWN1' }).expect(404);

    expect(response.body.code).toBe('SERIAL_NOT_FOUND');
  });

  it.each([
    ['installDate', '2026-06-17'],
    ['consumerName', ' '],
    ['consumerEmail', 'eva@home'],
    ['note', 'x'.repeat(1001)],
  ])('names an invalid %s', async (fieldName, value) => {
    const response = await sendRecord(employee, { ...input, [fieldName]: value }).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });

  it('does not restore a deleted record', async () => {
    await postRecord(employee, input);
    await deleteRecord(owner, input).expect(204);

    const response = await sendRecord(employee, input).expect(409);

    expect(response.body.code).toBe('INSTALLATION_RECORD_DELETED');
    expect(await listRecords(owner)).toEqual([]);
  });

  it('does not restore a record that is deleted concurrently', async () => {
    await postRecord(employee, input);

    await sendConcurrentRequests(9, (index) =>
      index === 4 ? deleteRecord(employee, input).expect(204) : sendRecord(employee, input),
    );

    expect(await listRecords(owner)).toEqual([]);
  });
});

describe.each([
  ['another company', () => createUser()],
  ['another employee', () => createUser({ role: 'employee', companyId: owner.companyId })],
])('%s', (description, createOtherUser) => {
  it.each([
    ['GET', getRecord],
    ['POST', postRecord],
    ['PUT', putRecord],
    ['DELETE', deleteRecord],
  ])('gets 404 for %s of the record, and changes nothing', async (method, sendRequest) => {
    const record = await createInstallationRecord(employee);

    const response = await sendRequest(await createOtherUser(), { ...input, id: record.id });

    expect(response.status).toBe(404);
    expect(response.body.code).toBe('NOT_FOUND');
    expect(await listRecords(employee)).toEqual([record]);
  });

  it('does not see the record in the list', async () => {
    await createInstallationRecord(employee);

    expect(await listRecords(await createOtherUser())).toEqual([]);
  });
});
