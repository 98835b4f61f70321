import sharp from 'sharp';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { FileReferencesService } from '../../../src/catalog/media/file-references.service.js';
import { loadConfig } from '../../../src/infrastructure/config/config.js';
import { JobQueue, WORKER_COUNT } from '../../../src/infrastructure/jobs/job-queue.js';
import { createAdministrator } from '../../factories/accounts.js';
import { createProduct } from '../../factories/catalog.js';
import { enqueueMail } from '../../factories/mails.js';
import { useFileServer } from '../../support/file-server.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { advanceClock, getFileStatus, sendRequest } from '../catalog-requests.js';
import { getProduct, importFile, useEmptyCatalog } from '../imports/import-requests.js';

const PDF = '%PDF-1.7';
const PNG = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'blue' } })
  .png()
  .toBuffer();

const cdn = await useFileServer();
const unlistedServer = await useFileServer();
const MANUAL_URL = `${cdn.origin}/manual.pdf`;
const PICTURE_URL = `${cdn.origin}/picture.png`;

useTestServer({ IMPORT_FILE_ORIGINS: cdn.origin });
useEmptyCatalog();
beforeEach(async () => {
  await testServer.database.executeStatement('DELETE FROM imported_files');
  Object.assign(cdn.responses, { '/manual.pdf': PDF, '/picture.png': PNG });
});

/** Imports the products A1, A2, … with one of `cells` each. */
function importProducts(field, ...cells) {
  const rows = cells.map((cell, index) => `A${index + 1},Mixer,"${cell}"`);
  return importFile('products', [`materialNumber,name,${field}`, ...rows]);
}

async function importAndDownload(field, ...cells) {
  await importProducts(field, ...cells);
  await runQueuedJobs();
}

async function importPartAndDownload(field, cell) {
  await importFile('spare-parts', [
    `partNumber,name,materialNumber,position,${field}`,
    `P1,Lever,A1,1,${cell}`,
  ]);
  await runQueuedJobs();
}

async function listImportedFiles(query = {}) {
  return (await sendRequest('get', `imported-files?${new URLSearchParams(query)}`)).body.items;
}

async function uploadFile(path, fileName, content) {
  const client = createClient(await createAdministrator());
  return client.post(`/admin/${path}`).attach('file', Buffer.from(content), fileName);
}

function createRedirect(location) {
  return (response) => response.writeHead(302, { location }).end();
}

