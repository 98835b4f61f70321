import { randomUUID } from 'node:crypto';
import { registerEmployee } from '../../dev/stack/accounts.js';
import { fetchMails } from '../../dev/stack/inboxClient.js';
import { createProduct } from '../support/catalog.js';
import { expect, test } from '../support/fixtures.js';
import {
  addProducts,
  createProject,
  fetchProjects,
  openProject,
  openProjectList,
  saveProjectForm,
} from '../support/projects.js';
import { createSerial } from '../support/safetyNotices.js';
import { registerSilverOwner } from '../support/warranties.js';

let owner;

test.beforeEach(async ({ backend }) => {
  owner = await registerSilverOwner(backend);
});

async function createSerials(backend, count) {
  const materialNumber = await createProduct(backend);
  return Promise.all(Array.from({ length: count }, () => createSerial(backend, materialNumber)));
}

/** Restarts the app, reconnects, loses the response of the first request to `url`, and restarts. */
async function synchronizeWithFaults(phone, url) {
  await phone.restartApp();
  let isResponseLost = false;
  await phone.page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
      isResponseLost = true;
    },
    { times: 1 },
  );
  await phone.setAirplaneMode(false);
  await expect.poll(() => isResponseLost).toBe(true);
  await phone.restartApp();
}

function waitForRecordCount(count) {
  return expect.poll(async () => (await fetchProjects(owner))[0].records).toHaveLength(count);
}

test('eight products for a new customer take at most 12 taps, and their warranties 3 more', async ({
  backend,
  openPhone,
}) => {
  const serials = await createSerials(backend, 8);
  const consumerEmail = `${randomUUID()}@home.example`;
  const phone = await openPhone(owner);

  const recordingTapCount = await phone.countTaps(async () => {
    await createProject(phone, {
      'Customer’s name': 'Jan Müller',
      'Customer’s e-mail address': consumerEmail,
      Address: 'Lindenweg 4',
    });
    await addProducts(phone, serials);
  });
  const grantingTapCount = await phone.countTaps(async () => {
    await phone.getButton('Extend 8 warranties').click();
    await phone.getButton('Extend now').click();
    await phone.getButton('Done').click();
  });

  expect({ recordingTapCount, grantingTapCount }).toEqual({
    recordingTapCount: 9,
    grantingTapCount: 3,
  });
  expect(await fetchProjects(owner)).toMatchObject([
    {
      consumerName: 'Jan Müller',
      records: serials.map((serial) => ({ serial, isExtended: true })),
    },
  ]);
  await expect
    .poll(() => fetchMails(backend.inboxUrl, consumerEmail))
    .toMatchObject([{ attachments: serials.map(() => ({ contentType: 'application/pdf' })) }]);
});

test("a project made offline by two phones' edits arrives once and whole, across restarts and lost responses", async ({
  backend,
  openPhone,
}) => {
  test.slow();
  const serials = await createSerials(backend, 3);
  const employeePhone = await openPhone(await registerEmployee(backend, owner));
  await employeePhone.setAirplaneMode(true);
  await createProject(employeePhone, { 'Customer’s name': 'Jan Muller' });
  await addProducts(employeePhone, [serials[0]]);
  await synchronizeWithFaults(employeePhone, '**/api/projects');
  await waitForRecordCount(1);

  const ownerPhone = await openPhone(owner);
  for (const [phone, fields, serial] of [
    [ownerPhone, { 'Customer’s name': 'Jan Müller', Address: 'Lindenweg 4' }, serials[1]],
    [employeePhone, { Note: 'Key at the bakery' }, serials[2]],
  ]) {
    await openProject(phone, 'Jan Muller');
    await phone.setAirplaneMode(true);
    await phone.getButton('Edit project').click();
    await saveProjectForm(phone, fields);
    await addProducts(phone, [serial]);
  }
  await synchronizeWithFaults(ownerPhone, '**/api/projects/*');
  await waitForRecordCount(2);
  await synchronizeWithFaults(employeePhone, '**/api/installation-records');

  await openProject(employeePhone, 'Jan Müller');
  await expect(employeePhone.getHeading('3 products')).toBeVisible();
  await expect(employeePhone.getText('Saved on this phone')).toBeHidden();
  expect(await fetchProjects(owner)).toMatchObject([
    {
      consumerName: 'Jan Müller',
      address: 'Lindenweg 4',
      note: 'Key at the bakery',
      records: serials.map((serial) => ({ serial })),
    },
  ]);
});

test('a double tap saves one project', async ({ openPhone }) => {
  const phone = await openPhone(owner);
  await openProjectList(phone);
  await phone.getButton('New project').click();
  await phone.getField('Customer’s name').fill('Jan Müller');

  await phone.getButton('Save project').dblclick();

  await expect.poll(() => fetchProjects(owner)).not.toEqual([]);
  await phone.restartApp();
  await openProjectList(phone);
  await expect(phone.page.getByRole('button', { name: 'Jan Müller' })).toHaveCount(1);
});
