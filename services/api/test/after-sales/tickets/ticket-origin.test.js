import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAdministrator,
  createCompany,
  createEmailAddress,
  createUser,
} from '../../factories/accounts.js';
import { createTicket, postReply } from '../../factories/tickets.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

let adminClient;
let user;

beforeEach(async () => {
  adminClient = createClient(await createAdministrator());
  user = await createUser();
});

it('stores the serial and the part number that a ticket was opened from', async () => {
  const origin = { serial: 'AQ4401010009', partNumber: '240.705.00.1' };
  const ticket = await createTicket(user, origin);

  expect((await adminClient.get(`/admin/tickets/${ticket.id}`)).body).toMatchObject(origin);
});

describe('after its author has joined another company', () => {
  let ticket;

  beforeEach(async () => {
    ticket = await createTicket(user);
    const company = await createCompany();
    await testServer.database.executeStatement('UPDATE users SET company_id = $2 WHERE id = $1', [
      user.id,
      company.id,
    ]);
  });

  it('a ticket still names the previous company', async () => {
    const response = await adminClient.get(`/admin/tickets/${ticket.id}`);

    expect(response.body).toMatchObject({ companyId: user.companyId, isUserActive: false });
  });

  it('the author can no longer read a ticket', async () => {
    expect((await createClient(user).get(`/tickets/${ticket.id}`)).status).toBe(404);
  });
});

describe('the service address', () => {
  it("is mailed about each of a user's messages", async () => {
    const serviceEmail = createEmailAddress();
    await adminClient.patch('/admin/program-settings').send({ serviceEmail });

    const ticket = await createTicket(user);
    await postReply(user, ticket);
    await runQueuedJobs();

    const expectedMail = { subject: `New message in ticket #${ticket.number}` };
    expect(testServer.inbox.listMails(serviceEmail)).toMatchObject([expectedMail, expectedMail]);
  });

  it('is not in the public settings', async () => {
    expect((await createClient().get('/program-settings')).body).not.toHaveProperty('serviceEmail');
  });
});
