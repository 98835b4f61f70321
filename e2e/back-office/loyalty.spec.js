import { drawRewardPicture } from '../../dev/seed/rewards/pictures.js';
import { expect, test } from '../support/fixtures.js';
import { openRewards, registerOwnerWithPoints } from '../support/loyalty.js';

test.afterEach(({ backend }) =>
  backend.administrator.api.put('/admin/status-thresholds', {
    silverMinPoints: 1000,
    goldMinPoints: 3000,
  }),
);

test('a published reward reaches the app with its picture', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const picture = await drawRewardPicture('mug');
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Rewards');
  await backOffice.getLink('New reward').click();
  await backOffice.getField('Title').fill('Enamel mug');
  await backOffice.getField('Cost in points').fill('120');
  await backOffice.getField('Publish in the app').check();
  await backOffice.saveForm();
  await backOffice.getField('Picture file').setInputFiles({
    name: picture.name,
    mimeType: 'image/png',
    buffer: Buffer.from(await picture.arrayBuffer()),
  });
  await backOffice.getButton('Remove picture').waitFor();

  const phone = await openPhone(await registerOwnerWithPoints(backend, 100));
  await openRewards(phone);

  await expect(phone.getButton(/Enamel mug/)).toContainText('20 points to go');
  await expect(phone.getButton(/Enamel mug/).locator('img')).toHaveJSProperty('naturalWidth', 800);
});

test('a redemption that the back office fulfills shows as fulfilled in the app', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  await backend.administrator.api.post('/admin/rewards', {
    title: 'Pipe wrench',
    costPoints: 300,
    minStatus: 'Silver',
    publishedAt: new Date().toISOString(),
  });
  const phone = await openPhone(await registerOwnerWithPoints(backend, 1100));
  await openRewards(phone);
  await phone.getButton(/Pipe wrench/).click();
  await phone.getButton('Redeem').click();
  await phone.getButton('Redeem now').dblclick();
  await phone.getHeading('Reward requested').waitFor();

  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Redemptions');
  await backOffice.getRow('Pipe wrench').getByRole('button', { name: 'Fulfill' }).click();
  await backOffice.getField('Note to the company').fill('Parcel 4711');
  await backOffice.getButton('Fulfill').click();
  await backOffice.getText('Redemption fulfilled').waitFor();
  await phone.getButton('Show redemptions').click();

  await expect(phone.getText('Fulfilled')).toBeVisible();
  await expect(phone.getText('Parcel 4711')).toBeVisible();
});

test('a changed threshold reaches the app', async ({ backend, openBackOffice, openPhone }) => {
  const phone = await openPhone(await registerOwnerWithPoints(backend, 998));
  const backOffice = await openBackOffice();
  await backOffice.openMenuItem('Status thresholds');
  await backOffice.getField('Points for Silver').fill('998');
  await backOffice.saveForm();

  await phone.getTab('Program').click();

  await expect(phone.getText('2,002 points to Gold')).toBeVisible();
});
