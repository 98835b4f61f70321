import { randomUUID } from 'node:crypto';
import { createWarrantyInput } from './warranties.js';

export async function createInstallationRecord(backend, account, fields) {
  const input = await createWarrantyInput(backend, { id: randomUUID(), ...fields });
  return account.api.post('/installation-records', input);
}

export async function fetchRecords(account) {
  return (await account.api.get('/installation-records')).items;
}

export async function openRecordList(phone) {
  await phone.getTab('Products').click();
  await phone.getButton(/^Installation records/).click();
}

export async function openRecord(phone, { consumerName }) {
  await openRecordList(phone);
  await phone.getButton(new RegExp(consumerName)).click();
}

export async function saveRecordForm(phone, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await phone.getField(label).fill(text);
  }
  await phone.getButton('Save record').click();
}
