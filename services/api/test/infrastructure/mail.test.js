import { expect, it } from 'vitest';
import { MailService } from '../../src/mail/mail.service.js';
import { createEmailAddress } from '../factories/accounts.js';
import { runQueuedJobs, testServer, useTestServer } from '../support/test-server.js';

useTestServer();

function enqueueMail(executor, recipient, paragraph = 'Hello') {
  return testServer.application.get(MailService).enqueueMail(executor, {
    recipient,
    language: 'en',
    subject: 'Subject',
    paragraphs: [paragraph],
  });
}

it('delivers a queued mail once after an SMTP outage', async () => {
  const recipient = createEmailAddress();
  await enqueueMail(testServer.database, recipient);
  testServer.inbox.isAvailable = false;
  await runQueuedJobs();
  testServer.inbox.isAvailable = true;

  await runQueuedJobs();
  await runQueuedJobs();

  expect(testServer.inbox.listMails(recipient)).toHaveLength(1);
});

it('sends nothing when the transaction rolls back', async () => {
  const recipient = createEmailAddress();
  const failedTransaction = testServer.database.runInTransaction(async (transaction) => {
    await enqueueMail(transaction, recipient);
    throw new Error('Rollback');
  });
  await expect(failedTransaction).rejects.toThrow('Rollback');

  await runQueuedJobs();

  expect(testServer.inbox.listMails(recipient)).toEqual([]);
});

it('escapes markup in the HTML part', async () => {
  const recipient = createEmailAddress();
  await enqueueMail(testServer.database, recipient, 'Dear <b>Łukasz</b>');

  await runQueuedJobs();

  expect(testServer.inbox.listMails(recipient)[0].html).toContain('Dear &lt;b&gt;Łukasz&lt;/b&gt;');
});
