import { screen, waitFor, within } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { describe, expect, it } from 'vitest';
import {
  clickText,
  ErrorResponse,
  fillField,
  findField,
  renderPage,
} from '../../../../test/renderPage';
import { resources as productResources } from '.';
import { resources as serialResources } from '../serials';
import { resources as sparePartResources } from '../spare-parts';

const RESOURCES = [productResources, serialResources, sparePartResources].flat();

const DRAWING = {
  id: 'd1',
  kind: 'drawing',
  title: 'View A',
  url: '/files/a.png',
  sizeBytes: 1,
  isExplodedDrawing: true,
  markerCount: 2,
};
const PRODUCT = {
  id: '410',
  materialNumber: '410',
  name: 'Mixer',
  series: 'Velora',
  finish: 'Chrome',
  specs: { Height: '90 mm', 2024: 'Revised' },
  specLabels: ['Height', '2024'],
  images: [{ id: 'i1' }, { id: 'i2' }],
  media: [DRAWING],
  sparePartCount: 1,
  serialCount: 0,
};

function renderProductPage(path, otherResponses) {
  const responses = { 'GET /products/410': PRODUCT, ...otherResponses };
  return { responses, ...renderPage(RESOURCES, `/products/410${path}`, responses) };
}

async function clickLabel(label, index = 0) {
  await userEvent.click((await screen.findAllByLabelText(label))[index]);
}

describe('the product page', () => {
  it('names the product with its series and finish', async () => {
    renderProductPage('/show');

    expect(await screen.findByText('Velora Mixer, Chrome')).toBeVisible();
  });

  it('keeps the index of a numeric specification label', async () => {
    renderProductPage('/show');

    expect(await screen.findByLabelText('Specifications')).toHaveTextContent(/^Height.*2024/);
  });

  it('moves a picture to the front', async () => {
    const { writes } = renderProductPage('/show/pictures');

    await clickLabel('Move left', 1);

    await waitFor(() => expect(writes[0]?.body).toEqual({ ids: ['i2', 'i1'] }));
  });

  it('creates a serial for its product', async () => {
    const page = renderProductPage('/show/serials');
    await clickText('New serial number');
    await fillField('Serial number', 'SN1');

    expect((await page.submitForm()).body).toMatchObject({ serial: 'SN1', materialNumber: '410' });
  });
});

describe('the product form', () => {
  it('sends no specifications with another change', async () => {
    const page = renderProductPage('');
    await fillField('Finish', 'Black');

    expect((await page.submitForm()).body).toEqual({ finish: 'Black' });
  });

  it.each([
    ['Move down', ['2024', 'Height']],
    ['Remove specification', ['2024']],
  ])('sends the order of the labels after "%s"', async (buttonLabel, expectedLabels) => {
    const page = renderProductPage('');
    await clickLabel(buttonLabel);

    expect((await page.submitForm()).body.specLabels).toEqual(expectedLabels);
  });

  it('refuses a repeated specification label', async () => {
    renderProductPage('');
    await clickText('Add specification');
    await clickLabel(/^Label/, 2);
    await userEvent.paste('height');

    await clickText('Save');

    expect(await screen.findAllByText('This label is used twice')).toHaveLength(2);
  });

  it("shows the server's error for a specification in its row", async () => {
    const refusal = new ErrorResponse(400, { fieldErrors: { 'specs.Height': 'Too long' } });
    const page = renderProductPage('', { 'PATCH /products/410': refusal });
    await clickLabel('Move down');

    await page.submitForm();

    expect(
      await within(screen.getByLabelText('Specification 2')).findByText('Too long'),
    ).toBeVisible();
  });
});

describe("a product's files", () => {
  it('keep a title that is being typed during a refetch', async () => {
    const page = renderProductPage('/show/files');
    await clickText('Change');
    await fillField('Title', 'Service view');

    const media = [
      { ...DRAWING, id: 'd0', title: 'New upload' },
      { ...DRAWING, title: 'Renamed' },
    ];
    page.responses['GET /products/410'] = { ...PRODUCT, media };
    await page.refetchQueries();
    await screen.findByText('New upload');

    expect(await page.submitForm()).toMatchObject({
      route: 'PATCH /products/410/media/d1',
      body: { title: 'Service view' },
    });
  });

  it("say that a drawing's markers are deleted with it", async () => {
    const page = renderProductPage('/show/files');
    await clickText('Delete');
    await screen.findByText(/its markers are deleted too/);

    expect((await page.submitForm('Delete')).route).toBe('DELETE /products/410/media/d1');
  });

  it('flag a WebM video', async () => {
    const media = [{ id: 'v1', kind: 'video', title: 'Clip', url: '/files/v.webm', sizeBytes: 1 }];
    renderProductPage('/show/files', { 'GET /products/410': { ...PRODUCT, media } });

    expect(await screen.findByText(/WebM does not play on iOS/)).toBeVisible();
  });
});

