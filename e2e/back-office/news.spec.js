import { drawNewsCover } from '../../dev/seed/news/covers.js';
import { registerOwner } from '../../dev/stack/accounts.js';
import { expect, test } from '../support/fixtures.js';

async function startArticle(backOffice, title) {
  await backOffice.openMenuItem('News');
  await backOffice.getLink('New article').click();
  await backOffice.getByRole('textbox', 'Text').waitFor();
  await backOffice.getField('Title').fill(title);
  await backOffice.getByRole('textbox', 'Text').click();
}

test('an article reaches the app with its formatting, tag and cover picture', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const cover = await drawNewsCover('thermostat');
  const backOffice = await openBackOffice();
  const { keyboard } = backOffice.page;
  await startArticle(backOffice, 'Descaling <thermostats>');
  await keyboard.type('Tools & parts');
  await backOffice.getButton('Heading').click();
  await expect(backOffice.getByRole('textbox', 'Text')).toBeFocused();
  await keyboard.type('\nShut off the water first.');
  await backOffice.getByRole('combobox', 'Tags').fill('Maintenance');
  await backOffice.getField('Publish in the app').check();
  await backOffice.saveForm();
  await backOffice.getField('Picture file').setInputFiles({
    name: cover.name,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await cover.arrayBuffer()),
  });
  await backOffice.getButton('Remove picture').waitFor();

  const phone = await openPhone(await registerOwner(backend));
  const card = phone.getButton(/Descaling <thermostats>/);
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 1200);
  await phone.getButton('All news').click();
  await phone.getByRole('radio', 'Maintenance').click();
  await card.click();
  await expect(phone.getText('Tools & parts')).toHaveCSS('font-weight', '700');
  await expect(phone.getText(/first\./)).toHaveCSS('font-weight', '400');
});

test('a draft and a scheduled article stay out of the app', async ({ backend, openBackOffice }) => {
  const owner = await registerOwner(backend);
  const listTitles = async () => (await owner.api.get('/news')).items.map(({ title }) => title);
  const backOffice = await openBackOffice();
  await startArticle(backOffice, 'Trade fair');
  await backOffice.page.keyboard.type('Dates follow.');
  await backOffice.saveForm();
  await backOffice.getButton('Add picture').waitFor();
  expect(await listTitles()).not.toContain('Trade fair');

  await backOffice.getField('Publish in the app').check();
  await backOffice.getField('Visible from').fill('2099-03-01T08:00');
  await backOffice.saveForm();

  await expect(backOffice.getRow('Trade fair')).toContainText('Scheduled');
  expect(await listTitles()).not.toContain('Trade fair');
});

test("the server's refusal of a tag appears at its field", async ({ openBackOffice }) => {
  const backOffice = await openBackOffice();
  await startArticle(backOffice, 'Long tag');
  await backOffice.page.keyboard.type('Text');
  const tagsField = backOffice.getByRole('combobox', 'Tags');
  await tagsField.fill('x'.repeat(41));
  await tagsField.press('Enter');

  await backOffice.getButton('Save').click();

  await expect(tagsField).toHaveAccessibleDescription(/40/);
});
