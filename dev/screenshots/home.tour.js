import { test } from '../../e2e/support/fixtures.js';
import { capturePage, captureScreen } from './captureScreen.js';

test.use({ isSeeded: true });

test('Home and news', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.silverOwner);
  await phone.getHeading('News').waitFor();
  await captureScreen(phone, 'home');
  await captureScreen(phone, 'home-full', { height: 1650 });

  await phone.getButton('All news').click();
  await phone.getByRole('radio', 'Tips').waitFor();
  await captureScreen(phone, 'news-feed');

  await phone.getButton(/Calvia concealed/).click();
  await phone.getText('What you need on site').waitFor();
  await captureScreen(phone, 'news-article', { height: 1100 });
});

for (const accountName of ['goldOwner', 'bronzeOwner']) {
  test(`Home and Program of ${accountName}`, async ({ backend, openPhone }) => {
    const phone = await openPhone(backend.accounts[accountName]);
    await phone.getHeading('News').waitFor();
    await captureScreen(phone, `home-${accountName}`, { height: 1300 });

    await phone.getTab('Program').click();
    await phone.getText(/questions$/).waitFor();
    await captureScreen(phone, `program-${accountName}`, { height: 1900 });
  });
}

test('Home of a new company, online and offline', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.bronzeOwner);
  await phone.getHeading('First steps').waitFor();
  await captureScreen(phone, 'home-first-steps', { height: 1100 });

  await phone.setAirplaneMode(true);
  await phone.page.addInitScript(() => window.localStorage.removeItem('fitterly.queryCache'));
  await phone.restartApp();
  await phone.getButton('Retry').waitFor();
  await captureScreen(phone, 'home-without-cache');
});

test('back-office news', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('News');
  await capturePage(backOffice, 'news');

  await backOffice.getRow('Calvia concealed').click();
  await backOffice.getText('What you need on site').waitFor();
  await capturePage(backOffice, 'news-edit');
});
