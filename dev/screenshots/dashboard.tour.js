import { test } from '../../e2e/support/fixtures.js';
import { capturePage } from './captureScreen.js';

test('dashboard, failed mail and audit log', async ({ backend, openBackOffice }) => {
  await backend.queryRows(
    `INSERT INTO outgoing_mails (recipient, content, failure_count, last_error, created_at)
     VALUES ('h.meier@consumer.example', '{"subject": "Your warranty extension"}', 4,
       '550 5.1.1 Mailbox does not exist', now())`,
  );
  const backOffice = await openBackOffice();
  await backOffice.getLink('1 Failed mail').waitFor();
  await backOffice.getText('Last scanned').waitFor();
  await capturePage(backOffice, 'dashboard');

  await backOffice.getLink('1 Failed mail').click();
  await backOffice.getRow('h.meier').waitFor();
  await capturePage(backOffice, 'failed-mails');

  await backOffice.openMenuItem('Audit log');
  await backOffice.getRow(backend.administrator.name).first().waitFor();
  await capturePage(backOffice, 'audit-log');
});
