import { expect, test } from '../support/fixtures.js';
import { registerOwnerWithPoints } from '../support/loyalty.js';

test('a start without a network opens a cached article from the cached Home', async ({
  backend,
  openPhone,
}) => {
  await backend.administrator.api.post('/admin/news', {
    title: 'Frost protection',
    body: '<p>Drain the outside taps.</p>',
    publishedAt: new Date().toISOString(),
  });
  const phone = await openPhone(await registerOwnerWithPoints(backend, 640));
  await phone.getButton(/Frost protection/).click();
  await phone.page.waitForFunction(() =>
    window.localStorage.getItem('fitterly.queryCache')?.includes('outside taps'),
  );

  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await phone.getText('360 points to Silver').waitFor();
  await phone.getButton(/Frost protection/).click();

  await expect(phone.getText('Drain the outside taps.')).toBeVisible();
  await expect(phone.getText('You are offline')).toBeVisible();
});

test('Home without a cache waits for exactly one request', async ({ backend, openPhone }) => {
  const phone = await openPhone(await registerOwnerWithPoints(backend, 640));
  await phone.getHeading('First steps').waitFor();
  await phone.page.addInitScript(() => window.localStorage.removeItem('fitterly.queryCache'));
  let homeRequestCount = 0;
  // Every other request stays unanswered.
  await phone.page.route('**/api/**', async (route) => {
    if (route.request().url().endsWith('/api/home')) {
      homeRequestCount += 1;
      await route.continue();
    }
  });

  await phone.restartApp();

  await expect(phone.getText('360 points to Silver')).toBeVisible();
  await expect(phone.getHeading('First steps')).toBeVisible();
  await expect(phone.getHeading('News')).toBeVisible();
  expect(homeRequestCount).toBe(1);
});
