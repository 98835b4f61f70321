import { addDays, formatISO } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createAdministrator, createSession, createUser } from '../../factories/accounts.js';
import { createProduct } from '../../factories/catalog.js';
import {
  createCustomerRequest,
  createGoldOwner,
  generatePostcode,
} from '../../factories/customer-requests.js';
import {
  cancelBooking,
  createBooking,
  createEvent,
  createOwnerWithEmployee,
} from '../../factories/events.js';
import { createInstallationRecord } from '../../factories/installation-records.js';
import { createDailyNewsItems, createNewsItem } from '../../factories/news.js';
import { notifyUser } from '../../factories/notifications.js';
import {
  createQuiz,
  createSurvey,
  FAILING_ANSWERS,
  submitQuiz,
  submitSurvey,
} from '../../factories/questionnaires.js';
import {
  createPublishedNotice,
  installSerial,
  withdrawNotice,
} from '../../factories/safety-notices.js';
import { buildScan, sendScans } from '../../factories/scans.js';
import { createTicket, postStaffReply } from '../../factories/tickets.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

async function getHome(user) {
  return (await createClient(user).get('/home').expect(200)).body;
}

it("shows the status summary of the user's company", async () => {
  const employee = await createUser({ role: 'employee', company: { points: 990 } });

  expect((await getHome(employee)).level).toMatchObject({ status: 'Bronze', missingPoints: 10 });
});

it('shows the latest three published articles', async () => {
  await createDailyNewsItems(4);
  await createNewsItem({ publishedAt: null });
  await createNewsItem({ publishedAt: '2999-01-01T00:00:00Z' });

  const { news } = await getHome(await createUser());

  expect(news.map(({ title }) => title)).toEqual(['Day 4', 'Day 3', 'Day 2']);
});

it("counts only the user's own unread notifications", async () => {
  const owner = await createUser();
  await notifyUser(owner);
  await createClient(owner).post('/notifications/read-all').expect(204);
  await notifyUser(owner);
  await notifyUser(await createUser({ companyId: owner.companyId }));

  expect((await getHome(owner)).unreadNotificationCount).toBe(1);
});

describe('upcoming bookings', () => {
  it('are the next three, earliest first', async () => {
    const owner = await createUser();
    for (const days of [9, 3, 7, 5, 1]) {
      const startsAt = addDays(testServer.clock.getCurrentTime(), days).toISOString();
      await createBooking(owner, await createEvent({ title: `Day ${days}`, startsAt }));
    }

    testServer.clock.advanceTime({ days: 2 });

    const { upcomingBookings } = await getHome(owner);
    expect(upcomingBookings.map(({ eventTitle }) => eventTitle)).toEqual([
      'Day 3',
      'Day 5',
      'Day 7',
    ]);
  });

  it("omit a cancelled booking and, for an employee, a colleague's", async () => {
    const { owner, employee } = await createOwnerWithEmployee();
    const event = await createEvent();
    await createBooking(owner, event);
    await cancelBooking(employee, await createBooking(employee, event));

    expect((await getHome(employee)).upcomingBookings).toEqual([]);
  });
});

describe('first steps', () => {
  const stepActions = {
    invite: (user) => createClient(user).post('/company/invites').expect(201),
    scan: (user) => sendScans(user, [buildScan('4006381333931')]),
    quiz: async (user) => submitQuiz(user, await createQuiz(), FAILING_ANSWERS).expect(201),
  };

  it.each(Object.keys(stepActions))('set isDone only for the step %s', async (doneType) => {
    const owner = await createUser();

    await stepActions[doneType](owner);

    expect((await getHome(owner)).firstSteps).toEqual(
      ['invite', 'scan', 'quiz'].map((type) => ({ type, isDone: type === doneType })),
    );
  });

  it('omit the invite step for an employee', async () => {
    const { firstSteps } = await getHome(await createUser({ role: 'employee' }));

    expect(firstSteps.map(({ type }) => type)).toEqual(['scan', 'quiz']);
  });

  it('do not count a survey as a quiz', async () => {
    const owner = await createUser();

    await submitSurvey(owner, await createSurvey()).expect(201);

    expect((await getHome(owner)).firstSteps).toContainEqual({ type: 'quiz', isDone: false });
  });

  it('are omitted once all are done', async () => {
    const owner = await createUser();

    await Promise.all(Object.values(stepActions).map((completeStep) => completeStep(owner)));

    expect((await getHome(owner)).firstSteps).toEqual([]);
  });

  it.each([
    [29, 3],
    [31, 0],
  ])('of a company that is %i days old have the length %i', async (days, expectedCount) => {
    const owner = await createUser();

    testServer.clock.advanceTime({ days });

    expect((await getHome(await createSession(owner))).firstSteps).toHaveLength(expectedCount);
  });
});

describe('toDo', () => {
  async function deliverNotice() {
    const [user, product] = [await createUser(), await createProduct()];
    await installSerial(user, product);
    const notice = await createPublishedNotice(product);
    await runQueuedJobs();
    return { user, notice };
  }

  it('keeps a safety notice after it was read', async () => {
    const { user, notice } = await deliverNotice();

    await createClient(user).post('/notifications/read-all');

    expect((await getHome(user)).toDo.safetyNotices).toMatchObject([{ id: notice.id }]);
  });

  it('omits a withdrawn safety notice', async () => {
    const { user, notice } = await deliverNotice();

    await withdrawNotice(notice);

    expect((await getHome(user)).toDo.safetyNotices).toEqual([]);
  });

  it.each([
    ['owner', 1],
    ['employee', 0],
  ])('lists for an %s %d open customer requests', async (role, expectedCount) => {
    const postcode = generatePostcode();
    const { companyId } = await createGoldOwner(postcode);
    await createCustomerRequest({ postcode });

    const { toDo } = await getHome(await createUser({ role, companyId }));

    expect(toDo.customerRequests).toHaveLength(expectedCount);
  });

  it('lists a project whose period for a warranty extension is about to end', async () => {
    const owner = await createGoldOwner();
    const installDate = formatISO(addDays(testServer.clock.getCurrentTime(), -80), {
      representation: 'date',
    });

    const { projectId } = await createInstallationRecord(owner, { installDate });

    expect((await getHome(owner)).toDo.lapsingWarranties).toMatchObject([{ projectId }]);
  });

  it('lists only the tickets whose reply is unread', async () => {
    const [user, administrator] = [await createUser(), await createAdministrator()];
    const [readTicket, ticket] = [await createTicket(user), await createTicket(user)];
    await postStaffReply(administrator, readTicket);
    await postStaffReply(administrator, ticket, 'Replace the seal.');

    await createClient(user).post('/notifications/read-all').query({ subjectId: readTicket.id });

    expect((await getHome(user)).toDo.ticketReplies).toMatchObject([
      { id: ticket.id, replyExcerpt: 'Replace the seal.' },
    ]);
  });
});
