import { expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createClient, sendConcurrentRequests, useTestServer } from '../../support/test-server.js';
import { registerUser } from '../auth/sign-in-requests.js';

useTestServer();

it('pages through every usable invite of the company', async () => {
  const client = createClient(await createUser());
  const responses = await sendConcurrentRequests(3, () => client.post('/company/invites'));

  const { body: firstPage } = await client.get('/company/invites').query({ limit: 2 });
  const { body: lastPage } = await client
    .get('/company/invites')
    .query({ limit: 2, cursor: firstPage.nextCursor });

  const listedCodes = [...firstPage.items, ...lastPage.items].map((invite) => invite.code);
  expect(listedCodes.sort()).toEqual(responses.map(({ body }) => body.code).sort());
  expect(lastPage.nextCursor).toBeNull();
});

it('names the cursor when it is malformed', async () => {
  const response = await createClient(await createUser()).get('/company/invites?cursor=abc');

  expect(response.body.fieldErrors).toEqual({
    cursor: 'Must be the nextCursor of a previous page',
  });
});

it("returns 404 when an owner revokes another company's invite", async () => {
  const { body: invite } = await createClient(await createUser()).post('/company/invites');

  const response = await createClient(await createUser()).delete(`/company/invites/${invite.code}`);

  expect(response.status).toBe(404);
});

it('refuses to revoke an invite that has been used', async () => {
  const client = createClient(await createUser());
  const { body: invite } = await client.post('/company/invites');
  await registerUser({ inviteCode: invite.code });

  const response = await client.delete(`/company/invites/${invite.code}`);

  expect([response.status, response.body.code]).toEqual([409, 'INVITE_ALREADY_USED']);
});
