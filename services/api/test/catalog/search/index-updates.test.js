import { beforeEach, describe, expect, it } from 'vitest';
import { DomainEvent } from '../../../src/infrastructure/common/domain-events.js';
import { createProduct, createSparePart } from '../../factories/catalog.js';
import {
  publishDomainEvent,
  runScheduledTask,
  testServer,
  useTestServer,
} from '../../support/test-server.js';
import { sendRequest } from '../catalog-requests.js';
import { listNames, sendQuery, useEmptyCatalog } from './search-requests.js';

useTestServer();
useEmptyCatalog();

beforeEach(async () => {
  const product = await createProduct({
    materialNumber: 'M1',
    name: 'Brausebatterie',
    series: 'Vela',
  });
  await createProduct({ materialNumber: 'M2', name: 'Spülkasten', series: 'Lagora' });
  const successor = await createSparePart({ partNumber: 'P2', name: 'Oberteil' });
  await createSparePart({ partNumber: 'P1', name: 'Kartusche', products: [product], successor });
  await publishDomainEvent(DomainEvent.CATALOG_CHANGED);
  await testServer.database.executeStatement('DELETE FROM missed_searches');
});

function searchPartNames(q) {
  return listNames('/spare-parts', { q });
}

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

describe('synonyms', () => {
  it.each(['Duscharmatur', 'shower mixer'])('ship with a list that finds %j', async (q) => {
    expect(await listNames('/products', { q })).toEqual(['Brausebatterie']);
  });

  it.each([
    ['patch', { words: ['Kartusche', 'Herzstück'] }, 'Herzstücke', ['Kartusche']],
    ['delete', undefined, 'Zylinder', []],
  ])('apply to the next search after a %s', async (method, body, q, expectedNames) => {
    const group = await sendRequest('post', 'synonyms', { words: ['Kartusche', 'Zylinder'] });
    await searchPartNames('Zylinder');

    await sendRequest(method, `synonyms/${group.body.id}`, body);

    expect(await searchPartNames(q)).toEqual(expectedNames);
  });

  it.each([[['Hahn']], [['Hahn', '?!']], [['Hahn', 'one two three four five']]])(
    'return 400 for the words %j',
    async (words) => {
      const response = await sendRequest('post', 'synonyms', { words });

      expect(response.body.fieldErrors).toHaveProperty('words');
    },
  );
});

describe('missed searches', () => {
  async function listMissedSearches() {
    return (await sendRequest('get', 'search-misses')).body.items;
  }

  it('are listed by frequency, and count once for both lists', async () => {
    for (const q of ['Zither', 'Kartusche  Lagora', 'kartusche lagora']) {
      await sendQuery('/spare-parts', { q });
      await sendQuery('/products', { q });
    }

    const fields = { id: expect.any(String), lastSearchedOn: testServer.clock.getCurrentDate() };
    expect(await listMissedSearches()).toEqual([
      { ...fields, query: 'kartusche lagora', searchCount: 2 },
      { ...fields, query: 'zither', searchCount: 1 },
    ]);
  });

  it.each([
    ['/spare-parts', { q: 'Kartusche Zither' }, [{ query: 'zither' }]],
    ['/spare-parts', { q: 'Lagora' }, []],
    ['/products', { q: 'Lagora', series: 'Vela' }, []],
  ])('after GET %s for %j are %j', async (path, query, expectedSearches) => {
    await sendQuery(path, query);

    expect(await listMissedSearches()).toMatchObject(expectedSearches);
  });

  it.each([
    ['it becomes a synonym', () => sendRequest('post', 'synonyms', { words: ['Griff', 'Harfe'] })],
    ['staff dismiss it', ({ id }) => sendRequest('delete', `search-misses/${id}`)],
    [
      '30 days have passed',
      () => {
        testServer.clock.advanceTime({ days: 32 });
        return runScheduledTask('deleteExpiredMissedSearches');
      },
    ],
  ])('lose a word once %s', async (description, removeSearch) => {
    await searchPartNames('Harfe');
    const [missedSearch] = await listMissedSearches();

    await removeSearch(missedSearch);

    expect(missedSearch.query).toBe('harfe');
    expect(await listMissedSearches()).toEqual([]);
  });
});
