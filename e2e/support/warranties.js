import { randomUUID } from 'node:crypto';
import { formatISO, subDays } from 'date-fns';
import { importCsv } from './catalog.js';
import { registerOwnerWithPoints } from './loyalty.js';

const MATERIAL_NUMBER = '77130100';
const SILVER_POINTS = 1000;

export const PRODUCT_NAME = 'Bath thermostat 300';

export function registerSilverOwner(backend) {
  return registerOwnerWithPoints(backend, SILVER_POINTS);
}

export function getRecentInstallDate() {
  return formatISO(subDays(new Date(), 5), { representation: 'date' });
}

/** Imports a new serial, and returns the input of a grant for it with a consumer of its own. */
export async function createWarrantyInput(backend, fields) {
  const suffix = randomUUID().slice(0, 8);
  const serial = `WX${suffix.toUpperCase()}`;
  await importCsv(backend, 'products', [
    'materialNumber,name',
    `${MATERIAL_NUMBER},${PRODUCT_NAME}`,
  ]);
  await importCsv(backend, 'serials', [
    'serial,materialNumber,productionDate',
    `${serial},${MATERIAL_NUMBER},2024-01-15`,
  ]);
  return {
    serial,
    installDate: getRecentInstallDate(),
    consumerName: `Eva Lang ${suffix}`,
    consumerEmail: `${suffix}@home.example`,
    ...fields,
  };
}

export async function grantWarranty(backend, owner, fields) {
  return owner.api.post('/warranty-extensions', await createWarrantyInput(backend, fields));
}

export async function openWarranties(phone) {
  await phone.getTab('Program').click();
  await phone.getButton(/^Warranty extensions/).click();
}

export async function fillWarrantyForm(
  phone,
  { serial, installDate, consumerName, consumerEmail },
) {
  await phone.getField('Serial number').fill(serial);
  await phone.getButton(/^Installation date/).click();
  await phone.getField('Calendar').fill(installDate);
  await phone.getField('Customer’s name').fill(consumerName);
  await phone.getField('Customer’s e-mail address').fill(consumerEmail);
}

export async function confirmGrant(phone) {
  await phone.getButton('Extend warranty').click();
  await phone.getButton('Extend now').click();
}

export async function searchWarranties(backOffice, text) {
  await backOffice.openMenuItem('Warranty extensions');
  await backOffice.page.getByPlaceholder('Serial, consumer or e-mail').fill(text);
}
