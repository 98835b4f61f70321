import { randomUUID } from 'node:crypto';
import { addRecord, createPage, getCollection } from '../collections';
import { FakeApiError } from '../FakeApiError';
import { matchProducts, summarizeProduct } from './products';

function matchScan({ code, gtin = null, serial = null, materialNumber }) {
  const { products, serialRecord } = matchProducts({ code, gtin, serial });
  const chosenProducts = products.filter((product) => product.materialNumber === materialNumber);
  const [product = null, ...alternativeProducts] = (materialNumber ? chosenProducts : products).map(
    summarizeProduct,
  );
  return {
    code,
    gtin,
    serial,
    materialNumber: product?.materialNumber ?? null,
    product,
    serialRecord,
    alternativeProducts,
  };
}

export function addScan(user, { id = randomUUID(), at = new Date().toISOString(), ...fields }) {
  const match = matchScan(fields);
  return addRecord('scans', {
    id,
    userId: user.id,
    at,
    pendingSync: false,
    pointsAwarded: match.product ? 1 : 0,
    ...match,
  });
}

export function listScans(user) {
  return getCollection('scans').filter((scan) => scan.userId === user.id && !scan.isDeleted);
}

function findScan(scanId) {
  return getCollection('scans').find((scan) => scan.id === scanId);
}

function recordScan(user, item) {
  if (item.code.includes('\0')) {
    return { id: item.id, materialNumber: null, pointsAwarded: 0, errorCode: 'VALIDATION_FAILED' };
  }
  const scan = Object.assign(findScan(item.id) ?? addScan(user, item), matchScan(item));
  const { id, materialNumber, pointsAwarded } = scan;
  return { id, materialNumber, pointsAwarded, scan: scan.isDeleted ? undefined : scan };
}

export const handlers = {
  'POST /scans': ({ user, body }) => ({ items: body.items.map((item) => recordScan(user, item)) }),
  'GET /scans': ({ user, query }) => createPage(listScans(user).reverse(), query),
  'DELETE /scans/{id}': ({ params }) => {
    const scan = findScan(params.id);
    if (!scan) {
      throw new FakeApiError(404, { code: 'NOT_FOUND' });
    }
    scan.isDeleted = true;
  },
};
