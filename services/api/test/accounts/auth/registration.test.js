import { describe, expect, it } from 'vitest';
import { createEmailAddress, createUser } from '../../factories/accounts.js';
import { listNotifications } from '../../factories/notifications.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { COMPANY_FIELDS, registerUser, requestRegistrationToken } from './sign-in-requests.js';

useTestServer();

async function createInviteCode(owner) {
  const response = await createClient(owner).post('/company/invites');
  return response.body.code;
}

describe('registration with a company', () => {
  it('makes the user the owner of a Bronze company with normalized fields', async () => {
    const company = {
      ...COMPANY_FIELDS,
      vatId: 'de 136 695 976',
      postcode: 'D-01067',
      country: 'de',
    };

    const { body: session } = await registerUser({ company });

    expect(session.user.role).toBe('owner');
    expect((await createClient(session).get('/company')).body).toMatchObject({
      vatId: 'DE136695976',
      postcode: '01067',
      country: 'DE',
      phone: '+49301234567',
      status: 'Bronze',
      points: 0,
    });
  });

  it('names each invalid field', async () => {
    const response = await registerUser({
      company: { ...COMPANY_FIELDS, vatId: 'DE136695977', postcode: '123' },
    });

    expect(Object.keys(response.body.fieldErrors)).toEqual(['company.vatId', 'company.postcode']);
  });

  it('defaults to the language of the sign-in mail', async () => {
    const registrationToken = await requestRegistrationToken(createEmailAddress(), {
      language: 'de',
    });

    const response = await registerUser({ registrationToken, company: COMPANY_FIELDS });

    expect(response.body.user.language).toBe('de');
  });

  it('creates one company when two tokens of one address are used concurrently', async () => {
    const email = createEmailAddress();
    const tokens = [await requestRegistrationToken(email), await requestRegistrationToken(email)];
    const company = { ...COMPANY_FIELDS, name: 'Concurrent GmbH' };

    const responses = await sendConcurrentRequests(2, (index) =>
      registerUser({ registrationToken: tokens[index], company }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 401: 1 });
    expect(
      await testServer.database.queryRows('SELECT FROM companies WHERE name = $1', [company.name]),
    ).toHaveLength(1);
  });

  it('rejects a registration token after 30 minutes', async () => {
    const registrationToken = await requestRegistrationToken();
    testServer.clock.advanceTime({ minutes: 30 });

    expect((await registerUser({ registrationToken, company: COMPANY_FIELDS })).status).toBe(401);
  });
});

describe('registration with an invite', () => {
  it('accepts the code in lowercase and with spaces', async () => {
    const owner = await createUser();
    const code = await createInviteCode(owner);

    const response = await registerUser({
      inviteCode: `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase(),
    });

    expect(response.body.user).toMatchObject({ role: 'employee', companyId: owner.companyId });
  });

  it('admits one of several concurrent users', async () => {
    const inviteCode = await createInviteCode(await createUser());

    const responses = await sendConcurrentRequests(5, () => registerUser({ inviteCode }));

    expect(countStatuses(responses)).toEqual({ 201: 1, 400: 4 });
  });

  it('rejects an invite after 7 days', async () => {
    const inviteCode = await createInviteCode(await createUser());
    testServer.clock.advanceTime({ days: 7 });

    expect((await registerUser({ inviteCode })).body.code).toBe('INVALID_INVITE');
  });

  it('rejects a revoked invite', async () => {
    const owner = await createUser();
    const inviteCode = await createInviteCode(owner);
    await createClient(owner).delete(`/company/invites/${inviteCode}`);

    expect((await registerUser({ inviteCode })).body.code).toBe('INVALID_INVITE');
  });

  it('keeps the registration token after a wrong code', async () => {
    const registrationToken = await requestRegistrationToken();
    await registerUser({ registrationToken, inviteCode: 'AAAAAAAA' });

    const response = await registerUser({
      registrationToken,
      inviteCode: await createInviteCode(await createUser()),
    });

    expect(response.status).toBe(201);
  });

  it('notifies the owners', async () => {
    const owner = await createUser();

    const { body } = await registerUser({ inviteCode: await createInviteCode(owner) });

    expect(await listNotifications(owner)).toMatchObject([
      { type: 'memberJoined', subjectId: body.user.id },
    ]);
  });
});

describe('a used registration token', () => {
  it.each([
    ['a company', () => ({ company: COMPANY_FIELDS })],
    ['an invite', async () => ({ inviteCode: await createInviteCode(await createUser()) })],
  ])(
    'signs the same user in when the registration with %s is retried',
    async (name, createFields) => {
      const fields = {
        ...(await createFields()),
        registrationToken: await requestRegistrationToken(),
      };
      testServer.clock.advanceTime({ minutes: 29 });
      const { body: firstSession } = await registerUser(fields);
      testServer.clock.advanceTime({ minutes: 2 });

      const { body: session } = await registerUser(fields);

      expect((await createClient(session).get('/me')).body).toEqual(firstSession.user);
    },
  );

  it('is refused with different fields', async () => {
    const fields = { company: COMPANY_FIELDS, registrationToken: await requestRegistrationToken() };
    await registerUser(fields);

    expect((await registerUser({ ...fields, name: 'Tim Roth' })).status).toBe(401);
  });

  it('is refused once its user has been removed', async () => {
    const owner = await createUser();
    const inviteCode = await createInviteCode(owner);
    const fields = { inviteCode, registrationToken: await requestRegistrationToken() };
    const { body } = await registerUser(fields);
    await createClient(owner).delete(`/company/users/${body.user.id}`);

    expect((await registerUser(fields)).status).toBe(401);
  });
});
