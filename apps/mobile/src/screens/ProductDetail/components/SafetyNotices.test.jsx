import { screen, waitFor } from '@testing-library/react-native';
import { addProduct, addSerial } from '../../../../test/fake-api/routes/products';
import { addSafetyNotice } from '../../../../test/fake-api/routes/safetyNotices';
import { pressButton, pressTab, scanCode, setAirplaneMode } from '../../../../test/interactions';
import {
  openOfflineLibrary,
  openProduct,
  saveOpenProduct,
} from '../../../../test/productInteractions';
import { renderApp, restartApp } from '../../../../test/renderApp';

const SERIAL = 'SN100001';
const RANGE_TEXT = 'Applies to units made from 1 Mar 2025 to 31 Mar 2025.';

let product;

beforeEach(async () => {
  product = addProduct();
  await renderApp();
});

async function scanSerial() {
  await pressTab('Scan');
  await scanCode(SERIAL);
  await screen.findByRole('heading', { name: product.name });
}

async function restartOffline() {
  await setAirplaneMode(true);
  await restartApp();
}

async function openSavedCopy() {
  await restartOffline();
  await openOfflineLibrary();
  await pressButton(/^Basin mixer/);
}

describe('a product with a notice', () => {
  beforeEach(() => {
    addSafetyNotice(product);
  });

  it.each([
    ['2025-03-15', 'Serial SN100001 is affected'],
    [null, /no known production date. Treat it as affected/],
  ])('shows it for a serial with production date %s', async (productionDate, expectedSummary) => {
    addSerial(product, SERIAL, productionDate);

    await scanSerial();

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
    expect(screen.getByText('Replace the cartridge.')).toBeOnTheScreen();
  });

  it('shows none for a serial outside the range', async () => {
    addSerial(product, SERIAL, '2025-04-01');

    await scanSerial();

    expect(screen.queryByText('Safety notice')).toBeNull();
  });

  it('shows it with its range without a serial', async () => {
    await openProduct(product);

    expect(screen.getByText('Check the production date')).toBeOnTheScreen();
    expect(screen.getByText(RANGE_TEXT)).toBeOnTheScreen();
  });

  it('keeps it in a copy that was saved from an unaffected serial', async () => {
    addSerial(product, SERIAL, '2025-04-01');
    await scanSerial();
    await saveOpenProduct();

    await openSavedCopy();

    expect(await screen.findByText(RANGE_TEXT)).toBeOnTheScreen();
  });

  it('matches a serial that was scanned before while offline', async () => {
    addSerial(product, SERIAL, '2025-03-15');
    await scanSerial();
    await saveOpenProduct();
    await restartOffline();

    await scanSerial();

    expect(screen.getByText('Serial SN100001 is affected')).toBeOnTheScreen();
  });

  it('removes it from the saved copy after its withdrawal', async () => {
    await openProduct(product);
    await saveOpenProduct();
    await restartOffline();
    await openOfflineLibrary();
    await screen.findByText('Safety notice');
    Object.assign(product, { safetyNotices: [], updatedAt: '2026-03-01T09:00:00.000Z' });

    await setAirplaneMode(false);

    await waitFor(() => expect(screen.queryAllByText('Safety notice').length).toBe(0));
  });
});

it('adds a later notice to a saved copy that the user has not opened since', async () => {
  await openProduct(product);
  await saveOpenProduct();
  addSafetyNotice(product);
  await restartApp();
  await openOfflineLibrary();
  await screen.findByText('Safety notice');

  await openSavedCopy();

  expect(await screen.findByText(RANGE_TEXT)).toBeOnTheScreen();
});
