import { expect, it } from 'vitest';
import {
  createProducts,
  listAllItems,
  sendQuery,
  useEmptyCatalog,
} from '../search/search-requests.js';
import { createSparePart } from '../../factories/catalog.js';
import { useTestServer } from '../../support/test-server.js';

useTestServer();
useEmptyCatalog();

it('returns a part with every material number and the first 5 products', async () => {
  await createSparePart({ partNumber: '241.310.00.1', products: await createProducts('A', 7) });

  const { body } = await sendQuery('/spare-parts/241310001');

  expect(body).toMatchObject({
    partNumber: '241.310.00.1',
    successor: null,
    fitsMaterialNumbers: ['A1', 'A2', 'A3', 'A4', 'A5', 'A6', 'A7'],
    fitsProductCount: 7,
  });
  expect(body.fitsProducts).toHaveLength(5);
});

it('returns the end of a chain of successors', async () => {
  const current = await createSparePart();
  const oldest = await createSparePart({
    successor: await createSparePart({ successor: current }),
  });

  const response = await sendQuery(`/spare-parts/${oldest.partNumber}`);

  expect(response.body.successor.partNumber).toBe(current.partNumber);
});

it("lists the products of a part's direct and indirect predecessors once each", async () => {
  const [first, second, third] = await createProducts('A', 3);
  const current = await createSparePart({ products: [first] });
  const successor = await createSparePart({ products: [first, second], successor: current });
  await createSparePart({ products: [third], successor });

  const { body } = await sendQuery(`/spare-parts/${current.partNumber}`);

  expect(body).toMatchObject({ fitsMaterialNumbers: ['A1', 'A2', 'A3'], fitsProductCount: 3 });
});

it('pages through each of the 2,000 products that a part fits once', async () => {
  const products = await createProducts('A', 2000);
  const { partNumber } = await createSparePart({ products });

  const items = await listAllItems(`/spare-parts/${partNumber}/products`, { limit: 100 });

  expect(items.map((item) => item.materialNumber)).toEqual(
    products.map((product) => product.materialNumber).sort(),
  );
});

it.each(['/spare-parts/999', '/spare-parts/999/products'])('returns 404 for %s', async (path) => {
  const response = await sendQuery(path);

  expect(response.status).toBe(404);
  expect(response.body.code).toBe('NOT_FOUND');
});
