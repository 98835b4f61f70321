import { generate } from 'selfsigned';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpTransport } from '../../../src/infrastructure/mail/smtp-transport.js';
import { SmtpInbox } from '../../support/smtp-inbox.js';

const PASSWORD = 'p@ss/word';
const MAIL = { from: 'service@manufacturer.example', to: 'jana@installer.example', text: 'Hello' };
const IP_ADDRESS_NAME_TYPE = 7;

const { cert, private: key } = await generate([{ name: 'commonName', value: 'SMTP test' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [
    { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
  ],
});

/** Starts a server that requires a login. Returns `{inbox, logins, transport}`. */
async function connectWithPassword({ disabledCommands = [], isTrusted = true } = {}) {
  const inbox = new SmtpInbox();
  const logins = [];
  await inbox.startServer({
    cert,
    key,
    disabledCommands,
    allowInsecureAuth: true,
    onAuth({ username, password }, { secure }, callback) {
      logins.push({ username, password, isEncrypted: secure });
      callback(null, { user: username });
    },
  });
  const url = Object.assign(new URL(inbox.url), { username: 'fitterly', password: PASSWORD });
  if (isTrusted) {
    url.search = `tls.ca=${encodeURIComponent(cert)}`;
  }
  const transport = createSmtpTransport(url.href);
  onTestFinished(() => {
    transport.close();
    return inbox.stopServer();
  });
  return { inbox, logins, transport };
}

describe('an smtp:// URL with a password', () => {
  it('authenticates after STARTTLS', async () => {
    const { inbox, logins, transport } = await connectWithPassword();

    await transport.sendMail(MAIL);

    expect(logins).toEqual([{ username: 'fitterly', password: PASSWORD, isEncrypted: true }]);
    expect(inbox.mails).toHaveLength(1);
  });

  it.each([
    ['offers no STARTTLS', { disabledCommands: ['STARTTLS'] }, /STARTTLS/],
    ['has an untrusted certificate', { isTrusted: false }, /certificate/],
  ])('sends nothing to a server that %s', async (description, options, expectedMessage) => {
    const { inbox, logins, transport } = await connectWithPassword(options);

    await expect(transport.sendMail(MAIL)).rejects.toThrow(expectedMessage);

    expect([logins, inbox.mails]).toEqual([[], []]);
  });
});

it('sends consecutive mails on one connection', async () => {
  const { inbox, transport } = await connectWithPassword();

  await transport.sendMail(MAIL);
  await transport.sendMail(MAIL);

  expect([inbox.mails.length, inbox.connectionCount]).toEqual([2, 1]);
});
