import { screen, waitFor } from '@testing-library/react-native';
import { formatPastDate } from '../../../test/dates';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { getCompany } from '../../../test/fake-api/routes/company';
import {
  addInstallationRecord,
  listInstallationRecords,
} from '../../../test/fake-api/routes/installationRecords';
import { addProduct, addSerial } from '../../../test/fake-api/routes/products';
import { addWarranty } from '../../../test/fake-api/routes/warranties';
import {
  deleteOpenRecord,
  openRecordList,
  saveRecordForm,
} from '../../../test/installationRecordInteractions';
import { pressButton, setAirplaneMode } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

let record;

beforeEach(() => {
  Object.assign(getCompany(), { points: 1000, status: 'Silver' });
  record = addInstallationRecord();
  addSerial(addProduct(), record.serial);
});

async function renderRecord(role = 'owner') {
  await renderApp({ user: addUser({ role }) });
  await openRecordList();
  await pressButton(/Shower/);
}

it('opens the warranty form with everything filled in', async () => {
  const { serial, installDate, consumerName, consumerEmail } = record;
  await renderRecord();

  await pressButton('Extend warranty');
  await screen.findByLabelText('Customer’s name');
  await pressButton('Extend warranty');
  await pressButton('Extend now');

  await screen.findByText('Sent by e-mail');
  expect(fakeApi.listRequests('POST /warranty-extensions')).toMatchObject([
    { body: { serial, installDate, consumerName, consumerEmail } },
  ]);
});

it('leads an owner to the extension of the record', async () => {
  addWarranty({ serial: record.serial });
  await renderRecord();

  await pressButton(/Warranty extended/);

  expect(await screen.findByText('Sent by e-mail')).toBeVisible();
});

it.each([
  ['for an employee', { role: 'employee' }, /The owner can see this record/],
  ['at Bronze', { company: { points: 400, status: 'Bronze' } }, /600/],
  ['after 90 days', { fields: { installDate: formatPastDate(91) } }, /warranty ended on/],
  [
    'for an erased consumer',
    { fields: { consumerName: null, consumerEmail: null } },
    /were erased/,
  ],
])('offers no extension %s', async (description, { role, company, fields }, expectedText) => {
  Object.assign(getCompany(), company);
  Object.assign(record, fields);

  await renderRecord(role);

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Extend warranty' })).toBeNull();
});

it('shows an offline correction at once, and sends it on reconnect', async () => {
  await renderRecord();
  await setAirplaneMode(true);
  await pressButton('Edit');

  await saveRecordForm({ 'Customer’s name': 'Thea Brandt' });
  expect(screen.getByText('Thea Brandt')).toBeVisible();
  await setAirplaneMode(false);

  await waitFor(() => expect(screen.queryByText('Saved on this phone')).not.toBeOnTheScreen());
  expect(listInstallationRecords()).toMatchObject([{ id: record.id, consumerName: 'Thea Brandt' }]);
});

it('hides a record that is deleted offline, and deletes it on reconnect', async () => {
  await renderRecord();
  await setAirplaneMode(true);

  await deleteOpenRecord();
  expect(await screen.findByText('No installations yet')).toBeVisible();
  await setAirplaneMode(false);

  await waitFor(() => expect(listInstallationRecords()).toEqual([]));
});

it('says so when a colleague has deleted the record', async () => {
  fakeApi.refuseNextRequest('GET /installation-records/{id}', 404, { code: 'NOT_FOUND' });

  await renderRecord();

  expect(await screen.findByText('This is no longer available.')).toBeVisible();
});
