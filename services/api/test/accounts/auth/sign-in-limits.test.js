import { beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator, createEmailAddress } from '../../factories/accounts.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { createWrongCode } from './sign-in-requests.js';

const USER_IP = '192.0.2.1';
const MOBILE_IP = '192.0.2.2';
const STRANGER_IP = '198.51.100.1';

useTestServer();

let email;
beforeEach(async () => {
  email = createEmailAddress();
  testServer.clock.setTime('2027-03-01T09:00:00+01:00');
  await testServer.database.sendQuery('DELETE FROM sign_in_codes; DELETE FROM sign_in_failures');
});

function postFromIp(clientIp, path, fields) {
  return createClient()
    .post(path)
    .set('X-Forwarded-For', clientIp)
    .send({ email, ...fields });
}

async function requestCode(clientIp, path = '/auth/code') {
  await postFromIp(clientIp, path).expect(200);
  return testServer.inbox.getLatestCode(email);
}

function verifyCode(clientIp, code, path = '/auth/verify') {
  return postFromIp(clientIp, path, { code });
}

/** Every guess is wrong, provided that no code has been requested. */
function sendWrongCodes(clientIp, count) {
  return sendConcurrentRequests(count, () => verifyCode(clientIp, '000000'));
}

describe('wrong codes from one network', () => {
  it('are checked only five times, also when they are concurrent', async () => {
    expect(countStatuses(await sendWrongCodes(USER_IP, 20))).toEqual({ 400: 5, 429: 15 });
  });

  it('block its correct code for 15 minutes', async () => {
    const code = await requestCode(USER_IP);
    await sendConcurrentRequests(5, () => verifyCode(USER_IP, createWrongCode(code)));

    const response = await verifyCode(USER_IP, code);

    expect(response.body).toMatchObject({ code: 'RATE_LIMITED', retryAfter: 900 });
  });

  it('prevent the mail of a code that would expire during the block', async () => {
    await sendWrongCodes(USER_IP, 5);
    testServer.clock.advanceTime({ minutes: 5 });

    const response = await postFromIp(USER_IP, '/auth/code');

    expect(response.body).toMatchObject({ code: 'RATE_LIMITED', retryAfter: 600 });
    expect(testServer.inbox.listMails(email)).toEqual([]);
  });

  it('allow a code that outlasts the block', async () => {
    await sendWrongCodes(USER_IP, 5);
    testServer.clock.advanceTime({ minutes: 10 });
    const code = await requestCode(USER_IP);
    testServer.clock.advanceTime({ minutes: 5 });

    expect((await verifyCode(USER_IP, code)).status).toBe(200);
  });

  it('are counted anew after a sign-in', async () => {
    await sendWrongCodes(USER_IP, 4);
    await verifyCode(USER_IP, await requestCode(USER_IP));

    expect(countStatuses(await sendWrongCodes(USER_IP, 6))).toEqual({ 400: 5, 429: 1 });
  });

  it('block it until midnight at 20 a day', async () => {
    for (let round = 0; round < 4; round += 1) {
      await sendWrongCodes(USER_IP, 5);
      testServer.clock.advanceTime({ minutes: 15 });
    }

    const response = await verifyCode(USER_IP, '000000');

    expect(response.body.retryAfter).toBe(14 * 3600);
  });

  it('are checked 100 times a day over all addresses', async () => {
    const responses = await sendConcurrentRequests(101, () =>
      postFromIp(USER_IP, '/auth/verify', { email: createEmailAddress(), code: '123456' }),
    );

    expect(countStatuses(responses)).toEqual({ 400: 100, 429: 1 });
  });

  it.each([
    ['2001:db8:1:1::1', '2001:DB8:1:ffff::2', 429],
    ['2001:db8:1::1', '2001:db8:2::1', 400],
    ['::ffff:192.0.2.1', '192.0.2.1', 429],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 400],
    ['192.0.2.1:50001', '192.0.2.1', 429],
    ['[2001:db8:1::1]:50001', '2001:db8:1::2', 429],
    ['invalid', 'also invalid', 429],
  ])('at %s give %s the status %i', async (blockedIp, clientIp, status) => {
    await sendWrongCodes(blockedIp, 5);

    expect((await verifyCode(clientIp, '000000')).status).toBe(status);
  });
});

describe('code requests from one network', () => {
  it('mail five unused codes to an address', async () => {
    const responses = await sendConcurrentRequests(8, () => postFromIp(USER_IP, '/auth/code'));

    expect(countStatuses(responses)).toEqual({ 200: 5, 429: 3 });
    expect(testServer.inbox.listMails(email)).toHaveLength(5);
  });

  it('mail 100 unused codes over all addresses', async () => {
    const responses = await sendConcurrentRequests(101, () =>
      postFromIp(USER_IP, '/auth/code', { email: createEmailAddress() }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 100, 429: 1 });
  });
});

describe('over all networks, an address', () => {
  it('gets 40 codes an hour', async () => {
    const responses = await sendConcurrentRequests(41, (index) =>
      postFromIp(`203.0.113.${index}`, '/auth/code'),
    );

    expect(responses.filter(({ ok }) => !ok)).toMatchObject([{ body: { retryAfter: 3600 } }]);
  });

  it('has 200 wrong codes a day', async () => {
    const responses = await sendConcurrentRequests(201, (index) =>
      verifyCode(`203.0.113.${index}`, '000000'),
    );

    expect(countStatuses(responses)).toEqual({ 400: 200, 429: 1 });
  });

  it('has a guess checked against two codes', async () => {
    await requestCode('203.0.113.1');
    await requestCode('203.0.113.2');
    const thirdCode = await requestCode('203.0.113.3');

    expect((await verifyCode(STRANGER_IP, thirdCode)).status).toBe(400);
  });
});

describe('a stranger who exhausts the limits', () => {
  it.each([
    ['a user', '/auth', USER_IP],
    ['an administrator', '/admin/auth', USER_IP],
    ['a user whose phone changes its network', '/auth', MOBILE_IP],
  ])('does not invalidate the code of %s', async (description, prefix, verifyingIp) => {
    await createAdministrator({ email });
    const code = await requestCode(USER_IP, `${prefix}/code`);
    await sendConcurrentRequests(6, () => postFromIp(STRANGER_IP, `${prefix}/code`));
    await requestCode('203.0.113.1', `${prefix}/code`);
    await sendConcurrentRequests(6, () =>
      verifyCode(STRANGER_IP, createWrongCode(code), `${prefix}/verify`),
    );

    expect((await verifyCode(verifyingIp, code, `${prefix}/verify`)).status).toBe(200);
  });

  it('does not prevent a later sign-in', async () => {
    await sendConcurrentRequests(6, () => postFromIp(STRANGER_IP, '/auth/code'));
    await sendWrongCodes(STRANGER_IP, 6);

    expect((await verifyCode(USER_IP, await requestCode(USER_IP))).status).toBe(200);
  });
});
