import { beforeEach, describe, expect, it } from 'vitest';
import {
  APPROVAL,
  createCertification,
  decideApplication,
  getUserCertification,
  REJECTION,
  submitApplication,
} from '../../factories/certifications.js';
import { listNotifications } from '../../factories/notifications.js';
import { runScheduledTask, testServer, useTestServer } from '../../support/test-server.js';

// Berlin is two hours ahead of UTC on each of these days.
const APPROVAL_TIME = '2027-07-15T10:00:00Z';
const RENEWAL_START = Date.parse('2029-04-15T22:00:00Z');
const EXPIRY = Date.parse('2029-07-15T22:00:00Z');

useTestServer({ PROGRAM_TIME_ZONE: 'Europe/Berlin' });

describe('validUntil', () => {
  it.each([
    ['2027-12-31T22:59:59Z', '2029-12-31'],
    ['2027-12-31T23:00:00Z', '2030-01-01'],
    ['2028-02-29T10:00:00Z', '2030-02-28'],
  ])("is two years after an approval at %s, in the program's time zone", async (time, expected) => {
    testServer.clock.setTime(time);

    expect((await createCertification()).validUntil).toBe(expected);
  });
});

describe('an approved certification', () => {
  let certification;

  beforeEach(async () => {
    testServer.clock.setTime(APPROVAL_TIME);
    certification = await createCertification();
  });

  function submitRenewal(time) {
    testServer.clock.setTime(time);
    return submitApplication(certification);
  }

  async function sendReminders(time) {
    testServer.clock.setTime(time);
    await runScheduledTask('sendRenewalReminders');
    const notifications = await listNotifications(certification.user);
    return notifications.filter(({ type }) => type === 'certificationExpiring');
  }

  it('is valid to the end of its last day', async () => {
    testServer.clock.setTime(EXPIRY - 1);

    expect((await getUserCertification(certification)).state).toBe('approved');
  });

  it('expires at midnight without a job', async () => {
    testServer.clock.setTime(EXPIRY);

    expect(await getUserCertification(certification)).toMatchObject({
      state: 'expired',
      validUntil: '2029-07-15',
      certificateUrl: null,
    });
  });

  it('can be applied for again after it has expired', async () => {
    await submitRenewal(EXPIRY);

    expect(await getUserCertification(certification)).toMatchObject({
      state: 'applied',
      renewal: null,
    });
  });

  it('cannot be renewed 91 days before its last day', async () => {
    const response = await submitRenewal(RENEWAL_START - 1);

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: 'CERTIFICATION_STILL_VALID',
      renewableFrom: '2029-04-16',
    });
  });

  it('can be renewed 90 days before its last day, and stays valid meanwhile', async () => {
    await submitRenewal(RENEWAL_START);

    expect(await getUserCertification(certification)).toMatchObject({
      id: certification.id,
      state: 'approved',
      certificateUrl: expect.any(String),
      renewal: { state: 'applied' },
      canApply: false,
    });
  });

  it('stays valid when its renewal is rejected', async () => {
    const { body: renewal } = await submitRenewal(RENEWAL_START);

    await decideApplication(renewal, REJECTION);

    expect(await getUserCertification(certification)).toMatchObject({
      state: 'approved',
      renewal: REJECTION,
      canApply: true,
    });
  });

  it('is replaced by its approved renewal', async () => {
    const { body: renewal } = await submitRenewal('2029-07-01T10:00:00Z');

    await decideApplication(renewal, APPROVAL);

    expect(await getUserCertification(certification)).toMatchObject({
      id: renewal.id,
      validUntil: '2031-07-01',
      renewal: null,
      canApply: false,
    });
  });

  it.each([RENEWAL_START - 1, EXPIRY])(
    'causes no reminder outside its renewal period, at time %i',
    async (time) => {
      expect(await sendReminders(time)).toEqual([]);
    },
  );

  it('causes one reminder in its renewal period, however often the job runs', async () => {
    await Promise.all([sendReminders(RENEWAL_START), sendReminders(RENEWAL_START)]);

    expect(await sendReminders(RENEWAL_START)).toMatchObject([
      { subjectId: certification.line.id },
    ]);
  });

  it('causes no reminder after the user has applied for renewal', async () => {
    await submitRenewal(RENEWAL_START);

    expect(await sendReminders(RENEWAL_START)).toEqual([]);
  });
});
