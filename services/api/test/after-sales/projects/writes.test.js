import { beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createProduct, createSerial } from '../../factories/catalog.js';
import {
  addRecord,
  createProject,
  createProjectInput,
  createRecordInput,
  deleteProject,
  deleteRecord,
  listProjects,
  listRecords,
  patchProject,
  patchRecord,
  postProject,
  postRecord,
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
let project;
let input;

useTestServer();

beforeEach(async () => {
  // 16 June in the program's time zone.
  testServer.clock.setTime('2026-06-15T22:30:00Z');
  ({ owner, colleague: employee } = await createTeam());
  project = await createProject(employee);
  input = await createRecordInput(project);
});

describe('POST /projects', () => {
  it.each([undefined, null, ' '])(
    'stores %j as no e-mail address, address and note',
    async (value) => {
      const fields = { consumerEmail: value, address: value, note: value };

      expect(await createProject(employee, fields)).toMatchObject({
        consumerEmail: null,
        address: null,
        note: null,
        userName: employee.name,
        records: [],
      });
    },
  );

  it('stores one project for concurrent requests with one ID', async () => {
    const fields = createProjectInput();

    const responses = await sendConcurrentRequests(5, () => postProject(employee, fields));

    expect(countStatuses(responses)).toEqual({ 201: 5 });
    expect(await listProjects(owner)).toHaveLength(2);
  });

  it('keeps a correction when the creation is repeated', async () => {
    await patchProject(owner, project, { consumerName: 'Eva Lange' });

    const response = await postProject(employee, project).expect(201);

    expect(response.body.consumerName).toBe('Eva Lange');
  });

  it.each([
    ['consumerName', ' '],
    ['consumerEmail', 'eva@home'],
    ['note', 'x'.repeat(1001)],
  ])('names an invalid %s', async (fieldName, value) => {
    const fields = createProjectInput({ [fieldName]: value });

    const response = await postProject(employee, fields).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });
});

describe('PATCH /projects/:id', () => {
  it("keeps the owner's correction when an employee's note arrives later", async () => {
    await patchProject(owner, project, { consumerName: 'Eva Lange', address: '' });

    const { body } = await patchProject(employee, project, { note: 'Key at the bakery' });

    expect(body).toMatchObject({
      consumerName: 'Eva Lange',
      consumerEmail: project.consumerEmail,
      address: null,
      note: 'Key at the bakery',
    });
  });

  it('keeps a later edit when an Idempotency-Key is repeated', async () => {
    const sendEdit = () =>
      patchProject(employee, project, { note: 'First' }).set('Idempotency-Key', 'edit');
    await sendEdit();
    await patchProject(owner, project, { note: 'Second' });

    const response = await sendEdit().expect(200);

    expect(response.body.note).toBe('Second');
  });
});

describe('POST /installation-records', () => {
  it('stores the record with its product and author', async () => {
    const serial = [...input.serial.toLowerCase()].join('-');

    const response = await postRecord(owner, { ...input, serial }).expect(201);

    expect(response.body).toMatchObject({
      ...input,
      installDate: '2026-06-16',
      consumerName: project.consumerName,
      userName: owner.name,
      product: { name: expect.any(String) },
      remainingGrantDays: 90,
      isExtended: false,
    });
  });

  it('stores a product without a serial', async () => {
    const { materialNumber } = await createProduct();

    await addRecord(employee, project, { serial: undefined, materialNumber });

    expect(await listProjects(owner)).toMatchObject([
      { records: [{ serial: null, product: { materialNumber } }] },
    ]);
  });

  it('stores one record for concurrent requests with one ID', async () => {
    const fields = { ...input, rejectsDuplicate: true };

    const responses = await sendConcurrentRequests(5, () => postRecord(employee, fields));

    expect(countStatuses(responses)).toEqual({ 201: 5 });
    expect(await listRecords(owner)).toEqual([responses[0].body]);
  });

  it('gives an ID that two companies send concurrently to one of them', async () => {
    const otherOwner = await createUser();
    const otherInput = { ...input, projectId: (await createProject(otherOwner)).id };

    const responses = await Promise.all([
      postRecord(owner, input),
      postRecord(otherOwner, otherInput),
    ]);

    expect(countStatuses(responses)).toEqual({ 201: 1, 404: 1 });
  });

  it("returns 404 for another company's project", async () => {
    await postRecord(await createUser(), input).expect(404);

    expect(await listProjects(owner)).toMatchObject([{ records: [] }]);
  });

  it('requires a serial or a material number', async () => {
    const response = await postRecord(employee, { ...input, serial: null }).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['serial']);
  });

  it("refuses a material number that is not the serial's", async () => {
    const { materialNumber } = await createProduct();

    const response = await postRecord(employee, { ...input, materialNumber }).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['materialNumber']);
  });

  it('accepts an installation on the production date', async () => {
    const record = await addRecord(employee, project, { installDate: '2020-01-01' });

    expect(record.productionDate).toBe(record.installDate);
  });

  it('keeps the back office from deleting the serial', async () => {
    await postRecord(employee, input);

    const client = createClient(await createAdministrator());
    const response = await client.delete(`/admin/serials/${input.serial}`);

    expect(response.body.code).toBe('RECORD_IN_USE');
  });
});

