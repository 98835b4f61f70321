import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { beforeEach, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../factories/accounts.js';
import { createSerial } from '../factories/catalog.js';
import { createClient, testServer, useTestServer } from '../support/test-server.js';

// Other clients rely on these requests, so a field that is added later must be optional.
// They are written out here, since a factory would receive the new field too.

const PUBLISHED_CONTENT = { title: 'Thermostats', publishedAt: '2020-01-01T00:00:00Z' };

useTestServer();

let owner;
let ownerClient;
let adminClient;
beforeEach(async () => {
  owner = await createUser({ company: { points: 3000 } });
  ownerClient = createClient(owner);
  adminClient = createClient(await createAdministrator());
});

async function createRecord(client, path, fields) {
  return (await client.post(path).send(fields).expect(201)).body;
}

function publishContent(resource, fields) {
  return createRecord(adminClient, `/admin/${resource}`, { ...PUBLISHED_CONTENT, ...fields });
}

it.each([
  '/bookings',
  '/certifications',
  '/company/users',
  '/customer-requests',
  '/events',
  '/installation-records',
  '/news',
  '/notifications',
  '/points-entries',
  '/products',
  '/projects',
  '/quizzes',
  '/rewards',
  '/scans',
  '/spare-parts?q=valve',
  '/surveys',
  '/tickets',
  '/warranty-extensions',
])('returns a page for GET %s', async (path) => {
  const response = await ownerClient.get(path).expect(200);

  expect(response.body).toMatchObject({ items: expect.any(Array), nextCursor: null });
});

it('publishes an article', async () => {
  const fields = { body: '<p>New range</p>', tags: ['Products'] };
  const { id } = await publishContent('news', fields);

  const response = await ownerClient.get(`/news/${id}`);

  expect(response.body).toMatchObject(fields);
});

it('publishes a quiz and scores an attempt', async () => {
  const questions = [{ text: 'Safety stop?', options: ['38 °C', '45 °C'], correctIndex: 0 }];
  const { id } = await publishContent('quizzes', { questions, points: 20, passMark: 80 });

  const result = await createRecord(ownerClient, `/quizzes/${id}/attempts`, { answers: [0] });

  expect(result).toEqual({
    scorePct: 100,
    passed: true,
    pointsAwarded: 20,
    companyPoints: 3020,
    status: 'Gold',
  });
});

it('publishes a survey and accepts an attempt', async () => {
  const questions = [
    { text: 'Which finish?', type: 'choice', options: ['Chrome', 'Black'] },
    { text: 'How easy?', type: 'scale', options: [] },
    { text: 'Anything else?', type: 'text', options: [] },
  ];
  const { id } = await publishContent('surveys', { questions, points: 10 });

  const result = await createRecord(ownerClient, `/surveys/${id}/attempts`, {
    answers: [1, 5, 'No'],
  });

  expect(result.pointsAwarded).toBe(10);
});

it('publishes a reward and redeems it without a body', async () => {
  const { id } = await publishContent('rewards', { costPoints: 100, minStatus: 'Gold' });

  const redemption = await createRecord(ownerClient, `/rewards/${id}/redemptions`);

  expect(redemption).toMatchObject({ state: 'requested', companyPoints: 2900, status: 'Gold' });
});

it.each([
  ['online', undefined],
  ['onsite', 'Hamburg'],
])('publishes an %s event and books it', async (mode, location) => {
  const startsAt = addDays(testServer.clock.getCurrentTime(), 7);
  const schedule = { mode, location, startsAt, endsAt: addDays(startsAt, 1) };
  const { id } = await publishContent('events', { ...schedule, capacity: 1, points: 50 });

  const { items } = await createRecord(ownerClient, `/events/${id}/bookings`, {
    userIds: [owner.id],
  });

  expect(items).toMatchObject([
    { eventId: id, userId: owner.id, bookedBy: owner.id, state: 'booked' },
  ]);
});

it('creates a product line and approves an application', async () => {
  await createRecord(adminClient, '/admin/product-lines', { name: 'Cisterns' });
  const { id } = await createRecord(ownerClient, '/certifications', { productLine: 'Cisterns' });

  const response = await adminClient
    .patch(`/admin/certifications/${id}`)
    .send({ state: 'approved' });

  expect(response.body).toMatchObject({
    userId: owner.id,
    productLine: 'Cisterns',
    state: 'approved',
  });
});

it('creates a customer request and accepts it without a body', async () => {
  const { country, postcode } = (await ownerClient.get('/company')).body;
  const consumerContact = { name: 'Eva Lang', email: 'eva@lang.example' };
  const fields = { country, postcode, description: 'Dripping mixer', consumerContact };
  const { id } = await createRecord(adminClient, '/admin/customer-requests', fields);

  const response = await ownerClient.post(`/customer-requests/${id}/accept`);

  expect(response.body).toMatchObject({
    ...fields,
    state: 'accepted',
    assignedCompanyId: owner.companyId,
  });
});

it('records a product in a new project', async () => {
  const { serial } = await createSerial();
  const project = await createRecord(ownerClient, '/projects', {
    id: randomUUID(),
    consumerName: 'Eva Lang',
  });
  const installDate = testServer.clock.getCurrentDate();
  const fields = { id: randomUUID(), projectId: project.id, installDate, serial };

  expect(await createRecord(ownerClient, '/installation-records', fields)).toMatchObject(fields);
});

it('returns the record that POST /warranty-extensions creates', async () => {
  const { serial } = await createSerial();
  const installDate = testServer.clock.getCurrentDate();
  const fields = {
    serial,
    installDate,
    consumerName: 'Eva Lang',
    consumerEmail: 'eva@lang.example',
  };

  expect(await createRecord(ownerClient, '/warranty-extensions', fields)).toMatchObject(fields);
});
