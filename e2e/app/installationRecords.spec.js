import { formatISO, subDays } from 'date-fns';
import { registerEmployee } from '../../dev/stack/accounts.js';
import { expect, test } from '../support/fixtures.js';
import {
  createInstallationRecord,
  fetchRecords,
  openRecord,
  openRecordList,
  saveRecordForm,
} from '../support/installationRecords.js';
import { confirmGrant, createWarrantyInput, registerSilverOwner } from '../support/warranties.js';

const SENT_MESSAGE = 'The owner can see this record';

let owner;
let employee;
let input;

test.beforeEach(async ({ backend }) => {
  owner = await registerSilverOwner(backend);
  employee = await registerEmployee(backend, owner);
  input = await createWarrantyInput(backend);
});

async function recordOffline(phone, { serial, consumerName, consumerEmail }) {
  await phone.setAirplaneMode(true);
  await openRecordList(phone);
  await phone.getButton('Record installation').click();
  await saveRecordForm(phone, {
    'Serial number': serial,
    'Customer’s name': consumerName,
    'Customer’s e-mail address': consumerEmail,
  });
  await expect(phone.getText('Saved on this phone')).toBeVisible();
}

test('an employee records a scanned product, and the owner extends its warranty without typing', async ({
  openPhone,
}) => {
  const { serial, consumerName, consumerEmail, installDate } = input;
  const employeePhone = await openPhone(employee);
  await employeePhone.getTab('Scan').click();
  await employeePhone.scanCode(serial);
  await employeePhone.getButton('Record installation').click();
  await employeePhone.getButton(/^Installation date/).click();
  await saveRecordForm(employeePhone, {
    Calendar: installDate,
    'Customer’s name': consumerName,
    'Customer’s e-mail address': consumerEmail,
  });
  await expect(employeePhone.getText(SENT_MESSAGE)).toBeVisible();

  const ownerPhone = await openPhone(owner);
  await openRecord(ownerPhone, input);
  await ownerPhone.getButton('Extend warranty').click();
  await expect(ownerPhone.getField('Serial number')).toHaveValue(serial);
  await confirmGrant(ownerPhone);
  await ownerPhone.getHeading('Certificate').waitFor();
  await ownerPhone.pressBack();

  await expect(ownerPhone.getButton('Warranty extended')).toBeVisible();
  expect((await owner.api.get('/warranty-extensions')).items).toMatchObject([input]);
});

test('an offline record arrives exactly once after a restart and a lost response', async ({
  openPhone,
}) => {
  const phone = await openPhone(employee);
  await recordOffline(phone, input);
  await phone.restartApp();
  await phone.page.route(
    '**/api/installation-records',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  const responseLoss = phone.page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/installation-records'),
  );
  await phone.setAirplaneMode(false);
  await responseLoss;
  expect(await fetchRecords(owner)).toHaveLength(1);

  await phone.restartApp();
  await openRecord(phone, input);

  await expect(phone.getText(SENT_MESSAGE)).toBeVisible();
  expect(await fetchRecords(owner)).toMatchObject([{ serial: input.serial }]);
});

for (const [fieldName, label, invalidText, expectedReason] of [
  ['serial', 'Serial number', 'XX999999', 'We don’t know this serial number'],
  ['consumerEmail', 'Customer’s e-mail address', 'eva..lang@home.example', 'address is not valid'],
]) {
  test(`a record with a rejected ${fieldName} stays on the phone until it is corrected`, async ({
    openPhone,
  }) => {
    const phone = await openPhone(employee);
    await recordOffline(phone, { ...input, [fieldName]: invalidText });
    await phone.setAirplaneMode(false);
    await phone.getText('Needs correcting').waitFor();
    await phone.restartApp();
    await openRecord(phone, input);
    await expect(phone.getText(expectedReason)).toBeVisible();

    await phone.getButton('Correct record').click();
    await saveRecordForm(phone, { [label]: input[fieldName] });

    await expect(phone.getText(SENT_MESSAGE)).toBeVisible();
    expect(await fetchRecords(owner)).toMatchObject([{ [fieldName]: input[fieldName] }]);
  });
}

test('a double tap saves one record', async ({ openPhone }) => {
  const phone = await openPhone(employee);
  await openRecordList(phone);
  await phone.getButton('Record installation').click();
  await phone.getField('Serial number').fill(input.serial);
  await phone.getField('Customer’s name').fill(input.consumerName);

  await phone.getButton('Save record').dblclick();

  await expect.poll(() => fetchRecords(owner)).not.toEqual([]);
  await phone.restartApp();
  await openRecordList(phone);
  await expect(phone.page.getByRole('button', { name: input.consumerName })).toHaveCount(1);
});

test("an owner deletes an employee's record", async ({ backend, openPhone }) => {
  const record = await createInstallationRecord(backend, employee);
  const phone = await openPhone(owner);
  await openRecord(phone, record);

  await phone.getButton('Delete record').click();
  await phone.getButton('Delete').click();

  await expect(phone.getText('No installations yet')).toBeVisible();
  await expect.poll(() => fetchRecords(employee)).toEqual([]);
});

test('the reminder opens the record whose deadline is near', async ({ backend, openPhone }) => {
  const installDate = formatISO(subDays(new Date(), 80), { representation: 'date' });
  const record = await createInstallationRecord(backend, employee, { installDate });
  await backend.queryRows("SELECT FROM graphile_worker.add_job('sendWarrantyReminders')");
  await expect
    .poll(async () => (await owner.api.get('/notifications')).items.map(({ type }) => type))
    .toContain('warrantyDeadline');
  const phone = await openPhone(owner);

  await phone.getButton(/^Notifications/).click();
  await phone.getButton(/Extend a warranty soon/).click();

  await expect(phone.getText(record.consumerName)).toBeVisible();
  await expect(phone.getButton('Extend warranty')).toBeVisible();
});