describe('PATCH /installation-records/:id', () => {
  it('changes only the sent fields, and keeps the author', async () => {
    const record = await addRecord(employee, project);
    const { serial } = await createSerial();
    await patchRecord(owner, record, { serial });

    const { body } = await patchRecord(owner, record, { installDate: '2026-06-06' });

    expect(body).toMatchObject({ serial, userId: employee.id, remainingGrantDays: 80 });
  });

  it('keeps the product when the serial is removed', async () => {
    const record = await addRecord(employee, project);

    const { body } = await patchRecord(employee, record, { serial: null });

    expect(body).toMatchObject({ serial: null, product: record.product });
  });
});

describe.each([
  ['POST', (fields) => postRecord(employee, { ...input, ...fields })],
  ['PATCH', async (fields) => patchRecord(employee, await addRecord(employee, project), fields)],
])('%s of a record', (method, sendFields) => {
  it.each([
    [{ serial: 'UNKNOWN1' }, 'SERIAL_NOT_FOUND'],
    [{ serial: null, materialNumber: 'UNKNOWN1' }, 'PRODUCT_NOT_FOUND'],
  ])('answers %j with %s', async (fields, code) => {
    expect(await sendFields(fields)).toMatchObject({ status: 404, body: { code } });
  });

  it.each([
    ['2026-06-17', 'current date 2026-06-16'],
    ['2019-12-31', 'production date 2020-01-01'],
  ])('refuses the installation date %s, and names the %s', async (installDate, expectedText) => {
    const response = await sendFields({ installDate });

    expect(response.body.fieldErrors).toEqual({
      installDate: expect.stringContaining(expectedText),
    });
  });

  it('names the project of a duplicate serial on request', async () => {
    const { serial, projectId } = await addRecord(owner, await createProject(owner));

    const response = await sendFields({ serial, rejectsDuplicate: true });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'SERIAL_ALREADY_RECORDED', projectId },
    });
  });

  it("ignores another company's record of the serial", async () => {
    const otherOwner = await createUser();
    const { serial } = await addRecord(otherOwner, await createProject(otherOwner));

    expect((await sendFields({ serial, rejectsDuplicate: true })).ok).toBe(true);
  });
});

describe.each([
  ['project', (user) => deleteProject(user, project)],
  ['record', (user) => deleteRecord(user, input)],
])('deletion of a %s', (kind, sendDeletion) => {
  beforeEach(async () => {
    await postRecord(employee, input);
  });

  it.each([
    ['its author', 204, () => employee],
    ['an owner', 204, () => owner],
    ['another employee', 403, () => createUser({ role: 'employee', companyId: owner.companyId })],
  ])('answers %s with %i', async (description, expectedStatus, getUser) => {
    expect((await sendDeletion(await getUser())).status).toBe(expectedStatus);
  });

  it('is not undone by a repeated creation of the record', async () => {
    await sendConcurrentRequests(7, (index) =>
      index === 3 ? sendDeletion(employee).expect(204) : postRecord(employee, input),
    );

    const response = await postRecord(employee, input).expect(409);

    expect(response.body.code).toBe('INSTALLATION_RECORD_DELETED');
    expect(await listRecords(owner)).toEqual([]);
  });

  it('answers a later edit of the record with 404', async () => {
    await sendDeletion(owner);

    expect((await patchRecord(employee, input, { serial: null })).status).toBe(404);
  });
});

it('does not restore a deleted project', async () => {
  await deleteProject(owner, project);

  const response = await postProject(employee, project).expect(409);

  expect(response.body.code).toBe('PROJECT_DELETED');
});

it.each([
  ['project', () => postProject(employee, createProjectInput())],
  ['record', () => postRecord(employee, input)],
])('answers 429 for a %s beyond the daily quota', async (kind, sendCreation) => {
  await addRecord(employee, project);
  await testServer.database.executeStatement(
    'UPDATE daily_quota_usage SET used_count = 500 WHERE subject_id = $1',
    [employee.id],
  );

  const response = await sendCreation().expect(429);

  expect(response.body.code).toBe('DAILY_LIMIT_REACHED');
});
