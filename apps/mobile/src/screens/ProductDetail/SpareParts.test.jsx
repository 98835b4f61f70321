import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { createSparePart } from '../../../test/fake-api/routes/catalog';
import { createMediaAsset } from '../../../test/fake-api/routes/library';
import { addProduct, addSerial } from '../../../test/fake-api/routes/products';
import { parseFormParts } from '../../../test/fake-api/routes/tickets';
import {
  pressButton,
  pressTab,
  scanCode,
  setAirplaneMode,
  typeText,
} from '../../../test/interactions';
import { addProductWithDrawing, loadDrawing } from '../../../test/partsListInteractions';
import { openProduct, saveOpenProduct } from '../../../test/productInteractions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { restartOffline } from '../../../test/snapshots';

async function openDrawing() {
  const product = addProductWithDrawing();
  await renderApp();
  await openProduct(product);
  return { product, image: await loadDrawing() };
}

it("selects a part's row by its marker", async () => {
  await openDrawing();

  await pressButton('Position 1');

  expect(screen.getByRole('button', { name: /^Lever/, selected: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Cartridge A/ })).not.toBeSelected();
});

it("selects a marker by its part's row", async () => {
  await openDrawing();

  await pressButton(/^Lever/);

  expect(screen.getByRole('button', { name: 'Position 1' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Position 2' })).not.toBeSelected();
});

it('opens a part from its selected row', async () => {
  await openDrawing();
  await pressButton('Position 2');

  await pressButton(/^Cartridge A/);

  expect(await screen.findByRole('heading', { name: 'Cartridge A' })).toBeOnTheScreen();
});

it('opens a part that has no marker', async () => {
  await openDrawing();

  await pressButton(/^Grease/);

  expect(await screen.findByRole('heading', { name: 'Grease' })).toBeOnTheScreen();
});

it('shows the successor at the position of a discontinued part', async () => {
  await openDrawing();

  await pressButton('Position 2');

  expect(screen.getByRole('button', { name: /^Cartridge B/ })).toHaveTextContent(
    /Replaces discontinued part 0200/,
  );
});

it.each(['Add Cartridge A to parts list', 'Add to parts list'])(
  'adds the successor with "%s", and says so',
  async (label) => {
    await openDrawing();
    await pressButton('Position 2');

    await pressButton(label);

    expect(
      screen.getByText('0200 is discontinued. Added its successor: Cartridge B'),
    ).toBeOnTheScreen();
  },
);

it('adds a part from the saved drawing after a restart without a network', async () => {
  const { product } = await openDrawing();
  await saveOpenProduct();
  await setAirplaneMode(true);
  await restartApp();
  await openProduct(product);
  const image = await loadDrawing();

  await pressButton('Position 1');
  await pressButton('Add to parts list');

  expect(image.props.source.uri).toMatch(/^file:/);
  expect(screen.getByText('1 × on your parts list')).toBeOnTheScreen();
});

it('still selects a part when the drawing does not load', async () => {
  const { image } = await openDrawing();
  fireEvent(image, 'error');

  await pressButton(/^Lever/);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to parts list' })).toBeOnTheScreen();
});

describe('with a first drawing that has no markers', () => {
  let unmarkedDrawing;

  beforeEach(async () => {
    const product = addProductWithDrawing();
    const { id, title, url } = createMediaAsset('drawing', 'Exploded view', '.png');
    unmarkedDrawing = { id, title, url, markers: [] };
    product.explodedDrawings.unshift(unmarkedDrawing);
    await renderApp();
    await openProduct(product);
  });

  it('shows that drawing', async () => {
    expect((await loadDrawing()).props.source.uri).toContain(unmarkedDrawing.url);
  });

  it("switches to the drawing that has a row's marker", async () => {
    await pressButton(/^Lever/);
    await loadDrawing();

    expect(screen.getByRole('radio', { name: 'Drawing 2' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Position 1' })).toBeSelected();
  });
});

describe('with a part that changed on 1 March 2015', () => {
  const EAN = '9521000000018';
  const UNIT_CODE = `010${EAN}21SN123456`;

  async function startWithUnit(productionDate) {
    const spareParts = [
      { partNumber: 'A', name: 'Plug A', validFrom: '2010-01-01', validTo: '2015-03-01' },
      { partNumber: 'B', name: 'Plug B', validFrom: '2015-03-01' },
    ].map((part) => createSparePart({ position: '7.1', ...part }));
    addSerial(addProduct({ ean: EAN, spareParts }), 'SN123456', productionDate);
    await renderApp();
  }

  async function scanProduct(code) {
    await pressTab('Scan');
    await scanCode(code);
    await screen.findByRole('heading', { name: 'Basin mixer' });
  }

  it("shows only a scanned unit's part, and says so", async () => {
    await startWithUnit('2012-05-04');

    await scanProduct(UNIT_CODE);

    expect(screen.getByText('Parts for this unit, made 4 May 2012')).toBeOnTheScreen();
    expect(screen.getByText(/^Plug/)).toHaveTextContent('Plug A');
  });

  it('shows the parts of all periods on request', async () => {
    await startWithUnit('2012-05-04');
    await scanProduct(UNIT_CODE);

    await pressButton(/Show all parts/);

    expect(screen.getByRole('button', { name: 'Plug B' })).toHaveTextContent(
      /Made from 1 Mar 2015/,
    );
  });

  it.each([
    ['without a serial', EAN, /^Some parts depend on the production date/],
    ['for a date outside all periods', UNIT_CODE, /^No parts are listed for a unit made/],
  ])('shows each period %s', async (description, code, expectedHint) => {
    await startWithUnit('2001-01-01');

    await scanProduct(code);

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    expect(screen.getByText('Made before 1 Mar 2015')).toBeOnTheScreen();
    expect(screen.getByText('Made from 1 Mar 2015')).toBeOnTheScreen();
  });

  it('looks up the date of a unit scanned offline when the network returns', async () => {
    await startWithUnit('2016-05-04');
    await restartOffline();
    await scanProduct(UNIT_CODE);
    await screen.findByText(/production date isn’t known/);

    await setAirplaneMode(false);

    expect(await screen.findByText('Parts for this unit, made 4 May 2016')).toBeOnTheScreen();
  });
});

describe('Contact service', () => {
  beforeEach(async () => {
    addSerial(addProductWithDrawing(), 'SN123456');
    await renderApp();
    await pressTab('Scan');
    await scanCode('SN123456');
  });

  async function sendTicket() {
    await pressButton('Contact service');
    await typeText('Message', 'The mixer drips at the spout.');
    await pressButton('Send');
    await screen.findByText('Open');
    return parseFormParts(fakeApi.listRequests('POST /tickets')[0].body);
  }

  it('attaches the scanned serial', async () => {
    expect(await sendTicket()).toMatchObject({ serial: 'SN123456' });
  });

  it('attaches the number of the opened part', async () => {
    await pressButton(/^Grease/);

    expect(await sendTicket()).toMatchObject({ partNumber: '0400' });
  });
});
