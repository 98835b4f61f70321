import { drawNewsCover } from '../../dev/seed/news/covers.js';
import { registerOwner } from '../../dev/stack/accounts.js';
import { createPngInputFile } from '../support/catalog.js';
import { expect, test } from '../support/fixtures.js';

async function startArticle(backOffice, title) {
  await backOffice.openMenuItem('News');
  await backOffice.getLink('New article').click();
  await backOffice.getByRole('textbox', 'Text').waitFor();
  await backOffice.getField('Title').fill(title);
  await backOffice.getByRole('textbox', 'Text').click();
}

function pasteHtml(editor, html) {
  return editor.evaluate((element, markup) => {
    const clipboardData = new window.DataTransfer();
    clipboardData.setData('text/html', markup);
    element.dispatchEvent(new window.ClipboardEvent('paste', { clipboardData }));
  }, html);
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
  await phone.getButton('All news').click();
  await phone.getByRole('radio', 'Maintenance').click();
  await phone.getButton(/Descaling <thermostats>/).click();

  await expect(phone.getText('Tools & parts')).toHaveCSS('font-weight', '700');
  await expect(phone.getText(/first\./)).toHaveCSS('font-weight', '400');
  await expect(phone.page.locator('img[src*="/files/"]').last()).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

test('a pasted table and an uploaded picture reach the app', async ({
  backend,
  openBackOffice,
  openPhone,
}) => {
  const backOffice = await openBackOffice();
  await startArticle(backOffice, 'Flow rates');
  const editor = backOffice.getByRole('textbox', 'Text');
  await pasteHtml(
    editor,
    '<table><tr><th>Size</th><th>Flow</th></tr><tr><td>20</td><td>9</td></tr></table><p>At 3 bar.</p>',
  );
  await backOffice
    .getField('File for the text')
    .setInputFiles(await createPngInputFile('diagram.png', 640));
  await editor.locator('img[src]').waitFor();
  await editor.pressSequentially('Figure 1');
  await backOffice.getField('Publish in the app').check();
  await backOffice.saveForm();

  const phone = await openPhone(await registerOwner(backend));
  await phone.getButton(/Flow rates/).click();

  await expect(phone.page.getByRole('columnheader')).toHaveText(['Size', 'Flow']);
  await expect(phone.page.getByRole('cell')).toHaveText(['20', '9']);
  await expect(phone.page.locator('img[src*="/files/"]').last()).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});
