import { describe, expect, it } from 'vitest';
import { DomainEvent } from '../../../src/infrastructure/common/domain-events.js';
import { createUser } from '../../factories/accounts.js';
import { listNotifications, notifyUser } from '../../factories/notifications.js';
import {
  createClient,
  publishDomainEvent,
  runQueuedJobs,
  runScheduledTask,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

async function createNotifiedUser(subjectIds, userFields) {
  const user = await createUser(userFields);
  for (const subjectId of subjectIds) {
    testServer.clock.advanceTime({ minutes: 1 });
    await notifyUser(user, { subjectId });
  }
  return user;
}

async function getUnreadCount(user) {
  return (await createClient(user).get('/notifications')).body.unreadCount;
}

describe('GET /notifications', () => {
  it('pages from the newest notification to the oldest', async () => {
    const client = createClient(await createNotifiedUser(['first', 'second', 'third']));

    const { body: firstPage } = await client.get('/notifications?limit=2');
    const { body: lastPage } = await client.get(`/notifications?cursor=${firstPage.nextCursor}`);

    expect(firstPage).toMatchObject({
      items: [{ subjectId: 'third' }, { subjectId: 'second' }],
      unreadCount: 3,
    });
    expect(lastPage).toMatchObject({ items: [{ subjectId: 'first' }], nextCursor: null });
  });

  it("omits a colleague's notifications", async () => {
    const { companyId } = await createNotifiedUser(['first']);

    const response = await createClient(await createUser({ companyId })).get('/notifications');

    expect(response.body).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
  });
});

describe('marking as read', () => {
  it('lowers the unread count by one, also when it is repeated', async () => {
    const user = await createNotifiedUser(['first', 'second']);
    const [{ id }] = await listNotifications(user);

    const firstResponse = await createClient(user).post(`/notifications/${id}/read`);
    testServer.clock.advanceTime({ minutes: 1 });
    const secondResponse = await createClient(user).post(`/notifications/${id}/read`);

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(await getUnreadCount(user)).toBe(1);
  });

  it("returns 404 for another user's notification", async () => {
    const [{ id }] = await listNotifications(await createNotifiedUser(['first']));

    const response = await createClient(await createUser()).post(`/notifications/${id}/read`);

    expect(response.status).toBe(404);
  });

  it('limits read-all to subjectId', async () => {
    const user = await createNotifiedUser(['first', 'first', 'second']);

    await createClient(user).post('/notifications/read-all?subjectId=first').expect(204);

    expect(await getUnreadCount(user)).toBe(1);
  });

  it('applies read-all to the caller only', async () => {
    const user = await createNotifiedUser(['first', 'second']);
    const colleague = await createNotifiedUser(['first'], { companyId: user.companyId });

    await createClient(user).post('/notifications/read-all').expect(204);

    expect([await getUnreadCount(user), await getUnreadCount(colleague)]).toEqual([0, 1]);
  });
});

it("sends the mail of a notification in the user's language", async () => {
  const user = await createUser({ language: 'de' });
  const mail = {
    en: { subject: 'Reply', paragraphs: [] },
    de: { subject: 'Antwort', paragraphs: [] },
  };

  await notifyUser(user, { mail });
  await runQueuedJobs();

  expect(testServer.inbox.listMails(user.email)).toMatchObject([{ subject: 'Antwort' }]);
});

it('deletes the notifications of a removed user only', async () => {
  const owner = await createNotifiedUser(['first']);
  const { companyId } = owner;
  const employee = await createNotifiedUser(['first'], { companyId, role: 'employee' });

  await publishDomainEvent(DomainEvent.USERS_DEACTIVATED, {
    companyId,
    userIds: [employee.id],
    reason: 'userRemoved',
  });

  expect(await listNotifications(employee)).toEqual([]);
  expect(await listNotifications(owner)).toHaveLength(1);
});

it('deletes notifications that are older than 180 days', async () => {
  const user = await createNotifiedUser(['expired', 'retained']);
  testServer.clock.advanceTime({ days: 180 });

  await runScheduledTask('deleteExpiredNotifications');

  expect(await listNotifications(user)).toMatchObject([{ subjectId: 'retained' }]);
});
