import { randomInt } from 'node:crypto';
import sharp from 'sharp';
import { createFormData } from '../../dev/stack/apiClient.js';

/** Imports `lines`, the first of which is the header, as a CSV file of `kind`. */
export function importCsv(backend, kind, lines) {
  const file = new File([lines.join('\n')], `${kind}.csv`, { type: 'text/csv' });
  return backend.administrator.api.post(`/admin/imports/${kind}`, createFormData({ file }));
}

export function generateCatalogNumber() {
  return String(randomInt(1e8, 1e9));
}

/** Resolves to the material number. */
export async function createProduct(backend, fields) {
  const product = await backend.administrator.api.post('/admin/products', {
    materialNumber: generateCatalogNumber(),
    name: 'Angle valve',
    ...fields,
  });
  return product.materialNumber;
}

export function fetchProduct(backend, materialNumber) {
  return backend.administrator.api.get(`/admin/products/${encodeURIComponent(materialNumber)}`);
}

/** Returns a file as Playwright's `setInputFiles` takes it. */
export function createInputFile(name, content = 'content') {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export async function createPngInputFile(name, width = 600) {
  const image = sharp({ create: { width, height: 400, channels: 3, background: 'gray' } });
  return createInputFile(name, await image.png().toBuffer());
}
