import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createCustomerRequest } from '../../factories/customer-requests.js';
import { createTeam } from '../../factories/memberships.js';
import { findStoredText } from '../../support/stored-text.js';
import { createClient, runQueuedJobs, useTestServer } from '../../support/test-server.js';

let client;

useTestServer();

beforeAll(async () => {
  client = createClient(await createAdministrator());
});

describe('erasing a user', () => {
  it('erases the former owner of a closed company', async () => {
    const owner = await createUser();
    await createClient(owner).delete('/company');

    await client.delete(`/admin/users/${owner.id}`).expect(204);
    await runQueuedJobs();

    expect(await findStoredText(owner.email)).toEqual([]);
  });

  it('accepts a repeated request, and lists the user as erasing until the job runs', async () => {
    const { colleague, companyId } = await createTeam();

    await client.delete(`/admin/users/${colleague.id}`).expect(204);
    await client.delete(`/admin/users/${colleague.id}`).expect(204);

    const { body } = await client.get('/admin/users').query({ companyId, state: 'erasing' });
    expect(body.items).toMatchObject([{ id: colleague.id, active: false }]);
  });

  it('refuses the last owner of an open company', async () => {
    const owner = await createUser();

    expect((await client.delete(`/admin/users/${owner.id}`)).body.code).toBe('LAST_OWNER');
  });

  it('returns 404 for an unknown user', async () => {
    expect((await client.delete(`/admin/users/${randomUUID()}`)).status).toBe(404);
  });
});

describe('erasing a consumer', () => {
  it('reports what it erased, also when it is retried', async () => {
    await createCustomerRequest({
      consumerContact: { name: 'Eva Lang', email: 'eva.lang@home.example' },
    });
    function sendErasure() {
      return client
        .post('/admin/consumer-erasures')
        .set('Idempotency-Key', 'attempt-1')
        .send({ email: ' Eva.Lang@Home.example ' });
    }

    const responses = [await sendErasure(), await sendErasure()];

    expect(responses.map(({ body }) => body.customerRequestCount)).toEqual([1, 1]);
  });

  it('reports that it found nothing for a mistyped address', async () => {
    const response = await client
      .post('/admin/consumer-erasures')
      .send({ email: 'eva.lnag@home.example' });

    expect(new Set(Object.values(response.body))).toEqual(new Set([0]));
  });

  it('keeps an installer account with the same address', async () => {
    const user = await createUser();

    await client.post('/admin/consumer-erasures').send({ email: user.email });
    await runQueuedJobs();

    expect((await createClient(user).get('/me')).body.email).toBe(user.email);
  });

  it('names an invalid address', async () => {
    const response = await client.post('/admin/consumer-erasures').send({ email: 'Eva Lang' });

    expect(response.body.fieldErrors).toEqual({ email: 'Invalid e-mail address' });
  });
});
