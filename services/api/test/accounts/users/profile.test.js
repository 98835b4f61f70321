import { expect, it } from 'vitest';
import { NotificationsService } from '../../../src/infrastructure/notifications/notifications.service.js';
import { createUser } from '../../factories/accounts.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

it('changes the name and keeps the language', async () => {
  const client = createClient(await createUser({ language: 'de' }));

  await client.patch('/me').send({ name: ' Jana Roth ' }).expect(200);

  expect((await client.get('/me')).body).toMatchObject({ name: 'Jana Roth', language: 'de' });
});

it('ignores role and email in the request', async () => {
  const user = await createUser({ role: 'employee' });

  const response = await createClient(user)
    .patch('/me')
    .send({ role: 'owner', email: 'other@installer.example' });

  expect(response.body).toMatchObject({ role: 'employee', email: user.email });
});

it('names a blank name and an unsupported language', async () => {
  const response = await createClient(await createUser())
    .patch('/me')
    .send({ name: ' ', language: 'fr' });

  expect(Object.keys(response.body.fieldErrors)).toEqual(['name', 'language']);
});

it('sends the next mail in the new language', async () => {
  const user = await createUser({ language: 'en' });
  await createClient(user).patch('/me').send({ language: 'de' });

  await testServer.application
    .get(NotificationsService)
    .notifyUsers(testServer.database, [user.id], {
      type: 'test',
      mail: { en: { subject: 'Hello', paragraphs: [] }, de: { subject: 'Hallo', paragraphs: [] } },
    });
  await runQueuedJobs();

  expect(testServer.inbox.listMails(user.email)).toMatchObject([{ subject: 'Hallo' }]);
});