describe('a URL', () => {
  it.each([
    ['pdf', 'care%20guide.pdf', 'Care guide'],
    ['video', 'clip.webm', 'Clip'],
    ['bim', 'model.zip', 'Model'],
    ['drawing', '5501.dwg', 'Drawing 5501'],
  ])('in the field %s becomes a media file, and advances updatedAt', async (kind, name, title) => {
    cdn.responses[`/${name}`] = 'content';
    await importProducts(kind, `${cdn.origin}/${decodeURI(name)}`);
    const updatedAt = advanceClock();

    await runQueuedJobs();

    expect(await getProduct('A1')).toMatchObject({
      media: [{ kind, title, sizeBytes: 7 }],
      updatedAt,
    });
  });

  it.each([
    ['content-type', 'application/pdf'],
    ['content-disposition', 'attachment; filename="manual.pdf"'],
  ])('without a known extension takes it from the header %s', async (name, value) => {
    cdn.responses['/get.php?id=7'] = (response) => response.setHeader(name, value).end(PDF);

    await importAndDownload('pdf', `${cdn.origin}/get.php?id=7`);

    expect((await getProduct('A1')).media[0].url).toMatch(/\.pdf$/);
  });

  it('is downloaded once for all products and imports', async () => {
    await importAndDownload('pdf', MANUAL_URL, MANUAL_URL);

    await importAndDownload('pdf', MANUAL_URL, MANUAL_URL, MANUAL_URL);

    expect(cdn.requestedPaths).toEqual(['/manual.pdf']);
    expect(await listImportedFiles()).toMatchObject([{ state: 'done', productCount: 3 }]);
  });

  it('follows a redirect within the listed origins', async () => {
    cdn.responses['/old.pdf'] = createRedirect('/manual.pdf');

    await importAndDownload('pdf', `${cdn.origin}/old.pdf`);

    expect(await listImportedFiles()).toMatchObject([{ state: 'done' }]);
  });

  it.each([
    ['directly', `${unlistedServer.origin}/manual.pdf`],
    ['through a redirect', `${cdn.origin}/moved.pdf`],
  ])('does not reach an unlisted origin %s', async (description, url) => {
    cdn.responses['/moved.pdf'] = createRedirect(`${unlistedServer.origin}/manual.pdf`);

    await importAndDownload('pdf', url);

    expect(unlistedServer.requestedPaths).toEqual([]);
    expect((await listImportedFiles())[0].errorMessage).toContain('not in IMPORT_FILE_ORIGINS');
  });

  it.each([
    ['HTTP status 404', 'pdf', undefined],
    ['is empty', 'pdf', ''],
    ['is a web page', 'pdf', '<html lang="en">'],
    ['must be one of .mp4', 'video', PNG],
    ['JPEG, PNG or WebP', 'drawing', PNG.subarray(0, 70)],
    ['more than 5 times', 'pdf', createRedirect('/file.png')],
    ['limit of 15 MB', 'image', Buffer.alloc(15 * 1024 * 1024 + 1)],
    ['limit of 1024 MB', 'pdf', (response) => response.setHeader('content-length', 2e9).write('%')],
  ])('fails with the cause "%s"', async (cause, field, content) => {
    cdn.responses['/file.png'] = content;

    await importAndDownload(field, `${cdn.origin}/file.png`);

    expect(await listImportedFiles()).toMatchObject([
      { state: 'failed', errorMessage: expect.stringContaining(cause) },
    ]);
  });

  it.each([
    ['HTTP status 503', (response) => response.writeHead(503).end()],
    ['connection failed', (response) => response.write('%', () => response.destroy())],
  ])('fails with the cause "%s" after three attempts', async (cause, sendResponse) => {
    cdn.responses['/manual.pdf'] = sendResponse;

    await importAndDownload('pdf', MANUAL_URL);
    await runQueuedJobs();
    await runQueuedJobs();

    expect(cdn.requestedPaths).toHaveLength(3);
    expect((await listImportedFiles())[0].errorMessage).toContain(cause);
  });

  it.each([
    ['its retry', ({ id }) => sendRequest('post', `imported-files/${id}/retry`)],
    ['a retry of all', () => sendRequest('post', 'imported-files/retry')],
    ['the next import', () => importProducts('pdf', `${cdn.origin}/late.pdf`)],
  ])('that failed is downloaded after %s', async (description, retryFile) => {
    await importAndDownload('pdf', `${cdn.origin}/late.pdf`);
    cdn.responses['/late.pdf'] = PDF;

    await retryFile((await listImportedFiles({ state: 'failed' }))[0]);
    await runQueuedJobs();

    expect((await getProduct('A1')).media).toHaveLength(1);
  });

  it('of an unlisted origin is reported as refused by a retry', async () => {
    await importProducts('pdf', `${unlistedServer.origin}/manual.pdf`);

    const response = await sendRequest('post', 'imported-files/retry');

    expect(response.body).toEqual({ queuedCount: 0, refusedCount: 1 });
  });

  it('waits for a running import, without a second download', async () => {
    const commitFile = vi.spyOn(testServer.application.get(FileReferencesService), 'commitFile');
    await importProducts('pdf', MANUAL_URL);

    const { jobRun } = await testServer.database.runInTransaction(async (transaction) => {
      await transaction.acquireAdvisoryLock('catalog-import');
      const result = { jobRun: runQueuedJobs() };
      await expect.poll(() => commitFile.mock.settledResults[0]?.type).toBe('rejected');
      return result;
    });
    await jobRun;

    expect(cdn.requestedPaths).toHaveLength(1);
    expect(await listImportedFiles()).toMatchObject([{ state: 'done' }]);
  });

  it('delays no mail while every download stalls', async () => {
    const jobQueue = testServer.application.get(JobQueue);
    const stalledResponses = [];
    const paths = Array.from({ length: WORKER_COUNT }, (value, index) => `/${index}.pdf`);
    for (const path of paths) {
      cdn.responses[path] = (response) => stalledResponses.push(response);
    }
    await importProducts('pdf', ...paths.map((path) => cdn.origin + path));
    await jobQueue.startWorker();
    onTestFinished(() => {
      stalledResponses.forEach((response) => response.end(PDF));
      return jobQueue.stopWorker();
    });
    await expect.poll(() => stalledResponses.length).toBe(WORKER_COUNT);

    await enqueueMail(testServer.database, 'owner@installer.example');

    await expect.poll(() => testServer.inbox.listMails('owner@installer.example')).toHaveLength(1);
  });

  it('is not requested after it was discarded', async () => {
    await importProducts('pdf', MANUAL_URL);

    await sendRequest('delete', `imported-files/${(await listImportedFiles())[0].id}`);
    await runQueuedJobs();

    expect(cdn.requestedPaths).toEqual([]);
  });
});

