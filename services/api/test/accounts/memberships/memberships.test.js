import { describe, expect, it } from 'vitest';
import {
  COMPANY_FIELDS,
  registerUser,
  requestCode,
  requestRegistrationToken,
  verifyCode,
} from '../auth/sign-in-requests.js';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createTeam } from '../../factories/memberships.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';
import { changeRole, removeUser } from './membership-requests.js';

useTestServer();

it("pages through the company's active users by name", async () => {
  const { owner, colleague, companyId } = await createTeam();
  await removeUser(owner, await createUser({ companyId, name: 'Anna Alt' }));
  await createUser();
  const client = createClient(colleague);

  const { body: firstPage } = await client.get('/company/users').query({ limit: 1 });
  const { body: lastPage } = await client
    .get('/company/users')
    .query({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items]).toMatchObject([
    { id: owner.id },
    { id: colleague.id },
  ]);
});

describe('changing a role', () => {
  it("opens the owner's routes to the promoted user's existing session", async () => {
    const { owner, colleague } = await createTeam();

    const response = await changeRole(owner, colleague, 'owner');

    expect(response.body).toMatchObject({ id: colleague.id, role: 'owner' });
    await createClient(colleague).post('/company/invites').expect(201);
  });

  it('notifies the user once, also when the request is repeated', async () => {
    const { owner, colleague } = await createTeam();

    await changeRole(owner, colleague, 'owner');
    await changeRole(owner, colleague, 'owner').expect(200);

    const notifications = await testServer.database.queryRows(
      'SELECT type FROM notifications WHERE user_id = $1',
      [colleague.id],
    );
    expect(notifications).toEqual([{ type: 'ownerRoleGranted' }]);
  });

  it('refuses to demote the last owner', async () => {
    const { owner } = await createTeam();

    const response = await changeRole(owner, owner, 'employee').expect(409);

    expect(response.body.code).toBe('LAST_OWNER');
    expect((await createClient(owner).get('/me')).body.role).toBe('owner');
  });

  it("returns 404 for another company's user", async () => {
    const { colleague } = await createTeam();

    expect((await changeRole(await createUser(), colleague, 'owner')).status).toBe(404);
  });

  it('is open to an administrator', async () => {
    const { colleague, companyId } = await createTeam();

    await createClient(await createAdministrator())
      .patch(`/admin/companies/${companyId}/users/${colleague.id}`)
      .send({ role: 'owner' });

    expect((await createClient(colleague).get('/me')).body.role).toBe('owner');
  });
});

describe('removing a user', () => {
  it('revokes their token, and names the reason', async () => {
    const { owner, colleague } = await createTeam();

    await removeUser(owner, colleague).expect(204);

    expect((await createClient(colleague).get('/me').expect(401)).body.reason).toBe('userRemoved');
  });

  it("revokes the invites that they created as an owner, and no other owner's", async () => {
    const { owner, colleague } = await createTeam({ role: 'owner' });
    const { body: remainingInvite } = await createClient(owner).post('/company/invites');
    await createClient(colleague).post('/company/invites');
    await changeRole(owner, colleague, 'employee');

    await removeUser(owner, colleague);

    expect((await createClient(owner).get('/company/invites')).body.items).toEqual([
      remainingInvite,
    ]);
  });

  it('revokes invites whose creator is unknown', async () => {
    const { owner, colleague } = await createTeam({ role: 'owner' });
    const { body: invite } = await createClient(colleague).post('/company/invites');
    await testServer.database.sendQuery('UPDATE invites SET created_by = NULL');

    await removeUser(owner, colleague);

    expect((await registerUser({ inviteCode: invite.code })).body.code).toBe('INVALID_INVITE');
  });

  it('lets them register again under the same ID, while the old token stays revoked', async () => {
    const { owner, colleague } = await createTeam();
    await removeUser(owner, colleague);

    const { body } = await registerUser({
      registrationToken: await requestRegistrationToken(colleague.email),
      company: COMPANY_FIELDS,
    });

    expect(body.user).toMatchObject({ id: colleague.id, role: 'owner' });
    await createClient(colleague).get('/me').expect(401);
  });

  it('refuses the last owner', async () => {
    const { owner } = await createTeam();

    expect((await removeUser(owner, owner)).body.code).toBe('LAST_OWNER');
  });

  it("returns 404 for another company's user", async () => {
    const { colleague } = await createTeam();

    expect((await removeUser(await createUser(), colleague)).status).toBe(404);
  });
});

describe('closing a company', () => {
  it.each(['owner', 'colleague'])('ends the session of the %s', async (memberKey) => {
    const team = await createTeam();

    await createClient(team.owner).delete('/company').expect(204);

    const response = await createClient(team[memberKey]).get('/me').expect(401);
    expect(response.body.reason).toBe('companyClosed');
  });

  it('invalidates its invites', async () => {
    const client = createClient(await createUser());
    const { body: invite } = await client.post('/company/invites');

    await client.delete('/company');

    expect((await registerUser({ inviteCode: invite.code })).body.code).toBe('INVALID_INVITE');
  });
});

it.each([
  ['colleague', 'userRemoved'],
  ['owner', 'companyClosed'],
])(
  'tells the %s at the next sign-in that the membership ended by %s',
  async (memberKey, reason) => {
    const team = await createTeam();
    await removeUser(team.owner, team.colleague);
    await createClient(team.owner).delete('/company');
    const { email } = team[memberKey];

    const response = await verifyCode(email, await requestCode(email));

    expect(response.body).toMatchObject({
      needsRegistration: true,
      endedMembership: { reason, companyName: 'Berger Haustechnik' },
    });
  },
);
