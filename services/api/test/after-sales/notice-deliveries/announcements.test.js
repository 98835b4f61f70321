import { beforeEach, describe, expect, it } from 'vitest';
import { createUser } from '../../factories/accounts.js';
import { createProduct } from '../../factories/catalog.js';
import {
  createPublishedNotice,
  installSerial,
  receiveNotifications,
  UNAFFECTED_DATE,
  updateNotice,
  withdrawNotice,
} from '../../factories/safety-notices.js';
import { runQueuedJobs, testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

const CORRECTION = { instructions: 'Shut off the hot water.', announcesCorrection: true };

let owner;
let product;
let record;
let notice;

beforeEach(async () => {
  owner = await createUser();
  product = await createProduct();
  record = await installSerial(owner, product);
  notice = await createPublishedNotice(product);
  await runQueuedJobs();
  testServer.clock.advanceTime({ minutes: 1 });
});

async function receiveTypes(user) {
  return (await receiveNotifications(user)).map((notification) => notification.type);
}

function getLatestMailText() {
  return testServer.inbox.listMails(owner.email).at(-1).text;
}

describe('a correction', () => {
  it('is not announced by default', async () => {
    await updateNotice(notice, { title: 'Risk of severe scalding' });

    expect(await receiveTypes(owner)).toEqual(['safetyNoticePublished']);
  });

  it('is announced on request, with the new text', async () => {
    await updateNotice(notice, CORRECTION);

    expect(await receiveTypes(owner)).toEqual(['safetyNoticeCorrected', 'safetyNoticePublished']);
    expect(getLatestMailText()).toContain(CORRECTION.instructions);
  });

  it('is announced once when its request is repeated', async () => {
    await updateNotice(notice, CORRECTION);
    await runQueuedJobs();

    await updateNotice(notice, CORRECTION);

    expect(await receiveTypes(owner)).toHaveLength(2);
  });

  it('reaches a company that a wider range includes as a new notice', async () => {
    const otherOwner = await createUser();
    await installSerial(otherOwner, product, UNAFFECTED_DATE);
    await runQueuedJobs();

    await updateNotice(notice, { producedUntil: null, announcesCorrection: true });

    expect(await receiveTypes(otherOwner)).toEqual(['safetyNoticePublished']);
  });

  it('names the serials that a narrower range excludes', async () => {
    const { serial } = await installSerial(owner, product, '2025-03-01');
    await runQueuedJobs();

    await updateNotice(notice, { producedUntil: '2025-03-02', announcesCorrection: true });

    await runQueuedJobs();
    expect(getLatestMailText()).toContain(
      `Still affected:\n${serial}\n\nNo longer affected:\n${record.serial}`,
    );
  });
});

describe('a withdrawal', () => {
  it('is announced with its reason', async () => {
    await withdrawNotice(notice, 'Wrong product');

    expect(await receiveTypes(owner)).toEqual(['safetyNoticeWithdrawn', 'safetyNoticePublished']);
    expect(getLatestMailText()).toContain('Reason: Wrong product');
  });

  it('ends the notifications for later records', async () => {
    const otherOwner = await createUser();
    await withdrawNotice(notice);

    await installSerial(otherOwner, product);

    expect(await receiveTypes(otherOwner)).toEqual([]);
  });
});
