import { beforeEach, expect, it } from 'vitest';
import { createAdministrator } from '../../factories/accounts.js';
import { createFailedMail } from '../../factories/mails.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

let client;

beforeEach(async () => {
  client = createClient(await createAdministrator());
});

function exhaustAutomaticRetries() {
  return testServer.database.executeStatement(
    'SELECT graphile_worker.permanently_fail_jobs(array_agg(id)) FROM graphile_worker.jobs',
  );
}

it('lists a mail whose delivery failed, with the cause', async () => {
  await createFailedMail('listed@example.com');

  const response = await client.get('/admin/failed-mails?q=listed');

  expect(response.body.items).toMatchObject([
    { subject: 'Your booking', failureCount: 1, lastError: expect.stringContaining('421') },
  ]);
});

it.each([
  ['one', (mailId) => `/admin/failed-mails/${mailId}/retry`],
  ['all', () => '/admin/failed-mails/retry'],
])('retries %s after the automatic retries have run out', async (scope, createPath) => {
  const mailId = await createFailedMail(`${scope}@example.com`);
  await exhaustAutomaticRetries();

  await client.post(createPath(mailId)).expect(204);
  await runQueuedJobs();

  expect(testServer.inbox.listMails(`${scope}@example.com`)).toHaveLength(1);
});

it('never delivers a discarded mail', async () => {
  const mailId = await createFailedMail('discarded@example.com');

  await client.delete(`/admin/failed-mails/${mailId}`).expect(204);
  await runQueuedJobs();

  expect(testServer.inbox.listMails('discarded@example.com')).toEqual([]);
});
