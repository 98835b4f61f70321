import { describe, expect, it } from 'vitest';
import { runScheduledTask, testServer, useTestServer } from '../../support/test-server.js';
import { sendRequest } from '../catalog-requests.js';
import { listNames, searchPartNames, sendQuery } from '../search/search-requests.js';
import { useSmallCatalog } from '../search/small-catalog.js';

useTestServer();
useSmallCatalog();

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
