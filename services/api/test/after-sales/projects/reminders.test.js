import { beforeEach, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createInstallationRecord, getPastDate } from '../../factories/installation-records.js';
import { listNotifications } from '../../factories/notifications.js';
import { createSilverOwner, createWarranty } from '../../factories/warranties.js';
import {
  createClient,
  runQueuedJobs,
  runScheduledTask,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

let owner;

useTestServer();

beforeEach(async () => {
  testServer.clock.setTime('2026-06-15T06:00:00Z');
  owner = await createSilverOwner();
});

function createRecordOfAge(user, dayCount) {
  return createInstallationRecord(user, { installDate: getPastDate(dayCount) });
}

function sendReminders() {
  return runScheduledTask('sendWarrantyReminders');
}

async function listReminders(user) {
  return (await listNotifications(user)).filter(({ type }) => type.startsWith('warrantyDeadline'));
}

it("reminds the owner, and not the employee, of an employee's record on day 75", async () => {
  const employee = await createUser({ role: 'employee', companyId: owner.companyId });
  const { id, serial } = await createRecordOfAge(employee, 75);

  await sendReminders();

  expect(await listReminders(owner)).toMatchObject([
    { type: 'warrantyDeadline', subjectId: id, params: { serial, lastGrantDate: '2026-06-30' } },
  ]);
  expect(await listReminders(employee)).toEqual([]);
});

it.each([
  [74, 0],
  [90, 1],
  [91, 0],
])('on day %i sends %i reminders', async (dayCount, expectedCount) => {
  await createRecordOfAge(owner, dayCount);

  await sendReminders();

  expect(await listReminders(owner)).toHaveLength(expectedCount);
});

it('reminds once across concurrent and later runs', async () => {
  await createRecordOfAge(owner, 75);

  await Promise.all([sendReminders(), sendReminders()]);
  testServer.clock.advanceTime({ days: 1 });
  await sendReminders();

  expect(await listReminders(owner)).toHaveLength(1);
});

it('combines the due records of one run, with the earliest deadline', async () => {
  await createRecordOfAge(owner, 75);
  await createRecordOfAge(owner, 85);

  await sendReminders();

  expect(await listReminders(owner)).toMatchObject([
    { type: 'warrantyDeadlines', params: { recordCount: 2, lastGrantDate: '2026-06-20' } },
  ]);
});

it("mails the reminder in the owner's language, without the consumer", async () => {
  const germanOwner = await createSilverOwner({ language: 'de' });
  const { serial, consumerName } = await createRecordOfAge(germanOwner, 75);

  await sendReminders();
  await runQueuedJobs();

  const [{ text }] = testServer.inbox.listMails(germanOwner.email);
  expect(text).toContain(`Seriennummer ${serial}, bis zum 30. Juni 2026`);
  expect(text).not.toContain(consumerName);
});

it('does not remind of an extended serial', async () => {
  const { serial } = await createRecordOfAge(owner, 75);
  await createWarranty(owner, { serial });

  await sendReminders();

  expect(await listReminders(owner)).toEqual([]);
});

it('does not remind a company at its yearly limit', async () => {
  await createRecordOfAge(owner, 75);
  await Promise.all(Array.from({ length: 10 }, () => createWarranty(owner)));

  await sendReminders();

  expect(await listReminders(owner)).toEqual([]);
});

it('reminds a Bronze company only once it has reached Silver', async () => {
  const bronzeOwner = await createUser();
  await createRecordOfAge(bronzeOwner, 75);
  await sendReminders();
  expect(await listReminders(bronzeOwner)).toEqual([]);

  await createClient(await createAdministrator())
    .post(`/admin/companies/${bronzeOwner.companyId}/points-adjustments`)
    .send({ delta: 1000, reason: 'Trade fair' });
  await sendReminders();

  expect(await listReminders(bronzeOwner)).toHaveLength(1);
});
