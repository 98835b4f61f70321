import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { listNotifications } from '../../factories/notifications.js';
import { createTicket, postReply, postStaffReply } from '../../factories/tickets.js';
import {
  createClient,
  runQueuedJobs,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

let administrator;
let user;
let ticket;

beforeEach(async () => {
  administrator = await createAdministrator();
  user = await createUser({ language: 'de' });
  ticket = await createTicket(user);
  testServer.clock.advanceTime({ minutes: 1 });
});

function patchTicket(changes) {
  return createClient(administrator).patch(`/admin/tickets/${ticket.id}`).send(changes);
}

async function listTicketIds(filters) {
  const response = await createClient(administrator)
    .get('/admin/tickets')
    .query({ companyId: user.companyId, ...filters });
  return response.body.items.map(({ id }) => id);
}

describe('the queue', () => {
  it('keeps a waiting ticket first when its author adds a message', async () => {
    const newerTicket = await createTicket(user);
    testServer.clock.advanceTime({ minutes: 1 });

    await postReply(user, ticket);

    expect(await listTicketIds()).toEqual([ticket.id, newerTicket.id]);
  });

  it('orders an answered ticket by the next message of its author', async () => {
    const newerTicket = await createTicket(user);
    await postStaffReply(administrator, ticket);
    testServer.clock.advanceTime({ minutes: 1 });

    await postReply(user, ticket);

    expect(await listTicketIds()).toEqual([newerTicket.id, ticket.id]);
  });

  it('filters by status, topic, assignment and number', async () => {
    const openTicket = await createTicket(user, { topic: 'warranty' });
    await postStaffReply(administrator, ticket);

    expect(await listTicketIds({ status: 'open' })).toEqual([openTicket.id]);
    expect(await listTicketIds({ topic: 'warranty' })).toEqual([openTicket.id]);
    expect(await listTicketIds({ assignment: 'unassigned' })).toEqual([openTicket.id]);
    expect(await listTicketIds({ assignment: 'mine' })).toEqual([ticket.id]);
    expect(await listTicketIds({ q: `#${ticket.number}` })).toEqual([ticket.id]);
  });
});

describe('a staff reply', () => {
  it('sets the status to answered and assigns the ticket', async () => {
    const response = await postStaffReply(administrator, ticket);

    expect(response.body).toMatchObject({
      status: 'answered',
      waitingSince: null,
      assigneeId: administrator.id,
      messages: [{ fromStaff: false }, { fromStaff: true, administratorName: administrator.name }],
    });
  });

  it("keeps another administrator's assignment", async () => {
    await patchTicket({ assigneeId: administrator.id });

    const response = await postStaffReply(await createAdministrator(), ticket);

    expect(response.body.assigneeId).toBe(administrator.id);
  });

  it("is mailed as text in the author's language", async () => {
    await postStaffReply(administrator, ticket, 'Druck <b>prüfen</b>');
    await runQueuedJobs();

    const [mail] = testServer.inbox.listMails(user.email);
    expect(mail.subject).toBe(`Antwort auf Ihre Anfrage Nr. ${ticket.number}`);
    expect(mail.html).toContain('Druck &lt;b&gt;prüfen&lt;/b&gt;');
  });

  it('notifies the author once for a repeated Idempotency-Key', async () => {
    await sendConcurrentRequests(3, () =>
      postStaffReply(administrator, ticket).set('Idempotency-Key', 'reply-1').expect(201),
    );

    expect(await listNotifications(user)).toMatchObject([
      { type: 'ticketAnswered', subjectId: ticket.id, params: { number: ticket.number } },
    ]);
  });

  it('returns 404 for an unknown ticket', async () => {
    expect((await postStaffReply(administrator, { id: randomUUID() })).status).toBe(404);
  });
});

describe('closing', () => {
  it('notifies the author once when it is repeated', async () => {
    await sendConcurrentRequests(3, () => patchTicket({ status: 'closed' }).expect(200));

    expect(await listNotifications(user)).toMatchObject([{ type: 'ticketClosed' }]);
  });

  it('is undone by a reply of the author', async () => {
    await patchTicket({ status: 'closed' });

    expect((await postReply(user, ticket)).body.status).toBe('open');
  });
});

describe('assigning', () => {
  it('to null removes the assignee', async () => {
    await patchTicket({ assigneeId: administrator.id }).expect(200);

    expect((await patchTicket({ assigneeId: null })).body.assigneeId).toBeNull();
  });

  it('to an unknown administrator names the field', async () => {
    const response = await patchTicket({ assigneeId: randomUUID() }).expect(400);

    expect(response.body.fieldErrors).toHaveProperty('assigneeId');
  });
});
