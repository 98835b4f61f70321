import { screen, waitFor } from '@testing-library/react-native';
import { formatPastDate } from '../../../test/dates';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { addProduct, addSerial } from '../../../test/fake-api/routes/products';
import { addProject, addProjectRecord, listProjects } from '../../../test/fake-api/routes/projects';
import { addSafetyNotice } from '../../../test/fake-api/routes/safetyNotices';
import {
  pressButton,
  pressTab,
  scanCode,
  setAirplaneMode,
  typeText,
} from '../../../test/interactions';
import { openProject, submitForm } from '../../../test/projectInteractions';
import { renderApp } from '../../../test/renderApp';
import { waitForSnapshot } from '../../../test/snapshots';

const EAN = '4006381333931';
const SERIAL = 'AB123456';

let user;
let product;
let project;

beforeEach(() => {
  user = addUser({ role: 'employee' });
  product = addProduct({ name: 'Thermostat', ean: EAN });
  addSerial(product, SERIAL, '2025-03-15');
  project = addProject({ userId: user.id });
});

async function renderScanner() {
  await renderApp({ user });
  await openProject(project);
  await pressButton('Add products');
}

function waitForRecords(expectedRecords) {
  return waitFor(() => expect(listProjects()[0].records).toMatchObject(expectedRecords));
}

it("adds a row for each scan, with or without a serial, and with today's date", async () => {
  await renderScanner();

  await scanCode(SERIAL);
  await screen.findByText('1 added');
  await scanCode(EAN);

  expect(await screen.findByText('2 added')).toBeVisible();
  await waitForRecords([
    { serial: SERIAL, installDate: formatPastDate(0) },
    { serial: null, materialNumber: product.materialNumber },
  ]);
});

it('removes a row that was just added', async () => {
  await renderScanner();
  await scanCode(SERIAL);
  await waitForRecords([{ serial: SERIAL }]);

  await pressButton(`Remove ${SERIAL}`);

  await waitForRecords([]);
});

it('applies a changed installation date to the added rows', async () => {
  await renderScanner();
  await scanCode(SERIAL);
  await screen.findByText('1 added');

  await pressButton(/^Installation date/);
  await typeText('Calendar', formatPastDate(3));

  await waitForRecords([{ installDate: formatPastDate(3) }]);
});

it.each([
  ['an unknown code', 'XX999999', 'Product not found'],
  ['a serial of the same project', SERIAL, 'This serial number is already in the project.'],
])('adds no row for %s', async (description, code, expectedText) => {
  addProjectRecord(project, { serial: SERIAL });
  await renderScanner();

  await scanCode(code);

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.getByText('0 added')).toBeVisible();
});

it('shows the safety notice of a scanned unit', async () => {
  addSafetyNotice(product);
  await renderScanner();

  await scanCode(SERIAL);

  expect(await screen.findByText(/AB123456 is affected.*Replace the cartridge/s)).toBeVisible();
});

it('shows the safety notice of a unit that is scanned offline', async () => {
  addSafetyNotice(product);
  await renderScanner();
  await waitForSnapshot();
  await setAirplaneMode(true);

  await scanCode(`010${EAN}21${SERIAL}`);

  expect(await screen.findByText(/AB123456.*Treat it as affected/)).toBeVisible();
});

describe('a serial of another project', () => {
  it('is sent only after a confirmation', async () => {
    addProjectRecord(addProject({ consumerName: 'Eva Lang' }), { serial: SERIAL });
    await renderScanner();
    await scanCode(SERIAL);
    await screen.findByText(/already recorded for Eva Lang/);

    await pressButton('Record anyway');

    await waitForRecords([{ serial: SERIAL }]);
    expect(fakeApi.listRequests('POST /installation-records')).toMatchObject([
      { body: { rejectsDuplicate: false } },
    ]);
  });

  it('is dropped if only the server knows it, and the question is cancelled', async () => {
    fakeApi.refuseNextRequest('POST /installation-records', 409, {
      code: 'SERIAL_ALREADY_RECORDED',
    });
    await renderScanner();
    await scanCode(SERIAL);

    await pressButton('Cancel');

    expect(await screen.findByText('0 added')).toBeVisible();
  });
});

it('sends an offline scan that the server rejects once its serial is corrected', async () => {
  await renderScanner();
  await setAirplaneMode(true);
  await scanCode('XX999999');
  await screen.findByText('1 added');
  await pressButton('Done');
  await setAirplaneMode(false);
  await pressButton(/We don’t know this serial number/);
  await pressButton('Correct record');

  await submitForm({ 'Serial number': SERIAL }, 'Save record');

  await waitForRecords([{ serial: SERIAL }]);
  expect(screen.queryByText('Needs correcting')).toBeNull();
});

describe('Product detail', () => {
  async function renderScannedProduct() {
    await renderApp({ user });
    await pressTab('Scan');
    await scanCode(SERIAL);
  }

  it("adds the unit to the user's latest project with one tap", async () => {
    addProject({ consumerName: 'Eva Lang' });
    await renderScannedProduct();

    await pressButton('Add to project');

    expect(await screen.findByRole('button', { name: 'In project' })).toHaveTextContent(
      /Theo Brandt/,
    );
    await waitForRecords([{ serial: SERIAL }]);
  });

  it('starts a new project with the unit', async () => {
    project.isDeleted = true;
    await renderScannedProduct();

    await pressButton('Add to a new project');
    await submitForm({ 'Customer’s name': 'Eva Lang' }, 'Save project');

    await waitForRecords([{ serial: SERIAL }]);
  });

  it('keeps the serial of the record that it was opened from', async () => {
    addSafetyNotice(product);
    addProjectRecord(project, { serial: SERIAL });
    await renderApp({ user });
    await openProject(project);
    await pressButton(/^Thermostat/);

    await pressButton(/^Thermostat/);

    await screen.findByRole('tab', { name: 'Spare parts' });
    expect(screen.getByText('Serial AB123456 is affected')).toBeVisible();
  });
});
