import { MailService } from '../../src/mail/mail.service.js';
import { runQueuedJobs, testServer } from '../support/test-server.js';

/** Queues a mail whose first delivery fails, and returns its ID. */
export async function createFailedMail(recipient) {
  const mailId = await testServer.application.get(MailService).enqueueMail(testServer.database, {
    recipient,
    language: 'en',
    subject: 'Your booking',
    paragraphs: ['See you there.'],
  });
  testServer.inbox.isAvailable = false;
  await runQueuedJobs();
  testServer.inbox.isAvailable = true;
  return mailId;
}
