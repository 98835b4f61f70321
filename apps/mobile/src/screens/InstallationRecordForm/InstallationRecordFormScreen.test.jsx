import { screen, waitFor } from '@testing-library/react-native';
import { formatPastDate } from '../../../test/dates';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { listInstallationRecords } from '../../../test/fake-api/routes/installationRecords';
import { addProduct, addSerial } from '../../../test/fake-api/routes/products';
import {
  deleteOpenRecord,
  openRecordList,
  saveRecordForm,
} from '../../../test/installationRecordInteractions';
import {
  pressButton,
  pressTab,
  scanCode,
  setAirplaneMode,
  typeText,
} from '../../../test/interactions';
import { openProduct, saveOpenProduct } from '../../../test/productInteractions';
import { renderApp, restartApp } from '../../../test/renderApp';

const CREATE_ROUTE = 'POST /installation-records';
const EAN = '4006381333931';
const SERIAL = 'AB123456';
const SENT_MESSAGE = 'Saved. The owner can see this record.';

let product;

beforeEach(async () => {
  product = addProduct({ name: 'Thermostat', ean: EAN, materialNumber: '44010100' });
  addSerial(product, SERIAL);
  await renderApp({ user: addUser({ role: 'employee' }) });
});

async function openBlankForm() {
  await openRecordList();
  await pressButton('Record installation');
}

async function openFormFromScan(code) {
  await pressTab('Scan');
  await scanCode(code);
  await pressButton('Record installation');
}

async function recordInstallation(serial) {
  await openBlankForm();
  await saveRecordForm({ 'Serial number': serial, 'Customer’s name': 'Eva Lang' });
}

it("records a scanned product with its serial and today's date", async () => {
  await openFormFromScan(SERIAL);

  await saveRecordForm({ 'Customer’s name': 'Eva Lang', Note: 'Guest bathroom' });

  expect(await screen.findByText(SENT_MESSAGE)).toBeVisible();
  expect(listInstallationRecords()).toMatchObject([
    {
      serial: SERIAL,
      installDate: formatPastDate(0),
      consumerName: 'Eva Lang',
      note: 'Guest bathroom',
    },
  ]);
});

it('fills in the serial of a GS1 code that is scanned offline', async () => {
  await openProduct(product);
  await saveOpenProduct();
  await setAirplaneMode(true);
  await restartApp();

  await openFormFromScan(`010${EAN}21${SERIAL}`);

  expect(await screen.findByLabelText('Serial number')).toHaveDisplayValue(SERIAL);
});

it.each([
  ['a known serial', 'ab-123456', 'Thermostat'],
  ['an unknown serial', 'XX999999', /We don’t know this serial number/],
  ['a material number', '44010100', /We don’t know this serial number/],
])('checks %s while it is typed', async (description, text, expectedText) => {
  await openBlankForm();

  await typeText('Serial number', text);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('sends nothing without a serial and a name', async () => {
  await openBlankForm();

  await pressButton('Save record');

  expect(await screen.findAllByText('Please fill this in.')).toHaveLength(2);
  expect(fakeApi.listRequests(CREATE_ROUTE)).toEqual([]);
});

it('keeps the draft through a restart', async () => {
  await openBlankForm();
  await typeText('Customer’s name', 'Eva Lang');

  await restartApp();
  await openBlankForm();

  expect(await screen.findByLabelText('Customer’s name')).toHaveDisplayValue('Eva Lang');
});

it('starts blank after a record was saved', async () => {
  await recordInstallation(SERIAL);

  await restartApp();
  await openBlankForm();

  expect(await screen.findByLabelText('Customer’s name')).toHaveDisplayValue('');
});

it('delivers an offline record exactly once after a restart and a lost response', async () => {
  await setAirplaneMode(true);
  await recordInstallation(SERIAL);
  await restartApp();
  await pressTab('Products');
  expect(await screen.findByText('1 record not sent yet')).toBeVisible();

  fakeApi.dropNextResponse(CREATE_ROUTE);
  await setAirplaneMode(false);
  await waitFor(() => expect(listInstallationRecords()).toHaveLength(1));
  await restartApp();
  await openRecordList();
  await pressButton(/Eva Lang/);

  expect(await screen.findByText(SENT_MESSAGE)).toBeVisible();
  expect(fakeApi.listRequests(CREATE_ROUTE)).toHaveLength(2);
  expect(listInstallationRecords()).toHaveLength(1);
});

describe('a record that the server rejects', () => {
  beforeEach(async () => {
    await setAirplaneMode(true);
    await recordInstallation('XX999999');
    await setAirplaneMode(false);
    await screen.findByText('Needs correcting');
  });

  it('stays on the phone with its reason through a restart, and is announced on Home', async () => {
    await restartApp();

    await pressButton(/1 record needs correcting/);

    expect(await screen.findByRole('button', { name: /Eva Lang/ })).toHaveTextContent(
      /We don’t know this serial number/,
    );
    expect(fakeApi.listRequests(CREATE_ROUTE)).toHaveLength(1);
  });

  it('arrives once it is corrected', async () => {
    await pressButton('Correct record');

    await saveRecordForm({ 'Serial number': SERIAL });

    expect(await screen.findByText(SENT_MESSAGE)).toBeVisible();
    expect(listInstallationRecords()).toMatchObject([{ serial: SERIAL, consumerName: 'Eva Lang' }]);
  });

  it('can be deleted', async () => {
    await deleteOpenRecord();

    expect(await screen.findByText('No installations yet')).toBeVisible();
  });
});
