import { describe, expect, it } from 'vitest';
import { createEmailAddress, createUser } from '../../factories/accounts.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { createWrongCode, requestCode, sendCodeRequest, verifyCode } from './sign-in-requests.js';

useTestServer();

describe('POST /auth/code', () => {
  it('answers the same for a known and an unknown address', async () => {
    const user = await createUser();

    const knownResponse = await sendCodeRequest(user.email);
    const unknownResponse = await sendCodeRequest(createEmailAddress());

    expect([unknownResponse.status, unknownResponse.body]).toEqual([200, knownResponse.body]);
  });

  it('mails the code in the requested language', async () => {
    const email = createEmailAddress();

    const code = await requestCode(email, { language: 'de' });

    expect(testServer.inbox.listMails(email)[0].subject).toBe(`${code} ist Ihr Fitterly-Code`);
  });

  it('mails the code in the language of an existing account', async () => {
    const { email } = await createUser({ language: 'de' });

    const code = await requestCode(email, { language: 'en' });

    expect(testServer.inbox.listMails(email)[0].subject).toBe(`${code} ist Ihr Fitterly-Code`);
  });

  it.each([
    [554, '5.7.1 Relay access denied', 503],
    [550, 'relay not permitted', 503],
    [550, '5.1.0 Sender address rejected', 503],
    [530, 'Must issue a STARTTLS command first', 503],
    [550, '5.1.1 User unknown in relay recipient table', 400],
    [550, 'No such user here', 400],
  ])('answers the SMTP reply %i %s with %i', async (responseCode, message, status) => {
    testServer.inbox.recipientRejection = { responseCode, message };

    expect((await sendCodeRequest(createEmailAddress())).status).toBe(status);
  });

  it('logs a refusal to relay, without the address', async () => {
    const email = createEmailAddress();
    const message = `5.7.1 <${email}>: Relay access denied`;
    testServer.inbox.recipientRejection = { responseCode: 554, message };

    await sendCodeRequest(email);

    expect(testServer.logLines.join()).toContain('554 5.7.1 <address> Relay access denied');
    expect(testServer.logLines.join()).not.toContain(email);
  });

  it('returns 503 and stores no code while SMTP is down', async () => {
    const email = createEmailAddress();
    testServer.inbox.isAvailable = false;

    const response = await sendCodeRequest(email);

    expect(response.status).toBe(503);
    expect(
      await testServer.database.queryRows('SELECT FROM sign_in_codes WHERE email = $1', [email]),
    ).toEqual([]);
  });

  it.each(['jana', 'jana@localhost', 'a@b.de, c@d.de', 'Jana <a@b.de>', 'a@b.de\r\nBcc: c@d.de'])(
    'rejects the address %j',
    async (email) => {
      const response = await sendCodeRequest(email);

      expect(response.body.fieldErrors).toEqual({ email: 'Invalid e-mail address' });
    },
  );
});

describe('POST /auth/verify', () => {
  it('returns a working token for a registered user', async () => {
    const user = await createUser();

    const { body: session } = await verifyCode(user.email, await requestCode(user.email));

    const response = await createClient(session).get('/me');
    expect(response.body).toMatchObject({ id: user.id, role: 'owner' });
  });

  it('ignores case and spaces in the address and the code', async () => {
    const user = await createUser();
    const code = await requestCode(user.email);

    const response = await verifyCode(
      ` ${user.email.toUpperCase()} `,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(response.body.user.id).toBe(user.id);
  });

  it('treats the Unicode and Punycode forms of a domain as one address', async () => {
    const user = await createUser({ email: 'info@müller.example' });

    const response = await verifyCode('info@xn--mller-kva.example', await requestCode(user.email));

    expect(response.body.user.id).toBe(user.id);
  });

  it('returns INVALID_OTP for a wrong code', async () => {
    const email = createEmailAddress();

    const response = await verifyCode(email, createWrongCode(await requestCode(email)));

    expect([response.status, response.body.code]).toEqual([400, 'INVALID_OTP']);
  });

  it('accepts a code once when it is sent concurrently', async () => {
    const email = createEmailAddress();
    const code = await requestCode(email);

    const responses = await sendConcurrentRequests(4, () => verifyCode(email, code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 3 });
  });

  it('rejects a code after 10 minutes', async () => {
    const email = createEmailAddress();
    const code = await requestCode(email);
    testServer.clock.advanceTime({ minutes: 10 });

    expect((await verifyCode(email, code)).status).toBe(400);
  });

  it('accepts only the two newest codes', async () => {
    const email = createEmailAddress();
    const oldestCode = await requestCode(email);
    const previousCode = await requestCode(email);
    await requestCode(email);

    expect((await verifyCode(email, oldestCode)).status).toBe(400);
    expect((await verifyCode(email, previousCode)).status).toBe(200);
  });
});
