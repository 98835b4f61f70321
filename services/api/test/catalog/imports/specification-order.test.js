import { expect, it } from 'vitest';
import { createProduct } from '../../factories/catalog.js';
import { useTestServer } from '../../support/test-server.js';
import { getProduct, importFile, useEmptyCatalog } from './import-requests.js';

useTestServer();
useEmptyCatalog();

const VALUE = 'Größe \\ 1/2';
const STORED_SPECS = { Weight: VALUE, 'Flow rate': VALUE, DN: VALUE };

function importLabels(labels) {
  return importFile('products', [
    ['materialNumber', 'name', ...labels.map((label) => `spec:${label}`)],
    ['1', 'Basin mixer', ...labels.map(() => VALUE)],
  ]);
}

it("orders a new product's specifications as the columns", async () => {
  await importLabels(['Weight', 'Flow rate', 'DN']);

  expect(Object.keys((await getProduct('1')).specs)).toEqual(['Weight', 'Flow rate', 'DN']);
});

it.each([
  ['Weight,Flow rate,DN', 'Weight,Flow rate,DN', 0],
  ['FLOW_RATE', 'Weight,Flow rate,DN', 0],
  ['DN,Weight', 'DN,Flow rate,Weight', 1],
  ['Finish', 'Weight,Flow rate,DN,Finish', 1],
  ['Weight,Finish,Flow rate,DN', 'Weight,Finish,Flow rate,DN', 1],
])('merges the columns %s to %s', async (columns, expectedLabels, expectedUpdatedCount) => {
  await createProduct({ materialNumber: '1', specs: STORED_SPECS });

  const { updatedCount } = await importLabels(columns.split(','));

  expect(Object.keys((await getProduct('1')).specs).join()).toBe(expectedLabels);
  expect(updatedCount).toBe(expectedUpdatedCount);
});
