import { beforeEach, describe, expect, it } from 'vitest';
import { ProjectWarrantiesService } from '../../../src/after-sales/projects/project-warranties.service.js';
import { createAdministrator, createEmailAddress, createUser } from '../../factories/accounts.js';
import {
  addRecord,
  createInstallationRecord,
  createProject,
  getPastDate,
  listProjects,
  patchProject,
  patchRecord,
  postProjectWarranties,
} from '../../factories/installation-records.js';
import { listNotifications } from '../../factories/notifications.js';
import {
  createSilverOwner,
  createWarranty,
  listWarranties,
  requestResend,
  voidWarranty,
} from '../../factories/warranties.js';
import { extractPdfText } from '../../support/pdf-text.js';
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

describe('listLapsingProjects', () => {
  function listLapsingProjects({ companyId }) {
    return testServer.application.get(ProjectWarrantiesService).listLapsingProjects(companyId);
  }

  it("counts a project's records from day 75, with the earliest deadline", async () => {
    const project = await createProject(owner);
    for (const dayCount of [74, 75, 85, 91]) {
      await addRecord(owner, project, { installDate: getPastDate(dayCount) });
    }

    expect(await listLapsingProjects(owner)).toEqual([
      {
        projectId: project.id,
        consumerName: 'Eva Lang',
        recordCount: 2,
        lastGrantDate: '2026-06-20',
      },
    ]);
  });

  it('returns none for a Bronze company', async () => {
    const bronzeOwner = await createUser();
    await createRecordOfAge(bronzeOwner, 80);

    expect(await listLapsingProjects(bronzeOwner)).toEqual([]);
  });
});

describe('POST /projects/:id/warranty-extensions', () => {
  let project;
  let records;

  beforeEach(async () => {
    project = await createProject(owner);
    records = [await addRecord(owner, project), await addRecord(owner, project)];
  });

  /** Returns, for each mail to `email`, the serial on each of its certificates. */
  async function receiveCertifiedSerials(email) {
    await runQueuedJobs();
    const readSerial = async ({ content }) => (await extractPdfText(content)).match(/SN\d+/)[0];
    return Promise.all(
      testServer.inbox
        .listMails(email)
        .map(async (mail) => (await Promise.all(mail.attachments.map(readSerial))).sort()),
    );
  }

  it("grants to the project's current consumer", async () => {
    await patchProject(owner, project, { consumerName: 'Eva Lange' });

    const { body } = await postProjectWarranties(owner, records).expect(201);

    expect(body.items).toMatchObject(
      records.map(({ serial }) => ({ serial, consumerName: 'Eva Lange' })),
    );
  });

  it('sends one mail with a certificate each, also for a repeated Idempotency-Key', async () => {
    await postProjectWarranties(owner, records).set('Idempotency-Key', 'grant');

    await postProjectWarranties(owner, records).set('Idempotency-Key', 'grant').expect(201);

    expect(await receiveCertifiedSerials(project.consumerEmail)).toEqual([
      [records[0].serial, records[1].serial],
    ]);
  });

  it.each([
    [
      'is extended',
      'SERIAL_ALREADY_EXTENDED',
      async ({ serial }) => createWarranty(await createSilverOwner(), { serial }),
    ],
    [
      'is too old',
      'VALIDATION_FAILED',
      (record) => patchRecord(owner, record, { installDate: getPastDate(91) }),
    ],
    [
      'has no serial',
      'VALIDATION_FAILED',
      (record) => patchRecord(owner, record, { serial: null }),
    ],
    [
      'is in another project',
      'NOT_FOUND',
      async () => records.push(await createInstallationRecord(owner)),
    ],
  ])('grants none if the last record %s', async (description, code, invalidateRecord) => {
    await invalidateRecord(records[1]);

    const response = await postProjectWarranties(owner, records);

    expect(response.body.code).toBe(code);
    expect((await listWarranties(owner)).items).toEqual([]);
  });

  it('grants none if the records exceed the remaining allowance', async () => {
    records.push(
      ...(await Promise.all(Array.from({ length: 9 }, () => addRecord(owner, project)))),
    );

    const response = await postProjectWarranties(owner, records);

    expect(response.body.code).toBe('YEARLY_LIMIT_REACHED');
    expect((await listWarranties(owner)).remainingCount).toBe(10);
  });

  it('refuses a suspended company', async () => {
    await testServer.database.executeStatement(
      'UPDATE companies SET suspended_at = created_at WHERE id = $1',
      [owner.companyId],
    );

    expect((await postProjectWarranties(owner, records)).body.code).toBe('COMPANY_SUSPENDED');
    expect(await listWarranties(owner)).toMatchObject({ yearlyLimit: 0, remainingCount: 0 });
  });

  it('requires an e-mail address', async () => {
    await patchProject(owner, project, { consumerEmail: null });

    const response = await postProjectWarranties(owner, records).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['consumerEmail']);
  });

  it('stores a sent e-mail address in the project', async () => {
    const consumerEmail = createEmailAddress();

    await postProjectWarranties(owner, records, { consumerEmail }).expect(201);

    expect(await listProjects(owner)).toMatchObject([{ consumerEmail }]);
  });

  it('resends all certificates of the grant to a corrected address', async () => {
    const { body } = await postProjectWarranties(owner, records);
    const consumerEmail = createEmailAddress();

    await requestResend(owner, { id: body.items[0].id, consumerEmail });

    expect(await receiveCertifiedSerials(consumerEmail)).toEqual([
      [records[0].serial, records[1].serial],
    ]);
    expect(testServer.inbox.listMails(project.consumerEmail)).toEqual([]);
  });

  it('still sends the other certificates if one is voided while the mail is queued', async () => {
    const { body } = await postProjectWarranties(owner, records);

    await voidWarranty(body.items[0]);

    expect((await receiveCertifiedSerials(project.consumerEmail)).flat()).toEqual([
      records[1].serial,
    ]);
  });
});
