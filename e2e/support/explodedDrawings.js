import sharp from 'sharp';
import { createFormData } from '../../dev/stack/apiClient.js';
import { createProduct, importCsv } from './catalog.js';

/** Creates a product whose position 1 holds a lever, and position 2 a discontinued cartridge. */
export async function createProductWithDrawing(backend, { markers = [], ...productFields } = {}) {
  const { api } = backend.administrator;
  const materialNumber = await createProduct(backend, productFields);
  const productPath = `/admin/products/${materialNumber}`;
  await importCsv(backend, 'spare-parts', [
    'partNumber,name,materialNumber,position,successorPartNumber',
    `01${materialNumber},Lever,${materialNumber},1,`,
    `02${materialNumber},Cartridge type A,${materialNumber},2,03${materialNumber}`,
    `03${materialNumber},Cartridge type B,,,`,
  ]);

  const image = sharp({ create: { width: 900, height: 600, channels: 3, background: 'silver' } });
  const file = new File([await image.png().toBuffer()], 'drawing.png');
  const { id: mediaAssetId } = await api.post(
    `${productPath}/media`,
    createFormData({ kind: 'drawing', title: 'Exploded view', file }),
  );
  await api.put(`${productPath}/exploded-drawing`, { mediaAssetId, markers });
  return materialNumber;
}