describe("a product's spare parts", () => {
  const FIT_PATH = '/spare-parts/24/products/410';
  const PART = { id: '24', partNumber: '24', name: 'Plug', successorPartNumber: null };
  const PLACEMENTS = [
    { position: '7.1', validFrom: null, validTo: '2017-03-01' },
    { position: '7.1', validFrom: '2017-03-01', validTo: '2019-06-01' },
  ];
  const FIT = {
    id: '1',
    materialNumber: '410',
    productName: 'Mixer',
    partNumber: '24',
    partName: 'Plug',
    placements: PLACEMENTS,
  };

  function renderFits(responses) {
    return renderProductPage('/show/spare-parts', {
      'GET /spare-part-fits': { items: [FIT], totalCount: 1 },
      ...responses,
    });
  }

  it('show adjacent periods as one', async () => {
    renderFits();

    expect(await screen.findByText('Before 1 Jun 2019')).toBeVisible();
  });

  it('save an added and a removed period', async () => {
    const page = renderFits();
    await clickText('Change position');
    await clickLabel('Remove row');
    await clickText('Add position or period');
    await userEvent.type(screen.getAllByLabelText('Made on or after')[1], '2021-01-04');

    expect(await page.submitForm()).toEqual({
      route: `PUT ${FIT_PATH}`,
      body: {
        placements: [PLACEMENTS[1], { position: null, validFrom: '2021-01-04', validTo: null }],
      },
    });
  });

  it('do not report a listed part as added', async () => {
    const page = renderFits({
      'GET /spare-parts': { items: [PART], totalCount: 1 },
      'GET /spare-parts/24': PART,
      [`POST ${FIT_PATH}/placements`]: { isChanged: false },
    });
    await clickText('Add spare part');
    await userEvent.click(await findField('Spare part'));
    await clickText('Plug (24)');

    await page.submitForm('Add');

    expect(await screen.findByText('It was listed already')).toBeVisible();
  });

  it('can be removed', async () => {
    const page = renderFits();
    await clickText('Remove');

    expect((await page.submitForm('Remove')).route).toBe(`DELETE ${FIT_PATH}`);
  });

  it('can lose their successor', async () => {
    const page = renderPage(RESOURCES, '/spare-parts/24', {
      'GET /spare-parts/24': { ...PART, successorPartNumber: '25' },
      'GET /spare-parts/25': { id: '25', partNumber: '25', name: 'Steel plug' },
    });
    await screen.findByDisplayValue('Steel plug (25)');
    await clickLabel('Clear value');

    expect((await page.submitForm()).body).toEqual({ successorPartNumber: null });
  });
});

describe('the marker editor', () => {
  const ROUTE = 'GET /products/410/exploded-drawing';
  const MARKERS = ['1', '2'].map((position) => ({ position, x: 0.5, y: 0.5 }));
  const DRAWINGS = {
    mediaAssetId: 'd1',
    drawings: [
      { ...DRAWING, markers: MARKERS },
      { ...DRAWING, id: 'd2', title: 'View B', isExplodedDrawing: false, markers: [] },
    ],
    positions: MARKERS.map(({ position }) => ({ position, partNames: ['Lever'] })),
  };

  function renderEditor(drawings = DRAWINGS) {
    return renderProductPage('/show/exploded-drawing', { [ROUTE]: drawings });
  }

  async function pressOnMarker(position, key) {
    (await screen.findByLabelText(`Marker ${position}`)).focus();
    await userEvent.keyboard(key);
  }

  it.each([
    ['{ArrowRight}', [{ ...MARKERS[0], x: 0.505 }, MARKERS[1]]],
    ['{Delete}', [MARKERS[1]]],
  ])('applies the key %s to a marker', async (key, expectedMarkers) => {
    const page = renderEditor();
    await pressOnMarker('1', key);

    expect((await page.submitForm()).body.markers).toEqual(expectedMarkers);
  });

  it('keeps unsaved markers when an upload adds a drawing', async () => {
    const page = renderEditor();
    await pressOnMarker('1', '{Shift}');
    await clickText('Remove marker');

    const drawings = [{ ...DRAWING, id: 'd0', markers: [] }, ...DRAWINGS.drawings];
    const positions = [...DRAWINGS.positions, { position: '3', partNames: ['Seal'] }];
    page.responses[ROUTE] = { mediaAssetId: null, drawings, positions };
    await page.refetchQueries();
    await screen.findByText('Seal');

    expect((await page.submitForm()).body).toMatchObject({
      mediaAssetId: 'd1',
      markers: [MARKERS[1]],
    });
  });

  it('saves each edited drawing', async () => {
    const { writes } = renderEditor();
    await pressOnMarker('1', '{Delete}');
    await clickText('View A');
    await clickText('View B');
    await clickText('Show above the spare parts in the app');

    await clickText('Save');
    await screen.findByText('Saved');

    expect(writes.map(({ body }) => body)).toEqual([
      { mediaAssetId: 'd1', isExplodedDrawing: true, markers: [MARKERS[1]] },
      { mediaAssetId: 'd2', isExplodedDrawing: true, markers: [] },
    ]);
  });

  it('says what a product without a drawing needs', async () => {
    renderEditor({ ...DRAWINGS, drawings: [] });

    expect(await screen.findByText(/^First upload the exploded drawing/)).toBeVisible();
  });
});
