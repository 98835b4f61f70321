import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures.js';
import { createInstallationRecord, fetchRecords } from '../support/installationRecords.js';
import { grantWarranty, registerSilverOwner } from '../support/warranties.js';

let owner;
let backOffice;

test.beforeEach(async ({ backend, openBackOffice }) => {
  owner = await registerSilverOwner(backend);
  backOffice = await openBackOffice();
});

async function searchRecords(text) {
  await backOffice.openMenuItem('Installation records');
  await backOffice.page.getByPlaceholder('Serial, consumer, company').fill(text);
}

async function openRecord({ serial }) {
  await searchRecords(serial);
  await backOffice.getText('1-1 of 1').waitFor();
  await backOffice.getByRole('cell', new RegExp(`^${serial}`)).click();
}

for (const fieldName of ['serial', 'consumerName', 'companyName']) {
  test(`a record is found by its ${fieldName}`, async ({ backend }) => {
    const companyName = `Company ${randomUUID()}`;
    await owner.api.patch('/company', { name: companyName });
    const record = { ...(await createInstallationRecord(backend, owner)), companyName };
    await createInstallationRecord(backend, await registerSilverOwner(backend));

    await searchRecords(record[fieldName]);

    await expect(backOffice.getRow('@home.example')).toHaveText([new RegExp(record.serial)]);
  });
}

test('a record links to its warranty extension', async ({ backend }) => {
  const record = await createInstallationRecord(backend, owner);
  await grantWarranty(backend, owner, { serial: record.serial });
  await openRecord(record);

  await backOffice.getLink('Open extension').click();

  await expect(backOffice.getText(`Warranty extension for ${record.serial}`)).toBeVisible();
});

for (const [description, fields] of [
  ['with', {}],
  ['without', { consumerEmail: null }],
]) {
  test(`a consumer ${description} an e-mail address can be erased`, async ({ backend }) => {
    await openRecord(await createInstallationRecord(backend, owner, { note: 'Attic', ...fields }));

    await backOffice.getButton('Erase this consumer').click();
    await backOffice.getButton('Erase permanently').click();

    await expect(backOffice.getText('were erased on request')).toBeVisible();
    expect(await fetchRecords(owner)).toMatchObject([{ consumerName: null, note: null }]);
  });
}
