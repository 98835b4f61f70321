import { beforeAll, expect, it } from 'vitest';
import { createProduct } from '../../factories/catalog.js';
import { useTestServer } from '../../support/test-server.js';
import { sendRequest } from '../catalog-requests.js';

const MATERIAL_NUMBERS = [
  '458.103.00.1',
  '458.103',
  '02693AL0',
  '02693',
  '07112000',
  '071120001',
  '12/345',
  '2024',
  '815',
  '20240512',
];

useTestServer();
beforeAll(async () => {
  await Promise.all(MATERIAL_NUMBERS.map((materialNumber) => createProduct({ materialNumber })));
});

async function matchFileName(fileName) {
  const response = await sendRequest('post', 'file-matches', { fileNames: ['other', fileName] });
  return response.body.items[1];
}

it.each([
  ['458.103.00.1.pdf', ['458.103.00.1']],
  ['458.103.00.1', ['458.103.00.1']],
  ['458-103-00-1_drawing.dwg', ['458.103.00.1']],
  ['Montage 458 103 00 1.PDF', ['458.103.00.1']],
  ['458103001.jpg', ['458.103.00.1']],
  ['458.103.front.jpg', ['458.103']],
  ['458.103.00.9.pdf', []],
  ['02693al0-bim.ifc', ['02693AL0']],
  ['02693CR0.jpg', []],
  ['0711 2000.jpg', ['07112000']],
  ['07112000 (1).jpg', ['07112000']],
  ['MA07112000de.pdf', ['07112000']],
  ['07112000_07112000.pdf', ['07112000']],
  ['907112000.pdf', []],
  ['12-345.pdf', ['12/345']],
  ['07112000_1.jpg', ['07112000', '071120001']],
  ['07112000 + 02693AL0.pdf', ['07112000', '02693AL0']],
  ['brochure.pdf', []],
  ['2024.jpg', ['2024']],
  ['815_front.jpg', ['815']],
  ['07112000 manual 2024.pdf', ['07112000']],
])('matches %s to %j', async (fileName, expectedNumbers) => {
  const { products } = await matchFileName(fileName);

  expect(products.map((product) => product.materialNumber)).toEqual(expectedNumbers);
});

it.each([
  ['07112000_installation_guide.pdf', 'pdf', 'Installation guide'],
  ['458-103-00-1-exploded-view.png', 'drawing', 'Exploded view'],
  ['Maßzeichnung (07112000).PDF', 'drawing', 'Maßzeichnung'],
  ['07112000 - Built-in part.mp4', 'video', 'Built-in part'],
  ['07112000 Spu\u0308lkasten.pdf', 'pdf', 'Spülkasten'],
  ['07112000.ifc', 'bim', 'BIM model'],
  ['07112000.JPG', 'image', ''],
  ['07112000 notes.docx', null, 'Notes'],
])('suggests the kind and title of %s', async (fileName, kind, title) => {
  expect(await matchFileName(fileName)).toMatchObject({ kind, title });
});

it.each([
  ['IMG_2024.jpg', '2024'],
  ['2024 price list.pdf', '2024'],
  ['page 815.pdf', '815'],
  ['PXL_20240512_101500.jpg', '20240512'],
])('asks to confirm that %s belongs to %s', async (fileName, materialNumber) => {
  expect(await matchFileName(fileName)).toMatchObject({
    products: [],
    unconfirmedProducts: [{ materialNumber }],
  });
});

it('refuses more than 100 names', async () => {
  const response = await sendRequest('post', 'file-matches', { fileNames: Array(101).fill('a') });

  expect(response.body.fieldErrors.fileNames).toContain('100');
});
