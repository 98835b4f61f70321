import { MailService } from '../../src/infrastructure/mail/mail.service.js';
import { runQueuedJobs, testServer } from '../support/test-server.js';

/** Returns the mail's ID. */
export function enqueueMail(executor, recipient, fields) {
  return testServer.application.get(MailService).enqueueMail(executor, {
    recipient,
    language: 'en',
    subject: 'Subject',
    paragraphs: ['Hello'],
    ...fields,
  });
}

/** Queues a mail whose first delivery fails, and returns its ID. */
export async function createFailedMail(recipient) {
  const mailId = await enqueueMail(testServer.database, recipient, { subject: 'Your booking' });
  testServer.inbox.isAvailable = false;
  await runQueuedJobs();
  testServer.inbox.isAvailable = true;
  return mailId;
}
