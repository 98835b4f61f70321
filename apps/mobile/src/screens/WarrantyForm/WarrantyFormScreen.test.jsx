import { screen, waitFor } from '@testing-library/react-native';
import { formatPastDate } from '../../../test/dates';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addProduct, addSerial } from '../../../test/fake-api/routes/products';
import { addSafetyNotice } from '../../../test/fake-api/routes/safetyNotices';
import { addWarranty } from '../../../test/fake-api/routes/warranties';
import { pressButton, scanCode, setAirplaneMode, typeText } from '../../../test/interactions';
import { restartApp } from '../../../test/renderApp';
import { openWarrantyList, renderWarrantyList } from '../../../test/warrantyInteractions';

const GRANT_ROUTE = 'POST /warranty-extensions';
const LOOKUP_ROUTE = 'GET /warranty-extensions/serial-lookup';
const EAN = '4006381333931';

const INPUT = {
  serial: 'AB123456',
  installDate: formatPastDate(5),
  consumerName: 'Eva Lang',
  consumerEmail: 'eva@home.example',
};

let product;

beforeEach(async () => {
  product = addProduct({ name: 'Thermostat', ean: EAN });
  addSerial(product, INPUT.serial);
  await renderWarrantyList();
  await pressButton('New extension');
});

async function fillForm(fields) {
  const { serial, installDate, consumerName, consumerEmail } = { ...INPUT, ...fields };
  await typeText('Serial number', serial);
  await pressButton(/Installation date/);
  await typeText('Calendar', installDate);
  await typeText('Customer’s name', consumerName);
  await typeText('Customer’s e-mail address', consumerEmail);
}

async function confirmGrant(buttonName = 'Extend warranty') {
  await pressButton(buttonName);
  await pressButton('Extend now');
}

async function scanSerial(...codes) {
  await pressButton('Scan serial number');
  await scanCode(...codes);
}

it('grants an extension with the normalized serial, and shows it', async () => {
  await fillForm({ serial: 'ab-123 456' });

  await confirmGrant();

  expect(await screen.findByText('Open certificate')).toBeOnTheScreen();
  expect(fakeApi.listRequests(GRANT_ROUTE).map(({ body }) => body)).toEqual([INPUT]);
});

describe('serial', () => {
  it('shows its product and its safety notice before submitting', async () => {
    addSafetyNotice(product);

    await typeText('Serial number', addSerial(product, 'AB777777', '2025-03-15').serial);

    expect(await screen.findByText('Thermostat')).toBeOnTheScreen();
    expect(screen.getByText('Safety notice: Risk of scalding')).toBeOnTheScreen();
  });

  it('loses the error of a refused grant when it is corrected', async () => {
    await fillForm({ serial: 'ZZ999999' });
    await confirmGrant();
    await waitFor(() =>
      expect(screen.getAllByText(/don’t know this serial number/)).toHaveLength(2),
    );

    await typeText('Serial number', INPUT.serial);

    expect(screen.queryByText(/don’t know this serial number/)).toBeNull();
  });

  it('is reported when it is already extended', async () => {
    addWarranty({ serial: INPUT.serial });

    await typeText('Serial number', INPUT.serial);

    expect(await screen.findByText(/has already been extended/)).toBeOnTheScreen();
  });

  it('is looked up again on Retry after a server error', async () => {
    fakeApi.refuseNextRequest(LOOKUP_ROUTE, 503, { code: 'SERVICE_UNAVAILABLE' });
    await typeText('Serial number', INPUT.serial);

    await pressButton('Retry');

    expect(await screen.findByText('Thermostat')).toBeOnTheScreen();
  });

  it.each([false, true])('is read from a GS1 code with airplane mode %s', async (isOffline) => {
    await setAirplaneMode(isOffline);

    await scanSerial(`010${EAN}21${INPUT.serial}`);

    expect(await screen.findByDisplayValue(INPUT.serial)).toBeOnTheScreen();
  });

  it('is exempt from the length rule when it is scanned', async () => {
    addSerial(product, 'A17');

    await scanSerial('A17');

    expect(await screen.findByText('Thermostat')).toBeOnTheScreen();
  });

  it('is read from a label whose EAN the camera reports right after it', async () => {
    await scanSerial(INPUT.serial, EAN);

    expect(await screen.findByDisplayValue(INPUT.serial)).toBeOnTheScreen();
  });

  it('is not taken from an EAN', async () => {
    await scanSerial(EAN);

    expect(await screen.findByText(/This code has no serial number/)).toBeOnTheScreen();
  });
});

it.each([
  [{ serial: 'A17' }, 'A serial number has 6–20 letters and digits.'],
  [{ serial: '' }, 'Please fill this in.'],
  [{ installDate: '' }, 'Choose the installation date.'],
  [{ installDate: formatPastDate(91) }, 'Choose a date within the last 90 days.'],
  [{ consumerEmail: 'eva' }, 'Enter an e-mail address such as name@company.com.'],
])('refuses %j at its field', async (fields, expected) => {
  await fillForm(fields);

  await pressButton('Extend warranty');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(fakeApi.listRequests(GRANT_ROUTE)).toEqual([]);
});

it('shows "Yearly limit reached" when another owner has used the last extension', async () => {
  await fillForm();
  Array.from({ length: 10 }, () => addWarranty());

  await confirmGrant();

  expect(await screen.findByText('Yearly limit reached')).toBeOnTheScreen();
});

it('disables the grant offline', async () => {
  await setAirplaneMode(true);

  expect(screen.getByRole('button', { name: 'Extend warranty' })).toBeDisabled();
});

it('repeats the request with the same key after a lost response and a restart', async () => {
  fakeApi.dropNextResponse(GRANT_ROUTE);
  await fillForm();
  await confirmGrant();
  await screen.findByRole('button', { name: 'Retry' });

  await restartApp();
  await openWarrantyList();
  await pressButton('New extension');
  await confirmGrant();

  await screen.findByText('Open certificate');
  const [firstRequest, secondRequest] = fakeApi.listRequests(GRANT_ROUTE);
  expect(secondRequest.body).toEqual(INPUT);
  expect(secondRequest.headers['idempotency-key']).toBe(firstRequest.headers['idempotency-key']);
});

it('sends nothing when the confirmation is cancelled', async () => {
  await fillForm();
  await pressButton('Extend warranty');

  await pressButton('Cancel');

  expect(screen.getByDisplayValue(INPUT.consumerName)).toBeOnTheScreen();
  expect(fakeApi.listRequests(GRANT_ROUTE)).toEqual([]);
});

it('is empty after its draft is discarded', async () => {
  await typeText('Customer’s name', INPUT.consumerName);

  await pressButton('Discard draft');
  await pressButton('Discard');
  await pressButton('New extension');

  expect(await screen.findByLabelText('Customer’s name')).toHaveDisplayValue('');
  expect(screen.queryByRole('button', { name: 'Discard draft' })).toBeNull();
});
