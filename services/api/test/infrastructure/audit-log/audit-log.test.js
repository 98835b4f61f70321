import { beforeEach, describe, expect, it, vi } from 'vitest';
import { findRouteSubject } from '../../../src/infrastructure/audit-log/audit-subjects.js';
import { AuditLogRepository } from '../../../src/infrastructure/audit-log/audit-log.repository.js';
import { ServiceUnavailableError } from '../../../src/infrastructure/common/errors.js';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createReward } from '../../factories/rewards.js';
import { createTicket, postStaffReply } from '../../factories/tickets.js';
import { listOperations } from '../../support/operations.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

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

describe('the subjects', () => {
  function listChangingPaths() {
    return listOperations()
      .filter(({ method, policy }) => method !== 'get' && policy.audience === 'administrator')
      .map(({ path }) => path.replace(/\{(\w+)\}/g, ':$1'));
  }

  it('cover every resource whose routes change one record', () => {
    const uncoveredPaths = listChangingPaths().filter((path) => !findRouteSubject(path));

    expect(new Set(uncoveredPaths.map((path) => path.split('/')[2]))).toEqual(
      new Set(['auth', 'consumer-erasures', 'failed-mails', 'file-matches', 'imports']),
    );
  });

  it('have valid SQL', async () => {
    const repository = testServer.application.get(AuditLogRepository);

    for (const subject of listChangingPaths().map(findRouteSubject).filter(Boolean)) {
      expect(await repository.findSnapshot(testServer.database, subject, null)).toBeNull();
    }
  });
});
