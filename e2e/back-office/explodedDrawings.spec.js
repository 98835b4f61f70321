import { createProductWithDrawing } from '../support/explodedDrawings.js';
import { expect, test } from '../support/fixtures.js';

const MARKERS = [
  { position: '1', x: 0.2, y: 0.2 },
  { position: '2', x: 0.6, y: 0.4 },
];

function matchMarker(position, x, y) {
  return { position, x: expect.closeTo(x), y: expect.closeTo(y) };
}

async function openEditor(backend, openBackOffice, markers) {
  const materialNumber = await createProductWithDrawing(backend, { markers });
  const backOffice = await openBackOffice();
  await backOffice.openPath(`/products/${materialNumber}/show/exploded-drawing`);
  const image = backOffice.getByRole('img', 'Exploded view');
  await image.evaluate((element) => element.decode());

  async function getPixelOffset(x, y) {
    const { width, height } = await image.boundingBox();
    return { x: x * width, y: y * height };
  }

  async function saveMarkers() {
    await backOffice.saveForm();
    const path = `/admin/products/${materialNumber}/exploded-drawing`;
    return (await backend.administrator.api.get(path)).markers;
  }

  return { backOffice, image, getPixelOffset, saveMarkers };
}

test('places one position after the other by clicking', async ({ backend, openBackOffice }) => {
  const { backOffice, image, getPixelOffset, saveMarkers } = await openEditor(
    backend,
    openBackOffice,
  );

  await image.click({ position: await getPixelOffset(0.25, 0.5) });
  await image.click({ position: await getPixelOffset(0.75, 0.1) });

  expect(await saveMarkers()).toEqual([matchMarker('1', 0.25, 0.5), matchMarker('2', 0.75, 0.1)]);
  await expect(backOffice.getButton('Save')).toBeDisabled();
});

test('moves a marker by clicking or dragging', async ({ backend, openBackOffice }) => {
  const editor = await openEditor(backend, openBackOffice, MARKERS);
  const { backOffice, image, getPixelOffset, saveMarkers } = editor;

  await backOffice.getButton('Marker 1').click();
  await image.click({ position: await getPixelOffset(0.4, 0.3) });
  const targetPosition = await getPixelOffset(0.9, 0.2);
  await backOffice.getButton('Marker 2').dragTo(image, { targetPosition });

  expect(await saveMarkers()).toEqual([matchMarker('1', 0.4, 0.3), matchMarker('2', 0.9, 0.2)]);
});
