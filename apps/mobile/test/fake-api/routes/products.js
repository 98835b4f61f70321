import { addRecord, getCollection } from '../collections';
import { FakeApiError } from '../FakeApiError';
import { getThumbnailUrl } from './library';

export function addProduct(fields = {}) {
  return addRecord('products', {
    materialNumber: `410.${100 + getCollection('products').length}.00.1`,
    ean: null,
    name: 'Basin mixer',
    series: null,
    finish: null,
    modelNumber: null,
    otherFinishes: [],
    category: null,
    specs: {},
    specLabels: Object.keys(fields.specs ?? {}),
    safetyNotices: [],
    imageUrls: [],
    thumbnailUrl: getThumbnailUrl(fields.imageUrls?.[0]),
    imagesSizeBytes: 0,
    updatedAt: '2026-01-15T09:00:00.000Z',
    media: [],
    explodedDrawings: [],
    explodedDrawing: null,
    spareParts: [],
    ...fields,
  });
}

export function addSerial({ materialNumber }, serial, productionDate = '2026-05-04') {
  return addRecord('serials', { serial, materialNumber, productionDate });
}

export function summarizeProduct({ materialNumber, name, series, finish, category, thumbnailUrl }) {
  return { materialNumber, name, series, finish, category, imageUrl: thumbnailUrl };
}

/** Returns the products that a lookup matches, with the serial record if there is one. */
export function matchProducts({ code, gtin, serial }) {
  const serialRecord =
    getCollection('serials').find((record) => record.serial === (serial ?? code)) ?? null;
  const products = getCollection('products').filter((product) =>
    serialRecord
      ? product.materialNumber === serialRecord.materialNumber
      : product.materialNumber === code || (gtin && product.ean?.padStart(14, '0') === gtin),
  );
  return { products, serialRecord };
}

function requireProduct(product) {
  if (!product) {
    throw new FakeApiError(404, { code: 'PRODUCT_NOT_FOUND' });
  }
  return product;
}

export const handlers = {
  'GET /products/lookup': ({ query }) => {
    const { products, serialRecord } = matchProducts(query);
    return {
      product: requireProduct(products[0]),
      serialRecord,
      alternativeProducts: products.slice(1).map(summarizeProduct),
    };
  },
  'GET /products/{materialNumber}': ({ params }) =>
    requireProduct(matchProducts({ code: params.materialNumber }).products[0]),
};
