import { expect, it } from 'vitest';
import { createAdministrator, createEmailAddress } from '../../factories/accounts.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

it('gives a new staff member the role administrator by default', async () => {
  const response = await createClient(await createAdministrator())
    .post('/admin/administrators')
    .send({ name: 'Ole Brandt', email: createEmailAddress() });

  expect(response.body.role).toBe('administrator');
});

it('applies a changed role to an open session', async () => {
  const colleague = await createAdministrator();
  await createClient(await createAdministrator())
    .patch(`/admin/administrators/${colleague.id}`)
    .send({ role: 'editor' });

  const response = await createClient(colleague).get('/admin/tickets');

  expect(response).toMatchObject({ status: 403, body: { code: 'ROLE_NOT_PERMITTED' } });
});

it('refuses another role for the last administrator', async () => {
  await testServer.database.executeStatement("UPDATE administrators SET role = 'service'");
  const administrator = await createAdministrator();

  const response = await createClient(administrator)
    .patch(`/admin/administrators/${administrator.id}`)
    .send({ role: 'service' });

  expect(response).toMatchObject({ status: 409, body: { code: 'LAST_ADMINISTRATOR' } });
});
