import { MailService } from '../../src/mail/mail.service.js';
import { testServer } from '../support/test-server.js';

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
