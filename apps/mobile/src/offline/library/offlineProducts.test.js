import { listDevicePaths } from '../../../test/downloads';
import { addProduct } from '../../../test/fake-api/routes/products';
import { testDevice } from '../../../test/testDevice';
import { startSession } from '../../auth/sessionStore';
import { useLibraryStore } from './libraryStore';
import {
  findOfflineProducts,
  listOfflineProducts,
  loadAllOfflineProducts,
} from './offlineProducts';
import { recordRecentProduct } from './recentProducts';
import { saveProduct } from './savedProducts';

const ACCOUNT_ID = 'account-1';

beforeEach(() => {
  useLibraryStore.setState(useLibraryStore.getInitialState());
  startSession({ token: null, user: { id: ACCOUNT_ID } });
});

async function viewProducts(...products) {
  for (const product of products) {
    await recordRecentProduct(testDevice.fileSystem, ACCOUNT_ID, product);
  }
}

it('finds every product that has a GTIN', async () => {
  await viewProducts(addProduct({ ean: '9521000000018' }), addProduct());
  await saveProduct(testDevice.fileSystem, addProduct({ ean: '9521000000018' }), false);

  expect(findOfflineProducts(ACCOUNT_ID, { gtin: '09521000000018' })).toHaveLength(2);
});

it('finds a material number without its case and dots', async () => {
  await viewProducts(addProduct({ materialNumber: '026.93.AL0' }));

  const matches = findOfflineProducts(ACCOUNT_ID, { materialNumber: '02693 al0' });

  expect(matches).toMatchObject([{ materialNumber: '026.93.AL0' }]);
});

it('loads a product once if it is both saved and viewed', async () => {
  const product = addProduct();
  await viewProducts(product, product);
  await saveProduct(testDevice.fileSystem, product, false);

  expect(await loadAllOfflineProducts(testDevice.fileSystem, ACCOUNT_ID)).toEqual([product]);
});

it('evicts the least recently viewed of 51 products', async () => {
  const products = Array.from({ length: 50 }, () => addProduct());

  await viewProducts(...products, products[0], addProduct());

  expect(findOfflineProducts(ACCOUNT_ID, products[0])).toHaveLength(1);
  expect(findOfflineProducts(ACCOUNT_ID, products[1])).toEqual([]);
  expect(listDevicePaths('recent-products')).toHaveLength(50);
});

it('hides viewed products from another account', async () => {
  await viewProducts(addProduct());

  expect(listOfflineProducts('account-2')).toEqual([]);
});
