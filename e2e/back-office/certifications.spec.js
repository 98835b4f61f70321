import { randomUUID } from 'node:crypto';
import { registerOwner } from '../../dev/stack/accounts.js';
import { openCertificationList, openProductLine } from '../support/certifications.js';
import { expect, test } from '../support/fixtures.js';
import { chooseAnswers, submitAnswers } from '../support/questionnaires.js';

async function createProductLine({ administrator }) {
  const name = `Showers ${randomUUID().slice(0, 8)}`;
  await administrator.api.post('/admin/product-lines', { name });
  return name;
}

test('a certification that the back office approves reaches the app with its PDF', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const productLine = await createProductLine(backend);
  await backend.administrator.api.post('/admin/quizzes', {
    title: `Basics of ${productLine}`,
    productLine,
    questions: [{ text: 'Is hot on the left?', options: ['Yes', 'No'], correctIndex: 0 }],
    points: 20,
    passMark: 100,
    publishedAt: new Date(),
  });
  const phone = await openPhone(await registerOwner(backend));
  await openCertificationList(phone);
  await openProductLine(phone, productLine);
  await phone.getButton('Go to quiz').click();
  await phone.getButton('Start quiz').click();
  await chooseAnswers(phone, ['Yes']);
  await submitAnswers(phone);
  await phone.getButton('Done').click();
  await phone.getButton('Apply now').click();
  await phone.getText('Application sent').waitFor();

  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Certifications');
  const applicationRow = backOffice.getRow(productLine).filter({ hasText: 'Passed with 100%' });
  await applicationRow.getByRole('button', { name: 'Approve' }).click();
  await backOffice.getButton('Approve').click();
  await backOffice.getText('Application approved').waitFor();

  await phone.restartApp();
  await phone.getTab('Account').click();
  await phone.getButton(/Notifications/).click();
  await phone.getButton(/You are certified/).click();
  await phone.getButton(/View certificate/).click();

  await expect.poll(() => phone.listDeviceEvents('openInBrowser')).toHaveLength(1);
  const [{ url }] = await phone.listDeviceEvents('openInBrowser');
  const response = await phone.page.request.get(new URL(url, phone.page.url()).href);
  expect(await response.text()).toMatch(/^%PDF-/);
});
