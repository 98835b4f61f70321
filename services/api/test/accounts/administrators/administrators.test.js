import { expect, it } from 'vitest';
import { createAdministrator, createEmailAddress } from '../../factories/accounts.js';
import { createClient, testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

function setActive(actor, administrator, active) {
  return createClient(actor).patch(`/admin/administrators/${administrator.id}`).send({ active });
}

it('lists a new administrator by search text', async () => {
  const client = createClient(await createAdministrator());
  const email = createEmailAddress();
  await client.post('/admin/administrators').send({ name: 'Ole 100%', email });

  const response = await client.get('/admin/administrators').query({ q: '%' });

  expect(response.body).toMatchObject({ items: [{ email, active: true }], totalCount: 1 });
});

it("reports an active administrator's address at the email field", async () => {
  const administrator = await createAdministrator();

  const response = await createClient(administrator)
    .post('/admin/administrators')
    .send({ name: 'Ole', email: administrator.email.toUpperCase() });

  expect(response.body.fieldErrors).toHaveProperty('email');
});

it('does not restore the sessions of a reactivated administrator', async () => {
  const [actor, colleague] = [await createAdministrator(), await createAdministrator()];
  await setActive(actor, colleague, false);
  await setActive(actor, colleague, true);

  const response = await createClient(colleague).get('/admin/administrators/me');

  expect(response.status).toBe(401);
});

it('refuses to deactivate the last active administrator', async () => {
  await testServer.database.executeStatement('UPDATE administrators SET active = false');
  const administrator = await createAdministrator();

  const response = await setActive(administrator, administrator, false);

  expect(response.body.code).toBe('LAST_ADMINISTRATOR');
});
