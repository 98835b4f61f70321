import { seedProject } from '../../dev/seed/seedProject.js';
import { fetchMails } from '../../dev/stack/inboxClient.js';
import { generateCatalogNumber } from './catalog.js';
import { expect } from './fixtures.js';

export const NOTICE_FIELDS = {
  title: 'Risk of water damage',
  description: 'The valve body can crack under pressure.',
  instructions: 'Shut off the supply and replace the valve.',
  producedFrom: '2024-03-01',
  producedUntil: '2024-03-31',
};

/** Resolves to a new serial, which the notice covers by default. */
export async function createSerial(backend, materialNumber, productionDate = '2024-03-15') {
  const { serial } = await backend.administrator.api.post('/admin/serials', {
    serial: `SN${generateCatalogNumber()}`,
    materialNumber,
    productionDate,
  });
  return serial;
}

export async function recordInstallation(account, serial) {
  const fields = { consumerName: 'Eva Lang', ageDays: 10, serials: [serial] };
  return (await seedProject(account, fields)).records[0];
}

export function createDraftNotice(backend, materialNumber) {
  return backend.administrator.api.post('/admin/safety-notices', {
    ...NOTICE_FIELDS,
    materialNumber,
  });
}

export async function publishNotice(backend, materialNumber) {
  const { id } = await createDraftNotice(backend, materialNumber);
  return backend.administrator.api.post(`/admin/safety-notices/${id}/publish`);
}

/** Waits for a mail with `expectedText`. Its notification in the app exists by then. */
export function waitForMail(backend, { email }, expectedText) {
  return expect
    .poll(() => fetchMails(backend.inboxUrl, email))
    .toContainEqual(expect.objectContaining({ text: expect.stringContaining(expectedText) }));
}

export async function openNotifications(phone) {
  await phone.getTab('Account').click();
  await phone.getButton(/^Notifications/).click();
}

export async function scanProduct(phone, code) {
  await phone.getTab('Scan').click();
  await phone.scanCode(code);
  await phone.getTab('Save offline').waitFor();
}
