import { describe, expect, it } from 'vitest';
import { formatProductName } from '../../../src/catalog/products/product-name.js';
import { createUser } from '../../factories/accounts.js';
import { createProduct } from '../../factories/catalog.js';
import { getProduct, importFile, useEmptyCatalog } from '../imports/import-requests.js';
import {
  countStatuses,
  createClient,
  sendConcurrentRequests,
  useTestServer,
} from '../../support/test-server.js';
import { advanceClock, listIds, sendRequest } from '../catalog-requests.js';

useTestServer();
useEmptyCatalog();

const FIELDS = { materialNumber: '410.1', name: 'Mixer' };

describe('creating a product', () => {
  it('makes it available to the app', async () => {
    await sendRequest('post', 'products', { ...FIELDS, ean: '952 1234500018', category: ' ' });

    expect(await getProduct('9521234500018')).toMatchObject({ ...FIELDS, category: null });
  });

  it('succeeds once for concurrent spellings of one material number', async () => {
    const responses = await sendConcurrentRequests(4, (index) =>
      sendRequest('post', 'products', { ...FIELDS, materialNumber: `41${'-'.repeat(index)}a` }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 400: 3 });
    expect(await listIds('products')).toHaveLength(1);
  });

  it.each([
    ['materialNumber', '...'],
    ['materialNumber', '4.1E+12'],
    ['name', ' '],
    ['name', 'x'.repeat(301)],
    ['ean', '9521234500019'],
    ['category', '#N/A'],
  ])("refuses an invalid %s with the import's message", async (field, value) => {
    const fields = { ...FIELDS, [field]: value };
    const { errors } = await importFile('products', [Object.keys(fields), Object.values(fields)]);

    const response = await sendRequest('post', 'products', fields);

    expect(response.body.fieldErrors).toEqual({ [field]: errors[0].message });
  });

  it.each([
    [{ Finish: '' }, 'specs.Finish'],
    [{ Finish: 5 }, 'specs.Finish'],
    [{ ' ': 'chrome' }, 'specs. '],
    [{ 'Flow rate': '5', FLOW_RATE: '6' }, 'specs.FLOW_RATE'],
  ])('refuses the specs %j', async (specs, field) => {
    const response = await sendRequest('post', 'products', { ...FIELDS, specs });

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });
});

describe('updating a product', () => {
  it('changes only the given fields, and advances updatedAt', async () => {
    await createProduct({ materialNumber: '12/3', ean: '9521234500018', category: 'Taps' });
    const expected = {
      name: 'Basin mixer',
      ean: null,
      category: 'Taps',
      updatedAt: advanceClock(),
    };

    const response = await sendRequest('patch', 'products/12%2F3', { ean: null });

    expect(response.body).toMatchObject(expected);
    expect(await getProduct('12/3')).toMatchObject(expected);
  });

  it('keeps the order of the specifications', async () => {
    await createProduct(FIELDS);

    await sendRequest('patch', 'products/4101', {
      specs: { Weight: '2', 'Flow rate': '5', DN: '15' },
    });

    expect(Object.keys((await getProduct('4101')).specs)).toEqual(['Weight', 'Flow rate', 'DN']);
  });

  it("updates the app's search and its spelling correction", async () => {
    await createProduct(FIELDS);

    await sendRequest('patch', 'products/4101', { name: 'Thermostat' });

    const client = createClient(await createUser());
    expect((await client.get('/products?q=termostat')).body.items).toHaveLength(1);
    expect((await client.get('/products?q=mixer')).body.items).toEqual([]);
  });
});

it.each(['get', 'patch', 'delete'])('returns 404 to %s of an unknown product', async (method) => {
  const response = await sendRequest(method, 'products/404', method === 'patch' ? {} : undefined);

  expect(response.status).toBe(404);
});

it.each([
  [{}, ['410.1', '410.2', '520.1']],
  [{ sort: 'name' }, ['410.2', '520.1', '410.1']],
  [{ sort: 'category' }, ['520.1', '410.2', '410.1']],
  [{ order: 'DESC', perPage: 2, page: 2 }, ['410.1']],
  [{ category: 'Cisterns' }, ['520.1']],
  [{ q: '41-0' }, ['410.1', '410.2']],
  [{ q: 'fuellventil' }, ['520.1']],
  [{ q: 'mixer shower' }, ['410.1']],
  [{ q: '9521234500018' }, ['410.2']],
  [{ q: '%' }, []],
  [{ q: '-' }, []],
])('lists the products for %j', async (query, expectedIds) => {
  await createProduct({ materialNumber: '520.1', name: 'Füllventil', category: 'Cisterns' });
  await createProduct({ materialNumber: '410.1', name: 'Shower mixer', category: 'Taps' });
  await createProduct({ materialNumber: '410.2', category: 'Taps', ean: '9521234500018' });

  expect(await listIds('products', query)).toEqual(expectedIds);
});

it('lists each category once', async () => {
  for (const category of ['Taps', 'Cisterns', 'Taps', null]) {
    await createProduct({ category });
  }

  expect(await listIds('product-categories')).toEqual(['Cisterns', 'Taps']);
});

describe('the finishes of a model', () => {
  const MODEL = { name: 'Mixer', series: 'Velora', modelNumber: '410' };

  it('list each other', async () => {
    await createProduct({ ...MODEL, materialNumber: '4102', finish: 'Black' });
    await createProduct({ ...MODEL, modelNumber: '411' });

    await sendRequest('post', 'products', { ...MODEL, materialNumber: '4101', finish: 'Chrome' });

    expect(await getProduct('4101')).toMatchObject({
      ...MODEL,
      finish: 'Chrome',
      otherFinishes: [{ materialNumber: '4102', series: 'Velora', finish: 'Black' }],
    });
  });

  it('are told apart in the audit log', async () => {
    await sendRequest('post', 'products', { ...MODEL, materialNumber: '4109', finish: 'Brass' });

    expect((await sendRequest('get', 'audit-entries')).text).toContain('4109 Velora Mixer, Brass');
  });

  it.each([
    ['added', 'post', 'products', { ...MODEL, materialNumber: '4103' }],
    ['moved to another model', 'patch', 'products/4102', { modelNumber: '411' }],
    ['deleted', 'delete', 'products/4102'],
  ])('advance updatedAt when one is %s', async (description, method, path, body) => {
    await createProduct({ ...MODEL, materialNumber: '4101' });
    await createProduct({ ...MODEL, materialNumber: '4102' });
    const updatedAt = advanceClock();

    await sendRequest(method, path, body);

    expect((await getProduct('4101')).updatedAt).toBe(updatedAt);
  });

  it.each([
    [{ name: 'Mixer', series: 'Velora', finish: 'Chrome' }, 'Velora Mixer, Chrome'],
    [
      { name: 'Velora mixer (chrome)', series: 'Velora', finish: 'Chrome' },
      'Velora mixer (chrome)',
    ],
    [{ name: 'Mixer', series: 'Mix', finish: null }, 'Mix Mixer'],
  ])('format %j as %s', (product, expectedName) => {
    expect(formatProductName(product)).toBe(expectedName);
  });
});

it('keeps the index of a numeric specification label, also after another change', async () => {
  const specs = { Height: '90 mm', 2024: 'Revised' };
  await sendRequest('post', 'products', { ...FIELDS, specs, specLabels: ['Height', '2024'] });

  await sendRequest('patch', 'products/410.1', { name: 'Tap' });

  expect(await getProduct('410.1')).toMatchObject({ specs, specLabels: ['Height', '2024'] });
});
