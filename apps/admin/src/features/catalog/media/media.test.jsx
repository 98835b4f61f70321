import { screen } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { describe, expect, it } from 'vitest';
import {
  clickText,
  ErrorResponse,
  fillField,
  findField,
  renderPage,
} from '../../../../test/renderPage';
import { resources } from '.';

const [MIXER, VALVE] = [
  ['2024', 'Mixer'],
  ['411', 'Valve'],
].map(([materialNumber, name]) => ({ id: materialNumber, materialNumber, name }));

describe('the upload page', () => {
  const NO_MATCH = {
    products: [],
    unconfirmedProducts: [],
    waitingCount: 0,
    kind: 'pdf',
    title: 'Manual',
  };

  /** `matchesByName` holds the server's match for each file name. */
  async function selectFiles(matchesByName, responses) {
    const items = Object.values(matchesByName).map((match) => ({ ...NO_MATCH, ...match }));
    const page = renderPage(resources, '/file-upload', {
      'POST /file-matches': { items },
      ...responses,
    });
    const files = Object.keys(matchesByName).map((name) => new File(['content'], name));
    await userEvent.upload(await findField('Choose files'), files);
    await screen.findByText(/ready to upload/);
    return page;
  }

  it('sends an unmatched file once for the chosen products, with its type and title', async () => {
    const page = await selectFiles(
      { 'model.xyz': { kind: null } },
      { 'GET /products': { items: [MIXER, VALVE], totalCount: 2 } },
    );
    for (const option of ['2024 Mixer', '411 Valve']) {
      await userEvent.click(await findField('Products'));
      await clickText(option);
    }
    await userEvent.click(await findField('Type'));
    await clickText('BIM file');
    await fillField('Title', 'Point cloud');

    const { route, body } = await page.submitForm('Upload 1 file');

    expect(route).toBe('POST /products/2024/media');
    expect(Object.fromEntries(body)).toMatchObject({
      kind: 'bim',
      title: 'Point cloud',
      sharedWith: '411',
    });
  });

  it('offers the products that an ambiguous name matches', async () => {
    await selectFiles({ '2024_411.pdf': { products: [MIXER, VALVE] } });

    await userEvent.click(await findField('Products'));

    expect(await screen.findAllByText(/^(2024 Mixer|411 Valve)$/)).toHaveLength(2);
    expect(screen.getByText('Upload 0 files')).toBeDisabled();
  });

  it('assigns a doubtful match only after its confirmation', async () => {
    const page = await selectFiles({
      'IMG_2024.jpg': { unconfirmedProducts: [MIXER], kind: 'image' },
    });
    await screen.findByText('Upload 0 files');

    await clickText('Confirm Mixer (2024)');

    expect((await page.submitForm('Upload 1 file')).route).toBe('POST /products/2024/images');
  });

  it('sends a file that an import waits for without a product', async () => {
    const page = await selectFiles({ '411.pdf': { products: [VALVE], waitingCount: 3 } });

    expect((await page.submitForm('Upload 1 file')).route).toBe('POST /imported-files/uploads');
  });

  it('uploads in name order, and continues after a refused file', async () => {
    const { writes } = await selectFiles(
      { 'sheet 10.pdf': { products: [VALVE] }, 'sheet 2.pdf': { products: [MIXER] } },
      { 'POST /products/2024/media': new ErrorResponse(400, { message: 'File is empty' }) },
    );

    await clickText('Upload 2 files');
    await screen.findByText(/^1 of 2 uploaded, 1 failed/);

    expect(writes.slice(1).map(({ body }) => body.get('file').name)).toEqual([
      'sheet 2.pdf',
      'sheet 10.pdf',
    ]);
    expect(await screen.findByText('File is empty')).toBeVisible();
  });

  it('matches at most 100 names per request', async () => {
    const entries = Array.from({ length: 101 }, (value, index) => [
      `${index}.pdf`,
      { waitingCount: 1 },
    ]);

    const { writes } = await selectFiles(Object.fromEntries(entries));

    expect(writes.map(({ body }) => body.fileNames.length)).toEqual([100, 1]);
  });
});

describe('the imported files', () => {
  const FAILED_FILE = {
    id: 'f1',
    source: 'https://cdn.example/manual.pdf',
    isDownload: true,
    state: 'failed',
    errorMessage: 'The server answered with HTTP status 404',
    firstProduct: MIXER,
    productCount: 1,
    sparePartCount: 0,
    sizeBytes: null,
  };

  function renderList(responses) {
    return renderPage(resources, '/imported-files', {
      'GET /imported-files': { items: [FAILED_FILE], totalCount: 1 },
      'GET /imported-files/counts': {
        doneCount: 7,
        failedCount: 1,
        waitingDownloadCount: 0,
        waitingUploadCount: 2,
      },
      ...responses,
    });
  }

  it('show their counts and the cause of a failure', async () => {
    renderList();

    expect(await screen.findByText(FAILED_FILE.errorMessage)).toBeVisible();
    expect(await screen.findByText(/^7 done, 1 failed.*2 waiting for an upload/)).toBeVisible();
  });

  it.each([
    [{ queuedCount: 1, refusedCount: 0 }, '1 file queued for download.'],
    [{ queuedCount: 0, refusedCount: 1 }, '1 address is still not allowed.'],
  ])('report the retry result %j', async (result, expectedText) => {
    renderList({ 'POST /imported-files/f1/retry': result });

    await clickText('Retry');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});
