import { listDevicePaths } from '../../../test/downloads';
import { getCollection } from '../../../test/fake-api/collections';
import { addProduct } from '../../../test/fake-api/routes/products';
import { testDevice } from '../../../test/testDevice';
import { startSession } from '../../auth/sessionStore';
import { renewSnapshot } from '../catalog/renewSnapshot';
import { restoreOfflineState } from '../restoreOfflineState';
import { refreshLibrary } from './libraryRefresh';
import { getRecentEntries, recordRecentProduct } from './recentProducts';

const USER_ID = 'user-1';

beforeEach(async () => {
  await restoreOfflineState(testDevice.fileSystem);
  startSession({ token: null, user: { id: USER_ID } });
});

async function viewProducts(...products) {
  for (const product of products) {
    await recordRecentProduct(testDevice.fileSystem, USER_ID, product);
  }
}

function listRecentNumbers() {
  return getRecentEntries(USER_ID).map((entry) => entry.materialNumber);
}

it('evicts the least recently viewed of 51 products', async () => {
  const products = Array.from({ length: 50 }, () => addProduct());

  await viewProducts(...products, products[0], addProduct());

  expect(listRecentNumbers()).toContain(products[0].materialNumber);
  expect(listRecentNumbers()).not.toContain(products[1].materialNumber);
  expect(listDevicePaths('recent-products')).toHaveLength(50);
});

it('discards a viewed product that has left the catalog', async () => {
  const retainedProduct = addProduct();
  await viewProducts(retainedProduct, addProduct());
  getCollection('products').pop();

  await renewSnapshot(testDevice.fileSystem);
  await refreshLibrary(testDevice.fileSystem);

  expect(listRecentNumbers()).toEqual([retainedProduct.materialNumber]);
});
