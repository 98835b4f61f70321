import { test } from '../../e2e/support/fixtures.js';
import { openRewards } from '../../e2e/support/loyalty.js';
import { capturePage, captureScreen } from './captureScreen.js';

test.use({ isSeeded: true });

test('program and rewards below Silver', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.nearSilverOwner);
  await phone.getTab('Program').click();
  await phone.getText(/Unlocks with Gold/).waitFor();
  await captureScreen(phone, 'program', { height: 1150 });

  await openRewards(phone);
  await captureScreen(phone, 'rewards', { height: 1950 });

  await phone.page.getByRole('button', { name: 'Show all' }).first().click();
  await captureScreen(phone, 'reward-list');

  await phone.getButton(/Job site radio/).click();
  await captureScreen(phone, 'reward-detail');
});

test('redemptions and points history', async ({ backend, openPhone }) => {
  const phone = await openPhone(backend.accounts.goldOwner);
  await openRewards(phone);
  await phone.getText(/^Redeemed/).waitFor();
  await phone.getButton('Show all').click();
  await captureScreen(phone, 'points-history');

  await phone.restartApp();
  await openRewards(phone);
  await phone.getButton(/Cordless drill/).click();
  await phone.getButton('Redeem').click();
  await captureScreen(phone, 'reward-confirmation');

  await phone.getButton('Redeem now').click();
  await phone.getHeading('Reward requested').waitFor();
  await captureScreen(phone, 'reward-requested');

  await phone.getButton('Show redemptions').click();
  await phone.getText('Fulfilled').waitFor();
  await captureScreen(phone, 'redemption-list');

  await phone.restartApp();
  await openRewards(phone);
  await phone.getText(/to keep Gold/).waitFor();
  await captureScreen(phone, 'rewards-gold', { height: 1400 });
});

test('back-office rewards, redemptions and thresholds', async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Rewards');
  await capturePage(backOffice, 'rewards');

  await backOffice.getRow('Softshell jacket').click();
  await capturePage(backOffice, 'reward-edit');

  await backOffice.openMenuItem('Redemptions');
  await capturePage(backOffice, 'redemptions');

  await backOffice.getLink('Vogel Sanitär & Heizung').click();
  await backOffice.getRow('Showroom display').waitFor();
  await capturePage(backOffice, 'company-points');

  await backOffice.openMenuItem('Status thresholds');
  await backOffice.getField('Points for Gold').fill('2900');
  await backOffice.saveForm();
  await backOffice.getField('Points for Gold').fill('1500');
  await capturePage(backOffice, 'status-thresholds');
});
