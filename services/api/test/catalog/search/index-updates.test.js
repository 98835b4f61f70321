import { describe, expect, it } from 'vitest';
import { testServer, useTestServer } from '../../support/test-server.js';
import { sendRequest } from '../catalog-requests.js';
import { listNames, searchPartNames, sendQuery } from './search-requests.js';
import { useSmallCatalog } from './small-catalog.js';

useTestServer();
useSmallCatalog();

/** `xmin` is the transaction that last wrote a row. */
function listEntryVersions() {
  return testServer.database.queryRows(
    `SELECT own_words, xmin FROM product_search_entries
     UNION ALL SELECT own_words, xmin FROM spare_part_search_entries ORDER BY 1`,
  );
}

describe('the index', () => {
  it.each([
    ['patch', 'products/M1', { series: 'Tessin' }, 'Tessin', ['Oberteil', 'Kartusche']],
    ['patch', 'products/M1', { series: 'Tessin' }, 'Vela', []],
    ['delete', 'products/M1', undefined, 'Vela', []],
    ['patch', 'spare-parts/P1', { name: 'Rosette' }, 'Rosette Vela', ['Rosette']],
    ['patch', 'spare-parts/P1', { successorPartNumber: null }, 'Vela', ['Kartusche']],
    ['delete', 'spare-parts/P1', undefined, 'Vela', []],
    ['put', 'spare-parts/P1/products/M2', {}, 'Lagora', ['Oberteil', 'Kartusche']],
    ['delete', 'spare-parts/P1/products/M1', undefined, 'Vela', []],
  ])('follows %s %s %j, so that %j finds %j', async (method, path, body, q, expectedNames) => {
    const response = await sendRequest(method, path, body);

    expect(response.ok).toBe(true);
    expect(await testServer.database.queryRows('SELECT * FROM search_index_queue')).toEqual([]);
    expect(await searchPartNames(q)).toEqual(expectedNames);
  });

  it('rewrites only the entry of an edited product without parts', async () => {
    const previousVersions = await listEntryVersions();

    await sendRequest('patch', 'products/M2', { finish: 'Weiß' });

    const versions = await listEntryVersions();
    expect(
      versions.filter(({ xmin }, index) => xmin !== previousVersions[index].xmin),
    ).toMatchObject([{ ownWords: expect.stringContaining('lagora') }]);
  });

  it('corrects a spelling that the catalog no longer has', async () => {
    await searchPartNames('Vela');

    await sendRequest('patch', 'products/M1', { series: 'Vega' });

    const response = await sendQuery('/products', { q: 'Vela' });
    expect(response.body).toMatchObject({ items: [{ series: 'Vega' }], isSpellingCorrected: true });
  });

  it('keeps a word that a deleted row shared with another', async () => {
    await sendRequest('patch', 'products/M2', { series: 'Vela' });

    await sendRequest('delete', 'products/M1');

    expect(await listNames('/products', { q: 'Vela' })).toEqual(['Spülkasten']);
  });
});
