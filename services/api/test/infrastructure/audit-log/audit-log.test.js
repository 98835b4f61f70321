import { beforeEach, describe, expect, it, vi } from 'vitest';
import { AuditLogRepository } from '../../../src/infrastructure/audit-log/audit-log.repository.js';
import { ServiceUnavailableError } from '../../../src/infrastructure/common/errors.js';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createReward } from '../../factories/rewards.js';
import { createTicket, postStaffReply } from '../../factories/tickets.js';
import { listOperations } from '../../support/operations.js';
import {
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

const READ_ONLY_PATH_PATTERN = /\/auth\/|\/file-matches$|previews?$/;

useTestServer();

let administrator;
let client;

beforeEach(async () => {
  administrator = await createAdministrator();
  client = createClient(administrator);
});

async function listEntries(filters) {
  const response = await client
    .get('/admin/audit-entries')
    .query({ administratorId: administrator.id, ...filters });
  return response.body.items;
}

function importProducts(query) {
  return client
    .post('/admin/imports/products')
    .query(query)
    .attach('file', Buffer.from('materialNumber,name\nA100,Mixer'), 'products.csv');
}

describe('an entry', () => {
  it('names the administrator, the action and the created record', async () => {
    await client.post('/admin/product-lines').send({ name: 'Thermostats' });

    expect(await listEntries()).toMatchObject([
      {
        administratorName: administrator.name,
        action: 'createProductLine',
        subjectName: 'Thermostats',
        isConfirmed: true,
      },
    ]);
  });

  it('lists only the changed fields, with both values', async () => {
    const reward = await createReward({ costPoints: 100 });

    await client
      .patch(`/admin/rewards/${reward.id}`)
      .send({ title: reward.title, costPoints: 250 });

    expect((await listEntries())[0].changes).toEqual([
      { field: 'cost_points', from: 100, to: 250 },
    ]);
  });

  it('keeps the name of a deleted record', async () => {
    const reward = await createReward({ title: 'Pipe wrench' });

    await client.delete(`/admin/rewards/${reward.id}`);

    expect(await listEntries()).toMatchObject([
      { action: 'deleteReward', subjectName: 'Pipe wrench' },
    ]);
  });

  it('shows the effect of a nested action on its record', async () => {
    const { companyId } = await createUser();

    await client
      .post(`/admin/companies/${companyId}/points-adjustments`)
      .send({ delta: 40, reason: 'Trade fair' });

    expect((await listEntries())[0].changes).toEqual([{ field: 'points', from: 0, to: 40 }]);
  });

  it('shows changed settings', async () => {
    await client
      .put('/admin/status-thresholds')
      .send({ silverMinPoints: 900, goldMinPoints: 3000 });

    expect((await listEntries())[0].changes).toEqual([
      { field: 'silver_min_points', from: 1000, to: 900 },
    ]);
  });

  it("holds an import's counts", async () => {
    await importProducts();

    expect((await listEntries())[0].changes).toContainEqual({ field: 'createdCount', to: 1 });
  });

  it("holds neither a user's name nor a reply's text", async () => {
    const user = await createUser({ name: 'Wilhelmina Quast' });
    const ticket = await createTicket(user);

    await postStaffReply(administrator, ticket, 'Dear Wilhelmina Quast');

    const [entry] = await listEntries();
    expect(entry.subjectName).toBe(`Ticket #${ticket.number}`);
    expect(JSON.stringify(entry)).not.toContain('Quast');
  });

  it('stays unconfirmed, without failing the request, if it cannot be completed', async () => {
    vi.spyOn(testServer.application.get(AuditLogRepository), 'confirmEntry').mockRejectedValueOnce(
      new ServiceUnavailableError('Database is unavailable'),
    );

    await client.post('/admin/product-lines').send({ name: 'Showers' }).expect(201);

    expect(await listEntries()).toMatchObject([
      { action: 'createProductLine', isConfirmed: false },
    ]);
  });
});

describe('the log', () => {
  it.each([
    ['a read', () => client.get('/admin/rewards')],
    ['a refused change', () => client.patch('/admin/rewards/invalid').send({})],
    ['a dry run', () => importProducts({ dryRun: true })],
  ])('has no entry for %s', async (description, sendRequest) => {
    await sendRequest();

    expect(await listEntries()).toEqual([]);
  });

  it('filters by resource', async () => {
    await client.post('/admin/product-lines').send({ name: 'Mixers' });
    await importProducts();

    expect(await listEntries({ resource: 'imports' })).toMatchObject([
      { action: 'importProducts' },
    ]);
  });
});

describe('a request with the Idempotency-Key of an earlier one', () => {
  function sendTwice(sendRequest) {
    return sendConcurrentRequests(2, () => sendRequest().set('Idempotency-Key', 'attempt-1'));
  }

  it('adds no second entry for a creation', async () => {
    await sendTwice(() => client.post('/admin/product-lines').send({ name: 'Cisterns' }));

    expect(await listEntries()).toMatchObject([{ subjectName: 'Cisterns', isConfirmed: true }]);
  });

  it('adds no second entry for an update', async () => {
    const reward = await createReward({ costPoints: 100 });

    await sendTwice(() => client.patch(`/admin/rewards/${reward.id}`).send({ costPoints: 250 }));

    expect(await listEntries()).toMatchObject([{ changes: [{ from: 100, to: 250 }] }]);
  });
});

it('lists the resource of every entry as a filter value', async () => {
  await client.post('/admin/consumer-erasures').send({ email: 'consumer@example.com' });

  const response = await client.get('/admin/audit-entries/resources');

  expect(response.body.items).toContain('consumer-erasures');
});

it('has an action for every back-office route that changes data', () => {
  const unauditedPaths = listOperations()
    .filter(
      ({ method, path, auditAction }) =>
        method !== 'get' && path.startsWith('/admin/') && !auditAction,
    )
    .map(({ path }) => path);

  expect(unauditedPaths.filter((path) => !READ_ONLY_PATH_PATTERN.test(path))).toEqual([]);
});
