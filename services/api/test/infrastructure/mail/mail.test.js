import { expect, it } from 'vitest';
import { DomainEvent } from '../../../src/infrastructure/common/domain-events.js';
import { JobPriority } from '../../../src/infrastructure/jobs/job-queue.js';
import { createEmailAddress } from '../../factories/accounts.js';
import { enqueueMail } from '../../factories/mails.js';
import { createTeam } from '../../factories/memberships.js';
import { removeUser } from '../../accounts/memberships/membership-requests.js';
import { recordDomainEvents } from '../../support/domain-events.js';
import { runQueuedJobs, testServer, useTestServer } from '../../support/test-server.js';

useTestServer();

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

it('publishes the delivery of a queued mail', async () => {
  const mailId = await enqueueMail(testServer.database, createEmailAddress());
  const listEvents = recordDomainEvents();

  await runQueuedJobs();

  expect(listEvents()).toEqual([[DomainEvent.MAIL_DELIVERED, { mailId }]]);
});

it('sends a mail before bulk mail that was queued earlier', async () => {
  const recipient = createEmailAddress();
  await enqueueMail(testServer.database, recipient, {
    subject: 'Bulk',
    priority: JobPriority.BULK,
  });
  await enqueueMail(testServer.database, recipient, { subject: 'Normal' });

  await runQueuedJobs();

  const subjects = testServer.inbox.listMails(recipient).map(({ subject }) => subject);
  expect(subjects).toEqual(['Normal', 'Bulk']);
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
  await enqueueMail(testServer.database, recipient, { paragraphs: ['Dear <b>Łukasz</b>'] });

  await runQueuedJobs();

  expect(testServer.inbox.listMails(recipient)[0].html).toContain('Dear &lt;b&gt;Łukasz&lt;/b&gt;');
});

it('keeps a line break in the subject from starting a header', async () => {
  const recipient = createEmailAddress();
  await enqueueMail(testServer.database, recipient, {
    subject: 'Training\r\nCc: tim@roth.example',
  });

  await runQueuedJobs();

  expect(testServer.inbox.listMails(recipient)[0].subject).toBe('Training Cc: tim@roth.example');
});

it('sends no queued mail to a user who has been removed since', async () => {
  const { owner, colleague } = await createTeam();
  for (const { id, email } of [owner, colleague]) {
    await enqueueMail(testServer.database, email, { userId: id });
  }

  await removeUser(owner, colleague).expect(204);
  await runQueuedJobs();

  expect(testServer.inbox.listMails(colleague.email)).toEqual([]);
  expect(testServer.inbox.listMails(owner.email)).toHaveLength(1);
});
