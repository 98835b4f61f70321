import { createPage, getCollection } from '../collections';
import { FakeApiError } from '../FakeApiError';
import { getThumbnailUrl } from './library';
import { summarizeProduct } from './products';

function addImageUrls(part) {
  return { imageUrl: null, thumbnailUrl: getThumbnailUrl(part.imageUrl), ...part };
}

/** Returns an entry for the `spareParts` of `addProduct`. */
export function createSparePart({ successor = null, ...fields }) {
  return addImageUrls({
    position: null,
    validFrom: null,
    validTo: null,
    successor: successor && addImageUrls(successor),
    ...fields,
  });
}

function listFittingProducts(partNumber) {
  return getCollection('products')
    .filter((product) => product.spareParts.some((part) => part.partNumber === partNumber))
    .map(summarizeProduct);
}

export function listSpareParts() {
  const parts = getCollection('products').flatMap((product) => product.spareParts);
  const partsByNumber = new Map(parts.map((part) => [part.partNumber, part]));
  return [...partsByNumber.values()].map(
    ({ partNumber, name, imageUrl, thumbnailUrl, successor }) => {
      const products = listFittingProducts(partNumber);
      const fitsProducts = products.slice(0, 5).map(({ materialNumber, name, series, finish }) => ({
        materialNumber,
        name,
        series,
        finish,
      }));
      return {
        partNumber,
        name,
        imageUrl,
        thumbnailUrl,
        successor,
        fitsProducts,
        fitsMaterialNumbers: fitsProducts.map((product) => product.materialNumber),
        fitsProductCount: products.length,
      };
    },
  );
}

export const handlers = {
  'GET /spare-parts/{partNumber}': ({ params }) => {
    const part = listSpareParts().find(({ partNumber }) => partNumber === params.partNumber);
    if (!part) {
      throw new FakeApiError(404, { code: 'NOT_FOUND' });
    }
    return { ...part, fitsProducts: listFittingProducts(part.partNumber).slice(0, 5) };
  },
  'GET /spare-parts/{partNumber}/products': ({ params, query }) =>
    createPage(listFittingProducts(params.partNumber), query),
};