describe('a file name', () => {
  it('waits for an upload', async () => {
    await importProducts('pdf', 'manual.pdf', 'other.pdf');

    expect(await listImportedFiles({ materialNumber: 'A1' })).toMatchObject([
      { source: 'manual.pdf', state: 'waiting', isDownload: false },
    ]);
    expect((await sendRequest('get', 'imported-files/counts')).body.waitingUploadCount).toBe(2);
  });

  it('is reported as awaited before the upload', async () => {
    await importProducts('pdf', 'manual.pdf', 'manual.pdf');

    const response = await sendRequest('post', 'file-matches', { fileNames: ['Manual.pdf'] });

    expect(response.body.items[0].waitingCount).toBe(2);
  });

  it.each(['imported-files/uploads', 'products/A1/images'])(
    'matches an upload to %s without its directory and case',
    async (path) => {
      await importProducts('image', 'Spüle.png', 'pictures\\spüle.PNG');

      await uploadFile(path, 'spüle.png', PNG);

      expect(await listImportedFiles()).toMatchObject([{ state: 'done', productCount: 2 }]);
    },
  );

  it('takes one upload as a picture and as a drawing', async () => {
    await importProducts('drawing', 'view.png');
    await importProducts('image', 'view.png');

    await uploadFile('imported-files/uploads', 'view.png', PNG);

    expect(await getProduct('A1')).toMatchObject({
      imageUrls: [expect.any(String)],
      media: [{ kind: 'drawing' }],
    });
  });

  it('keeps its index in the cell, whichever file arrives first', async () => {
    await importAndDownload('pdf', `first.pdf;${MANUAL_URL}`);

    await uploadFile('imported-files/uploads', 'first.pdf', PDF);

    expect((await getProduct('A1')).media.map(({ title }) => title)).toEqual(['First', 'Manual']);
  });

  it('stops waiting when its product is deleted', async () => {
    await importProducts('pdf', 'manual.pdf');
    await sendRequest('delete', 'products/A1');

    const response = await uploadFile('imported-files/uploads', 'manual.pdf', PDF);

    expect(response.body.code).toBe('FILE_NOT_AWAITED');
  });
});

describe('a shared file', () => {
  async function removeFromFirstProduct() {
    await importAndDownload('pdf', MANUAL_URL, MANUAL_URL);
    const [asset] = (await getProduct('A1')).media;
    await sendRequest('delete', `products/A1/media/${asset.id}`);
    return asset;
  }

  it('survives its removal from one product', async () => {
    const { url } = await removeFromFirstProduct();

    await runQueuedJobs();

    expect(await getFileStatus(url)).toBe(200);
  });

  it('is deleted with its last product', async () => {
    const { url } = await removeFromFirstProduct();

    await sendRequest('delete', 'products/A2');
    await runQueuedJobs();

    expect(await getFileStatus(url)).toBe(404);
    expect(await listImportedFiles()).toEqual([]);
  });
});

describe('a spare parts file', () => {
  beforeEach(() => createProduct({ materialNumber: 'A1' }));

  it("replaces a part's picture, and deletes the previous one", async () => {
    cdn.responses['/new.png'] = PNG;
    await importPartAndDownload('image', PICTURE_URL);

    await importPartAndDownload('image', `${cdn.origin}/new.png`);

    const [{ imageUrl }] = (await getProduct('A1')).spareParts;
    expect(await listImportedFiles()).toMatchObject([
      { source: `${cdn.origin}/new.png`, url: imageUrl },
    ]);
  });

  it('adds an exploded drawing beside one that has markers', async () => {
    const markers = [{ position: '1', x: 0.5, y: 0.5 }];
    cdn.responses['/new.png'] = PNG;
    await importPartAndDownload('explodedDrawing', PICTURE_URL);
    const [{ id }] = (await getProduct('A1')).explodedDrawings;
    await sendRequest('put', 'products/A1/exploded-drawing', { mediaAssetId: id, markers });

    await importPartAndDownload('explodedDrawing', `${cdn.origin}/new.png;${PICTURE_URL}`);

    expect((await getProduct('A1')).explodedDrawings).toMatchObject([
      { id, markers },
      { markers: [] },
    ]);
  });

  it("makes the product's drawing with the same URL an exploded drawing", async () => {
    await importAndDownload('drawing', PICTURE_URL);

    await importPartAndDownload('explodedDrawing', PICTURE_URL);

    const { media, explodedDrawings } = await getProduct('A1');
    expect(media).toMatchObject([{ id: explodedDrawings[0].id }]);
  });
});

describe('IMPORT_FILE_ORIGINS', () => {
  function loadOrigins(value) {
    return loadConfig({ ...testServer.environment, IMPORT_FILE_ORIGINS: value }).importFileOrigins;
  }

  it.each([
    ['', []],
    [
      'https://CDN.example:443/, http://media.example',
      ['https://cdn.example', 'http://media.example'],
    ],
  ])('parses "%s" to %j', (value, expectedOrigins) => {
    expect(loadOrigins(value)).toEqual(expectedOrigins);
  });

  it.each(['cdn.example', 'https://cdn.example/files', 'https://*.example'])(
    'refuses %s',
    (value) => {
      expect(() => loadOrigins(value)).toThrow('IMPORT_FILE_ORIGINS');
    },
  );
});
