import { beforeEach, describe, expect, it } from 'vitest';
import { createProduct, createSparePart } from '../../factories/catalog.js';
import { getProduct, useEmptyCatalog } from '../imports/import-requests.js';
import { countStatuses, sendConcurrentRequests, useTestServer } from '../../support/test-server.js';
import { advanceClock, listIds, sendRequest } from '../catalog-requests.js';

useTestServer();
useEmptyCatalog();

function setSuccessor({ partNumber }, successorPartNumber) {
  return sendRequest('patch', `spare-parts/${partNumber}`, { successorPartNumber });
}

it('creates a part with its successor', async () => {
  await createSparePart({ partNumber: '24.2' });

  const response = await sendRequest('post', 'spare-parts', {
    partNumber: '24.1',
    name: 'Valve',
    successorPartNumber: '242',
  });

  expect(response.body).toMatchObject({ id: '24.1', name: 'Valve', successorPartNumber: '24.2' });
});

it.each([
  [{ partNumber: '24-2' }, 'partNumber'],
  [{ partNumber: '24.1', successorPartNumber: '404' }, 'successorPartNumber'],
])('refuses a new part with %j', async (fields, field) => {
  await createSparePart({ partNumber: '24.2' });

  const response = await sendRequest('post', 'spare-parts', { name: 'Valve', ...fields });

  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});

it.each([
  [{ sort: 'name' }, ['B2', 'A1']],
  [{ q: 'b' }, ['B2']],
  [{ q: 'valve' }, ['A1']],
  [{ state: 'discontinued' }, ['A1']],
  [{ state: 'current' }, ['B2']],
])('lists the parts for %j', async (query, expectedIds) => {
  const successor = await createSparePart({ partNumber: 'B2' });
  await createSparePart({ partNumber: 'A1', name: 'Valve', successor });

  expect(await listIds('spare-parts', query)).toEqual(expectedIds);
});

describe('a successor', () => {
  it("advances updatedAt of its predecessor's products when it is renamed", async () => {
    const product = await createProduct();
    const successor = await createSparePart();
    await createSparePart({ products: [product], successor });
    const updatedAt = advanceClock();

    await sendRequest('patch', `spare-parts/${successor.partNumber}`, { name: 'Renamed' });

    expect(await getProduct(product.materialNumber)).toMatchObject({
      spareParts: [{ successor: { name: 'Renamed' } }],
      updatedAt,
    });
  });

  it.each([
    [undefined, 'B2'],
    [null, null],
  ])('given as %s becomes %s', async (input, expected) => {
    const part = await createSparePart({ successor: await createSparePart({ partNumber: 'B2' }) });

    expect((await setSuccessor(part, input)).body.successorPartNumber).toBe(expected);
  });

  it('cannot be the part itself or an indirect predecessor', async () => {
    const last = await createSparePart();
    const first = await createSparePart({ successor: await createSparePart({ successor: last }) });

    for (const { partNumber } of [last, first]) {
      const response = await setSuccessor(last, partNumber);
      expect(response.body.fieldErrors.successorPartNumber).toContain('cycle');
    }
  });

  it('forms no cycle from concurrent changes', async () => {
    const parts = [await createSparePart(), await createSparePart(), await createSparePart()];

    const responses = await sendConcurrentRequests(3, (index) =>
      setSuccessor(parts[index], parts[(index + 1) % 3].partNumber),
    );

    expect(countStatuses(responses)).toEqual({ 200: 2, 400: 1 });
    expect(await listIds('spare-parts', { state: 'current' })).toHaveLength(1);
  });
});

describe('a fit', () => {
  it.each([
    ['is added', 'put', false, [{ position: '4.1' }]],
    ['gets another position', 'put', true, [{ position: '4.1' }]],
    ['is removed', 'delete', true, []],
  ])('%s, and advances updatedAt', async (title, method, isStored, spareParts) => {
    const product = await createProduct({ materialNumber: '410' });
    await createSparePart({ partNumber: '24', products: isStored ? [product] : [], position: '1' });
    const updatedAt = advanceClock();

    await sendRequest(method, 'spare-parts/24/products/410', { position: '4.1' });

    expect(await getProduct('410')).toMatchObject({ spareParts, updatedAt });
  });

  it('is listed by the number of its position', async () => {
    const product = await createProduct({ materialNumber: '410' });
    await createSparePart({ products: [await createProduct()], position: '1' });
    for (const position of ['10', null, '2.10', '2.2', '2']) {
      await createSparePart({ products: [product], position });
    }

    const response = await sendRequest('get', 'spare-part-fits?materialNumber=410');

    expect(response.body.items.map((fit) => fit.position)).toEqual([
      '2',
      '2.2',
      '2.10',
      '10',
      null,
    ]);
  });

  it('is listed only for one product or part', async () => {
    expect((await sendRequest('get', 'spare-part-fits')).status).toBe(400);
  });
});

describe('the placements of a fit', () => {
  const FIT_PATH = 'spare-parts/24/products/410';
  const STORED = { position: '3.1', validFrom: null, validTo: '2019-06-01' };
  const OTHER = { position: '4.1', validFrom: '2019-06-01', validTo: null };

  beforeEach(async () => {
    const product = await createProduct({ materialNumber: '410' });
    await createSparePart({ partNumber: '24', products: [product], ...STORED });
  });

  it.each([
    ['are replaced as a list', { placements: [OTHER, STORED, OTHER] }, [STORED, OTHER]],
    ['are cleared by an empty list', { placements: [] }, [{ position: null, validTo: null }]],
    ['keep their period with a new position', { position: '5' }, [{ ...STORED, position: '5' }]],
    ['keep their position with a new period', { validTo: null }, [{ ...STORED, validTo: null }]],
    ['are kept for a blank position', { position: '' }, [STORED]],
    ['are kept for a null position', { position: null }, [STORED]],
  ])('%s', async (title, body, expectedParts) => {
    await sendRequest('put', FIT_PATH, body);

    expect((await getProduct('410')).spareParts).toMatchObject(expectedParts);
  });

  it.each([
    [OTHER, { placements: [STORED, OTHER], isChanged: true }],
    [STORED, { placements: [STORED], isChanged: false }],
    [{ position: '' }, { placements: [STORED], isChanged: false }],
  ])('are kept when %j is added', async (placement, expectedFit) => {
    const response = await sendRequest('post', `${FIT_PATH}/placements`, placement);

    expect(response.body).toMatchObject(expectedFit);
  });

  it.each([
    [{ placements: [{ ...OTHER, validTo: OTHER.validFrom }] }, 'placements.0.validTo'],
    [{ validFrom: '2020-01-01' }, 'validTo'],
  ])('cannot get the empty period of %j', async (body, fieldName) => {
    const response = await sendRequest('put', FIT_PATH, body);

    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });

  it.each([
    ['products/410', { sparePartCount: 1 }],
    ['spare-parts/24', { fitsProductCount: 1 }],
    ['spare-part-fits?partNumber=24', { totalCount: 1 }],
  ])('count as one fit in %s', async (path, expectedBody) => {
    await sendRequest('post', `${FIT_PATH}/placements`, OTHER);

    expect((await sendRequest('get', path)).body).toMatchObject(expectedBody);
  });
});
