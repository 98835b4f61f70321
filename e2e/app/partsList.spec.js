import { createEan } from '../../dev/seed/catalog/identifiers.js';
import { registerOwner } from '../../dev/stack/accounts.js';
import { generateCatalogNumber } from '../support/catalog.js';
import { createProductWithDrawing } from '../support/explodedDrawings.js';
import { expect, test } from '../support/fixtures.js';

const MAX_TAP_COUNT = 5;
const MARKERS = [
  { position: '1', x: 0.5, y: 0.5 },
  { position: '2', x: 0.9, y: 0.1 },
];

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openHome(backend, openPhone) {
  const ean = createEan(generateCatalogNumber().slice(1));
  await createProductWithDrawing(backend, { ean, markers: MARKERS });
  const phone = await openPhone(await registerOwner(backend));

  async function scanPackage() {
    await phone.getTab('Scan').click();
    await phone.scanCode(ean);
    await phone.getButton('Position 1').waitFor();
  }

  return { phone, scanPackage };
}

test('five taps at most lead from Home to a part on the list', async ({ backend, openPhone }) => {
  const { phone, scanPackage } = await openHome(backend, openPhone);

  const tapCount = await phone.countTaps(async () => {
    await scanPackage();
    await phone.getButton('Position 1').click();
    await phone.getButton('Add to parts list').click();
    await phone.getButton(/on your parts list/).click();
  });

  await expect(phone.getField('Quantity of Lever')).toHaveValue('1');
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a tap beside a marker, within its 48 points, selects it', async ({ backend, openPhone }) => {
  const { phone, scanPackage } = await openHome(backend, openPhone);
  await scanPackage();
  const marker = phone.getButton('Position 1');
  await scrollToCenter(marker);
  const { x, y, width, height } = await marker.boundingBox();

  await phone.page.mouse.click(x + width / 2 + 22, y + height / 2 - 22);

  await expect(marker).toHaveAttribute('aria-selected', 'true');
  await expect(phone.getButton('Add to parts list')).toBeInViewport({ ratio: 1 });
});

test.describe('a zoomed drawing', () => {
  async function openZoomedDrawing(backend, openPhone) {
    const { phone, scanPackage } = await openHome(backend, openPhone);
    await scanPackage();
    const image = phone.getByRole('img', 'Exploded drawing');
    await scrollToCenter(image);
    const imageWidth = (await image.boundingBox()).width;
    const markerWidth = (await phone.getButton('Position 1').boundingBox()).width;
    await phone.getButton('Zoom in').click();
    await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(2 * imageWidth);
    return { phone, image, imageWidth, markerWidth };
  }

  test('keeps the size of its markers', async ({ backend, openPhone }) => {
    const { phone, markerWidth } = await openZoomedDrawing(backend, openPhone);

    expect((await phone.getButton('Position 1').boundingBox()).width).toBeCloseTo(markerWidth, 0);
  });

  test('pans to the marker of the selected row', async ({ backend, openPhone }) => {
    const { phone } = await openZoomedDrawing(backend, openPhone);
    await expect(phone.getButton('Position 2')).not.toBeInViewport();

    await phone.getButton(/^Cartridge type A/).click();

    await expect(phone.getButton('Position 2')).toBeInViewport({ ratio: 0.99 });
  });

  test('finishes zooming out when a row is selected meanwhile', async ({ backend, openPhone }) => {
    const { phone, image, imageWidth } = await openZoomedDrawing(backend, openPhone);
    const buttons = phone.getButton('Fit to screen').or(phone.getButton(/^Cartridge type A/));

    await buttons.evaluateAll((elements) => elements.forEach((element) => element.click()));

    await expect(phone.getButton('Position 2')).toHaveAttribute('aria-selected', 'true');
    await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(imageWidth);
  });

  test('pans with one pointer', async ({ backend, openPhone }) => {
    const { phone } = await openZoomedDrawing(backend, openPhone);
    const marker = phone.getButton('Position 1');
    const { x, y } = await marker.boundingBox();

    await phone.page.mouse.move(x, y + 80);
    await phone.page.mouse.down();
    await phone.page.mouse.move(x - 100, y + 80, { steps: 10 });
    await phone.page.mouse.up();

    await expect.poll(async () => (await marker.boundingBox()).x).toBeLessThan(x - 50);
  });
});
