import { createSparePart } from '../../../test/fake-api/routes/catalog';
import { createMediaAsset } from '../../../test/fake-api/routes/library';
import { addProduct } from '../../../test/fake-api/routes/products';
import { addSafetyNotice } from '../../../test/fake-api/routes/safetyNotices';
import { testDevice } from '../../../test/testDevice';
import { saveProduct } from '../library/savedProducts';
import { restoreOfflineState } from '../restoreOfflineState';
import { findOfflineProducts, findOfflineSparePart, loadOfflineProduct } from './offlineLookup';
import { renewSnapshot } from './renewSnapshot';

const USER_ID = 'user-1';
const EAN = '9521000000018';
const SEAL = createSparePart({ partNumber: '047.120', name: 'Seal' });

let fileSystem;

beforeEach(async () => {
  ({ fileSystem } = testDevice);
  await restoreOfflineState(fileSystem);
});

it('finds every product that shares a GTIN', async () => {
  addProduct({ name: 'Cistern B', ean: EAN });
  addProduct({ name: 'Cistern A', ean: EAN });
  addProduct();
  await renewSnapshot(fileSystem);

  const products = await findOfflineProducts(fileSystem, USER_ID, { gtin: `0${EAN}` });

  expect(products).toMatchObject([{ name: 'Cistern B' }, { name: 'Cistern A' }]);
});

it('finds a material number regardless of case and separators', async () => {
  addProduct({ materialNumber: '026.93.AL0' });
  await renewSnapshot(fileSystem);

  const products = await findOfflineProducts(fileSystem, USER_ID, { materialNumber: '02693 al0' });

  expect(products).toMatchObject([{ materialNumber: '026.93.AL0' }]);
});

it("reads a product's specifications, periods, notices and other finishes", async () => {
  const expectedFields = {
    specs: { Weight: '2 kg', 3: 'Outlets' },
    specLabels: ['Weight', '3'],
    spareParts: [{ ...SEAL, position: '7.1', validFrom: '2010-01-01', validTo: '2015-03-01' }],
  };
  const product = addProduct({ modelNumber: 'M1', ...expectedFields });
  addSafetyNotice(product);
  addProduct({ modelNumber: 'M1', finish: 'Black' });
  addProduct({ modelNumber: 'M2' });
  await renewSnapshot(fileSystem);

  expect(await loadOfflineProduct(fileSystem, USER_ID, product.materialNumber)).toMatchObject({
    ...expectedFields,
    safetyNotices: [{ title: 'Risk of scalding' }],
    otherFinishes: [{ finish: 'Black' }],
  });
});

it("fits a successor to its predecessor's products", async () => {
  const oldSeal = createSparePart({ partNumber: '047.100', name: 'Old seal', successor: SEAL });
  addProduct({ name: 'Old mixer', spareParts: [oldSeal] });
  addProduct({ name: 'New mixer', spareParts: [SEAL] });
  await renewSnapshot(fileSystem);

  expect(await findOfflineSparePart(fileSystem, USER_ID, '047 120')).toMatchObject({
    fitsProductCount: 2,
    fitsProducts: [{ name: 'Old mixer' }, { name: 'New mixer' }],
  });
});

it("combines a newer snapshot's safety notice with the files of a saved copy", async () => {
  const product = addProduct({ media: [createMediaAsset('pdf', 'Manual', '.pdf')] });
  await saveProduct(fileSystem, product, false);
  addSafetyNotice(product);
  await renewSnapshot(fileSystem);

  expect(await loadOfflineProduct(fileSystem, USER_ID, product.materialNumber)).toMatchObject({
    safetyNotices: [{ title: 'Risk of scalding' }],
    media: product.media,
  });
});

it('finds a saved product and its parts without a snapshot', async () => {
  await saveProduct(fileSystem, addProduct({ ean: EAN, spareParts: [SEAL] }), false);

  expect(await findOfflineProducts(fileSystem, USER_ID, { gtin: EAN })).toHaveLength(1);
  expect(await findOfflineSparePart(fileSystem, USER_ID, SEAL.partNumber)).toMatchObject({
    name: 'Seal',
    hasUnknownProducts: true,
  });
});
