import { describe, expect, it } from 'vitest';
import { createAdministrator, createEmailAddress, createUser } from '../../factories/accounts.js';
import {
  createClient,
  runScheduledTask,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { requestCode } from './sign-in-requests.js';

useTestServer();

describe('a user session', () => {
  it('ends on sign-out', async () => {
    const client = createClient(await createUser());

    await client.post('/auth/sign-out').expect(204);

    expect((await client.get('/me')).status).toBe(401);
  });

  it('expires after 30 idle days', async () => {
    const client = createClient(await createUser());
    testServer.clock.advanceTime({ days: 30 });

    expect((await client.get('/me')).body.code).toBe('UNAUTHENTICATED');
  });

  it('is extended by use', async () => {
    const client = createClient(await createUser());
    testServer.clock.advanceTime({ days: 29 });
    await client.get('/me');
    testServer.clock.advanceTime({ days: 29 });

    expect((await client.get('/me')).status).toBe(200);
  });

  it('is deleted by the cleanup task once it has expired', async () => {
    await createUser();
    testServer.clock.advanceTime({ days: 90 });
    const activeUser = await createUser();

    await runScheduledTask('deleteExpiredSessions');

    expect(await testServer.database.queryRows('SELECT user_id FROM sessions')).toEqual([
      { userId: activeUser.id },
    ]);
  });
});

describe('an administrator session', () => {
  it('starts with a mailed code', async () => {
    const { email } = await createAdministrator();
    await createClient().post('/admin/auth/code').send({ email });
    const code = testServer.inbox.getLatestCode(email);

    const { body: session } = await createClient().post('/admin/auth/verify').send({ email, code });

    expect((await createClient(session).post('/admin/auth/sign-out')).status).toBe(204);
  });

  it('has no code mailed to an address that is not an administrator', async () => {
    const email = createEmailAddress();

    await createClient().post('/admin/auth/code').send({ email }).expect(200);

    expect(testServer.inbox.getLatestCode(email)).toBeUndefined();
  });

  it('cannot start with a code for the app', async () => {
    const { email } = await createAdministrator();
    const code = await requestCode(email);

    const response = await createClient().post('/admin/auth/verify').send({ email, code });

    expect(response.body.code).toBe('INVALID_OTP');
  });

  it('expires after 12 hours', async () => {
    const client = createClient(await createAdministrator());
    testServer.clock.advanceTime({ hours: 12 });

    expect((await client.post('/admin/auth/sign-out')).status).toBe(401);
  });
});

it('gives each of many concurrent requests its own user', async () => {
  const users = await Promise.all(Array.from({ length: 20 }, () => createUser()));
  const accounts = [{ token: 'unknown-token' }, ...users];

  const responses = await Promise.all(accounts.map((account) => createClient(account).get('/me')));

  expect(responses.map(({ body }) => body.id)).toEqual(accounts.map(({ id }) => id));
});
