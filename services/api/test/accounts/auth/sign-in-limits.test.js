import { expect, it } from 'vitest';
import { createEmailAddress } from '../../factories/accounts.js';
import {
  countStatuses,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { createWrongCode, requestCode, sendCodeRequest, verifyCode } from './sign-in-requests.js';

useTestServer();

async function sendWrongCodes(email, count) {
  const wrongCode = createWrongCode(await requestCode(email));
  return sendConcurrentRequests(count, () => verifyCode(email, wrongCode));
}

it('answers 400 to only five of twenty concurrent wrong codes', async () => {
  const responses = await sendWrongCodes(createEmailAddress(), 20);

  expect(countStatuses(responses)).toEqual({ 400: 5, 429: 15 });
});

it('refuses a new, correct code after five failures', async () => {
  const email = createEmailAddress();
  testServer.clock.setTime(new Date());
  await sendWrongCodes(email, 5);

  const response = await verifyCode(email, await requestCode(email));

  expect(response.body).toMatchObject({ code: 'RATE_LIMITED', retryAfter: 900 });
});

it('accepts a correct code 15 minutes after the fifth failure', async () => {
  const email = createEmailAddress();
  await sendWrongCodes(email, 5);
  testServer.clock.advanceTime({ minutes: 15 });

  const response = await verifyCode(email, await requestCode(email));

  expect(response.status).toBe(200);
});

it('sends at most five unused codes to one address', async () => {
  const email = createEmailAddress();

  const responses = await sendConcurrentRequests(8, () => sendCodeRequest(email));

  expect(countStatuses(responses)).toEqual({ 200: 5, 429: 3 });
  expect(testServer.inbox.listMails(email)).toHaveLength(5);
});

it('sends at most 100 unused codes for one client IP', async () => {
  const responses = await sendConcurrentRequests(101, () =>
    sendCodeRequest(createEmailAddress()).set('X-Forwarded-For', '192.0.2.1'),
  );

  expect(countStatuses(responses)).toEqual({ 200: 100, 429: 1 });
});

it('checks at most 100 wrong codes a day for one client IP', async () => {
  testServer.clock.setTime(new Date());

  const responses = await sendConcurrentRequests(101, () =>
    verifyCode(createEmailAddress(), '123456').set('X-Forwarded-For', '192.0.2.2'),
  );

  expect(countStatuses(responses)).toEqual({ 400: 100, 429: 1 });
});
