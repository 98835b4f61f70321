import { beforeEach, describe, expect, it } from 'vitest';
import { DeliveriesService } from '../../../src/after-sales/notice-deliveries/deliveries.service.js';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createProduct, createSerial } from '../../factories/catalog.js';
import {
  createInstallationRecord,
  patchRecord,
  postRecord,
} from '../../factories/installation-records.js';
import {
  AFFECTED_DATE,
  createDraftNotice,
  createPublishedNotice,
  extendAffectedSerial,
  installSerial,
  NOTICE_FIELDS,
  publishNotice,
  receiveNotifications,
  UNAFFECTED_DATE,
} from '../../factories/safety-notices.js';
import { createSilverOwner, createWarranty, voidWarranty } from '../../factories/warranties.js';
import {
  createClient,
  runQueuedJobs,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

let owner;
let product;

beforeEach(async () => {
  owner = await createSilverOwner();
  product = await createProduct();
});

/** Does what the job does, and leaves the mails queued. */
function deliverNotices() {
  return testServer.application.get(DeliveriesService).deliverPendingNotices({});
}

async function receiveMails({ email }) {
  await runQueuedJobs();
  return testServer.inbox.listMails(email);
}

/** Returns the serials that each mail to `user` names. */
async function receiveMailedSerials(user) {
  return (await receiveMails(user)).map((mail) => mail.text.match(/SN\d+/g));
}

describe('publication', () => {
  it('sends one notification and one mail with all affected serials of a company', async () => {
    const record = await installSerial(owner, product);
    const warranty = await extendAffectedSerial(owner, product);
    await installSerial(owner, await createProduct());
    await installSerial(await createUser(), product);

    const { id, title } = await createPublishedNotice(product);

    expect(await receiveMailedSerials(owner)).toEqual([[record.serial, warranty.serial]]);
    expect(await receiveNotifications(owner)).toMatchObject([
      { type: 'safetyNoticePublished', subjectId: id, params: { title, count: 2 } },
    ]);
  });

  it.each([
    ['2025-02-28', {}, 0],
    ['2025-03-01', {}, 1],
    ['2025-03-31', {}, 1],
    ['2025-04-01', {}, 0],
    [null, {}, 1],
    ['2020-01-01', { producedFrom: null }, 1],
    ['2025-04-01', { producedFrom: null }, 0],
    ['2025-04-01', { producedUntil: null }, 1],
    ['2020-01-01', { producedFrom: null, producedUntil: null }, 1],
  ])(
    'for production date %s and March 2025 with %j notifies %i times',
    async (date, range, count) => {
      await installSerial(owner, product, date);

      await createPublishedNotice(product, range);

      expect(await receiveNotifications(owner)).toHaveLength(count);
    },
  );

  it('tells an employee only of the serials that they recorded', async () => {
    const author = await createUser({ role: 'employee', companyId: owner.companyId });
    const colleague = await createUser({ role: 'employee', companyId: owner.companyId });
    const { serial } = await installSerial(author, product);
    const warranty = await extendAffectedSerial(owner, product);

    await createPublishedNotice(product);

    expect(await receiveMailedSerials(owner)).toEqual([[serial, warranty.serial]]);
    expect(await receiveMailedSerials(author)).toEqual([[serial]]);
    expect(await receiveMailedSerials(colleague)).toEqual([]);
  });

  it.each([
    ['en', 'Safety notice: Risk of scalding', 'Made on or after: 1 March 2025'],
    ['de', 'Sicherheitshinweis: Risk of scalding', 'Hergestellt ab: 1. März 2025'],
  ])('mails the whole notice in the language %s', async (language, subject, rangeText) => {
    const user = await createUser({ language });
    const { consumerName } = await installSerial(user, product);

    await createPublishedNotice(product);

    const [mail] = await receiveMails(user);
    expect(mail.subject).toBe(subject);
    expect(mail.text).toContain(rangeText);
    expect(mail.text).toContain(NOTICE_FIELDS.instructions);
    expect(mail.text).not.toContain(consumerName);
  });

  it('notifies the author of units that were recorded without a serial', async () => {
    const author = await createUser({ role: 'employee', companyId: owner.companyId });
    const fields = { serial: null, materialNumber: product.materialNumber };
    await sendConcurrentRequests(2, () => createInstallationRecord(author, fields));

    await createPublishedNotice(product);

    expect(await receiveNotifications(author)).toMatchObject([{ params: { count: 2 } }]);
    expect((await receiveMails(author))[0].text).toContain('A unit without a serial number');
  });

  it('queues its mail behind other mail', async () => {
    await installSerial(owner, product);
    await createPublishedNotice(product);
    await deliverNotices();

    const { consumerEmail } = await createWarranty(owner);

    const mails = await testServer.database.queryRows(
      `SELECT recipient FROM outgoing_mails mail JOIN graphile_worker.jobs ON key = mail.id::text
       WHERE recipient = ANY($1) ORDER BY jobs.priority, run_at`,
      [[owner.email, consumerEmail]],
    );
    expect(mails).toEqual([{ recipient: consumerEmail }, { recipient: owner.email }]);
  });

  it('ignores a voided warranty extension', async () => {
    await voidWarranty(await extendAffectedSerial(owner, product));

    await createPublishedNotice(product);

    expect(await receiveNotifications(owner)).toMatchObject([{ type: 'warrantyVoided' }]);
  });

  it('ignores a closed company', async () => {
    await extendAffectedSerial(owner, product);
    await createClient(owner).delete('/company').expect(204);
    const { id } = await createPublishedNotice(product);

    const mails = await receiveMails(owner);

    const response = await createClient(await createAdministrator()).get(
      `/admin/safety-notices/${id}`,
    );
    expect(mails).toEqual([]);
    expect(response.body.notifiedCompanyCount).toBe(0);
  });

  it('notifies once when several jobs run at the same time', async () => {
    await installSerial(owner, product);
    await createPublishedNotice(product);

    await sendConcurrentRequests(5, deliverNotices);

    expect(await receiveNotifications(owner)).toHaveLength(1);
  });

  it('names each serial once whose record arrives at the same time', async () => {
    const notice = await createDraftNotice(product);

    const [records] = await Promise.all([
      sendConcurrentRequests(8, () => installSerial(owner, product)),
      publishNotice(notice).then(runQueuedJobs),
    ]);

    const mailedSerials = (await receiveMailedSerials(owner)).flat();
    expect(mailedSerials.sort()).toEqual(records.map((record) => record.serial).sort());
  });
});

it('notifies nobody of a draft', async () => {
  await createDraftNotice(product);

  await installSerial(owner, product);

  expect(await receiveNotifications(owner)).toEqual([]);
});

describe('after publication', () => {
  beforeEach(async () => {
    await createPublishedNotice(product);
    await runQueuedJobs();
  });

  async function installAndDeliver(productionDate) {
    const record = await installSerial(owner, product, productionDate);
    await runQueuedJobs();
    return record;
  }

  it('names only the new serial when a record arrives', async () => {
    const earlierRecord = await installAndDeliver(AFFECTED_DATE);

    const record = await installSerial(owner, product);

    expect(await receiveMailedSerials(owner)).toEqual([[earlierRecord.serial], [record.serial]]);
  });

  it('notifies when a warranty is extended', async () => {
    const { serial } = await extendAffectedSerial(owner, product);

    expect(await receiveMailedSerials(owner)).toEqual([[serial]]);
  });

  it.each([
    ['a repeated request', (record) => postRecord(owner, record).expect(201)],
    ['a second record', ({ serial }) => createInstallationRecord(owner, { serial })],
    ['a warranty extension', ({ serial }) => createWarranty(owner, { serial })],
  ])('does not notify of a serial again after %s', async (description, repeatSerial) => {
    await repeatSerial(await installAndDeliver(AFFECTED_DATE));

    expect(await receiveNotifications(owner)).toHaveLength(1);
  });

  it('notifies a second company that records the same serial', async () => {
    const { serial } = await installAndDeliver(AFFECTED_DATE);
    const otherOwner = await createUser();

    await createInstallationRecord(otherOwner, { serial });

    expect(await receiveMailedSerials(otherOwner)).toEqual([[serial]]);
  });

  it('notifies when a record is corrected to an affected serial', async () => {
    const record = await installAndDeliver(UNAFFECTED_DATE);
    const { serial } = await createSerial({ product, productionDate: AFFECTED_DATE });

    await patchRecord(owner, record, { serial }).expect(200);

    expect(await receiveMailedSerials(owner)).toEqual([[serial]]);
  });

  it('notifies when a production date is corrected into the range', async () => {
    const { serial } = await installAndDeliver(UNAFFECTED_DATE);

    await createClient(await createAdministrator())
      .patch(`/admin/serials/${serial}`)
      .send({ productionDate: AFFECTED_DATE });

    expect(await receiveMailedSerials(owner)).toEqual([[serial]]);
  });

  it('notifies when an import moves a production date into the range', async () => {
    const { serial } = await installAndDeliver(UNAFFECTED_DATE);
    const csv = `serial,materialNumber,productionDate\n${serial},${product.materialNumber},${AFFECTED_DATE}`;

    await createClient(await createAdministrator())
      .post('/admin/imports/serials')
      .attach('file', Buffer.from(csv), 'serials.csv');

    expect(await receiveMailedSerials(owner)).toEqual([[serial]]);
  });
});
